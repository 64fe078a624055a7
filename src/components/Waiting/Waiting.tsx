import type { ReactElement } from 'react';
import { ActivityIndicator, StyleSheet, View } from 'react-native';
import { useColors } from '../../theme';
import { AppText } from '../AppText';

export function Waiting({ label }: { label: string }): ReactElement {
  return (
    <View accessible aria-busy style={styles.frame}>
      <ActivityIndicator color={useColors().accent} />
      <AppText variant="fact" color="caption">
        {label}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({ frame: { alignItems: 'center', gap: 12, padding: 48 } });
