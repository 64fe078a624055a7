import { useRef, useSyncExternalStore } from 'react';
import { AppState } from 'react-native';

function subscribe(listener: () => void): () => void {
  const subscription = AppState.addEventListener('change', listener);
  return () => subscription.remove();
}

/** False while iOS has started the app only for the weekly update. */
export function useHasBeenInFront(): boolean {
  const hasBeen = useRef(false);
  return useSyncExternalStore(
    subscribe,
    () => (hasBeen.current ||= AppState.currentState !== 'background'),
  );
}
