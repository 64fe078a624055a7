import { DAY, type Instant } from '../src/transit/time/units';
import { silentReporter } from '../tools/cli/Reporter';
import { memorySource } from '../tools/gtfs/GtfsSource';
import { buildPackage, type BuiltPackage } from '../tools/package/buildPackage';
import type { SampleRegion } from './samples';

/** Puts a sample's GTFS through the real builder, for the weeks from the day before a time. */
export function buildSample(
  { definition, tables, places }: SampleRegion,
  around: Instant,
): Promise<BuiltPackage> {
  const open = (): Promise<ReturnType<typeof memorySource>> =>
    Promise.resolve(memorySource(definition.id, tables()));
  const firstDay = Math.floor(around / DAY) - 1;
  return buildPackage(
    { definition, feeds: [{ name: definition.id, open }], places, firstDay },
    silentReporter,
  );
}
