import { Pacer } from '../../src/transit/Pacer';
import { Planner } from '../../src/transit/planner/Planner';
import type { RegionPackage } from '../../src/transit/RegionPackage';
import type { SearchIndex } from '../../src/transit/search/SearchIndex';
import { searchNames } from '../../src/transit/search/searchNames';
import { answerDepartures, answerNearby } from './answerBoards';
import { answerPlan } from './answerPlan';
import type { AskRequest } from './requests';

/** Answers requests with the code that the screens use. */
export class Answerer {
  private planner: Planner | undefined;
  private searchIndex: SearchIndex | undefined;

  constructor(private readonly parts: RegionPackage) {}

  async answer(request: AskRequest): Promise<object> {
    switch (request.ask) {
      case 'plan':
        if (!this.parts.timetable.info.region.plannerSupported) {
          return { kind: 'noRoute', cause: 'plannerNotSupported', itineraries: [] };
        }
        this.planner ??= await Planner.load(this.parts, request.time, request.walkSpeedMps);
        return answerPlan(this.planner, request);
      case 'departures':
        return answerDepartures(this.parts.timetable, request);
      case 'nearby':
        return answerNearby(this.parts, request);
      case 'search': {
        this.searchIndex ??= await this.parts.places.readSearchIndex(new Pacer());
        const results = await searchNames(this.parts, this.searchIndex, request.text);
        return { results: results.map(({ name, lat, lon }) => ({ name, lat, lon })) };
      }
    }
  }
}
