import type { ReactElement } from 'react';
import { Card } from '../../components/Card';
import { ListRow } from '../../components/ListRow';
import { SegmentedControl } from '../../components/SegmentedControl';
import { useSetting } from '../../hooks/saved/useSetting';

const CLOCKS = [
  { value: undefined, label: 'Auto' },
  { value: 12, label: '12 hours' },
  { value: 24, label: '24 hours' },
] as const;

const DISTANCES = [
  { value: undefined, label: 'Auto' },
  { value: 'kilometres', label: 'Kilometres' },
  { value: 'miles', label: 'Miles' },
] as const;

export function ClockAndUnits(): ReactElement {
  const [hourCycle, setHourCycle] = useSetting('hourCycle');
  const [units, setUnits] = useSetting('units');
  return (
    <Card>
      <ListRow icon="clock-outline" title="Clock and units" caption="Auto follows your phone" />
      <SegmentedControl segments={CLOCKS} chosen={hourCycle} onChoose={setHourCycle} />
      <SegmentedControl segments={DISTANCES} chosen={units} onChoose={setUnits} />
    </Card>
  );
}
