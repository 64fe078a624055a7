import { maxBy } from 'es-toolkit/array';
import { createLiveFeed } from '../../src/api/createLiveFeed';
import { readTripUpdates } from '../../src/api/gtfsRealtime/readTripUpdates';
import type { LiveFeed } from '../../src/api/LiveFeed';
import { itemAt } from '../../src/transit/collections';
import { matchesWhole } from '../../src/transit/modes';
import { Pacer } from '../../src/transit/Pacer';
import type { LiveSource } from '../../src/transit/region/liveSource';
import type { Instant } from '../../src/transit/time/units';
import type { Timetable } from '../../src/transit/timetable/Timetable';

/** A GTFS-Realtime file, and the timetable feed whose ids it uses. */
export interface Recording {
  feed: string;
  provides: LiveSource['provides'];
  read: () => Promise<Uint8Array>;
}

/** The app's own LiveFeed, answered from recordings in place of the network. */
export async function recordedLiveFeed(
  timetable: Timetable,
  recordings: readonly Recording[],
  now: () => Instant,
): Promise<LiveFeed> {
  const { info } = timetable;
  const region = { ...info.region, liveSupport: 'live', alertsSupported: true } as const;
  const liveSources = await Promise.all(
    recordings.map((recording, index) =>
      sourceFor(recording, `https://recording.invalid/${index}`, info.liveSources),
    ),
  );
  const urls = liveSources.map(source => source.url);

  return createLiveFeed(
    { ...timetable, info: { ...info, region, liveSources } },
    {
      http: {
        getIfChanged: async ({ url }) => ({
          body: await itemAt(recordings, urls.indexOf(url)).read(),
          validators: {},
        }),
      },
      clock: { now },
      config: { feedSettings: {} },
    },
  );
}

/** A recording is read like the source of its feed that covers the most of its lines, if any. */
async function sourceFor(
  recording: Recording,
  url: string,
  sources: readonly LiveSource[],
): Promise<LiveSource> {
  const { feed, provides } = recording;
  const routeIds = await routeIdsIn(recording);
  const { routes, match, listsEveryTrain, promisedMinutes } =
    maxBy(
      sources.filter(source => source.provides === provides && source.feeds.includes(feed)),
      source => routeIds.filter(id => matchesWhole(source.routes ?? '.*', id)).length,
    ) ?? {};
  return {
    format: 'gtfsRealtime',
    provides,
    url,
    feeds: [feed],
    routes,
    match,
    listsEveryTrain,
    promisedMinutes,
  };
}

/** None for a garbled file, which the LiveFeed will report. */
async function routeIdsIn({ read }: Recording): Promise<string[]> {
  const file = await readTripUpdates(await read(), new Pacer()).catch(() => null);
  return file?.entities.map(({ trip }) => trip.routeId) ?? [];
}
