import { useState, type ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { AppText } from '../../components/AppText';
import { Button } from '../../components/Button';
import { Card } from '../../components/Card';
import { DownloadStatus } from '../../components/DownloadStatus';
import { ListRow } from '../../components/ListRow';
import { PromptSheet } from '../../components/PromptSheet';
import { Row } from '../../components/Row';
import { useRegion } from '../../context/RegionContext';
import { useStores } from '../../context/StoresContext';
import { useNow } from '../../hooks/app/useClock';
import { useWatched } from '../../hooks/app/useWatched';
import { useUpdateRegion } from '../../hooks/region/useUpdateRegion';
import { useSetting } from '../../hooks/saved/useSetting';
import { reportFailedSave } from '../../lib/toast';
import type { InstalledPackage } from '../../storage/recordSchemas';
import { removeRegion } from '../../storage/stores';
import { HOUR } from '../../transit/time/units';
import { facts, sizeText } from '../../wording/phrases';
import { validityOf } from './validity';

export function DownloadedRegion({ installed }: { installed: InstalledPackage }): ReactElement {
  const { id, name, packageSizeBytes, packageVersion } = installed;
  const stores = useStores();
  const isInUse = useRegion().region.id === id;
  const [, select] = useSetting('selectedRegionId');
  const { update, isUpdating } = useUpdateRegion(id);
  const isBusy = useWatched(stores.packages.downloads)[id]?.status === 'running' || isUpdating;
  const [isConfirming, setIsConfirming] = useState(false);
  const { summary, earlyEnds, hasEnded } = validityOf(installed, useNow(HOUR));

  const small = { size: 'small', style: styles.button } as const;
  return (
    <Card>
      <ListRow
        icon={isInUse ? 'check' : 'city-variant-outline'}
        tone={isInUse ? 'accent' : 'neutral'}
        title={name}
        caption={`${facts(sizeText(packageSizeBytes), summary)}\nVersion ${packageVersion}`}>
        {earlyEnds.map(sentence => (
          <AppText key={sentence} variant="small" color={hasEnded ? 'warning' : 'secondary'}>
            {sentence}
          </AppText>
        ))}
      </ListRow>
      <DownloadStatus regionId={id} onRetry={update} />
      <Row wraps>
        {!isInUse && (
          <Button {...small} label="Use" aria-label={`Use ${name}`} onPress={() => select(id)} />
        )}
        <Button
          {...small}
          label="Update"
          aria-label={`Update ${name}`}
          look="tint"
          disabled={isBusy}
          onPress={update}
        />
        <Button
          {...small}
          label="Delete"
          aria-label={`Delete ${name}`}
          look="quiet"
          disabled={isBusy}
          onPress={() => setIsConfirming(true)}
        />
      </Row>
      {isConfirming && (
        <PromptSheet
          isDestructive
          icon="trash-can-outline"
          title={`Delete ${name}?`}
          body="You will need a connection to get it back, and a trip that you follow there will end. Its pins and followed lines are kept."
          confirmLabel="Delete"
          onConfirm={() => reportFailedSave(removeRegion(stores, id))}
          onClose={() => setIsConfirming(false)}
        />
      )}
    </Card>
  );
}

const styles = StyleSheet.create({ button: { flexGrow: 1 } });
