import { useMemo, useState, type PropsWithChildren, type ReactElement } from 'react';
import type { OnwardRequest } from '../transit/following/keptRides';
import type { ChosenTrip } from '../transit/following/trip';
import type { Mode } from '../transit/modes';
import { askedAgain, askedAt, type Question, type When } from '../transit/planner/question';
import type { TripEnd } from '../transit/planner/types';
import { useRegion } from './RegionContext';
import { requiredContext } from './requiredContext';
import { useServices } from './ServicesContext';

/** After "Plan again", it can start where some kept rides end. */
export type OnwardQuestion = Question & Pick<OnwardRequest, 'kept'>;

/** A plan in the making. It lives in memory only, and is gone when the app closes. */
export interface PlanState {
  /** `here` is wherever the rider is when they tap Plan. */
  origin: TripEnd | 'here' | null;
  destination: TripEnd | 'here' | null;
  when: When;
  modesOff: Mode[];
  /** What Results answers, with the modes that are on and the rider's walking speed. */
  question: OnwardQuestion | null;
  /** What Trip shows. */
  chosen: ChosenTrip | null;
}

interface Plan extends PlanState {
  change: (changes: Partial<PlanState>) => void;
  /** Asks the question again too, since its "now" may be long past. */
  switchOff: (modes: Mode[]) => void;
  /** Asks for another time, on Results and in the form. */
  askAt: (when: When) => void;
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
  const { clock } = useServices();
  const regionId = useRegion().region.id;
  const [byRegion, setByRegion] = useState<Record<string, PlanState>>({});

  const plan = useMemo<Plan>(() => {
    const state = byRegion[regionId] ?? BLANK;
    const change: Plan['change'] = changes =>
      setByRegion(all => ({ ...all, [regionId]: { ...(all[regionId] ?? BLANK), ...changes } }));
    const switchOff: Plan['switchOff'] = modesOff =>
      change({ modesOff, question: state.question && askedAgain(state.question, clock.now()) });
    const askAt: Plan['askAt'] = when =>
      change({ when, question: state.question && askedAt(state.question, when, clock.now()) });
    return { ...state, change, switchOff, askAt };
  }, [byRegion, regionId, clock]);
  return <PlanContext value={plan}>{children}</PlanContext>;
}
