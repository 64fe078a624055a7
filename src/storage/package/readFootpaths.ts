import { range } from 'es-toolkit/math';
import type { Database } from '../../services/Database';
import { lastOf } from '../../transit/collections';
import type { Pacer } from '../../transit/Pacer';
import type { Column, Footpaths, Grid } from '../../transit/timetable/types';
import { SHORT_FOOTPATH_LENGTH } from '../../transit/walking/footpathLengths';
import { unpackColumns } from './columnBytes';
import { CARRY_STEP, FOOTPATH_COLUMNS, GRID_COLUMNS } from './format';
import { readBlob, readBlobText } from './readBlob';

interface Reading {
  steps: string;
  lengths: string;
  nextStep: number;
  nextLength: number;
  /** By stop: the room that is left, which short footpaths fill from the front and long ones from the back. */
  shortEnds: Column;
  longStarts: Column;
}

/** The file has each footpath once, under its southern stop. In memory it lies under both. */
export async function readFootpaths(database: Database, pacer: Pacer): Promise<Footpaths> {
  const stored = unpackColumns(
    FOOTPATH_COLUMNS,
    await readBlob(database, 'footpath_offsets', pacer),
  );
  const footpaths = emptyFootpaths(stored.offsets);
  const reading: Reading = {
    steps: await readBlobText(database, 'footpath_steps', pacer),
    lengths: await readBlobText(database, 'footpath_lengths', pacer),
    nextStep: 0,
    nextLength: 0,
    shortEnds: stored.offsets.slice(0, -1),
    longStarts: stored.offsets.slice(1),
  };
  await pacer.map(range(reading.shortEnds.length), south =>
    addNorthward(south, reading, footpaths),
  );
  if (reading.nextStep !== reading.steps.length || reading.nextLength !== reading.lengths.length) {
    throw new Error('The package lacks some of its footpaths');
  }
  return footpaths;
}

function addNorthward(south: number, reading: Reading, { targets, lengths }: Footpaths): void {
  const { steps, lengths: storedLengths, shortEnds, longStarts } = reading;
  const carry = CARRY_STEP;
  const shortLength = SHORT_FOOTPATH_LENGTH;
  let { nextStep, nextLength } = reading;
  let shortEnd = shortEnds[south]!;
  let longStart = longStarts[south]!;
  for (let north = south; shortEnd < longStart;) {
    const step = steps.charCodeAt(nextStep++);
    north += step;
    if (step !== carry) {
      const length = storedLengths.charCodeAt(nextLength++);
      // For a stop's footpath to itself, which comes first, these two are the same place.
      const northward = length <= shortLength ? shortEnd++ : --longStart;
      const southward = length <= shortLength ? shortEnds[north]!++ : --longStarts[north]!;
      targets[northward] = north;
      targets[southward] = south;
      lengths[northward] = lengths[southward] = length;
    }
  }
  reading.nextStep = nextStep;
  reading.nextLength = nextLength;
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
