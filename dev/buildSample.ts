import { DAY, type Instant } from '../src/transit/time/units';
import { silentReporter } from '../tools/cli/Reporter';
import { memorySource } from '../tools/gtfs/GtfsSource';
import { buildPackage, type BuiltPackage } from '../tools/package/buildPackage';
import { drawnExtract } from './osm/drawnExtract';
import type { SampleRegion } from './samples';

/** Puts a sample through the real builder, for the weeks from the day before a time. */
export function buildSample(
  { definition, tables, osm, places }: SampleRegion,
  around: Instant,
): Promise<BuiltPackage> {
  const open = (): Promise<ReturnType<typeof memorySource>> =>
    Promise.resolve(memorySource(definition.id, tables()));
  const firstDay = Math.floor(around / DAY) - 1;
  const extracts = osm ? [drawnExtract(definition.id, osm())] : [];
  return buildPackage(
    { definition, feeds: [{ name: definition.id, open }], extracts, places, firstDay },
    silentReporter,
  );
}
