import type { ReactElement } from 'react';
import { Button } from '../../components/Button';
import { MessageScreen } from '../../components/Message';
import { useStores } from '../../context/StoresContext';
import { useWatched } from '../../hooks/app/useWatched';
import { useSetting } from '../../hooks/saved/useSetting';
import { reportFailedSave } from '../../lib/toast';
import type { InstalledPackage } from '../../storage/recordSchemas';
import { removeRegion } from '../../storage/stores';

export interface UnreadablePackageProps {
  installed: InstalledPackage;
  onRetry: () => void;
}

export function UnreadablePackage({ installed, onRetry }: UnreadablePackageProps): ReactElement {
  const stores = useStores();
  const [, select] = useSetting('selectedRegionId');
  const others = useWatched(stores.packages.installed).filter(({ id }) => id !== installed.id);
  return (
    <MessageScreen
      icon="database-alert-outline"
      tone="danger"
      title={`The ${installed.name} timetable cannot be opened`}
      body="If this keeps happening, remove it and download it again. Your pins and followed lines are kept.">
      <Button label="Try again" onPress={onRetry} />
      <Button
        label="Remove it"
        look="card"
        onPress={() => reportFailedSave(removeRegion(stores, installed.id))}
      />
      {others.map(({ id, name }) => (
        <Button key={id} label={`Switch to ${name}`} look="card" onPress={() => select(id)} />
      ))}
    </MessageScreen>
  );
}
