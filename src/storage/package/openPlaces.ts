import type { Database } from '../../services/Database';
import type { Pacer } from '../../transit/Pacer';
import type { Places } from '../../transit/search/Places';
import type { SearchIndex } from '../../transit/search/SearchIndex';
import type { Place } from '../../transit/timetable/types';
import { unpackColumns } from './columnBytes';
import { SEARCH_COLUMNS } from './format';
import { readBlob } from './readBlob';
import { rowReader, selectNumber, selectRows } from './rows';

const PLACES_TO_KEEP = 2000;

export function openPlaces(database: Database): Places {
  return {
    byIndex: rowReader(database, 'places', toPlace, PLACES_TO_KEEP),
    readSearchIndex: pacer => readSearchIndex(database, pacer),
  };
}

async function readSearchIndex(database: Database, pacer: Pacer): Promise<SearchIndex> {
  const parts = await selectRows<{ words: string }>(
    database,
    'SELECT words FROM search_words ORDER BY idx',
  );
  return {
    words: parts.flatMap(({ words }) => JSON.parse(words) as string[]),
    stationCount: await selectNumber(database, 'SELECT count(*) AS value FROM stations'),
    ...unpackColumns(SEARCH_COLUMNS, await readBlob(database, 'search', pacer)),
  };
}

function toPlace({ name, lat, lon }: Place & { idx: number }): Place {
  return { name, lat, lon };
}
