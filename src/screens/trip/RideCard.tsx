import { Fragment, type ReactElement } from 'react';
import { View } from 'react-native';
import { AppText } from '../../components/AppText';
import { CallRow } from '../../components/CallRow';
import { Card } from '../../components/Card';
import { RideLines } from '../../components/LineBadge';
import { Notice } from '../../components/Notice';
import { Row } from '../../components/Row';
import { Tag } from '../../components/Tag';
import { useRegion } from '../../context/RegionContext';
import { lineColor } from '../../theme';
import type { RideState } from '../../transit/following/rideStates';
import type { RideLeg } from '../../transit/planner/types';
import { clockTime, durationText, minutesBetween } from '../../transit/time/format';
import { lineTowards } from '../../transit/timetable/lineName';
import { platformText } from '../../wording/lines';
import { counted, facts } from '../../wording/phrases';
import { frequencyText } from '../../wording/rides';
import { rideTags } from './rideTags';

export interface RideCardProps {
  ride: RideState;
  /** Set while the rider is on board. */
  nextStop?: RideLeg['intermediateStops'][number];
}

export function RideCard({ ride, nextStop }: RideCardProps): ReactElement {
  const { zone } = useRegion();
  const { headsign, depart, arrive, intermediateStops, legs } = ride.expected;
  const stops = counted(intermediateStops.length + 1, 'stop');
  return (
    <Card look="outlined">
      <RideLines ride={ride.planned} namesOperator>
        <AppText variant="row">to {headsign}</AppText>
      </RideLines>
      <Row wraps>
        <AppText variant="fact" color="caption">
          {facts(
            stops,
            durationText(minutesBetween(depart, arrive)),
            frequencyText(ride.planned, zone),
          )}
        </AppText>
        {rideTags(ride).map(tag => (
          <Tag key={tag.label} {...tag} />
        ))}
      </Row>
      {legs.map(leg => (
        <Fragment key={leg.runId}>
          {leg.staysAboard && (
            <Notice
              icon="seat-passenger"
              tone="accent"
              text={`Stay on: continues as ${lineTowards(leg)}`}
            />
          )}
          <LegStops leg={leg} nextStop={nextStop} />
        </Fragment>
      ))}
    </Card>
  );
}

function LegStops({ leg, nextStop }: { leg: RideLeg } & Omit<RideCardProps, 'ride'>): ReactElement {
  const { zone } = useRegion();
  const { route, from, to, depart, arrive, intermediateStops } = leg;
  const calls = [{ ...from, arrive: depart }, ...intermediateStops, { ...to, arrive }];
  return (
    <View>
      {calls.map((call, index) => {
        const isFirst = index === 0;
        const isLast = index === calls.length - 1;
        const isNext = !isFirst && call.id === nextStop?.id && call.arrive === nextStop.arrive;
        return (
          <CallRow
            key={index}
            time={clockTime(zone, call.arrive)}
            name={call.name}
            note={facts(call.otherName, (isFirst || isLast) && platformText(call.platform))}
            lineColor={lineColor(route)}
            isFirst={isFirst}
            isLast={isLast}
            isKey={isFirst || isLast}
            trailing={isNext && <Tag label="Next" tone="accent" />}
          />
        );
      })}
    </View>
  );
}
