import { useMemo, useState, type PropsWithChildren, type ReactElement } from 'react';
import type { ChosenTrip } from '../transit/following/trip';
import type { Mode } from '../transit/modes';
import type { SteppedRequest } from '../transit/planner/followUps';
import type { TripEnd } from '../transit/planner/types';
import type { Instant } from '../transit/time/units';
import { useRegion } from './RegionContext';
import { requiredContext } from './requiredContext';

/** A plan in the making. It lives in memory only, and is gone when the app closes. */
export interface PlanState {
  /** `here` is wherever the rider is when they tap Plan. */
  origin: TripEnd | 'here' | null;
  destination: TripEnd | 'here' | null;
  when: { mode: 'now' } | { mode: 'departAt' | 'arriveBy'; time: Instant };
  modesOff: Mode[];
  /** What Results answers, with the modes that are on and the rider's walking speed. */
  question: Omit<SteppedRequest, 'modes' | 'walkSpeedMps'> | null;
  /** What Trip shows. */
  chosen: ChosenTrip | null;
}

interface Plan extends PlanState {
  change: (changes: Partial<PlanState>) => void;
}

const BLANK: PlanState = {
  origin: 'here',
  destination: null,
  when: { mode: 'now' },
  modesOff: [],
  question: null,
  chosen: null,
};

const [PlanContext, usePlan] = requiredContext<Plan>('Plan');
export { usePlan };

export function PlanProvider({ children }: PropsWithChildren): ReactElement {
  const regionId = useRegion().region.id;
  const [byRegion, setByRegion] = useState<Record<string, PlanState>>({});

  const plan = useMemo<Plan>(
    () => ({
      ...(byRegion[regionId] ?? BLANK),
      change: changes =>
        setByRegion(all => ({ ...all, [regionId]: { ...(all[regionId] ?? BLANK), ...changes } })),
    }),
    [byRegion, regionId],
  );
  return <PlanContext value={plan}>{children}</PlanContext>;
}
