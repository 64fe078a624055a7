import type { ReactElement } from 'react';
import { Button } from '../../components/Button';
import { Message } from '../../components/Message';
import { Screen, ScreenScroll } from '../../components/Screen';
import { useStores } from '../../context/StoresContext';
import { reportFailedSave } from '../../lib/toast';
import type { InstalledPackage } from '../../storage/recordSchemas';

export function UnreadablePackage({ installed }: { installed: InstalledPackage }): ReactElement {
  const { packages } = useStores();
  return (
    <Screen>
      <ScreenScroll>
        <Message
          icon="database-alert-outline"
          tone="danger"
          title={`The ${installed.name} timetable cannot be opened`}
          body="Remove it and download it again. Your pins and followed lines are kept.">
          <Button
            label="Remove it"
            onPress={() => reportFailedSave(packages.remove(installed.id))}
          />
        </Message>
      </ScreenScroll>
    </Screen>
  );
}
