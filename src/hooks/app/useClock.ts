import { focusManager } from '@tanstack/react-query';
import { useRef, useSyncExternalStore } from 'react';
import { useServices } from '../../context/ServicesContext';
import type { Instant } from '../../transit/time/units';

const TICK_MILLISECONDS = 1000;

// One timer serves every listener, so that all countdowns turn in the same frame.
const listeners = new Set<() => void>();
let timer: ReturnType<typeof setInterval> | undefined;

function subscribeToTicks(listener: () => void): () => void {
  if (listeners.size === 0) {
    timer = setInterval(() => listeners.forEach(notify => notify()), TICK_MILLISECONDS);
  }
  listeners.add(listener);
  // After hours in the background, not even a second should show the old times.
  const stopWatchingFocus = focusManager.subscribe(listener);
  return () => {
    stopWatchingFocus();
    listeners.delete(listener);
    if (listeners.size === 0) {
      clearInterval(timer);
    }
  };
}

/** A plain value worked out from the clock. The component renders again only when it changes. */
export function useClockValue<T extends number | string | boolean>(select: (now: Instant) => T): T {
  const { clock } = useServices();
  return useSyncExternalStore(subscribeToTicks, () => select(clock.now()));
}

/** The time, read again every so many seconds. */
export function useNow(stepSeconds: number): Instant {
  const { clock } = useServices();
  const lastRead = useRef(clock.now());
  return useClockValue(now => {
    if (Math.floor(now / stepSeconds) !== Math.floor(lastRead.current / stepSeconds)) {
      lastRead.current = now;
    }
    return lastRead.current;
  });
}
