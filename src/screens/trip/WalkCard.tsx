import type { ReactElement } from 'react';
import { Card } from '../../components/Card';
import { ListRow } from '../../components/ListRow';
import { useRegion } from '../../context/RegionContext';
import { compassPoint } from '../../transit/geo';
import type { WalkLeg } from '../../transit/planner/types';
import { clockTime, minutesBetween } from '../../transit/time/format';
import { facts } from '../../wording/phrases';

export function WalkCard({ walk: { from, to, depart, arrive } }: { walk: WalkLeg }): ReactElement {
  const { zone } = useRegion();
  return (
    <Card look="outlined">
      <ListRow
        icon="walk"
        tone="neutral"
        title={`Walk ${minutesBetween(depart, arrive)} min to ${to.name}`}
        caption={facts(
          `${clockTime(zone, depart)} – ${clockTime(zone, arrive)}`,
          `head ${compassPoint(from, to)}`,
        )}
      />
    </Card>
  );
}
