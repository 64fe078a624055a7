import { useState, type ReactElement } from 'react';
import { PromptSheet } from '../../components/PromptSheet';
import { useStores } from '../../context/StoresContext';
import { reportFailedSave } from '../../lib/toast';

/** Tells the rider which of their records could not be read at launch. */
export function DamageNotice(): ReactElement | null {
  const { titles, repair } = useStores().damage;
  const [isOpen, setIsOpen] = useState(titles.length > 0);
  const close = (): void => {
    setIsOpen(false);
    reportFailedSave(repair());
  };
  return isOpen ? (
    <PromptSheet
      icon="database-alert-outline"
      title="Some saved data is damaged"
      body={`Your ${titles.join(' and ')} could not be read in full, so you may need to add some things again. The damaged copy is kept on this phone, and everything else is as you left it.`}
      confirmLabel="OK"
      onClose={close}
    />
  ) : null;
}
