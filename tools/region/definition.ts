import path from 'node:path';
import { compact } from 'es-toolkit/array';
import * as v from 'valibot';
import { MODES } from '../../src/transit/modes';
import { expressionSchema, liveSourceSchema } from '../../src/transit/region/liveSource';
import {
  boundsSchema,
  regionSchema,
  slugSchema,
  type Region,
} from '../../src/transit/region/region';
import { InputError, quote } from '../cli/InputError';
import { validate } from '../cli/validate';

const OSM_CREDIT =
  'Streets, addresses and the map: © OpenStreetMap contributors, under the Open Database License (openstreetmap.org/copyright).';

const modeSchema = v.picklist(MODES);
const encodingSchema = v.pipe(
  v.string(),
  v.check(
    isEncoding,
    ({ received }) => `Expected an encoding like "windows-1252", not ${received}`,
  ),
);

const feedSchema = v.pipe(
  v.strictObject({
    name: slugSchema,
    /** The name that riders know. Defaults to the first in agency.txt. */
    operator: v.optional(v.string()),
    url: v.optional(v.pipe(v.string(), v.url())),
    /** For a source with no fixed address: where a maintainer gets it. */
    fetchByHand: v.optional(v.string()),
    encoding: v.optional(encodingSchema),
    /** Lines to leave out, by their whole `route_id`, short name or long name. */
    dropRoutes: v.optional(expressionSchema),
  }),
  v.check(
    feed => (feed.url === undefined) !== (feed.fetchByHand === undefined),
    'Expected either "url" or "fetchByHand"',
  ),
);

const modeRuleSchema = v.strictObject({
  feed: v.optional(slugSchema),
  route: v.optional(expressionSchema),
  routeType: v.optional(v.number()),
  trip: v.optional(v.record(v.string(), expressionSchema)),
  mode: modeSchema,
  vehicle: v.optional(modeSchema),
  replaces: v.optional(modeSchema),
});

const extractsSchema = v.pipe(
  v.array(
    v.pipe(v.string(), v.url(), v.endsWith('.pbf', 'Expected the address of an .osm.pbf file')),
  ),
  v.checkItems(
    (url, index, urls) => urls.map(extractFileName).indexOf(extractFileName(url)) === index,
    'Expected a file name that no other extract has',
  ),
);

const namesInCapitalsSchema = v.strictObject({
  /** The feeds that write so, by their whole name. */
  feeds: v.optional(expressionSchema),
  places: v.optional(v.boolean()),
  /** Words to write as they are given here: "JFK", "DeKalb", "via". */
  keep: v.optional(v.array(v.pipe(v.string(), v.regex(/^\p{L}+$/u, 'Expected letters only'))), []),
});

const definitionSchema = v.strictObject({
  ...regionSchema.entries,
  feeds: v.pipe(
    v.array(feedSchema),
    v.checkItems(
      ({ name }, index, feeds) => feeds.findIndex(feed => feed.name === name) === index,
      'Expected a name that no other feed has',
    ),
  ),
  /** The addresses of the OpenStreetMap extracts that cover the region between them. */
  extracts: v.optional(extractsSchema),
  /** Calls outside this box are cut from every trip. */
  clip: v.optional(boundsSchema),
  places: v.optional(v.strictObject({ file: v.string(), credit: v.string() })),
  /** The sources whose names the package is to have in mixed case. */
  namesInCapitals: v.optional(namesInCapitalsSchema),
  modeRules: v.optional(v.array(modeRuleSchema), []),
  liveSources: v.optional(v.array(liveSourceSchema), []),
});

export type RegionDefinition = v.InferOutput<typeof definitionSchema>;

export function parseDefinition(fileName: string, json: unknown): RegionDefinition {
  return validate(fileName, definitionSchema, json);
}

/** A misspelt name would build a package in which the rule or live source does nothing. */
export function checkFeedNames(
  fileName: string,
  { feeds, modeRules, liveSources }: RegionDefinition,
): void {
  const unknown = [
    ...modeRules.flatMap(rule => rule.feed ?? []),
    ...liveSources.flatMap(source => source.feeds),
  ].find(name => !feeds.some(feed => feed.name === name));
  if (unknown !== undefined) {
    throw new InputError(
      fileName,
      `a mode rule or live source names ${quote(unknown)}, which is not one of its feeds`,
    );
  }
}

/** The part of a definition that riders' phones get to see. */
export function regionOf(definition: RegionDefinition, { hasStreets = false } = {}): Region {
  const { credits, places } = definition;
  return v.parse(regionSchema, {
    ...definition,
    credits: compact([...credits, places?.credit, hasStreets && OSM_CREDIT]),
  });
}

/** What a region with no definition gets: planning, no live data, modes from `route_type`. */
export function defaultDefinition(id: string): RegionDefinition {
  return parseDefinition('--id', {
    id,
    name: id,
    plannerSupported: true,
    liveSupport: 'none',
    alertsSupported: false,
    signStyle: {
      background: '#18211d',
      text: '#ffffff',
      capitals: false,
      stripe: null,
      badge: 'rounded',
    },
    credits: [],
    feeds: [],
  });
}

export function extractFileName(url: string): string {
  return path.basename(url);
}

function isEncoding(name: string): boolean {
  try {
    new TextDecoder(name).decode();
    return true;
  } catch {
    return false;
  }
}
