import { useIsFocused } from '@react-navigation/native';
import { memo, useEffect, useRef, type ReactElement } from 'react';
import { FlatList } from 'react-native';
import { GroupLabel } from '../../components/GroupLabel';
import { useListSpacing } from '../../components/Screen';
import { useLocation } from '../../hooks/useLocation';
import { usePullToRefresh } from '../../hooks/usePullToRefresh';
import { useAppNavigation } from '../../navigation/useAppNavigation';
import { filterBoards } from '../../transit/departures/nearby';
import type { StationSchedule } from '../../transit/departures/types';
import type { ModeFilter } from '../../transit/modes';
import { pinKey } from '../../transit/saved/pins';
import { MissingPin } from './MissingPin';
import { NearbyNotices } from './NearbyNotices';
import { NothingNearby } from './NothingNearby';
import { StationCard } from './StationCard';
import { useNearby, type Nearby } from './useNearby';

type Item = { key: string } & (
  | { kind: 'pinnedLabel' | 'nearbyLabel' | 'nothingNearby' }
  | { kind: 'missingPin'; name: string }
  | { kind: 'station'; schedule: StationSchedule }
);

export const StationList = memo(function Stations({
  filter,
}: {
  filter: ModeFilter;
}): ReactElement {
  const navigation = useAppNavigation();
  const { reading, position, refresh } = useLocation(useIsFocused());
  const nearby = useNearby(position);
  const { live, boards } = nearby;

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
      case 'station':
        return (
          <StationCard
            schedule={item.schedule}
            filter={filter}
            position={position}
            liveCallsAt={live.callsAt}
          />
        );
      case 'nothingNearby':
        return (
          <NothingNearby reading={reading} boards={boards} filter={filter} onLocate={refresh} />
        );
    }
  };

  return (
    <FlatList
      ref={list}
      data={listItems(nearby, filter)}
      renderItem={renderItem}
      ListHeaderComponent={<NearbyNotices isOffline={live.isOffline} reading={reading} />}
      refreshControl={usePullToRefresh(() => Promise.all([refresh(), live.refresh()]))}
      // One card can fill the screen.
      initialNumToRender={3}
      maxToRenderPerBatch={2}
      windowSize={5}
      {...useListSpacing()}
    />
  );
});

function listItems({ pinned, boards = [] }: Nearby, filter: ModeFilter): Item[] {
  const pins = pinned.map(({ pin, schedule }): Item => {
    const key = pinKey(pin);
    return schedule
      ? { key, kind: 'station', schedule }
      : { key, kind: 'missingPin', name: pin.name };
  });

  const withDepartures = filterBoards(boards, filter);
  const others = withDepartures
    .filter(
      board =>
        !pinned.some(({ schedule }) => schedule?.station.index === board.schedule.station.index),
    )
    .map(({ schedule }): Item => ({
      key: `station ${schedule.station.index}`,
      kind: 'station',
      schedule,
    }));
  const near: Item[] =
    withDepartures.length > 0 ? others : [{ key: 'nothing', kind: 'nothingNearby' }];

  if (pins.length === 0) {
    return near;
  }
  const nearLabel: Item[] = near.length > 0 ? [{ key: 'near', kind: 'nearbyLabel' }] : [];
  return [{ key: 'pinned', kind: 'pinnedLabel' }, ...pins, ...nearLabel, ...near];
}
