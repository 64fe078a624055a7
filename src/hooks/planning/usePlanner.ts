import { useRegion } from '../../context/RegionContext';
import { useServices } from '../../context/ServicesContext';
import { Planner } from '../../transit/planner/Planner';
import type { PlanOutcome, PlanRequest } from '../../transit/planner/types';
import { usePackageQuery, type PackageQueryOptions } from '../region/usePackageQuery';

export function usePlanner({ enabled = true, isAhead }: PackageQueryOptions = {}):
  Planner | undefined {
  const { clock } = useServices();
  const { region } = useRegion();
  return usePackageQuery(['planner'], (parts, signal) => Planner.load(parts, clock.now(), signal), {
    enabled: enabled && region.plannerSupported,
    isAhead,
  });
}

/** Undefined while the search runs. It is canceled when its screen closes, and its result forgotten. */
export function usePlanOutcome(request: PlanRequest | null): PlanOutcome | undefined {
  const planner = usePlanner();
  return usePackageQuery(
    ['plan', request],
    async (_, signal) => (request ? planner?.plan(request, signal) : undefined),
    {
      enabled: planner !== undefined && request !== null,
    },
  );
}
