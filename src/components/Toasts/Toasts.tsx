import { useEffect, type ReactElement } from 'react';
import { AccessibilityInfo, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import Toast, { type ToastConfig } from 'react-native-toast-message';
import { radius, space, themedStyles } from '../../theme';
import { AppText } from '../AppText';

const config: ToastConfig = { message: ({ text1 = '' }) => <ToastMessage text={text1} /> };

export function Toasts(): ReactElement {
  return <Toast config={config} topOffset={useSafeAreaInsets().top + 12} />;
}

function ToastMessage({ text }: { text: string }): ReactElement {
  useEffect(() => AccessibilityInfo.announceForAccessibility(text), [text]);
  return (
    <View style={useStyles().toast}>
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
