import { useSyncExternalStore } from 'react';
import type { Watchable } from '../../storage/Observable';

export function useWatched<T>({ subscribe, get }: Watchable<T>): T {
  return useSyncExternalStore(subscribe, get);
}
