import type { ReactElement } from 'react';
import { Card } from '../../components/Card';
import { DownloadStatus } from '../../components/DownloadStatus';
import { IconButton } from '../../components/IconButton';
import { ListRow } from '../../components/ListRow';
import { useStores } from '../../context/StoresContext';
import type { Download } from '../../storage/regions/Downloads';
import { facts, sizeText } from '../../wording/phrases';

/** A city whose first download is running or has failed. */
export function PendingRegion({ download }: { download: Download }): ReactElement {
  const { packages } = useStores();
  const { id, name, packageSizeBytes } = download.entry;
  const hasFailed = download.status === 'failed';
  return (
    <Card>
      <ListRow
        icon="tray-arrow-down"
        tone="neutral"
        title={name}
        caption={facts(sizeText(packageSizeBytes), hasFailed ? 'Not downloaded' : 'Downloading')}
        trailing={
          hasFailed && (
            <IconButton
              icon="close"
              label={`Dismiss ${name}`}
              onPress={() => packages.downloads.cancel(id)}
            />
          )
        }
      />
      <DownloadStatus regionId={id} onRetry={() => void packages.add(download.entry)} />
    </Card>
  );
}
