import type { FeedTables } from './FeedTables';
import type { Row } from './Row';
import type { FeedTransfer } from './types';

const NEEDS_MINIMUM_TIME = 2;
const NOT_POSSIBLE = 3;

/** Rows that hold for one route or trip alone are not used. */
const NARROWING_COLUMNS = ['from_route_id', 'to_route_id', 'from_trip_id', 'to_trip_id'];

export async function readTransfers(tables: FeedTables): Promise<FeedTransfer[]> {
  const transfers: FeedTransfer[] = [];
  await tables.readIfPresent('transfers.txt', ['transfer_type'], row => {
    if (NARROWING_COLUMNS.every(column => row.text(column) === '')) {
      transfers.push({
        fromId: tables.id(row.text('from_stop_id') || row.refuse('from_stop_id', 'a stop id')),
        toId: tables.id(row.text('to_stop_id') || row.refuse('to_stop_id', 'a stop id')),
        rule: ruleOf(row),
      });
    }
  });
  return transfers;
}

function ruleOf(row: Row): FeedTransfer['rule'] {
  switch (row.integer('transfer_type', 0)) {
    case NEEDS_MINIMUM_TIME:
      return { minSeconds: row.integer('min_transfer_time', 0) };
    case NOT_POSSIBLE:
      return 'forbidden';
    default:
      return 'link';
  }
}
