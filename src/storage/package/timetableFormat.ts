import type { Database } from '../../services/Database';
import type { Position } from '../../transit/geo';
import type { Pacer } from '../../transit/Pacer';
import type { Footpaths, Grid, Network, Pattern } from '../../transit/timetable/types';
import { TRIP_NAMES_PER_BLOCK } from './format';
import { toPattern, type PatternRow } from './patternRows';
import { readFootpaths, readGrid } from './readFootpaths';

/** The parts of a timetable that each format stores in its own way. */
export interface TimetableFormat {
  shapesTable: string;
  tripNamesPerBlock: number;
  transferRulesSql: string;
  toPattern: (row: PatternRow) => Pattern;
  readFootpaths: (
    database: Database,
    pacer: Pacer,
    stops: readonly Position[],
  ) => Promise<Footpaths>;
  readGrid: (
    database: Database,
    pacer: Pacer,
    network: Pick<Network, 'stops' | 'footpaths'>,
  ) => Promise<Grid>;
}

export const CURRENT_TIMETABLE: TimetableFormat = {
  shapesTable: 'shapes',
  tripNamesPerBlock: TRIP_NAMES_PER_BLOCK,
  transferRulesSql:
    'SELECT from_stop AS "from", to_stop AS "to", min_seconds AS minSeconds FROM transfer_rules',
  toPattern,
  readFootpaths,
  readGrid,
};
