import { useMemo, type ReactElement } from 'react';
import { Gesture } from 'react-native-gesture-handler';
import ReorderableList, { reorderItems } from 'react-native-reorderable-list';
import { BackButton } from '../../components/BackButton';
import { Heading } from '../../components/Heading';
import { Message } from '../../components/Message';
import { Screen, useListSpacing } from '../../components/Screen';
import { useStores } from '../../context/StoresContext';
import { useWatched } from '../../hooks/app/useWatched';
import { reportFailedSave } from '../../lib/toast';
import { MAX_PINS, pinKey } from '../../transit/saved/pins';
import { facts } from '../../wording/phrases';
import { HOLD_MILLISECONDS, PinRow } from './PinRow';

/** By default the rows below show through a dragged one. */
const OPAQUE = { opacity: 1 };

export function PinsScreen(): ReactElement {
  const store = useStores().pins;
  const pins = useWatched(store);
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
            onUnpin={() =>
              reportFailedSave(store.update(current => current.filter(pin => pin !== item)))
            }
          />
        )}
      />
    </Screen>
  );
}
