import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import Svg, { Circle, Line } from 'react-native-svg';
import { AppText } from '../../components/AppText';
import { Icon } from '../../components/Icon';
import { LineBadge } from '../../components/LineBadge';
import { Row } from '../../components/Row';
import { SideScroller } from '../../components/SideScroller';
import { useRegion } from '../../context/RegionContext';
import { lineColor } from '../../lib/lines';
import { timeSpan } from '../../lib/tripWording';
import { useColors } from '../../theme';
import type { Itinerary, RideLeg } from '../../transit/planner/types';
import { clockTime } from '../../transit/time/format';

const HEIGHT = 14;
const MIDDLE = HEIGHT / 2;

/** More dots than this would merge into a smear. */
const MAX_STOP_DOTS = 8;

/** The trip as one line from left to right, each leg about as long as it takes. */
export function StripMap({ itinerary }: { itinerary: Itinerary }): ReactElement {
  const { zone } = useRegion();
  return (
    <SideScroller>
      <View
        accessible
        role="img"
        aria-label={`Strip map, ${timeSpan(itinerary, zone)}`}
        style={styles.strip}>
        <Row gap={3}>
          {itinerary.legs.map((leg, index) => (
            <View key={index} style={{ flexGrow: leg.arrive - leg.depart }}>
              <View style={styles.label}>
                {leg.kind === 'ride' ? (
                  <LineBadge route={leg.route} />
                ) : (
                  <Icon name="walk" size={18} />
                )}
              </View>
              <View style={styles.track}>
                <Svg width="100%" height={HEIGHT} style={StyleSheet.absoluteFill}>
                  {leg.kind === 'ride' ? <RideStretch ride={leg} /> : <WalkStretch />}
                </Svg>
              </View>
            </View>
          ))}
        </Row>
        <Row style={styles.times}>
          <AppText variant="smallFigure">{clockTime(zone, itinerary.departAt)}</AppText>
          <AppText variant="smallFigure">{clockTime(zone, itinerary.arriveAt)}</AppText>
        </Row>
      </View>
    </SideScroller>
  );
}

function RideStretch({ ride }: { ride: RideLeg }): ReactElement {
  const { card } = useColors();
  const stops = ride.intermediateStops.length <= MAX_STOP_DOTS ? ride.intermediateStops : [];
  return (
    <>
      <Line
        x1={0}
        x2="100%"
        y1={MIDDLE}
        y2={MIDDLE}
        stroke={lineColor(ride.route)}
        strokeWidth={HEIGHT}
      />
      {stops.map((_, index) => (
        <Circle
          key={index}
          cx={`${((index + 1) / (stops.length + 1)) * 100}%`}
          cy={MIDDLE}
          r={2}
          fill={card}
        />
      ))}
    </>
  );
}

function WalkStretch(): ReactElement {
  const { faint } = useColors();
  return (
    <Line
      x1={3}
      x2="100%"
      y1={MIDDLE}
      y2={MIDDLE}
      stroke={faint}
      strokeWidth={4}
      strokeDasharray="0.1 7"
      strokeLinecap="round"
    />
  );
}

const styles = StyleSheet.create({
  strip: { flexGrow: 1 },
  label: { minHeight: 32, alignItems: 'center', justifyContent: 'center', paddingBottom: 4 },
  track: { height: HEIGHT, borderRadius: MIDDLE, overflow: 'hidden' },
  times: { justifyContent: 'space-between' },
});
