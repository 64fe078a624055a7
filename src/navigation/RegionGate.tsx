import { useMemo, useState, type ReactElement } from 'react';
import { Screen } from '../components/Screen';
import { PlanProvider } from '../context/PlanContext';
import { RegionContext, type OpenRegion } from '../context/RegionContext';
import { SignStyleContext } from '../context/SignStyleContext';
import { UnitsContext } from '../context/UnitsContext';
import { useRiderFormats } from '../hooks/app/useRiderFormats';
import { useTripWatcher } from '../hooks/following/useTripWatcher';
import { useWarmUp } from '../hooks/planning/useWarmUp';
import { useOpenRegion } from '../hooks/region/useOpenRegion';
import { usePackageInUse } from '../hooks/region/usePackageInUse';
import { FirstRun } from '../screens/onboarding';
import { UnreadablePackage } from '../screens/recovery';
import type { InstalledPackage } from '../storage/recordSchemas';
import { RootNavigator } from './RootNavigator';

/** Onboarding until there is a region on the phone, and then the app on that region. */
export function RegionGate(): ReactElement {
  const selected = usePackageInUse();
  const [attempt, setAttempt] = useState(0);
  return selected ? (
    <InRegion key={attempt} installed={selected} onRetry={() => setAttempt(attempt + 1)} />
  ) : (
    <FirstRun />
  );
}

function InRegion(props: { installed: InstalledPackage; onRetry: () => void }): ReactElement {
  const opening = useOpenRegion(props.installed);
  if (opening.status !== 'open') {
    return opening.status === 'opening' ? <Screen /> : <UnreadablePackage {...props} />;
  }
  return <RegionScreens opened={opening.value} />;
}

function RegionScreens({ opened }: { opened: OpenRegion }): ReactElement {
  const { hourCycle, units } = useRiderFormats();
  const region = useMemo(
    () => ({ ...opened, zone: { ...opened.zone, hourCycle } }),
    [opened, hourCycle],
  );
  return (
    <RegionContext value={region}>
      <SignStyleContext value={opened.region.signStyle}>
        <UnitsContext value={units}>
          <PlanProvider>
            <RootNavigator />
          </PlanProvider>
          <BehindTheScreens />
        </UnitsContext>
      </SignStyleContext>
    </RegionContext>
  );
}

function BehindTheScreens(): null {
  useTripWatcher();
  useWarmUp();
  return null;
}
