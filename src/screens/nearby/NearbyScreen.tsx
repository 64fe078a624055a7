import { useDeferredValue, type ReactElement } from 'react';
import { Heading } from '../../components/Heading';
import { IconButton } from '../../components/IconButton';
import { ModeChips } from '../../components/ModeChips';
import { Screen } from '../../components/Screen';
import { useRegion } from '../../context/RegionContext';
import { useModeFilter } from '../../hooks/boards/useModeFilter';
import { useZoneNote } from '../../hooks/region/useZoneNote';
import { useAppNavigation } from '../../navigation/useAppNavigation';
import { StationList } from './StationList';

export function NearbyScreen(): ReactElement {
  const navigation = useAppNavigation();
  const { region } = useRegion();
  const [filter, chooseFilter] = useModeFilter();
  // The chip lights up at once, however long the list takes to follow.
  const listFilter = useDeferredValue(filter);
  const search = (
    <IconButton
      icon="magnify"
      label="Find a stop"
      onPress={() => navigation.navigate('Search', { purpose: 'stop' })}
    />
  );

  return (
    <Screen
      header={
        <>
          <Heading title="Nearby" caption={useZoneNote() ?? region.name} trailing={search} />
          <ModeChips chosen={filter} onChoose={chooseFilter} />
        </>
      }>
      <StationList filter={listFilter} />
    </Screen>
  );
}
