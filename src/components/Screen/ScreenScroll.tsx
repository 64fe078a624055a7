import type { ReactElement } from 'react';
import { ScrollView, type ScrollViewProps } from 'react-native';
import { useContentStyle } from './useContentStyle';

export function ScreenScroll(props: ScrollViewProps): ReactElement {
  return (
    <ScrollView
      contentContainerStyle={useContentStyle()}
      keyboardShouldPersistTaps="handled"
      {...props}
    />
  );
}
