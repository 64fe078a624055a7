import type { FeedTables } from './FeedTables';
import { oncePerKey } from './oncePerKey';
import type { Row } from './Row';
import type { FeedStop, FeedTransfer } from './types';

const TRANSFER_TYPES = [0, 1, 2, 3, 4, 5];
const TIMED = 1;
const NEEDS_MINIMUM_TIME = 2;
const NOT_POSSIBLE = 3;

/** Rules that hold for one route or trip alone are not used. Staying aboard is in joinTrips.ts. */
const NARROWING_COLUMNS = ['from_route_id', 'to_route_id', 'from_trip_id', 'to_trip_id'];

export async function readTransfers(
  tables: FeedTables,
  stops: ReadonlyMap<string, FeedStop>,
): Promise<FeedTransfer[]> {
  const transfers: FeedTransfer[] = [];
  const knownIds = new Set([...stops.values()].flatMap(stop => [stop.id, stop.parentId]));
  const readTransfer = oncePerKey(['from_stop_id', 'to_stop_id'], row => {
    const fromId = tables.id(row.id('from_stop_id'));
    const toId = tables.id(row.id('to_stop_id'));
    if (knownIds.has(fromId) && knownIds.has(toId)) {
      transfers.push({ fromId, toId, rule: ruleOf(row) });
    } else {
      row.leaveOut('row', 'an unknown stop');
    }
  });
  await tables.readIfPresent('transfers.txt', ['transfer_type'], row => {
    if (NARROWING_COLUMNS.every(column => row.text(column) === '')) {
      readTransfer(row);
    }
  });
  return transfers;
}

function ruleOf(row: Row): FeedTransfer['rule'] {
  switch (row.oneOf('transfer_type', TRANSFER_TYPES, 0)) {
    case TIMED:
      return 'timed';
    case NEEDS_MINIMUM_TIME:
      return { minSeconds: row.integer('min_transfer_time', 0) };
    case NOT_POSSIBLE:
      return 'forbidden';
    default:
      return 'link';
  }
}
