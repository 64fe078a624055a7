import { range } from 'es-toolkit/math';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { useRegion } from '../../context/RegionContext';
import { lineColor, radius, themedStyles, useColors, visibleOn } from '../../theme';
import type { TripState } from '../../transit/following/tripState';
import type { Ride } from '../../transit/planner/rides';
import type { Instant } from '../../transit/time/units';
import { progressText } from '../../wording/following';
import { AppText } from '../AppText';
import { Icon } from '../Icon';
import { LineBadge } from '../LineBadge';
import { Row } from '../Row';

export interface CurrentLegProps {
  state: TripState;
  now: Instant;
}

/** Where the clock puts the rider on their trip, and what they do next. */
export function CurrentLeg({ state, now }: CurrentLegProps): ReactElement | null {
  const styles = useStyles();
  const text = progressText(state, useRegion().zone, now);
  const { progress } = state;
  if (!text) {
    return null;
  }
  return (
    <View accessible style={styles.panel}>
      <Row wraps gap={10}>
        {'ride' in progress ? (
          <LineBadge route={progress.ride.route} />
        ) : (
          <Icon name={progress.stage === 'lastWalk' ? 'walk' : 'flag-checkered'} />
        )}
        <View style={styles.words}>
          <AppText variant="heading">{text.title}</AppText>
          <AppText variant="small" color="secondary">
            {text.detail}
          </AppText>
        </View>
      </Row>
      {progress.stage === 'onBoard' && (
        <StopsBar ride={progress.ride} stopsLeft={progress.stopsLeft.length} />
      )}
    </View>
  );
}

/** One piece for each stretch between two stops, filled in as far as the one being ridden. */
function StopsBar({ ride, stopsLeft }: { ride: Ride; stopsLeft: number }): ReactElement {
  const styles = useStyles();
  const filled = { backgroundColor: visibleOn(useColors().well, lineColor(ride.route)) };
  const count = ride.intermediateStops.length + 1;
  return (
    <Row gap={2}>
      {range(count).map(index => (
        <View key={index} style={[styles.piece, index <= count - stopsLeft && filled]} />
      ))}
    </Row>
  );
}

const useStyles = themedStyles(colors => ({
  panel: { gap: 10, padding: 14, borderRadius: radius.field, backgroundColor: colors.well },
  words: { flexGrow: 1, flexBasis: 170 },
  piece: { flex: 1, height: 6, borderRadius: radius.pill, backgroundColor: colors.card },
}));
