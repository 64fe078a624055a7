import { useCallback, useSyncExternalStore } from 'react';
import { useStores } from '../../context/StoresContext';
import { reportFailedSave } from '../../lib/toast';
import type { Settings } from '../../storage/recordSchemas';

export function useSetting<Name extends keyof Settings>(
  name: Name,
): [Settings[Name], (value: Settings[Name]) => void] {
  const { settings } = useStores();
  const current = useSyncExternalStore(settings.subscribe, () => settings.get()[name]);
  const change = useCallback(
    (value: Settings[Name]) =>
      reportFailedSave(settings.update(all => ({ ...all, [name]: value }))),
    [settings, name],
  );
  return [current, change];
}
