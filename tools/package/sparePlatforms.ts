import type { SparePlatforms } from '../../src/transit/timetable/types';
import type { Feed, FeedStop } from '../gtfs/types';

export function sparePlatformsOf(
  feeds: readonly Feed[],
  servedStops: readonly FeedStop[],
): SparePlatforms {
  const servedIds = new Set(servedStops.flatMap(({ id, parentId }) => [id, parentId]));
  const spare: SparePlatforms = {};
  for (const { id, parentId, platform } of feeds.flatMap(feed => feed.stops)) {
    if (platform && parentId && servedIds.has(parentId) && !servedIds.has(id)) {
      spare[parentId] = { ...spare[parentId], [id]: platform };
    }
  }
  return spare;
}
