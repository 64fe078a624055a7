import type { Database } from '../../services/Database';
import type { Ground } from '../../transit/walking/Ground';
import { openGround } from '../../transit/walking/openGround';
import { streetGround } from '../../transit/walking/streetGround';
import { STREET_COLUMNS, StreetTile } from '../../transit/walking/StreetTile';
import { unpackColumns } from './columnBytes';
import { blobBytes } from './decode';
import { rowReader } from './rows';

/** Both ends of a trip and its changes. A city's tile takes about 10 KB. */
const TILES_TO_KEEP = 100;

interface TileRow {
  idx: number;
  names: string;
  data: string;
}

/** `tileKeys` lists the package's tiles, so that a walk where there are none needs no query. */
export function openStreets(database: Database, tileKeys: readonly number[]): Ground {
  if (tileKeys.length === 0) {
    return openGround();
  }
  const present = new Set(tileKeys);
  const readTiles = rowReader(database, 'street_tiles', decodeTile, TILES_TO_KEEP);
  return streetGround(keys => readTiles(keys.filter(key => present.has(key))));
}

function decodeTile({ idx, names, data }: TileRow): StreetTile {
  const columns = unpackColumns(STREET_COLUMNS, blobBytes(data).buffer);
  return new StreetTile(idx, columns, JSON.parse(names) as string[]);
}
