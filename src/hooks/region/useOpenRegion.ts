import { useEffect, useState } from 'react';
import { packageFileName } from '../../api/catalog';
import { createLiveFeed } from '../../api/createLiveFeed';
import type { OpenRegion } from '../../context/RegionContext';
import { useServices } from '../../context/ServicesContext';
import { useStores } from '../../context/StoresContext';
import type { Database } from '../../services/Database';
import { openPackage } from '../../storage/package/openPackage';
import type { InstalledPackage } from '../../storage/recordSchemas';

type Opening =
  { status: 'opening' | 'unreadable' } | { status: 'open'; value: OpenRegion; database: Database };

/** Opens a package. The one before it stays in use until then, so an update never blanks the screen. */
export function useOpenRegion(installed: InstalledPackage): Opening {
  const services = useServices();
  const { packages, cancellations } = useStores();
  const [opening, setOpening] = useState<Opening>({ status: 'opening' });

  useEffect(() => {
    let isWanted = true;
    const open = async (): Promise<Opening> => {
      const database = await packages.open(installed);
      try {
        const parts = await openPackage(database);
        const { region, zone } = parts.timetable.info;
        const key = `${packageFileName(installed)} ${installed.downloadedAt}`;
        const liveFeed = createLiveFeed(parts.timetable, services, cancellations);
        return { status: 'open', database, value: { ...parts, key, region, zone, liveFeed } };
      } catch (error) {
        await database.close();
        throw error;
      }
    };
    void open()
      .catch((): Opening => ({ status: 'unreadable' }))
      .then(result => (isWanted ? setOpening(result) : close(result)));
    return () => {
      isWanted = false;
      // One package's failure says nothing about the next.
      setOpening(last => (last.status === 'unreadable' ? { status: 'opening' } : last));
    };
  }, [installed, packages, cancellations, services]);

  useEffect(() => () => close(opening), [opening]);
  return opening;
}

function close(opening: Opening): void {
  if (opening.status === 'open') {
    // A read-only file has nothing to lose.
    opening.database.close().catch(() => undefined);
  }
}
