import { useIsFocused } from '@react-navigation/native';
import { memo, useEffect, useRef, useState, type ReactElement } from 'react';
import { FlatList, StyleSheet, View } from 'react-native';
import { GroupLabel } from '../../components/GroupLabel';
import { useListSpacing } from '../../components/Screen';
import { StationCard } from '../../components/StationCard';
import { useIsFirstPass } from '../../hooks/app/useIsFirstPass';
import { useLocation } from '../../hooks/app/useLocation';
import { usePullToRefresh } from '../../hooks/app/usePullToRefresh';
import { useAppNavigation } from '../../navigation/useAppNavigation';
import type { ModeFilter } from '../../transit/modes';
import { MODE_NAMES } from '../../wording/lines';
import { firstScreenful, listItems, type Item } from './listItems';
import { MissingPin } from './MissingPin';
import { NearbyNotices } from './NearbyNotices';
import { NothingNearby } from './NothingNearby';
import { SlimStation } from './SlimStation';
import { useNearby } from './useNearby';

export const StationList = memo(function Stations({
  filter,
}: {
  filter: ModeFilter;
}): ReactElement {
  const navigation = useAppNavigation();
  const { reading, position, refresh } = useLocation(useIsFocused());
  const nearby = useNearby(position);
  const { live, boards, now } = nearby;
  const [openedKeys, setOpenedKeys] = useState<string[]>([]);
  const items = listItems(nearby, filter, openedKeys);
  const topItems = firstScreenful(items);
  const hasStations = items.some(item => item.kind === 'station');
  const isFirstPass = useIsFirstPass(hasStations ? filter : 'no stations');

  const list = useRef<FlatList<Item>>(null);
  useEffect(() => list.current?.scrollToOffset({ offset: 0, animated: false }), [filter]);

  const renderItem = ({ item }: { item: Item }): ReactElement => {
    switch (item.kind) {
      case 'pinnedLabel':
        return (
          <GroupLabel
            label="Pinned"
            action={{ label: 'Edit', onPress: () => navigation.navigate('Pins') }}
          />
        );
      case 'nearbyLabel':
        return <GroupLabel label="Near you" />;
      case 'missingPin':
        return <MissingPin name={item.name} />;
      case 'slimStation':
        return (
          <SlimStation
            board={item.board}
            position={position}
            onOpen={() => setOpenedKeys([...openedKeys, item.key])}
          />
        );
      case 'station':
        return (
          <StationCard
            schedule={item.schedule}
            filter={filter}
            maxRows={item.maxRows}
            position={position}
            liveCallsAt={live.callsAt}
          />
        );
      case 'nothingNearby':
        return (
          <NothingNearby
            reading={reading}
            boards={boards}
            now={now}
            filter={filter}
            onLocate={refresh}
          />
        );
    }
  };

  return (
    <FlatList
      ref={list}
      aria-label={`${MODE_NAMES[filter]} nearby`}
      data={isFirstPass ? topItems : items}
      renderItem={renderItem}
      ListHeaderComponent={<NearbyNotices live={live} filter={filter} reading={reading} />}
      refreshControl={usePullToRefresh(() => Promise.all([refresh(), live.refresh()]))}
      initialNumToRender={topItems.length}
      maxToRenderPerBatch={4}
      windowSize={4}
      contentContainerStyle={useListSpacing().contentContainerStyle}
      ItemSeparatorComponent={Gap}
    />
  );
});

/** Closer than other lists' cards, since many of these are slim rows. */
function Gap(): ReactElement {
  return <View style={styles.gap} />;
}

const styles = StyleSheet.create({ gap: { height: 8 } });
