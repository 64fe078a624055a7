import { useIsFocused } from '@react-navigation/native';
import { useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { AppText } from '../../components/AppText';
import { BackButton } from '../../components/BackButton';
import { OfflineNotice } from '../../components/BoardNotices';
import { Button } from '../../components/Button';
import { Card } from '../../components/Card';
import { SourceTag } from '../../components/DepartureTime';
import { Heading } from '../../components/Heading';
import { LineLabel } from '../../components/LineBadge';
import { Row } from '../../components/Row';
import { LongTitleScreen } from '../../components/Screen';
import { useRegion } from '../../context/RegionContext';
import { useNow } from '../../hooks/app/useClock';
import { useLiveCalls } from '../../hooks/live/useLiveCalls';
import { useZoneNote } from '../../hooks/region/useZoneNote';
import { lineColor } from '../../theme';
import {
  callsOfLiveTrip,
  callsOfRun,
  type Vehicle,
  type RideReference,
} from '../../transit/departures/ride';
import { MINUTE } from '../../transit/time/units';
import { lineName } from '../../transit/timetable/lineName';
import { counted, facts } from '../../wording/phrases';
import { operatorToName } from '../../wording/rides';
import { RideCallRow } from './RideCallRow';

export interface RideStopsProps {
  ride: Vehicle;
  reference: RideReference;
}

export function RideStops({
  ride: { route, run, stops },
  reference,
}: RideStopsProps): ReactElement {
  const { feeds } = useRegion().timetable.info;
  const now = useNow(MINUTE / 2);
  const [showsEarlier, setShowsEarlier] = useState(false);

  // A service that is asked stop by stop would otherwise get a request for each.
  const otherStopIds = stops.map(stop => stop.id).filter(id => id !== reference.stopId);
  const live = useLiveCalls([reference.stopId, ...otherStopIds], useIsFocused(), {
    undisclosed: otherStopIds,
  });
  const calls = run
    ? callsOfRun(run, stops, live.calls, now)
    : callsOfLiveTrip(reference.liveTripId, stops, live.calls, now);
  const earlierCount = Math.max(
    calls.findIndex(
      call =>
        call.stop.id === reference.stopId && (!run || call.scheduledAt === reference.scheduledAt),
    ),
    0,
  );
  const shown = showsEarlier ? calls : calls.slice(earlierCount);
  const ahead = shown.filter(call => !call.isPassed && !call.isCanceled);
  const hasLiveTimes = ahead.some(call => call.estimatedAt !== null);
  const isMixed = hasLiveTimes && ahead.some(call => call.estimatedAt === null);

  return (
    <LongTitleScreen
      header={
        <Heading
          title={`To ${reference.headsign}`}
          variant="sheetTitle"
          caption={facts(
            operatorToName(route, feeds),
            route.longName !== lineName(route) && route.longName,
            useZoneNote(),
          )}
          leading={<BackButton />}
        />
      }>
      <OfflineNotice live={live} isShown={({ id }) => id === route.id} />
      <Card>
        <Row wraps style={styles.title}>
          <LineLabel route={route} />
          {ahead.length > 0 && !isMixed && <SourceTag isLive={hasLiveTimes} />}
        </Row>
        {shown.length < calls.length && (
          <Button
            label={`Show ${counted(earlierCount, 'earlier stop')}`}
            look="quiet"
            size="small"
            onPress={() => setShowsEarlier(true)}
          />
        )}
        {calls.length === 0 && !live.isLoading && (
          <AppText color="secondary">
            {run
              ? 'This service is not running.'
              : 'There are no live times for this vehicle any more.'}
          </AppText>
        )}
        <View>
          {shown.map((call, index) => (
            <RideCallRow
              key={index}
              call={call}
              hasOwnTag={isMixed}
              lineColor={lineColor(route)}
              isFirst={call === calls[0]}
              isLast={call === calls.at(-1)}
              isKey={call.stop.id === reference.stopId}
            />
          ))}
        </View>
      </Card>
    </LongTitleScreen>
  );
}

const styles = StyleSheet.create({ title: { justifyContent: 'space-between' } });
