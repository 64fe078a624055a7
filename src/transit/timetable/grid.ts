import { range } from 'es-toolkit/math';
import { getOrCreate, groupBy } from '../collections';
import { longitudeScale, METRES_PER_DEGREE, type Position } from '../geo';
import type { Pacer } from '../Pacer';
import { offsetsOf, toColumn } from './columns';
import type { Column, Footpaths, Grid } from './types';

/** Smaller cells give tighter bounds, but have more footpaths between them. */
const CELL_METRES = 450;

const NO_FOOTPATH = 0xff;

/** The builder stores this in the package. Format 1 has none, so there it is made on loading. */
export async function buildGrid(
  network: { stops: readonly Position[]; footpaths: Footpaths },
  pacer: Pacer,
): Promise<Grid> {
  const cellOfStop = assignCells(network.stops);
  const stopsByCell = groupBy(range(cellOfStop.length), stop => cellOfStop[stop]!);
  const shortest = new Uint8Array(stopsByCell.size).fill(NO_FOOTPATH);
  const lists = await pacer.map(Array.from(stopsByCell.values()), stops =>
    footpathsToCells(stops, network.footpaths, cellOfStop, shortest),
  );
  const footpaths = {
    offsets: offsetsOf(lists.map(list => list.cells)),
    targets: toColumn(lists.flatMap(list => list.cells)),
    lengths: toColumn(lists.flatMap(list => list.lengths)),
  };
  return { cellOfStop, footpaths };
}

function assignCells(stops: readonly Position[]): Column {
  const degrees = CELL_METRES / METRES_PER_DEGREE;
  const eastScale = longitudeScale(stops[0]!.lat);
  const cells = new Map<string, number>();
  return toColumn(
    stops.map(({ lat, lon }) => {
      const key = `${Math.floor(lat / degrees)} ${Math.floor((lon * eastScale) / degrees)}`;
      return getOrCreate(cells, key, () => cells.size);
    }),
  );
}

/** `shortest` is scratch space, by cell, and is left as it was found. */
function footpathsToCells(
  stops: readonly number[],
  { offsets, targets, lengths }: Footpaths,
  cellOfStop: Column,
  shortest: Uint8Array,
): { cells: number[]; lengths: number[] } {
  const cells: number[] = [];
  for (const stop of stops) {
    const end = offsets[stop + 1]!;
    for (let at = offsets[stop]!; at < end; at++) {
      const cell = cellOfStop[targets[at]!]!;
      if (lengths[at]! < shortest[cell]!) {
        if (shortest[cell] === NO_FOOTPATH) {
          cells.push(cell);
        }
        shortest[cell] = lengths[at]!;
      }
    }
  }
  const list = { cells, lengths: cells.map(cell => shortest[cell]!) };
  shortest.fill(NO_FOOTPATH);
  return list;
}
