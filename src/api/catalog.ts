import { strFromU8 } from 'fflate';
import * as v from 'valibot';
import type { Http } from '../services/Http';
import { boundsSchema, regionSchema, slugSchema } from '../transit/region/region';

export const CATALOG_FILE = 'catalog.json';

/** An entry takes about a kilobyte. */
const MAX_CATALOG_BYTES = 2_000_000;
const CATALOG_TIMEOUT_SECONDS = 15;

const isoDaySchema = v.pipe(v.string(), v.isoDate());

const operatorDaysSchema = v.object({
  name: v.string(),
  firstDay: isoDaySchema,
  lastDay: isoDaySchema,
});

/** The days of a package that all of one operator's feeds cover. */
export type OperatorDays = v.InferOutput<typeof operatorDaysSchema>;

export const catalogEntrySchema = v.object({
  ...regionSchema.entries,
  bounds: boundsSchema,
  formatVersion: v.number(),
  packageVersion: slugSchema,
  packageSizeBytes: v.pipe(v.number(), v.minValue(1)),
  sha256: v.pipe(v.string(), v.regex(/^[0-9a-f]{64}$/)),
  firstDay: isoDaySchema,
  lastDay: isoDaySchema,
  /** When `firstDay` begins in the region. */
  startsAt: v.pipe(v.string(), v.isoTimestamp()),
  /** Missing from the entries of format 1 packages. */
  operators: v.optional(v.array(operatorDaysSchema)),
});

/** A region and the package that the file host has for it. */
export type CatalogEntry = v.InferOutput<typeof catalogEntrySchema>;

const catalogSchema = v.object({ regions: v.array(v.unknown()) });

/** Both parts are checked slugs, so a catalogue cannot point outside its folder or ours. */
export function packageFileName({ id, packageVersion }: CatalogEntry): string {
  return `${id}-${packageVersion}.sqlite`;
}

/** Entries that this version of the app cannot understand are passed over. */
export function parseCatalog(json: unknown): CatalogEntry[] {
  return v.parse(catalogSchema, json).regions.flatMap(region => {
    const entry = v.safeParse(catalogEntrySchema, region);
    return entry.success ? [entry.output] : [];
  });
}

export async function fetchCatalog(http: Http, hostUrl: string): Promise<CatalogEntry[]> {
  const body = await http.get({
    url: `${hostUrl}/${CATALOG_FILE}`,
    timeoutSeconds: CATALOG_TIMEOUT_SECONDS,
    maxBytes: MAX_CATALOG_BYTES,
  });
  return parseCatalog(JSON.parse(strFromU8(body)));
}
