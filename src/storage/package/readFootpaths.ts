import { range } from 'es-toolkit/math';
import type { Database } from '../../services/Database';
import { lastOf } from '../../transit/collections';
import type { Pacer } from '../../transit/Pacer';
import type { Column, Footpaths, Grid } from '../../transit/timetable/types';
import { unpackColumns } from './columnBytes';
import { CARRY_STEP, FOOTPATH_COLUMNS, GRID_COLUMNS } from './format';
import { readBlob } from './readBlob';

/** The file has each footpath once, under its southern stop. In memory it lies under both. */
export async function readFootpaths(database: Database, pacer: Pacer): Promise<Footpaths> {
  const stored = unpackColumns(FOOTPATH_COLUMNS, await readBlob(database, 'footpaths', pacer));
  const footpaths = emptyFootpaths(stored.offsets);
  const nextFree = stored.offsets.slice();
  const read = { steps: 0, lengths: 0 };

  await pacer.map(range(nextFree.length - 1), south => {
    const { offsets, targets, lengths } = footpaths;
    const { targetSteps, lengths: storedLengths } = stored;
    const free = nextFree;
    const carry = CARRY_STEP;
    const end = offsets[south + 1]!;
    let { steps: nextStep, lengths: nextLength } = read;
    let north = south;
    for (let northward = free[south]!; northward < end;) {
      const step = targetSteps[nextStep++]!;
      north += step;
      if (step !== carry) {
        // For a stop's footpath to itself, which comes first, these two are the same place.
        const southward = free[north]!++;
        targets[northward] = north;
        targets[southward] = south;
        lengths[northward++] = lengths[southward] = storedLengths[nextLength++]!;
      }
    }
    read.steps = nextStep;
    read.lengths = nextLength;
  });
  return footpaths;
}

export async function readGrid(database: Database, pacer: Pacer): Promise<Grid> {
  const { cellOfStop, ...footpaths } = unpackColumns(
    GRID_COLUMNS,
    await readBlob(database, 'grid', pacer),
  );
  return { cellOfStop, footpaths };
}

export function emptyFootpaths(offsets: Column): Footpaths {
  const Stops = offsets.length <= 2 ** 16 ? Uint16Array : Uint32Array;
  const count = lastOf(offsets);
  // A view would keep the whole blob in memory, so the offsets are copied.
  return { offsets: offsets.slice(), targets: new Stops(count), lengths: new Uint8Array(count) };
}
