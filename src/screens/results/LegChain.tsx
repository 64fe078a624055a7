import { uniqBy } from 'es-toolkit/array';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { AppText } from '../../components/AppText';
import { Icon } from '../../components/Icon';
import { RideLines } from '../../components/LineBadge';
import { Row } from '../../components/Row';
import { useRegion } from '../../context/RegionContext';
import { stagesOf } from '../../transit/planner/rides';
import type { Leg } from '../../transit/planner/types';
import { minutesBetween } from '../../transit/time/format';
import { operatorToName } from '../../wording/rides';

export function LegChain({ legs }: { legs: Leg[] }): ReactElement {
  const { feeds } = useRegion().timetable.info;
  const stages = stagesOf({ legs });
  const firstOfOperator = uniqBy(
    stages.filter(stage => stage.kind === 'ride'),
    ride => operatorToName(ride.route, feeds),
  );
  return (
    <Row wraps gap={4}>
      {stages.map((stage, index) => (
        <Row key={index} gap={3} style={styles.stage}>
          {stage.kind === 'ride' ? (
            <RideLines ride={stage} isBrief namesOperator={firstOfOperator.includes(stage)} />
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
