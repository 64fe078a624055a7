import { minBy } from 'es-toolkit/array';
import type { ReactElement } from 'react';
import { Button } from '../../components/Button';
import { Message } from '../../components/Message';
import { useRegion } from '../../context/RegionContext';
import { useStores } from '../../context/StoresContext';
import { useWatched } from '../../hooks/app/useWatched';
import { useSetting } from '../../hooks/saved/useSetting';
import { useAppNavigation } from '../../navigation/useAppNavigation';
import { metresToBounds, type Position } from '../../transit/geo';

export function OutsideRegion({ position }: { position: Position }): ReactElement {
  const navigation = useAppNavigation();
  const { region } = useRegion();
  const [, selectRegion] = useSetting('selectedRegionId');
  const nearest = minBy(useWatched(useStores().packages.installed), ({ bounds }) =>
    metresToBounds(position, bounds),
  );
  const nearer = nearest?.id === region.id ? undefined : nearest;

  return (
    <Message
      icon="map-marker-off-outline"
      title={`You are outside ${region.name}`}
      body={
        nearer
          ? `${nearer.name} is the nearest city on this phone.`
          : 'Download the city that you are in, or look up a stop.'
      }>
      {nearer && (
        <Button label={`Switch to ${nearer.name}`} onPress={() => selectRegion(nearer.id)} />
      )}
      <Button
        label="Choose a city"
        look={nearer ? 'card' : 'primary'}
        onPress={() => navigation.navigate('Regions')}
      />
      <Button
        label="Search for a stop"
        look="card"
        onPress={() => navigation.navigate('Search', { purpose: 'stop' })}
      />
    </Message>
  );
}
