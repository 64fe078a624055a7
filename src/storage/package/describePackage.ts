import type { CatalogEntry, OperatorDays } from '../../api/catalog';
import { groupBy } from '../../transit/collections';
import { isoDay, isoInstant } from '../../transit/time/units';
import { instantAt } from '../../transit/time/zone';
import type { TimetableInfo } from '../../transit/timetable/types';

type FileFacts = 'formatVersion' | 'packageVersion' | 'packageSizeBytes' | 'sha256';

/** The part of a catalogue entry that a package says of itself. */
export function describePackage(info: TimetableInfo): Omit<CatalogEntry, FileFacts> {
  return {
    ...info.region,
    bounds: info.bounds,
    firstDay: isoDay(info.firstDay),
    lastDay: isoDay(info.lastDay),
    startsAt: isoInstant(instantAt(info.zone, info.firstDay, 0)),
    operators: operatorDays(info),
  };
}

function operatorDays({ feeds, firstDay, lastDay }: TimetableInfo): OperatorDays[] {
  return Array.from(
    groupBy(feeds, feed => feed.operator),
    ([name, own]) => ({
      name,
      firstDay: isoDay(Math.max(firstDay, ...own.map(feed => feed.firstDay))),
      lastDay: isoDay(Math.min(lastDay, ...own.map(feed => feed.lastDay))),
    }),
  );
}
