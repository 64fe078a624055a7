import { useState, type ReactElement } from 'react';
import { Button } from '../../components/Button';
import { PromptSheet } from '../../components/PromptSheet';
import { useStores } from '../../context/StoresContext';
import { showToast } from '../../lib/toast';

export function ClearData(): ReactElement {
  const stores = useStores();
  const [isConfirming, setIsConfirming] = useState(false);

  const clear = (): void => {
    stores.clear().catch(() => showToast('Some data could not be cleared. Try again.'));
  };
  return (
    <>
      <Button
        label="Clear all local data"
        icon="trash-can-outline"
        look="danger"
        onPress={() => setIsConfirming(true)}
      />
      {isConfirming && (
        <PromptSheet
          isDestructive
          icon="trash-can-outline"
          title="Clear all local data?"
          body="This deletes your cities, pins, saved places, followed lines, followed trip and settings. There is no copy anywhere else."
          confirmLabel="Clear everything"
          onConfirm={clear}
          onClose={() => setIsConfirming(false)}
        />
      )}
    </>
  );
}
