import { uniqBy } from 'es-toolkit/array';
import { useRef, type ReactElement } from 'react';
import type { CatalogEntry } from '../../api/catalog';
import { Button } from '../../components/Button';
import { Card } from '../../components/Card';
import { DownloadStatus } from '../../components/DownloadStatus';
import { Icon } from '../../components/Icon';
import { ListRow } from '../../components/ListRow';
import { Message } from '../../components/Message';
import { ScreenScroll } from '../../components/Screen';
import { Waiting } from '../../components/Waiting';
import { useStores } from '../../context/StoresContext';
import { useLocation } from '../../hooks/app/useLocation';
import { useWatched } from '../../hooks/app/useWatched';
import { coversPosition } from '../../transit/departures/nearby';
import { facts, sizeText } from '../../wording/phrases';
import { useCatalog } from './useCatalog';

export interface RegionListProps {
  currentId?: string;
  /** Called once the last region tapped is on the phone, which can be long after the tap. */
  onChosen: (regionId: string) => void;
}

/** The file host's regions and the downloaded ones. Choosing one downloads it first if need be. */
export function RegionList({ currentId, onChosen }: RegionListProps): ReactElement {
  const { packages } = useStores();
  const installed = useWatched(packages.installed);
  const catalog = useCatalog();
  const { position } = useLocation(true);
  const lastChoice = useRef<string>(null);

  const isDownloaded = ({ id }: CatalogEntry): boolean => installed.some(other => other.id === id);
  const isHere = ({ bounds }: CatalogEntry): boolean =>
    position !== null && coversPosition(bounds, position);
  const entries = uniqBy([...installed, ...(catalog.data ?? [])], ({ id }) => id).sort(
    (a, b) => Number(isHere(b)) - Number(isHere(a)) || (a.name < b.name ? -1 : 1),
  );

  const choose = async (entry: CatalogEntry): Promise<void> => {
    // The app opens on the first city to arrive, so at first run only the last choice may arrive.
    if (installed.length === 0) {
      entries.filter(other => other !== entry).forEach(({ id }) => packages.downloads.cancel(id));
    }
    lastChoice.current = entry.id;
    const isOnPhone = isDownloaded(entry) || (await packages.add(entry));
    if (isOnPhone && lastChoice.current === entry.id) {
      onChosen(entry.id);
    }
  };

  return (
    <ScreenScroll>
      {entries.map(entry => (
        <Card key={entry.id}>
          <ListRow
            icon={isHere(entry) ? 'map-marker-outline' : 'city-variant-outline'}
            tone={isHere(entry) ? 'accent' : 'neutral'}
            title={entry.name}
            caption={facts(
              isHere(entry) && 'You are here',
              isDownloaded(entry) ? 'Downloaded' : sizeText(entry.packageSizeBytes),
              !entry.plannerSupported && 'Departures only',
            )}
            trailing={
              <Icon
                name={trailingIcon(entry.id === currentId, isDownloaded(entry))}
                color="accentText"
              />
            }
            onPress={() => void choose(entry)}
          />
          {!isDownloaded(entry) && (
            <DownloadStatus regionId={entry.id} onRetry={() => void choose(entry)} />
          )}
        </Card>
      ))}
      {!catalog.data && catalog.isFetching && <Waiting label="Loading cities" />}
      {!catalog.data?.length && !catalog.isFetching && (
        <Message
          icon="cloud-off-outline"
          title="The list of cities could not be loaded"
          body="Downloading a city needs a connection.">
          <Button label="Try again" onPress={() => void catalog.refetch()} />
        </Message>
      )}
    </ScreenScroll>
  );
}

function trailingIcon(
  isCurrent: boolean,
  isDownloaded: boolean,
): 'check' | 'chevron-right' | 'tray-arrow-down' {
  if (isCurrent) {
    return 'check';
  }
  return isDownloaded ? 'chevron-right' : 'tray-arrow-down';
}
