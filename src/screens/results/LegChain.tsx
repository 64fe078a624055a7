import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { AppText } from '../../components/AppText';
import { Icon } from '../../components/Icon';
import { RideLines } from '../../components/LineBadge';
import { Row } from '../../components/Row';
import { stagesOf } from '../../transit/planner/rides';
import type { Leg } from '../../transit/planner/types';
import { minutesBetween } from '../../transit/time/format';

export function LegChain({ legs }: { legs: Leg[] }): ReactElement {
  const stages = stagesOf({ legs });
  return (
    <Row wraps gap={4}>
      {stages.map((stage, index) => (
        <Row key={index} gap={3} style={styles.stage}>
          {stage.kind === 'ride' ? (
            <RideLines ride={stage} />
          ) : (
            <Row gap={0}>
              <Icon name="walk" size={17} />
              <AppText variant="fact" color="secondary">
                {minutesBetween(stage.depart, stage.arrive)}
              </AppText>
            </Row>
          )}
          {index < stages.length - 1 && <Icon name="chevron-right" size={14} color="faint" />}
        </Row>
      ))}
    </Row>
  );
}

const styles = StyleSheet.create({ stage: { flexShrink: 1 } });
