import * as v from 'valibot';
import type { FeedContext } from '../../transit/live/FeedContext';
import type { Notice } from '../../transit/live/notice';
import { listSchema, parseLocalTime, readJson, textSchema } from './json';

// Metro İstanbul's service statuses. The city has no current rail timetable to tie them to.

const statusesSchema = v.object({
  // Failures come with status 200 too.
  Success: v.literal(true),
  Data: listSchema(
    v.object({
      LineName: v.string(),
      LineLongDescription: textSchema,
      Description: textSchema,
      IsActive: v.boolean(),
      UpdateDate: textSchema,
    }),
  ),
});

export async function readMetroIstanbulAlerts(
  body: Uint8Array,
  { timetable, pacer }: FeedContext,
): Promise<Notice[]> {
  const { Data: statuses } = await readJson(body, statusesSchema, pacer);
  return statuses
    .filter(status => status.IsActive)
    .map(status => ({
      id: `${status.LineName} ${status.UpdateDate}`,
      header: `${status.LineName} ${status.LineLongDescription}`,
      body: status.Description,
      severity: 'warning',
      shownDuring: [],
      appliesDuring: [{ from: parseLocalTime(timetable.info.zone, status.UpdateDate), to: null }],
      selectors: [],
    }));
}
