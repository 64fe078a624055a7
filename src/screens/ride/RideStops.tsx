import { useIsFocused } from '@react-navigation/native';
import { useState, type ReactElement } from 'react';
import { View } from 'react-native';
import { AppText } from '../../components/AppText';
import { BackButton } from '../../components/BackButton';
import { OfflineNotice } from '../../components/BoardNotices';
import { Button } from '../../components/Button';
import { CallRow } from '../../components/CallRow';
import { Card } from '../../components/Card';
import { SourceTag } from '../../components/DepartureTime';
import { Heading } from '../../components/Heading';
import { LineLabel } from '../../components/LineBadge';
import { LongTitleScreen } from '../../components/Screen';
import { Tag } from '../../components/Tag';
import { useRegion } from '../../context/RegionContext';
import { useNow } from '../../hooks/app/useClock';
import { useLiveCalls } from '../../hooks/live/useLiveCalls';
import { useZoneNote } from '../../hooks/region/useZoneNote';
import { lineColor } from '../../theme';
import { expectedAt } from '../../transit/departures/countdown';
import {
  callsOfLiveTrip,
  callsOfRun,
  type Vehicle,
  type RideReference,
} from '../../transit/departures/ride';
import { clockTime } from '../../transit/time/format';
import { MINUTE } from '../../transit/time/units';
import { platformText } from '../../wording/lines';
import { counted, facts } from '../../wording/phrases';

export interface RideStopsProps {
  ride: Vehicle;
  reference: RideReference;
}

export function RideStops({
  ride: { route, run, stops },
  reference,
}: RideStopsProps): ReactElement {
  const { zone } = useRegion();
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

  return (
    <LongTitleScreen
      header={
        <Heading
          title={`To ${reference.headsign}`}
          variant="sheetTitle"
          caption={facts(route.longName, useZoneNote())}
          leading={<BackButton />}
        />
      }>
      {live.isOffline && <OfflineNotice />}
      <Card>
        <LineLabel route={route} />
        {shown.length < calls.length && (
          <Button
            label={`Show ${counted(earlierCount, 'earlier stop')}`}
            look="quiet"
            size="small"
            onPress={() => setShowsEarlier(true)}
          />
        )}
        {calls.length === 0 && !live.isLoading && (
          <AppText color="secondary">There are no live times for this vehicle any more.</AppText>
        )}
        <View>
          {shown.map((call, index) => {
            const time = clockTime(zone, expectedAt(call));
            const scheduled = clockTime(zone, call.scheduledAt);
            return (
              <CallRow
                key={index}
                time={time}
                name={call.stop.name}
                note={facts(
                  call.stop.otherName,
                  time !== scheduled && `Due ${scheduled}`,
                  platformText(call.platform),
                )}
                lineColor={lineColor(route)}
                isFirst={call === calls[0]}
                isLast={call === calls.at(-1)}
                isKey={call.stop.id === reference.stopId}
                trailing={
                  call.isCanceled ? (
                    <Tag label="canceled" tone="danger" size="compact" />
                  ) : (
                    <SourceTag isLive={call.estimatedAt !== null} />
                  )
                }
              />
            );
          })}
        </View>
      </Card>
    </LongTitleScreen>
  );
}
