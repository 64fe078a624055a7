import { chunk, uniq } from 'es-toolkit/array';
import type { Pacer } from '../Pacer';
import type { Timetable } from '../timetable/Timetable';
import type { Station } from '../timetable/types';

const IDS_PER_QUERY = 300;

/** Finds stations by their stops' ids, asking the package about each id only once. */
export class StationFinder {
  private readonly byStopId = new Map<string, Station | null>();

  constructor(
    private readonly timetable: Timetable,
    private readonly pacer: Pacer,
  ) {}

  /** In the order asked. Unknown ids are passed over. */
  async find(stopIds: readonly string[]): Promise<Station[]> {
    const unread = uniq(stopIds).filter(id => !this.byStopId.has(id));
    for (const ids of chunk(unread, IDS_PER_QUERY)) {
      const stations = await this.timetable.stationsByStopId(ids);
      ids.forEach(id => this.remember(id, null));
      for (const station of stations) {
        for (const { id, parentStationId } of station.stops) {
          this.remember(id, station);
          this.remember(parentStationId ?? id, station);
        }
      }
      await this.pacer.yieldIfDue();
    }
    return uniq(stopIds.flatMap(id => this.byStopId.get(id) ?? []));
  }

  /** Reads some stops, and then gives the name of the station of each. Null for an unknown one. */
  async readNames(stopIds: readonly string[]): Promise<(stopId: string) => string | null> {
    await this.find(stopIds);
    return stopId => this.byStopId.get(stopId)?.name ?? null;
  }

  private remember(id: string, station: Station | null): void {
    this.byStopId.set(id, this.byStopId.get(id) ?? station);
  }
}
