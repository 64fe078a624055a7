import { QueryClientProvider, useQuery } from '@tanstack/react-query';
import { useEffect, useState, type ReactElement } from 'react';
import { StatusBar, useColorScheme } from 'react-native';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { SafeAreaProvider } from 'react-native-safe-area-context';
import { CrashGuard } from './components/CrashGuard';
import { Screen } from './components/Screen';
import { Toasts } from './components/Toasts';
import { ServicesContext, useServices } from './context/ServicesContext';
import { StoresContext } from './context/StoresContext';
import { useHasBeenInFront } from './hooks/app/useHasBeenInFront';
import { usePhoneEvents } from './hooks/app/usePhoneEvents';
import { usePackageUpdates } from './hooks/region/usePackageUpdates';
import { createQueryClient } from './lib/queryClient';
import { RegionGate } from './navigation/RegionGate';
import { DamageNotice, NeedsNewerApp } from './screens/recovery';
import type { Services } from './services';
import { NewerRecordError } from './storage/StoredRecord';
import { openStores } from './storage/stores';
import { IsDarkContext } from './theme';

export function App({ services }: { services: Services }): ReactElement {
  const [queryClient] = useState(createQueryClient);
  useEffect(() => () => queryClient.clear(), [queryClient]);
  usePhoneEvents(services);
  const isDark = useColorScheme() === 'dark';

  return (
    <SafeAreaProvider>
      <GestureHandlerRootView>
        <ServicesContext value={services}>
          <QueryClientProvider client={queryClient}>
            <StatusBar barStyle={isDark ? 'light-content' : 'dark-content'} />
            <IsDarkContext value={isDark}>
              <CrashGuard>
                <WithStores />
              </CrashGuard>
              <Toasts />
            </IsDarkContext>
          </QueryClientProvider>
        </ServicesContext>
      </GestureHandlerRootView>
    </SafeAreaProvider>
  );
}

function WithStores(): ReactElement {
  const services = useServices();
  const { data: stores, error } = useQuery({
    queryKey: ['stores'],
    queryFn: () => openStores(services),
    throwOnError: cause => !(cause instanceof NewerRecordError),
  });
  const hasBeenInFront = useHasBeenInFront();
  usePackageUpdates();

  if (error) {
    return <NeedsNewerApp />;
  }
  // The screens ask for the rider's location and call operators, so they wait for the rider.
  return hasBeenInFront && stores ? (
    <StoresContext value={stores}>
      <RegionGate />
      <DamageNotice />
    </StoresContext>
  ) : (
    <Screen />
  );
}
