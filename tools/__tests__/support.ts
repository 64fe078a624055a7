import { spawn } from 'node:child_process';
import { once } from 'node:events';
import { mkdtempSync, rmSync, writeFileSync } from 'node:fs';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { strToU8, zipSync } from 'fflate';
import initSqlJs from 'sql.js';
import { tinyGtfs } from '../../__tests__/support/tinyNetwork';
import { openPackage } from '../../src/storage/package/openPackage';
import { parseDay } from '../../src/transit/time/units';
import { memorySource } from '../gtfs/GtfsSource';
import { readFeed } from '../gtfs/readFeed';
import { buildPackage } from '../package/buildPackage';
import { defaultDefinition, parseDefinition } from '../region/definition';
import { sqlJsDatabase } from '../sqlite/sqlJsDatabase';

export const ONE_TRIP = ['Red: A 08:00, B 08:10'];

const MONDAY = parseDay('2027-01-04');

export const definitionWith = fields =>
  parseDefinition('tiny.json', { ...defaultDefinition('tiny'), ...fields });

/** The part of a definition that gives the feed `x` some settings. */
export const feedSettings = settings => ({
  feeds: [{ name: 'x', fetchByHand: 'Ask the operator.', ...settings }],
});

export function recordingReporter() {
  const warnings = [];
  const steps = [];
  return { warnings, steps, warn: text => warnings.push(text), progress: text => steps.push(text) };
}

/**
 * Reads a tiny network's week from Monday 4 January 2027.
 * `files` gives whole tables as text or bytes, or takes one away with null.
 */
export async function readTiny({ trips = ONE_TRIP, files, definition, ...network } = {}) {
  const tables = Object.entries({ ...tinyGtfs({ trips, ...network }), ...files });
  const present = Object.fromEntries(tables.filter(([, text]) => text !== null));
  const reporter = recordingReporter();
  const feed = await readFeed('x', memorySource('x.zip', present), {
    definition: definitionWith(definition),
    days: { first: MONDAY, last: MONDAY + 6 },
    reporter,
  });
  return { ...feed, runs: feed.trips.map(describeRun), warnings: reporter.warnings };
}

/** Builds a package, from Monday 4 January 2027, of tiny networks by feed name. */
export async function buildFeeds(networks, definition = {}, extracts = []) {
  const feeds = Object.entries(networks).map(([name, network]) => ({
    name,
    open: async () => memorySource(`${name}.zip`, tinyGtfs({ trips: ONE_TRIP, ...network })),
  }));
  const reporter = recordingReporter();
  const recipe = {
    definition: definitionWith(definition),
    feeds,
    extracts,
    places: [],
    firstDay: MONDAY,
  };
  const built = await buildPackage(recipe, reporter);
  const parts = await openPackage(sqlJsDatabase(await initSqlJs(), built.bytes));
  return { ...built, ...parts, warnings: reporter.warnings, steps: reporter.steps };
}

/** An empty folder for each test of a file. */
export function scratchFolder() {
  let folder;
  beforeEach(() => {
    folder = mkdtempSync(path.join(tmpdir(), 'whistlestop-test-'));
  });
  afterEach(() => rmSync(folder, { recursive: true }));
  return {
    path: (name = '') => path.join(folder, name),
    write: (name, contents) => {
      writeFileSync(path.join(folder, name), contents);
      return path.join(folder, name);
    },
  };
}

/** Starts a script as its npm command does. `ending` has its status and what it printed. */
export function startCommand(script, ...options) {
  const child = spawn(process.execPath, ['--import', 'tsx', script, ...options], {
    cwd: path.join(__dirname, '../..'),
    // Newer versions of Node print warnings of their own about libraries.
    env: { ...process.env, NODE_NO_WARNINGS: '1' },
  });
  let output = '';
  let errors = '';
  child.stdout.on('data', chunk => (output += chunk));
  child.stderr.on('data', chunk => (errors += chunk));
  const ending = once(child, 'close').then(([status]) => ({
    status,
    output,
    errors: errors.trim().split('\n'),
  }));
  return { child, ending };
}

export function zipOf(files, options = {}) {
  const entries = Object.entries(files).map(([name, text]) => [name, strToU8(text)]);
  return Buffer.from(zipSync(Object.fromEntries(entries), { mtime: '2027-01-04', ...options }));
}

/** "A 08:00, B 08:10:30" */
function describeRun({ start, stopList, times }) {
  return stopList.stops
    .map((stop, call) => `${stop.name} ${clock(start + times.departures[call])}`)
    .join(', ');
}

function clock(seconds) {
  return [seconds / 3600, (seconds / 60) % 60, seconds % 60]
    .map(part => String(Math.floor(part)).padStart(2, '0'))
    .join(':')
    .replace(/:00$/, '');
}
