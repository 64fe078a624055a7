import { createLiveFeed } from '../../src/api/createLiveFeed';
import type { LiveFeed } from '../../src/api/LiveFeed';
import { itemAt } from '../../src/transit/collections';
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
export function recordedLiveFeed(
  timetable: Timetable,
  recordings: readonly Recording[],
  now: () => Instant,
): LiveFeed {
  const { info } = timetable;
  const region = { ...info.region, liveSupport: 'live', alertsSupported: true } as const;
  const liveSources = recordings.map((recording, index) =>
    sourceFor(recording, `https://recording.invalid/${index}`, info.liveSources),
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

/** A recording is matched like its feed's first source, or by trip id where there is none. */
function sourceFor(
  { feed, provides }: Recording,
  url: string,
  sources: readonly LiveSource[],
): LiveSource {
  const { match, listsEveryTrain } =
    sources.find(source => source.provides === provides && source.feeds.includes(feed)) ?? {};
  return { format: 'gtfsRealtime', provides, url, feeds: [feed], match, listsEveryTrain };
}
