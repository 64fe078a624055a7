import { itemAt } from '../collections';
import { gtfsIdOf } from '../timetable/ids';
import { variantOf } from '../timetable/runs';
import type { Pattern, Station } from '../timetable/types';
import { readStopIds } from '../timetable/visits';
import type { FeedContext } from './FeedContext';
import type { Pairing } from './matchers';
import { placeUpdates } from './placeUpdates';
import type { TrackedRun } from './predictCall';
import { isRemoved } from './tripUpdate';

/** Lays a matched train's stop updates along its run. */
export class RunTracker {
  private readonly stopIds = new Map<Pattern, string[]>();

  constructor(private readonly context: FeedContext) {}

  async track({ update, run, isLoose }: Pairing, station: Station): Promise<TrackedRun> {
    const { source, timetable } = this.context;
    const { relationship } = update.trip;
    const updates = await placeUpdates(isRemoved(update) ? [] : update.stopUpdates(), {
      stopIds: this.stopIds.get(run.pattern) ?? (await this.loadStopIds(run.pattern)),
      // A feed that lists every train is taken at its word about the platform.
      platformsBeside: stopId => (source.listsEveryTrain ? [] : platformsBeside(station, stopId)),
      readSequences: async () =>
        itemAt(await timetable.shapes([variantOf(run).shape]), 0).sequences,
    });
    return {
      run,
      updates,
      tripDelay: update.delay ?? (relationship === 'duplicated' ? 0 : null),
      usesDelays: !isLoose && relationship !== 'unscheduled',
      isWholeJourney:
        updates.size > 0 && (relationship === 'replacement' || source.listsEveryTrain === true),
    };
  }

  private async loadStopIds(pattern: Pattern): Promise<string[]> {
    const { source, timetable } = this.context;
    // Such a feed's stop ids belong to another edition of the timetable.
    const ids = source.match === 'tripIdAndSequence' ? [] : await readStopIds(timetable, pattern);
    this.stopIds.set(pattern, ids);
    return ids;
  }
}

function platformsBeside({ stops }: Station, stopId: string): string[] {
  const parentId = stops.find(({ id }) => gtfsIdOf(id) === stopId)?.parentStationId;
  return parentId
    ? stops.filter(stop => stop.parentStationId === parentId).map(({ id }) => gtfsIdOf(id))
    : [];
}
