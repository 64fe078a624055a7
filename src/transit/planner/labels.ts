import { groupBy } from '../collections';
import { changesOf, type Journey } from './raptor/query';
import type { TripLabel } from './types';

type Comparison = (a: Journey, b: Journey) => number;

const byTime: Comparison = (a, b) => a.seconds - b.seconds;
const byChanges: Comparison = (a, b) => changesOf(a) - changesOf(b);
const byWalking: Comparison = (a, b) => a.walkSeconds - b.walkSeconds;

const ORDER: Record<TripLabel, Comparison> = {
  fastest: (a, b) => byTime(a, b) || byChanges(a, b) || byWalking(a, b),
  fewestChanges: (a, b) => byChanges(a, b) || byTime(a, b) || byWalking(a, b),
  leastWalking: (a, b) => byWalking(a, b) || byTime(a, b) || byChanges(a, b),
};

/** Gives each label to its best journey. Of equal journeys the first takes all, so they show once. */
export function awardLabels(
  journeys: readonly Journey[],
  labels: readonly TripLabel[],
): Map<Journey, TripLabel[]> {
  return groupBy(labels, label =>
    journeys.reduce((best, journey) => (ORDER[label](journey, best) < 0 ? journey : best)),
  );
}
