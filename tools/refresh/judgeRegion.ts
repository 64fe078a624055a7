import initSqlJs from 'sql.js';
import { packageFileName } from '../../src/api/catalog';
import { systemClock } from '../../src/lib/systemClock';
import { checkPackage } from '../../src/storage/package/checkPackage';
import type { RegionPackage } from '../../src/transit/RegionPackage';
import { isoDay, type Day } from '../../src/transit/time/units';
import { localDay } from '../../src/transit/time/zone';
import type { TimetableInfo } from '../../src/transit/timetable/types';
import { InputError, messageOf } from '../cli/InputError';
import type { Reporter } from '../cli/Reporter';
import type { BuiltPackage } from '../package/buildPackage';
import { buildRegionPackage } from '../region/buildRegionPackage';
import { loadDefinition } from '../region/loadDefinition';
import { findEntry, loadPackage } from '../region/packageFolder';
import { downloadedSources, DOWNLOADS_FOLDER, sourcesInFolder } from '../region/regionSources';
import { sqlJsDatabase } from '../sqlite/sqlJsDatabase';
import { findLosses } from './findLosses';
import { tryBusiestStations } from './tryBusiestStations';

export interface RefreshOptions {
  out: string;
  from?: Day;
  sources?: string;
  acceptLoss?: boolean;
}

export type RegionJob = RefreshOptions & { id: string };

export interface Verdict {
  built: BuiltPackage;
  /** Why the package must not be published. */
  faults: string[];
  /** What its publisher should know all the same. */
  notes: string[];
}

/** Builds a region's next package, tries it, and compares it with the last one. */
export async function judgeRegion(job: RegionJob, reporter: Reporter): Promise<Verdict> {
  const definition = await loadDefinition(job.id, reporter);
  const sources =
    job.sources === undefined
      ? await downloadedSources(definition, DOWNLOADS_FOLDER, reporter)
      : sourcesInFolder(definition, job.sources, reporter);
  const built = await buildRegionPackage({ definition, sources, firstDay: job.from }, reporter);

  reporter.progress('Trying the package');
  const next = await open(built);
  const failures = await tryBusiestStations(next);
  const losses = await lossesSinceLast(job, next);
  const accepted = job.acceptLoss ? losses.map(loss => `accepted: ${loss}`) : [];
  return {
    built,
    faults: job.acceptLoss ? failures : [...failures, ...losses],
    notes: [...accepted, ...earlyEnds(next.timetable.info)],
  };
}

async function lossesSinceLast(
  { out, id, from }: RegionJob,
  next: RegionPackage,
): Promise<string[]> {
  if (!(await findEntry(out, id))) {
    return [];
  }
  const firstDay = from ?? localDay(next.timetable.info.zone, systemClock.now());
  try {
    return await findLosses(await open(await loadPackage(out, id)), next, firstDay);
  } catch (error) {
    return [`the last package could not be read to compare (${messageOf(error)})`];
  }
}

function earlyEnds({ feeds, firstDay, lastDay }: TimetableInfo): string[] {
  return feeds
    .filter(feed => feed.lastDay < lastDay)
    .map(feed =>
      feed.lastDay < firstDay
        ? `${feed.operator} has no service`
        : `${feed.operator} ends on ${isoDay(feed.lastDay)}`,
    );
}

/** With the checks that a phone makes of a download. */
async function open({ entry, bytes }: BuiltPackage): Promise<RegionPackage> {
  return checkPackage(sqlJsDatabase(await initSqlJs(), bytes)).catch((error: unknown) => {
    throw new InputError(packageFileName(entry), `does not open (${messageOf(error)})`);
  });
}
