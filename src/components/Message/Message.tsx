import type { PropsWithChildren, ReactElement } from 'react';
import { View } from 'react-native';
import { radius, themedStyles, TONES, type Tone } from '../../theme';
import { AppText } from '../AppText';
import { Icon, type IconName } from '../Icon';

export interface MessageProps extends PropsWithChildren {
  icon: IconName;
  tone?: Tone;
  title: string;
  body?: string | null;
}

/** An empty or failed state. Its children are what the rider can do next. */
export function Message({
  icon,
  tone = 'accent',
  title,
  body,
  children,
}: MessageProps): ReactElement {
  const styles = useStyles();
  return (
    <View style={styles.message}>
      <View style={styles.words}>
        <View style={styles.disc}>
          <Icon name={icon} size={30} color={TONES[tone].text} />
        </View>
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

const useStyles = themedStyles(colors => ({
  message: { gap: 10, paddingTop: 20, paddingBottom: 8 },
  words: { alignItems: 'center', gap: 8, paddingHorizontal: 16, paddingBottom: 12 },
  centred: { textAlign: 'center' },
  disc: {
    width: 64,
    height: 64,
    alignItems: 'center',
    justifyContent: 'center',
    marginBottom: 4,
    borderRadius: radius.pill,
    backgroundColor: colors.card,
  },
}));
