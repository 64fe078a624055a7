import { range } from 'es-toolkit/math';
import { getOrCreate, groupBy } from '../../collections';
import { longitudeScale, METRES_PER_DEGREE, type Position } from '../../geo';
import type { Pacer } from '../../Pacer';
import { endToEnd, offsetsOf } from '../../timetable/columns';
import type { Column, Footpaths, Network } from '../../timetable/types';
import { MIN_CHANGE_SECONDS } from '../limits';
import { toLayer, type Layer } from './layers';

/** Smaller cells give tighter bounds, but have more footpaths between them. */
const CELL_METRES = 300;

const NO_FOOTPATH = 0xff;

/** Each change between two cells is as quick as the quickest between any of their stops. */
export async function layerOfCells(network: Network, pacer: Pacer): Promise<Layer> {
  const cellOfStop = assignCells(network.stops);
  const stopsByCell = groupBy(range(cellOfStop.length), stop => cellOfStop[stop]!);
  const shortest = new Uint8Array(stopsByCell.size).fill(NO_FOOTPATH);
  const lists = await pacer.map(Array.from(stopsByCell.values()), stops =>
    footpathsToCells(stops, network.footpaths, cellOfStop, shortest),
  );
  const footpaths = {
    offsets: offsetsOf(lists.map(list => list.cells)),
    targets: endToEnd(
      lists.map(list => list.cells),
      Uint32Array,
    ),
    lengths: endToEnd(
      lists.map(list => list.lengths),
      Uint8Array,
    ),
  };
  const quickRules = network.transferRules
    .filter(({ minSeconds }) => minSeconds !== null && minSeconds < MIN_CHANGE_SECONDS)
    .map(({ from, to }) => ({ from: cellOfStop[from]!, to: cellOfStop[to]!, minSeconds: 0 }));
  const cellsOfPattern = await pacer.map(network.patterns, pattern =>
    pattern.stops.map(stop => cellOfStop[stop]!),
  );
  return toLayer(cellOfStop, cellsOfPattern, footpaths, quickRules);
}

function assignCells(stops: readonly Position[]): Uint32Array {
  const degrees = CELL_METRES / METRES_PER_DEGREE;
  const eastScale = longitudeScale(stops[0]!.lat);
  const cells = new Map<string, number>();
  return new Uint32Array(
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
