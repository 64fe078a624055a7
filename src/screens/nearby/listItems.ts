import { filterBoards } from '../../transit/departures/nearby';
import type { StationSchedule } from '../../transit/departures/types';
import type { ModeFilter } from '../../transit/modes';
import { pinKey } from '../../transit/saved/pins';
import type { Nearby } from './useNearby';

export type Item = { key: string } & (
  | { kind: 'pinnedLabel' | 'nearbyLabel' | 'nothingNearby' }
  | { kind: 'missingPin'; name: string }
  | { kind: 'station'; schedule: StationSchedule; lineCount: number; maxLines?: number }
);

/** About as many signs and lines as a tall phone shows. */
const ROWS_ON_SCREEN = 9;

export function listItems({ pinned, boards = [] }: Nearby, filter: ModeFilter): Item[] {
  const pins = pinned.map(({ pin, schedule }): Item => {
    const key = pinKey(pin);
    // Only its card builds a pin's board, so its lines are a guess.
    return schedule
      ? { key, kind: 'station', schedule, lineCount: schedule.station.routes.length }
      : { key, kind: 'missingPin', name: pin.name };
  });

  const withDepartures = filterBoards(boards, filter);
  const others = withDepartures
    .filter(
      board =>
        !pinned.some(({ schedule }) => schedule?.station.index === board.schedule.station.index),
    )
    .map(({ schedule, lines }): Item => ({
      key: `station ${schedule.station.index}`,
      kind: 'station',
      schedule,
      lineCount: lines.length,
    }));
  const near: Item[] =
    withDepartures.length > 0 ? others : [{ key: 'nothing', kind: 'nothingNearby' }];

  if (pins.length === 0) {
    return near;
  }
  const nearLabel: Item[] = near.length > 0 ? [{ key: 'near', kind: 'nearbyLabel' }] : [];
  return [{ key: 'pinned', kind: 'pinnedLabel' }, ...pins, ...nearLabel, ...near];
}

/** The top of the list. It can end inside a card, since a big station's is several screens long. */
export function firstScreenful(items: Item[]): Item[] {
  const shown: Item[] = [];
  let rowsLeft = ROWS_ON_SCREEN;
  for (const item of items) {
    if (rowsLeft <= 1) {
      break;
    }
    if (item.kind === 'station') {
      shown.push({ ...item, maxLines: rowsLeft - 1 });
      rowsLeft -= 1 + item.lineCount;
    } else {
      shown.push(item);
    }
  }
  return shown;
}
