import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { AppText } from '../AppText';
import { Row } from '../Row';
import { Tappable } from '../Tappable';

export interface GroupLabelProps {
  label: string;
  action?: { label: string; onPress: () => void };
}

export function GroupLabel({ label, action }: GroupLabelProps): ReactElement {
  return (
    <Row wraps gap={0} style={styles.row}>
      <AppText role="heading" variant="groupLabel" color="caption" style={styles.label}>
        {label}
      </AppText>
      {action && (
        <Tappable onPress={action.onPress} style={styles.action}>
          <AppText variant="control" color="accentText">
            {action.label}
          </AppText>
        </Tappable>
      )}
    </Row>
  );
}

const styles = StyleSheet.create({
  row: {
    alignContent: 'center',
    minHeight: 44,
    marginTop: -6,
    marginBottom: -14,
    paddingHorizontal: 4,
  },
  label: { flexGrow: 1, flexShrink: 1, paddingVertical: 6, paddingRight: 8 },
  action: { alignItems: 'flex-end', justifyContent: 'center' },
});
