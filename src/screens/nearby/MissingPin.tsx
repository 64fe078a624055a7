import type { ReactElement } from 'react';
import { Card } from '../../components/Card';
import { ListRow } from '../../components/ListRow';

/** The pin is kept, since a later timetable may bring its station back. */
export function MissingPin({ name }: { name: string }): ReactElement {
  return (
    <Card>
      <ListRow
        icon="map-marker-question-outline"
        tone="neutral"
        title={name}
        caption="Not in the current timetable"
      />
    </Card>
  );
}
