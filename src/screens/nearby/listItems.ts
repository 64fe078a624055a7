import { filterBoards, type StationBoard } from '../../transit/departures/nearby';
import { findRepeats } from '../../transit/departures/repeats';
import { groupRows } from '../../transit/departures/rows';
import type { StationSchedule } from '../../transit/departures/types';
import type { ModeFilter } from '../../transit/modes';
import { pinKey } from '../../transit/saved/pins';
import { anyStopIdOf } from '../../transit/timetable/stations';
import type { Nearby } from './useNearby';

export type Item = { key: string } & (
  | { kind: 'pinnedLabel' | 'nearbyLabel' | 'nothingNearby' }
  | { kind: 'missingPin'; name: string }
  | { kind: 'slimStation'; board: StationBoard }
  | { kind: 'station'; schedule: StationSchedule; rowCount: number; maxRows?: number }
);

/** About as many signs and rows as a tall phone shows. */
const ROWS_ON_SCREEN = 10;

/** `openedKeys` are the slim stations that the rider has opened. */
export function listItems(
  { pinned, boards = [] }: Nearby,
  filter: ModeFilter,
  openedKeys: readonly string[],
): Item[] {
  const pins = pinned.map(({ pin, schedule }): Item => {
    const key = pinKey(pin);
    // Only its card builds a pin's board, so its rows are a guess.
    return schedule
      ? {
          key,
          kind: 'station',
          schedule,
          rowCount: pin.lines?.length || schedule.station.routes.length,
        }
      : { key, kind: 'missingPin', name: pin.name };
  });

  const withDepartures = filterBoards(boards, filter);
  const repeats = findRepeats(withDepartures);
  const pinnedIndexes = pinned.map(({ schedule }) => schedule?.station.index);
  const others = withDepartures
    .filter(({ schedule }) => !pinnedIndexes.includes(schedule.station.index))
    .map((board): Item => {
      const { schedule, lines } = board;
      const key = anyStopIdOf(schedule.station);
      return repeats.has(board) && !openedKeys.includes(key)
        ? { key, kind: 'slimStation', board }
        : {
            key,
            kind: 'station',
            schedule,
            rowCount: groupRows(lines).flatMap(group => group.rows).length,
          };
    });
  const near: Item[] =
    withDepartures.length > 0 ? others : [{ key: 'nothing', kind: 'nothingNearby' }];

  if (pins.length === 0) {
    return near;
  }
  const nearLabel: Item[] = near.length > 0 ? [{ key: 'near', kind: 'nearbyLabel' }] : [];
  return [{ key: 'pinned', kind: 'pinnedLabel' }, ...pins, ...nearLabel, ...near];
}

/** The top of the list. It can end inside a card, since a big station's is longer than the screen. */
export function firstScreenful(items: Item[]): Item[] {
  const shown: Item[] = [];
  let rowsLeft = ROWS_ON_SCREEN;
  for (const item of items) {
    if (rowsLeft <= 1) {
      break;
    }
    if (item.kind === 'station') {
      shown.push({ ...item, maxRows: rowsLeft - 1 });
      rowsLeft -= item.rowCount;
    } else {
      shown.push(item);
    }
    rowsLeft -= 1;
  }
  return shown;
}
