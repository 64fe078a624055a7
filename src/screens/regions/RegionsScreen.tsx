import type { ReactElement } from 'react';
import { BackButton } from '../../components/BackButton';
import { Heading } from '../../components/Heading';
import { Screen } from '../../components/Screen';
import { useRegion } from '../../context/RegionContext';
import type { ScreenProps } from '../../navigation/types';
import { RegionList } from './RegionList';

export function RegionsScreen({ navigation }: ScreenProps<'Regions'>): ReactElement {
  // A download can end after the rider has left this screen.
  const close = (): void => (navigation.isFocused() ? navigation.goBack() : undefined);
  return (
    <Screen header={<Heading title="Cities" leading={<BackButton />} />}>
      <RegionList currentId={useRegion().region.id} onChosen={close} />
    </Screen>
  );
}
