import { useEffect, type ReactElement } from 'react';
import { AccessibilityInfo, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import Toast, { type ToastConfig } from 'react-native-toast-message';
import { radius, space, themedStyles, TOUCH_TARGET } from '../../theme';
import { AppText } from '../AppText';

const config: ToastConfig = {
  message: ({ text1 = '', isVisible }) => <ToastMessage text={text1} isVisible={isVisible} />,
};

/** Toasts sit below the header's buttons, so that those can still be tapped. */
const TOP_OFFSET = TOUCH_TARGET + 24;

export function Toasts(): ReactElement {
  return <Toast config={config} topOffset={useSafeAreaInsets().top + TOP_OFFSET} />;
}

/** The library keeps the last toast mounted off screen, so screen readers must go by `isVisible`. */
function ToastMessage({ text, isVisible }: { text: string; isVisible: boolean }): ReactElement {
  useEffect(() => {
    if (isVisible) {
      AccessibilityInfo.announceForAccessibility(text);
    }
  }, [text, isVisible]);
  return (
    <View aria-hidden={!isVisible} style={useStyles().toast}>
      <AppText variant="control" color="card">
        {text}
      </AppText>
    </View>
  );
}

const useStyles = themedStyles(colors => ({
  toast: {
    marginHorizontal: space.gutter,
    paddingVertical: 13,
    paddingHorizontal: 20,
    borderRadius: radius.card,
    backgroundColor: colors.text,
  },
}));
