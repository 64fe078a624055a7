import type { Database } from '../../services/Database';
import type { Position } from '../../transit/geo';
import type { Pacer } from '../../transit/Pacer';
import type { Footpaths, Pattern } from '../../transit/timetable/types';
import { toPattern, type PatternRow } from './patternRows';
import { readFootpaths } from './readFootpaths';

/** The parts of a timetable that each format stores in its own way. */
export interface TimetableFormat {
  shapesTable: string;
  transferRulesSql: string;
  toPattern: (row: PatternRow) => Pattern;
  readFootpaths: (
    database: Database,
    pacer: Pacer,
    stops: readonly Position[],
  ) => Promise<Footpaths>;
}

export const CURRENT_TIMETABLE: TimetableFormat = {
  shapesTable: 'shapes',
  transferRulesSql:
    'SELECT from_stop AS "from", to_stop AS "to", min_seconds AS minSeconds FROM transfer_rules',
  toPattern,
  readFootpaths,
};
