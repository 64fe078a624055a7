import { uniqBy } from 'es-toolkit/array';
import type { ReactElement } from 'react';
import { AppText } from '../../components/AppText';
import { Icon } from '../../components/Icon';
import { LineBadge } from '../../components/LineBadge';
import { Row } from '../../components/Row';
import { spokenStation, WalkTime } from '../../components/StationHeader';
import { Tappable } from '../../components/Tappable';
import { useUnits } from '../../context/UnitsContext';
import { useWalkTo } from '../../hooks/boards/useWalkTo';
import { radius, themedStyles, useRoom } from '../../theme';
import type { StationBoard } from '../../transit/departures/nearby';
import type { Position } from '../../transit/geo';
import { lineName } from '../../transit/timetable/lineName';
import { counted, facts } from '../../wording/phrases';

export interface SlimStationProps {
  board: StationBoard;
  position: Position | null;
  onOpen: () => void;
}

/** Badges with more letters than this between them would crowd out the name. */
const MAX_BADGE_LETTERS = 9;

/** One row for a station whose lines all stop nearer to the rider. */
export function SlimStation({
  board: { schedule, lines },
  position,
  onOpen,
}: SlimStationProps): ReactElement {
  const styles = useStyles();
  const units = useUnits();
  const isCramped = useRoom() === 'cramped';
  const { station } = schedule;
  const walk = useWalkTo(station, position);
  const routes = uniqBy(
    lines.map(line => line.route),
    lineName,
  );

  const badges =
    routes.map(lineName).join(' ').length <= MAX_BADGE_LETTERS ? (
      <Row gap={3}>
        {routes.map(route => (
          <LineBadge key={lineName(route)} route={route} size="small" />
        ))}
      </Row>
    ) : (
      <AppText variant="note" color="caption">
        {counted(routes.length, 'line')}
      </AppText>
    );
  return (
    <Tappable
      aria-label={spokenStation(station, walk, units)}
      aria-expanded={false}
      onPress={onOpen}
      style={styles.row}>
      <AppText variant="control" color="secondary" style={styles.name}>
        {facts(station.name, station.otherNames[0])}
      </AppText>
      {!isCramped && badges}
      <WalkTime walk={walk} />
      <Icon name="chevron-down" size={18} />
    </Tappable>
  );
}

const useStyles = themedStyles(colors => ({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 6,
    paddingVertical: 4,
    paddingLeft: 14,
    paddingRight: 8,
    borderRadius: radius.field,
    backgroundColor: colors.card,
  },
  name: { flex: 1 },
}));
