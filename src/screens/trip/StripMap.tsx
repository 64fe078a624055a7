import { useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaFrame } from 'react-native-safe-area-context';
import Svg, { Circle, Line } from 'react-native-svg';
import { AppText } from '../../components/AppText';
import { Icon, MODE_ICONS } from '../../components/Icon';
import { LineBadge } from '../../components/LineBadge';
import { Row } from '../../components/Row';
import { useRegion } from '../../context/RegionContext';
import { lineColor, readableOn, space, useColors, useTextScale, visibleOn } from '../../theme';
import { stagesOf, type Ride } from '../../transit/planner/rides';
import type { Itinerary } from '../../transit/planner/types';
import { clockTime } from '../../transit/time/format';
import { clauses } from '../../wording/phrases';
import { timeSpan } from '../../wording/trips';
import { namedRides } from './namedRides';

const HEIGHT = 14;

/** Dots any closer would merge into a smear. */
const MIN_DOT_SPACING = 9;

export interface StripMapProps {
  itinerary: Itinerary;
  /** It no longer gets the rider there, so it has no time of arrival. */
  isBroken: boolean;
}

/** The trip from left to right, each walk and ride about as long as it takes. */
export function StripMap({ itinerary, isBroken }: StripMapProps): ReactElement {
  const { zone } = useRegion();
  const stages = stagesOf(itinerary);
  const named = namedRides(stages, (useSafeAreaFrame().width - 2 * space.gutter) / useTextScale());
  return (
    <View
      accessible
      role="img"
      aria-label={clauses(
        'Strip map',
        !isBroken && timeSpan(zone, itinerary.departAt, itinerary.arriveAt),
      )}>
      <Row style={styles.times}>
        <AppText variant="smallFigure">{clockTime(zone, itinerary.departAt)}</AppText>
        {!isBroken && (
          <AppText variant="smallFigure">{clockTime(zone, itinerary.arriveAt)}</AppText>
        )}
      </Row>
      <Row gap={3} style={styles.legs}>
        {stages.map((stage, index) => (
          <View key={index} style={{ flexGrow: stage.arrive - stage.depart }}>
            <Row style={styles.label}>
              {stage.kind === 'ride' && named.includes(stage) ? (
                <LineBadge route={stage.route} />
              ) : (
                <Icon
                  name={stage.kind === 'ride' ? MODE_ICONS[stage.route.vehicle] : 'walk'}
                  size={18}
                />
              )}
            </Row>
            {stage.kind === 'ride' ? <RideStretch ride={stage} /> : <WalkStretch />}
          </View>
        ))}
      </Row>
    </View>
  );
}

function RideStretch({ ride }: { ride: Ride }): ReactElement {
  const backgroundColor = lineColor(ride.route);
  const borderColor = visibleOn(useColors().card, backgroundColor);
  const [width, setWidth] = useState(0);
  const spacing = width / (ride.intermediateStops.length + 1);
  const stops = spacing >= MIN_DOT_SPACING ? ride.intermediateStops : [];
  return (
    <View
      onLayout={event => setWidth(event.nativeEvent.layout.width)}
      style={[styles.track, styles.bar, { backgroundColor, borderColor }]}>
      <Svg width="100%" height="100%" style={StyleSheet.absoluteFill}>
        {stops.map((_, index) => (
          <Circle
            key={index}
            cx={`${((index + 1) / (stops.length + 1)) * 100}%`}
            cy="50%"
            r={2}
            fill={readableOn(backgroundColor)}
          />
        ))}
      </Svg>
    </View>
  );
}

function WalkStretch(): ReactElement {
  const { faint } = useColors();
  return (
    <View style={styles.track}>
      <Svg width="100%" height="100%" style={StyleSheet.absoluteFill}>
        <Line
          x1={3}
          x2="100%"
          y1="50%"
          y2="50%"
          stroke={faint}
          strokeWidth={4}
          strokeDasharray="0.1 7"
          strokeLinecap="round"
        />
      </Svg>
    </View>
  );
}

const styles = StyleSheet.create({
  times: { justifyContent: 'space-between' },
  legs: { alignItems: 'flex-end' },
  label: { minHeight: 34, justifyContent: 'center', paddingVertical: 4 },
  track: { height: HEIGHT },
  bar: { borderWidth: 1, borderRadius: HEIGHT / 2 },
});
