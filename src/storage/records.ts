import * as v from 'valibot';
import type { KeyValueStore } from '../services/KeyValueStore';
import { followedTripFromFormat1 } from './followedTripMigration';
import { followedTripSchema } from './followedTripSchema';
import {
  cachedAlertsSchema,
  cancellationSchema,
  followedLineSchema,
  installedPackageSchema,
  pinSchema,
  savedPlaceSchema,
  settingsSchema,
} from './recordSchemas';
import { loadRecord, type RecordDefinition, type StoredRecord } from './StoredRecord';

/** Every record that the app keeps. Each is stored under `whistlestop.<name>`. */
const DEFINITIONS = {
  settings: define({
    title: 'settings',
    schema: settingsSchema,
    empty: v.getFallbacks(settingsSchema),
  }),
  /** In the rider's order. */
  pins: define({ title: 'pinned stops', schema: v.array(pinSchema), empty: [] }),
  savedPlaces: define({ title: 'saved places', schema: v.array(savedPlaceSchema), empty: [] }),
  followedLines: define({
    title: 'followed lines',
    schema: v.array(followedLineSchema),
    empty: [],
  }),
  followedTrip: define({
    title: 'followed trip',
    schema: v.nullable(followedTripSchema),
    empty: null,
    migrations: [followedTripFromFormat1],
  }),
  packages: define({ schema: v.array(installedPackageSchema), empty: [] }),
  alerts: define({ isCache: true, schema: v.array(cachedAlertsSchema), empty: [] }),
  cancellations: define({ isCache: true, schema: v.array(cancellationSchema), empty: [] }),
};

type RecordName = keyof typeof DEFINITIONS;

export type Records = { [Name in RecordName]: StoredRecord<(typeof DEFINITIONS)[Name]['empty']> };

const NAMES = Object.keys(DEFINITIONS) as RecordName[];

export async function loadRecords(keyValues: KeyValueStore): Promise<Records> {
  const entries = await Promise.all(
    NAMES.map(async name => [name, await loadRecord<unknown>(keyValues, name, DEFINITIONS[name])]),
  );
  return Object.fromEntries(entries) as Records;
}

/** What the rider has lost to damage, such as "pinned stops". */
export function damagedTitles(records: Records): string[] {
  return NAMES.filter(name => records[name].wasDamaged).flatMap(
    name => DEFINITIONS[name].title ?? [],
  );
}

/** Saves what could be read of each damaged record, which puts its damaged text aside. */
export async function repairRecords(records: Records): Promise<void> {
  const damaged = allOf(records).filter(record => record.wasDamaged);
  await Promise.all(damaged.map(record => record.update(value => value)));
}

export async function clearRecords(records: Records, keyValues: KeyValueStore): Promise<void> {
  await Promise.all(allOf(records).map(record => record.reset()));
  await keyValues.clear();
}

function allOf(records: Records): StoredRecord<unknown>[] {
  return Object.values(records);
}

/** Infers a record's type from its schema. */
function define<T>(definition: RecordDefinition<T>): RecordDefinition<T> {
  return definition;
}
