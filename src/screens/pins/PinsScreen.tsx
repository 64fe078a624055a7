import { without } from 'es-toolkit/array';
import { useMemo, useState, type ReactElement } from 'react';
import { Gesture } from 'react-native-gesture-handler';
import ReorderableList, { reorderItems } from 'react-native-reorderable-list';
import { BackButton } from '../../components/BackButton';
import { Heading } from '../../components/Heading';
import { Message } from '../../components/Message';
import { Notice } from '../../components/Notice';
import { Screen, ScreenFooter, useListSpacing } from '../../components/Screen';
import { useStores } from '../../context/StoresContext';
import { useWatched } from '../../hooks/app/useWatched';
import { reportFailedSave } from '../../lib/toast';
import { MAX_PINS, pinKey, type PinnedStop } from '../../transit/saved/pins';
import { facts } from '../../wording/phrases';
import { HOLD_MILLISECONDS, PinRow } from './PinRow';

/** By default the rows below show through a dragged one. */
const OPAQUE = { opacity: 1 };

export function PinsScreen(): ReactElement {
  const store = useStores().pins;
  const pins = useWatched(store);
  const [unpinned, setUnpinned] = useState<{ pin: PinnedStop; index: number }[]>([]);
  const latest = unpinned.at(-1);
  const caption = facts(
    `${pins.length} of ${MAX_PINS}`,
    pins.length > 1 && 'Hold and drag to reorder',
  );

  // The list waits until a row is held, or it would take iOS's swipe back for a drag.
  const drag = useMemo(() => Gesture.Pan().activateAfterLongPress(HOLD_MILLISECONDS + 20), []);

  const move = (from: number, to: number): void => {
    if (to >= 0 && to < pins.length) {
      reportFailedSave(store.update(current => reorderItems(current, from, to)));
    }
  };

  const unpin = (pin: PinnedStop, index: number): void => {
    setUnpinned([...unpinned, { pin, index }]);
    reportFailedSave(store.update(current => without(current, pin)));
  };

  const putBack = (pin: PinnedStop, index: number): void => {
    const others = without(pins, pin);
    setUnpinned(unpinned.slice(0, -1));
    reportFailedSave(store.update(() => [...others.slice(0, index), pin, ...others.slice(index)]));
  };

  return (
    <Screen header={<Heading title="Pinned stops" caption={caption} leading={<BackButton />} />}>
      <ReorderableList
        data={pins}
        panGesture={drag}
        cellAnimations={OPAQUE}
        keyExtractor={pinKey}
        onReorder={({ from, to }) => move(from, to)}
        contentContainerStyle={useListSpacing().contentContainerStyle}
        ListEmptyComponent={
          <Message
            icon="pin-outline"
            title="No pinned stops"
            body="Open any stop and tap the pin to keep it at the top of Nearby."
          />
        }
        renderItem={({ item, index }) => (
          <PinRow
            pin={item}
            onMove={places => move(index, index + places)}
            onUnpin={() => unpin(item, index)}
          />
        )}
      />
      {latest && (
        <ScreenFooter>
          <Notice
            icon="pin-off-outline"
            tone="accent"
            text={`Unpinned ${latest.pin.name}`}
            action={{
              label: 'Undo',
              look: 'primary',
              onPress: () => putBack(latest.pin, latest.index),
            }}
          />
        </ScreenFooter>
      )}
    </Screen>
  );
}
