import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { AppText } from '../../components/AppText';
import { Card } from '../../components/Card';
import { IconButton } from '../../components/IconButton';
import { ListRow } from '../../components/ListRow';
import { Row } from '../../components/Row';
import { useSetting } from '../../hooks/saved/useSetting';
import { MINUTE } from '../../transit/time/units';
import { MAX_WALK_SPEED_MPS, MIN_WALK_SPEED_MPS } from '../../transit/walking/rule';

const STEP_MPS = 0.1;

export function WalkingSpeed(): ReactElement {
  const [speed, setSpeed] = useSetting('walkSpeedMps');
  const changeBy = (step: number): void => setSpeed(Number((speed + step).toFixed(1)));
  return (
    <Card>
      <ListRow
        icon="walk"
        title="Walking speed"
        caption={`A kilometre in ${Math.round(1000 / speed / MINUTE)} minutes`}
      />
      <Row style={styles.stepper}>
        <IconButton
          icon="minus"
          label="Walk slower"
          disabled={speed <= MIN_WALK_SPEED_MPS}
          onPress={() => changeBy(-STEP_MPS)}
        />
        <AppText variant="smallFigure" aria-live="polite" aria-label={`${speed} metres a second`}>
          {speed.toFixed(1)} m/s
        </AppText>
        <IconButton
          icon="plus"
          label="Walk faster"
          disabled={speed >= MAX_WALK_SPEED_MPS}
          onPress={() => changeBy(STEP_MPS)}
        />
      </Row>
    </Card>
  );
}

const styles = StyleSheet.create({ stepper: { justifyContent: 'space-between' } });
