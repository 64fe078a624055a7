import { getOrCreate, itemAt, lastOf } from '../../src/transit/collections';
import type { Call } from './cleanCalls';
import type { FeedTrip, RunTimes, StopList } from './types';

type CompactCalls = Pick<FeedTrip, 'stopList' | 'times' | 'sequences' | 'headsigns'>;

/** Millions of calls are a few thousand stop lists and run times, so each is kept once. */
export class CallCompactor {
  private readonly stopLists = new Map<string, StopList>();
  private readonly runTimes = new Map<string, RunTimes>();
  private readonly sequenceLists = new Map<string, number[]>();

  constructor(private readonly translateHeadsign: (headsign: string) => string) {}

  compact(calls: readonly Call[], tripHeadsign: string): CompactCalls {
    const sequences = calls.map(call => call.sequence);
    return {
      stopList: this.stopListOf(calls),
      times: this.runTimesOf(calls),
      sequences: getOrCreate(this.sequenceLists, sequences.join(), () => sequences),
      headsigns: this.headsignsOf(calls, tripHeadsign),
    };
  }

  private stopListOf(calls: readonly Call[]): StopList {
    const stops = calls.map(call => call.stop);
    const canBoard = calls.map((call, index) => call.canBoard && index < calls.length - 1);
    const canAlight = calls.map((call, index) => call.canAlight && index > 0);
    const mustBook = calls.map(call => call.mustBook);
    const key = JSON.stringify([stops.map(stop => stop.line), canBoard, canAlight, mustBook]);
    return getOrCreate(this.stopLists, key, () => ({ stops, canBoard, canAlight, mustBook }));
  }

  /** Time spent standing before the first call or after the last is of no use to riders. */
  private runTimesOf(calls: readonly Call[]): RunTimes {
    const start = itemAt(calls, 0).departure;
    const end = lastOf(calls).arrival;
    const times = {
      arrivals: calls.map(call => Math.max(call.arrival, start) - start),
      departures: calls.map(call => Math.min(call.departure, end) - start),
    };
    return getOrCreate(this.runTimes, JSON.stringify(times), () => times);
  }

  private headsignsOf(calls: readonly Call[], tripHeadsign: string): FeedTrip['headsigns'] {
    const headsigns: FeedTrip['headsigns'] = [];
    calls.slice(0, -1).forEach(({ headsign }, index) => {
      if (headsign !== calls[index - 1]?.headsign) {
        headsigns.push([index, headsign ? this.translateHeadsign(headsign) : tripHeadsign]);
      }
    });
    return headsigns;
  }
}
