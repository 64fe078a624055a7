import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { space, useRoom } from '../../theme';
import { Screen, type ScreenProps } from './Screen';
import { ScreenScroll } from './ScreenScroll';

/** A scrolling screen named after a stop. Where that name could fill it, the header scrolls too. */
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
