import type { ReactElement } from 'react';
import { Modal, Pressable, ScrollView, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { radius, space, themedStyles, useRoom } from '../../theme';
import { AppText } from '../AppText';
import { Button } from '../Button';
import type { IconName } from '../Icon';
import { IconTile } from '../IconTile';

export interface PromptSheetProps {
  icon: IconName;
  title: string;
  body: string;
  confirmLabel: string;
  isDestructive?: boolean;
  /** Without it the sheet only tells, and has no Cancel. */
  onConfirm?: () => void;
  onClose: () => void;
}

/** A question over the whole screen, shown for as long as it is mounted. */
export function PromptSheet({
  icon,
  title,
  body,
  confirmLabel,
  isDestructive = false,
  onConfirm,
  onClose,
}: PromptSheetProps): ReactElement {
  const styles = useStyles();
  const { bottom } = useSafeAreaInsets();
  const hasTile = useRoom() !== 'cramped';
  const confirm = (): void => {
    onClose();
    onConfirm?.();
  };
  return (
    <Modal
      transparent
      statusBarTranslucent
      navigationBarTranslucent
      animationType="fade"
      onRequestClose={onClose}>
      <View style={styles.backdrop} onAccessibilityEscape={onClose}>
        <Pressable aria-hidden style={styles.outside} onPress={onClose} />
        <View style={styles.sheet}>
          <ScrollView bounces={false} contentContainerStyle={styles.words}>
            {hasTile && <IconTile icon={icon} tone={isDestructive ? 'danger' : 'accent'} />}
            <AppText role="heading" variant="sheetTitle">
              {title}
            </AppText>
            <AppText color="secondary">{body}</AppText>
          </ScrollView>
          <View style={[styles.buttons, { marginBottom: bottom }]}>
            <Button
              label={confirmLabel}
              look={isDestructive ? 'danger' : 'primary'}
              onPress={confirm}
            />
            {onConfirm && <Button label="Cancel" look="quiet" onPress={onClose} />}
          </View>
        </View>
      </View>
    </Modal>
  );
}

const useStyles = themedStyles(colors => ({
  backdrop: { flex: 1, backgroundColor: colors.backdrop },
  outside: { flex: 1 },
  sheet: {
    maxHeight: '88%',
    borderTopLeftRadius: radius.sheet,
    borderTopRightRadius: radius.sheet,
    backgroundColor: colors.card,
  },
  words: { gap: 10, padding: 24, paddingBottom: 10 },
  buttons: { gap: 10, paddingVertical: 12, paddingHorizontal: space.gutter },
}));
