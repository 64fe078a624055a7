import { uniq } from 'es-toolkit/array';
import type { TagProps } from '../../components/Tag';
import type { TripProblem } from '../../transit/following/problems';
import type { RideState } from '../../transit/following/rideStates';
import { minutesBetween } from '../../transit/time/format';

/** What a ride's card says about how it is running. */
export function rideTags({ expected, delaySeconds, problems }: RideState): TagProps[] {
  const labels = uniq(problems.flatMap(problem => problemLabel(problem) ?? []));
  const tags = labels.map((label): TagProps => ({ label, tone: 'danger' }));
  const minutesLate = minutesBetween(expected.arrive - delaySeconds, expected.arrive);
  const lateness = `${Math.abs(minutesLate)} min ${minutesLate > 0 ? 'late' : 'early'}`;
  return minutesLate === 0 ? tags : [...tags, { label: lateness, tone: 'warning' }];
}

function problemLabel({ kind, leg }: TripProblem): string | undefined {
  const labels: Partial<Record<TripProblem['kind'], string>> = {
    canceled: 'Canceled',
    deleted: 'Not running',
    skipsFrom: `Does not stop at ${leg.from.name}`,
    skipsTo: `Does not stop at ${leg.to.name}`,
    missedChange: 'Leaves before you get there',
  };
  return labels[kind];
}
