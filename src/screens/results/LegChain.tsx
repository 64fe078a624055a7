import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { AppText } from '../../components/AppText';
import { Icon } from '../../components/Icon';
import { LineLabel } from '../../components/LineBadge';
import { Row } from '../../components/Row';
import type { Leg } from '../../transit/planner/types';
import { minutesBetween } from '../../transit/time/format';

export function LegChain({ legs }: { legs: Leg[] }): ReactElement {
  return (
    <Row wraps gap={4}>
      {legs.map((leg, index) => (
        <Row key={index} gap={3} style={styles.leg}>
          {leg.kind === 'ride' ? (
            <LineLabel route={leg.route} />
          ) : (
            <Row gap={0}>
              <Icon name="walk" size={17} />
              <AppText variant="fact" color="secondary">
                {minutesBetween(leg.depart, leg.arrive)}
              </AppText>
            </Row>
          )}
          {index < legs.length - 1 && <Icon name="chevron-right" size={14} color="faint" />}
        </Row>
      ))}
    </Row>
  );
}

const styles = StyleSheet.create({ leg: { flexShrink: 1 } });
