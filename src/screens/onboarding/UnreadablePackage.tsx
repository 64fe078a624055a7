import type { ReactElement } from 'react';
import { Button } from '../../components/Button';
import { Message } from '../../components/Message';
import { Screen, ScreenScroll } from '../../components/Screen';
import { useStores } from '../../context/StoresContext';
import { reportFailedSave } from '../../lib/toast';
import type { InstalledPackage } from '../../storage/recordSchemas';
import { removeRegion } from '../../storage/stores';

export interface UnreadablePackageProps {
  installed: InstalledPackage;
  onRetry: () => void;
}

export function UnreadablePackage({ installed, onRetry }: UnreadablePackageProps): ReactElement {
  const stores = useStores();
  return (
    <Screen>
      <ScreenScroll>
        <Message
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
        </Message>
      </ScreenScroll>
    </Screen>
  );
}
