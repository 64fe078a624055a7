import type { ReactElement } from 'react';
import { BackButton } from '../../components/BackButton';
import { Heading } from '../../components/Heading';
import { Screen } from '../../components/Screen';
import { useRegion } from '../../context/RegionContext';
import { useSetting } from '../../hooks/saved/useSetting';
import type { ScreenProps } from '../../navigation/types';
import { RegionList } from './RegionList';

export function RegionsScreen({ navigation }: ScreenProps<'Regions'>): ReactElement {
  const [, select] = useSetting('selectedRegionId');
  const switchTo = (regionId: string): void => {
    // A download that ends after the rider has left must not change the city under them.
    if (navigation.isFocused()) {
      select(regionId);
      navigation.goBack();
    }
  };
  return (
    <Screen header={<Heading title="Cities" leading={<BackButton />} />}>
      <RegionList currentId={useRegion().region.id} onChosen={switchTo} />
    </Screen>
  );
}
