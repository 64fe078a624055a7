import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { space, useRoom } from '../../theme';
import { Screen, type ScreenProps } from './Screen';
import { ScreenScroll } from './ScreenScroll';

/** A screen whose title can be long. On a small phone or with large text, the header scrolls away. */
export function LongTitleScreen({ header, children }: ScreenProps): ReactElement {
  const isFixed = useRoom() === 'wide';
  return (
    <Screen header={isFixed && header}>
      <ScreenScroll>
        {!isFixed && <View style={styles.header}>{header}</View>}
        {children}
      </ScreenScroll>
    </Screen>
  );
}

const styles = StyleSheet.create({ header: { gap: 12, paddingTop: space.betweenCards } });
