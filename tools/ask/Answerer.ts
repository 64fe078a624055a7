import { Planner } from '../../src/transit/planner/Planner';
import type { RegionPackage } from '../../src/transit/RegionPackage';
import { Searcher } from '../../src/transit/search/Searcher';
import { answerDepartures, answerNearby } from './answerBoards';
import { answerPlan } from './answerPlan';
import type { AskRequest } from './requests';

/** Answers requests with the code that the screens use. */
export class Answerer {
  private planner: Planner | undefined;
  private searcher: Searcher | undefined;

  constructor(private readonly parts: RegionPackage) {}

  async answer(request: AskRequest): Promise<object> {
    switch (request.ask) {
      case 'plan':
        if (!this.parts.timetable.info.region.plannerSupported) {
          return { kind: 'noRoute', cause: 'plannerNotSupported', itineraries: [] };
        }
        this.planner ??= await Planner.load(this.parts, request.time);
        return answerPlan(this.planner, request);
      case 'departures':
        return answerDepartures(this.parts.timetable, request);
      case 'nearby':
        return answerNearby(this.parts, request);
      case 'search': {
        this.searcher ??= await Searcher.load(this.parts);
        const results = await this.searcher.search(request.text);
        return { results: results.map(result => ({ ...result, station: undefined })) };
      }
    }
  }
}
