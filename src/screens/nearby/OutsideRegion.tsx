import type { ReactElement } from 'react';
import { Button } from '../../components/Button';
import { Message } from '../../components/Message';
import { useRegion } from '../../context/RegionContext';
import { useAppNavigation } from '../../navigation/useAppNavigation';

export function OutsideRegion(): ReactElement {
  const navigation = useAppNavigation();
  const { region } = useRegion();
  return (
    <Message
      icon="map-marker-off-outline"
      title={`You are outside ${region.name}`}
      body="Choose the city that you are in, or look up a stop.">
      <Button label="Choose a city" onPress={() => navigation.navigate('Regions')} />
      <Button
        label="Search for a stop"
        look="card"
        onPress={() => navigation.navigate('Search', { purpose: 'stop' })}
      />
    </Message>
  );
}
