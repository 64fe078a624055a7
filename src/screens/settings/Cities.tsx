import { compact } from 'es-toolkit/array';
import type { ReactElement } from 'react';
import { GroupLabel } from '../../components/GroupLabel';
import { useStores } from '../../context/StoresContext';
import { useWatched } from '../../hooks/app/useWatched';
import { useAppNavigation } from '../../navigation/useAppNavigation';
import { DownloadedRegion } from './DownloadedRegion';
import { PendingRegion } from './PendingRegion';

/** The cities on the phone, then those that are on their way. */
export function Cities(): ReactElement {
  const navigation = useAppNavigation();
  const { packages } = useStores();
  const installed = useWatched(packages.installed);
  const pending = compact(Object.values(useWatched(packages.downloads))).filter(
    ({ entry, status }) => status !== 'canceled' && !installed.some(({ id }) => id === entry.id),
  );
  return (
    <>
      <GroupLabel
        label="Downloaded cities"
        action={{ label: 'Add a city', onPress: () => navigation.navigate('Regions') }}
      />
      {installed.map(region => (
        <DownloadedRegion key={region.id} installed={region} />
      ))}
      {pending.map(download => (
        <PendingRegion key={download.entry.id} download={download} />
      ))}
    </>
  );
}
