import { focusManager, onlineManager } from '@tanstack/react-query';
import { useEffect } from 'react';
import { AppState, type AppStateStatus } from 'react-native';
import type { Services } from '../../services';
import type { Connection } from '../../services/Connectivity';

/** Tells React Query, which listens only to browsers, when the phone is online and the app in front. */
export function usePhoneEvents({ connectivity }: Services): void {
  useEffect(() => {
    const onConnection = (connection: Connection): void =>
      onlineManager.setOnline(connection !== 'offline');
    const onAppState = (state: AppStateStatus): void => {
      focusManager.setFocused(state !== 'background' && state !== 'inactive');
      // A suspended app hears nothing of the connection, so it has to ask.
      void connectivity.current().then(onConnection);
    };

    // iOS can start the app in the background, for the weekly update.
    onAppState(AppState.currentState);
    const subscription = AppState.addEventListener('change', onAppState);
    const unsubscribe = connectivity.subscribe(onConnection);
    return () => {
      subscription.remove();
      unsubscribe();
    };
  }, [connectivity]);
}
