import { uniqBy } from 'es-toolkit/array';
import { lineName } from '../timetable/lineName';
import type { StationBoard } from './nearby';
import type { Departure } from './types';

/** Of boards in walking order, those that add no line and direction to the ones before them. */
export function findRepeats(boards: readonly StationBoard[]): Set<StationBoard> {
  const offered = new Set<string>();
  const repeats = new Set<StationBoard>();
  for (const board of boards) {
    const directions = board.lines.map(line =>
      uniqBy(line.departures, ({ headsign }) => headsign).map(wayOf),
    );
    // One match is enough, since a rare short run can be on one stop's board and off the next's.
    if (directions.every(ways => ways.some(way => offered.has(way)))) {
      repeats.add(board);
    }
    directions.flat().forEach(way => offered.add(way));
  }
  return repeats;
}

/** With the headsign, because many feeds give both directions one `direction_id` or none. */
function wayOf({ route, direction, headsign }: Departure): string {
  return `${lineName(route)} ${route.vehicle} ${direction ?? ''} ${headsign}`;
}
