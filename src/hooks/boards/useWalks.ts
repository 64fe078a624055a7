import type { Position } from '../../transit/geo';
import type { Walks } from '../../transit/walking/Ground';
import { usePackageQuery } from '../region/usePackageQuery';

/** The walks from the rider's position, worked out once for every card and screen that asks. */
export function useWalks(position: Position | null): Walks | null | undefined {
  return usePackageQuery(
    ['walks', position],
    async ({ ground }) => position && ground.walksFrom([position]),
    { keepsLast: true },
  );
}
