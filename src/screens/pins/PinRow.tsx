import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { useReorderableDrag } from 'react-native-reorderable-list';
import { AppText } from '../../components/AppText';
import { Card } from '../../components/Card';
import { Icon } from '../../components/Icon';
import { IconButton } from '../../components/IconButton';
import { Tappable } from '../../components/Tappable';
import { useStores } from '../../context/StoresContext';
import { useWatched } from '../../hooks/app/useWatched';
import { useRoom } from '../../theme';
import type { PinnedStop } from '../../transit/saved/pins';
import { PinLines } from './PinLines';

export interface PinRowProps {
  pin: PinnedStop;
  onMove: (places: number) => void;
  onUnpin: () => void;
}

export const HOLD_MILLISECONDS = 200;

/** A screen reader cannot drag. */
const MOVE_ACTIONS = [
  { name: 'up', label: 'Move up' },
  { name: 'down', label: 'Move down' },
];

export function PinRow({ pin, onMove, onUnpin }: PinRowProps): ReactElement {
  const region = useWatched(useStores().packages.installed).find(({ id }) => id === pin.regionId);
  const isCramped = useRoom() === 'cramped';
  return (
    <Card style={styles.card}>
      <Tappable
        onLongPress={useReorderableDrag()}
        delayLongPress={HOLD_MILLISECONDS}
        accessibilityActions={MOVE_ACTIONS}
        onAccessibilityAction={event => onMove(event.nativeEvent.actionName === 'up' ? -1 : 1)}
        style={styles.grip}>
        {!isCramped && <Icon name="drag-horizontal-variant" />}
        <View style={styles.words}>
          <AppText variant="row">{pin.name}</AppText>
          <AppText variant="fact" color="caption">
            {region?.name ?? 'City not downloaded'}
          </AppText>
          <PinLines pin={pin} />
        </View>
      </Tappable>
      <IconButton icon="pin-off-outline" label={`Unpin ${pin.name}`} onPress={onUnpin} />
    </Card>
  );
}

const styles = StyleSheet.create({
  card: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 4,
    marginBottom: 10,
    paddingVertical: 12,
  },
  grip: { flex: 1, flexDirection: 'row', alignItems: 'center', gap: 12 },
  words: { flex: 1, gap: 3 },
});
