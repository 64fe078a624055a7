import type { ReactElement } from 'react';
import { AppText } from '../../components/AppText';
import { Card } from '../../components/Card';
import { ListRow } from '../../components/ListRow';
import { useRegion } from '../../context/RegionContext';
import { useUnits } from '../../context/UnitsContext';
import type { WalkLeg } from '../../transit/planner/types';
import { minutesBetween } from '../../transit/time/format';
import { timeSpan } from '../../wording/trips';
import { directionsText } from '../../wording/walks';

export function WalkCard({ walk }: { walk: WalkLeg }): ReactElement {
  const { zone } = useRegion();
  const units = useUnits();
  const { to, depart, arrive } = walk;
  return (
    <Card look="outlined">
      <ListRow
        icon="walk"
        tone="neutral"
        title={`Walk ${minutesBetween(depart, arrive)} min to ${to.name}`}
        caption={timeSpan(zone, depart, arrive)}>
        <AppText variant="small">{directionsText(walk, units)}</AppText>
      </ListRow>
    </Card>
  );
}
