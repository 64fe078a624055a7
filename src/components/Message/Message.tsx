import type { PropsWithChildren, ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import type { Tone } from '../../theme';
import { AppText } from '../AppText';
import type { IconName } from '../Icon';
import { IconTile } from '../IconTile';

export interface MessageProps extends PropsWithChildren {
  icon: IconName;
  tone?: Tone;
  title: string;
  body?: string | null;
}

/** An empty or failed state. Its children are what the rider can do next. */
export function Message({ icon, tone, title, body, children }: MessageProps): ReactElement {
  return (
    <View style={styles.message}>
      <View style={styles.words}>
        <IconTile icon={icon} tone={tone} />
        <AppText role="heading" variant="heading" style={styles.centred}>
          {title}
        </AppText>
        {body ? (
          <AppText color="secondary" style={styles.centred}>
            {body}
          </AppText>
        ) : null}
      </View>
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  message: { gap: 10, paddingTop: 28, paddingBottom: 8 },
  words: { alignItems: 'center', gap: 8, paddingHorizontal: 16, paddingBottom: 12 },
  centred: { textAlign: 'center' },
});
