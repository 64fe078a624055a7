import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { radius, TONES, useColors, type Tone } from '../../theme';
import { AppText } from '../AppText';
import { Button, type ButtonProps } from '../Button';
import { Icon, type IconName } from '../Icon';
import { Row } from '../Row';

export interface NoticeProps {
  icon: IconName;
  text: string;
  tone?: Tone;
  action?: ButtonProps;
}

export function Notice({ icon, text, tone = 'warning', action }: NoticeProps): ReactElement {
  const { text: color, fill } = TONES[tone];
  return (
    <Row wraps aria-live="polite" style={[styles.notice, { backgroundColor: useColors()[fill] }]}>
      <Row gap={10} style={styles.message}>
        <Icon name={icon} size={18} color={color} />
        <AppText variant="control" color={color} style={styles.text}>
          {text}
        </AppText>
      </Row>
      {action && <Button look="card" size="small" style={styles.action} {...action} />}
    </Row>
  );
}

const styles = StyleSheet.create({
  notice: { paddingVertical: 10, paddingHorizontal: 14, borderRadius: radius.field },
  // The button keeps its size beside the message, and fills the line when it wraps under it.
  message: { flexGrow: 1000, flexBasis: 170 },
  action: { flexGrow: 1 },
  text: { flex: 1 },
});
