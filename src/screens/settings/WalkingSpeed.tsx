import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { AppText } from '../../components/AppText';
import { Card } from '../../components/Card';
import { IconButton } from '../../components/IconButton';
import { ListRow } from '../../components/ListRow';
import { Row } from '../../components/Row';
import { useUnits } from '../../context/UnitsContext';
import { useSetting } from '../../hooks/saved/useSetting';
import { MAX_WALK_SPEED_MPS, MIN_WALK_SPEED_MPS } from '../../transit/walking/rule';
import { paceName, paceText } from '../../wording/distances';

const STEP_MPS = 0.1;

export function WalkingSpeed(): ReactElement {
  const [speed, setSpeed] = useSetting('walkSpeedMps');
  const changeBy = (step: number): void => setSpeed(Number((speed + step).toFixed(1)));
  return (
    <Card>
      <ListRow icon="walk" title="Walking speed" caption={paceText(speed, useUnits())} />
      <Row style={styles.stepper}>
        <IconButton
          icon="minus"
          label="Walk slower"
          repeats
          disabled={speed <= MIN_WALK_SPEED_MPS}
          onPress={() => changeBy(-STEP_MPS)}
        />
        <View
          accessible
          aria-live="polite"
          aria-label={`${paceName(speed)}, ${speed} metres a second`}
          style={styles.value}>
          <AppText variant="smallFigure">{paceName(speed)}</AppText>
          <AppText variant="fact" color="caption">
            {speed.toFixed(1)} m/s
          </AppText>
        </View>
        <IconButton
          icon="plus"
          label="Walk faster"
          repeats
          disabled={speed >= MAX_WALK_SPEED_MPS}
          onPress={() => changeBy(STEP_MPS)}
        />
      </Row>
    </Card>
  );
}

const styles = StyleSheet.create({
  stepper: { justifyContent: 'space-between' },
  value: { alignItems: 'center' },
});
