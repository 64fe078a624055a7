import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { AppText } from '../../components/AppText';
import { Card } from '../../components/Card';
import { Divider } from '../../components/Divider';
import { ProblemNotices } from '../../components/ProblemNotices';
import { Row } from '../../components/Row';
import { Tag } from '../../components/Tag';
import { Tappable } from '../../components/Tappable';
import { useRegion } from '../../context/RegionContext';
import { useClockValue, useNow } from '../../hooks/app/useClock';
import { useCachedReports } from '../../hooks/following/useCachedReports';
import { tripState } from '../../transit/following/tripState';
import { ridesOf } from '../../transit/planner/rides';
import type { Itinerary, PlanRequest } from '../../transit/planner/types';
import { clockTime, durationText } from '../../transit/time/format';
import { MINUTE } from '../../transit/time/units';
import { problemText } from '../../wording/following';
import { counted, clauses } from '../../wording/phrases';
import { linesText } from '../../wording/rides';
import {
  boardingText,
  effortText,
  LABEL_NAMES,
  leaveText,
  timeSpan,
  tradeOff,
  tripMinutes,
} from '../../wording/trips';
import { LegChain } from './LegChain';
import { useCautions } from './useCautions';

export interface OptionCardProps {
  itinerary: Itinerary;
  /** All that are on offer, the fastest first. */
  options: Itinerary[];
  /** What the rider asked, and what the planner was asked after any steps from it. */
  asked: PlanRequest;
  request: PlanRequest;
  onPress: () => void;
}

export function OptionCard({
  itinerary,
  options,
  asked,
  request,
  onPress,
}: OptionCardProps): ReactElement {
  const { zone, timetable } = useRegion();
  const now = useNow(MINUTE);
  const reports = useCachedReports({ itinerary, reports: {} });
  const { problems } = tripState({ itinerary, reports }, now);
  const { departAt, arriveAt, changes } = itinerary;

  const labels = itinerary.labels.map(label => LABEL_NAMES[label]);
  const walkMinutes = itinerary.walkSeconds / MINUTE;
  const cost = tradeOff(itinerary, options, request.mode);
  const boarding = boardingText(itinerary, zone);
  const leave = useClockValue(time => leaveText(itinerary, time) ?? false);
  const cautions = useCautions(itinerary, asked, now);

  const summary = clauses(
    ...labels,
    `leave ${clockTime(zone, departAt)}`,
    `arrive ${clockTime(zone, arriveAt)}`,
    ...cautions,
    counted(tripMinutes(itinerary), 'minute'),
    counted(changes, 'change'),
    `${counted(walkMinutes, 'minute')} on foot`,
    ridesOf(itinerary)
      .map(ride => linesText(ride, timetable.info.feeds))
      .join(' then '),
    ...problems.map(problemText),
    boarding,
    cost,
  );

  return (
    <Tappable aria-label={summary} onPress={onPress}>
      <Card style={styles.card}>
        <Row wraps gap={6}>
          {labels.map(label => (
            <Tag key={label} label={label} tone="accent" />
          ))}
          {cautions.map(caution => (
            <Tag key={caution} label={caution} tone="warning" />
          ))}
        </Row>
        <Row wraps style={styles.apart}>
          <AppText variant="figure">{timeSpan(zone, departAt, arriveAt)}</AppText>
          <AppText variant="smallFigure">{durationText(tripMinutes(itinerary))}</AppText>
        </Row>
        <LegChain legs={itinerary.legs} />
        {boarding && (
          <AppText variant="small" color="secondary">
            {boarding}
          </AppText>
        )}
        <Divider />
        <View style={styles.figures}>
          <Row wraps rowGap={2} style={styles.apart}>
            <AppText variant="fact" color="caption">
              {effortText(itinerary)}
            </AppText>
            {boarding && problems.length === 0 && leave && (
              <AppText variant="control" color="accentText">
                {leave}
              </AppText>
            )}
          </Row>
          {cost && (
            <AppText variant="small" color="secondary">
              {cost}
            </AppText>
          )}
        </View>
        <ProblemNotices problems={problems} />
      </Card>
    </Tappable>
  );
}

const styles = StyleSheet.create({
  card: { gap: 8 },
  apart: { justifyContent: 'space-between' },
  figures: { gap: 2 },
});
