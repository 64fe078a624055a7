import type { Database } from '../../../services/Database';
import { itemAt } from '../../../transit/collections';
import type { Pacer } from '../../../transit/Pacer';
import type { Area } from '../../../transit/search/Areas';
import type { GridPoint } from '../../../transit/search/grid';
import type { Places } from '../../../transit/search/Places';
import type { Corner, SearchIndex, WordPage } from '../../../transit/search/SearchIndex';
import { unpackColumns } from '../columnBytes';
import { readBlob } from '../readBlob';
import { rowReader, selectRows } from '../rows';
import {
  decodeCorners,
  decodeHouses,
  decodePage,
  decodeSortedLines,
  type HouseRow,
  type PageRow,
} from './decode';
import { ENTRY_COLUMNS, MAIN_PAGE_ROW, NAMES_PER_ROW, pageRow } from './format';

// Enough for the keystrokes of one destination.
const PAGES_TO_KEEP = 24;
const NAME_ROWS_TO_KEEP = 100;
const CORNER_ROWS_TO_KEEP = 60;

export function openPlaces(database: Database): Places {
  return { readSearchIndex: pacer => readSearchIndex(database, pacer) };
}

async function readSearchIndex(database: Database, pacer: Pacer): Promise<SearchIndex> {
  const origin = itemAt(await selectRows<GridPoint>(database, 'SELECT * FROM search_origin'), 0);
  const columns = unpackColumns(ENTRY_COLUMNS, await readBlob(database, 'search', pacer));
  const areaRows = await selectRows<{ json: string }>(
    database,
    'SELECT json FROM search_areas ORDER BY idx',
  );
  const pages = rowReader<PageRow, WordPage | undefined>(
    database,
    'search_pages',
    decodePage,
    PAGES_TO_KEEP,
  );
  return {
    entries: { origin, ...columns },
    areas: areaRows.flatMap(({ json }) => JSON.parse(json) as Area[]),
    mainPage: itemAt(await pages([MAIN_PAGE_ROW]), 0)!,
    readPages: keys => pages(keys.map(pageRow)),
    readNames: nameReader(database),
    readHouses: houseReader(database, origin),
    readCorners: cornerReader(database, origin),
  };
}

function nameReader(database: Database): SearchIndex['readNames'] {
  const decode = (row: { idx: number; names: string }): string[] => decodeSortedLines(row.names);
  const readRows = rowReader(database, 'search_names', decode, NAME_ROWS_TO_KEEP);
  return async entries => {
    const rows = await readRows(entries.map(entry => Math.floor(entry / NAMES_PER_ROW)));
    return entries.map((entry, at) => itemAt(itemAt(rows, at), entry % NAMES_PER_ROW));
  };
}

function houseReader(database: Database, origin: GridPoint): SearchIndex['readHouses'] {
  return async (streets, value) => {
    // SQLite takes the other columns from the row that has the maximum.
    const rows = await selectRows<HouseRow>(
      database,
      `SELECT street, styles, size, data, max(from_value) FROM search_houses
       WHERE street IN (${streets.join()}) AND from_value <= CAST(? AS INTEGER) GROUP BY street`,
      [value],
    );
    return new Map(rows.map(row => [row.street, decodeHouses(row, origin)]));
  };
}

function cornerReader(database: Database, origin: GridPoint): SearchIndex['readCorners'] {
  const readRows = rowReader<{ idx: number; data: string }, Corner[] | undefined>(
    database,
    'search_corners',
    row => decodeCorners(row, origin),
    CORNER_ROWS_TO_KEEP,
  );
  return async streets => (await readRows(streets)).flatMap(corners => corners ?? []);
}
