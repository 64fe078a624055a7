import { uniq } from 'es-toolkit/array';
import { feedOf } from '../transit/timetable/ids';
import { lineName } from '../transit/timetable/lineName';
import type { FeedInfo, Route } from '../transit/timetable/types';

export const OFFLINE_TEXT = 'Timetable times – offline';

/**
 * The banner for a screen on which some lines have lost their feed. Above live times it says whose
 * that is: an operator, or just its lines where it has others that are live.
 */
export function offlineText(
  offline: readonly Route[],
  live: readonly Route[],
  feeds: readonly FeedInfo[],
): string | null {
  if (offline.length === 0) {
    return null;
  }
  const liveFeeds = new Set(live.map(route => feedOf(route.id)));
  const silentFeeds = feeds.filter(feed => !liveFeeds.has(feed.name));
  const names = offline.map(
    route => silentFeeds.find(feed => feed.name === feedOf(route.id))?.operator ?? lineName(route),
  );
  return live.length === 0 ? OFFLINE_TEXT : `No live times for ${uniq(names).join(', ')}`;
}
