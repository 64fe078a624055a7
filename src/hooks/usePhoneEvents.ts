import { focusManager, onlineManager } from '@tanstack/react-query';
import { useEffect } from 'react';
import { AppState } from 'react-native';
import type { Services } from '../services';
import type { Connection } from '../services/Connectivity';

/** Tells React Query, which listens only to browsers, when the phone is online and the app in front. */
export function usePhoneEvents(services: Services): void {
  useEffect(() => {
    const onConnection = (connection: Connection): void =>
      onlineManager.setOnline(connection !== 'offline');
    void services.connectivity.current().then(onConnection);
    return services.connectivity.subscribe(onConnection);
  }, [services]);

  useEffect(() => {
    const subscription = AppState.addEventListener('change', state =>
      focusManager.setFocused(state === 'active'),
    );
    return () => subscription.remove();
  }, []);
}
