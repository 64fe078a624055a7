import { memo, type ReactElement } from 'react';
import { View } from 'react-native';
import { useRegion } from '../../context/RegionContext';
import { themedStyles, useRoom } from '../../theme';
import { NEARBY_DEPARTURES_PER_LINE } from '../../transit/departures/nearby';
import type { RowGroup } from '../../transit/departures/rows';
import type { Instant } from '../../transit/time/units';
import { lineName } from '../../transit/timetable/lineName';
import { spokenDeparture } from '../../wording/departures';
import { DepartureRow } from '../DepartureRow';
import { Icon, MODE_ICONS } from '../Icon';
import { LineBadge, LineLabel, MAX_SHORT_NAME } from '../LineBadge';

export interface LineRowsProps {
  group: RowGroup;
  isFirst: boolean;
  walkMinutes: number | null;
  now: Instant;
}

/** A line's badge with a row for each direction, or the one row of a rail destination. */
export const LineRows = memo(function Rows({
  group: { route, rows },
  isFirst,
  walkMinutes,
  now,
}: LineRowsProps): ReactElement {
  const styles = useStyles();
  const { zone } = useRegion();
  const isCramped = useRoom() === 'cramped';
  const fitsBeside =
    route !== null && !route.replaces && !isCramped && lineName(route).length <= MAX_SHORT_NAME;

  return (
    <View style={[styles.group, !isFirst && styles.ruled]}>
      {fitsBeside && (
        <View aria-hidden style={styles.beside}>
          <LineBadge route={route} />
          <Icon name={MODE_ICONS[route.vehicle]} size={14} color="faint" />
        </View>
      )}
      <View style={styles.rows}>
        {route && !fitsBeside && (
          <View aria-hidden style={styles.above}>
            <LineLabel route={route} namesOperator />
          </View>
        )}
        {rows.map(row => {
          const shown = row.departures.slice(0, NEARBY_DEPARTURES_PER_LINE);
          const spoken = shown.map(each => spokenDeparture(each, zone, now, walkMinutes));
          return (
            <View key={row.key} accessible aria-label={spoken.join('. ')}>
              <DepartureRow departures={shown} walkMinutes={walkMinutes} namesLine={!route} />
            </View>
          );
        })}
      </View>
    </View>
  );
});

const useStyles = themedStyles(colors => ({
  group: { flexDirection: 'row', gap: 8, paddingTop: 3, paddingBottom: 7 },
  ruled: { borderTopWidth: 1, borderColor: colors.divider },
  beside: { alignItems: 'center', gap: 3, paddingTop: 5 },
  above: { paddingTop: 5 },
  rows: { flex: 1, gap: 2 },
}));
