import { Fragment, type ReactElement } from 'react';
import { Card } from '../../components/Card';
import { Divider } from '../../components/Divider';
import { ListRow } from '../../components/ListRow';
import { SavedPlaceRow } from '../../components/SavedPlaceRow';
import type { TripEnd } from '../../transit/planner/types';
import { tripEndOf, type SavedPlace } from '../../transit/saved/places';

export interface ShortcutsProps {
  offersHere: boolean;
  saved: SavedPlace[];
  onChoose: (choice: TripEnd | 'here') => void;
}

/** The rider's position and saved places. */
export function Shortcuts({ offersHere, saved, onChoose }: ShortcutsProps): ReactElement | null {
  if (!offersHere && saved.length === 0) {
    return null;
  }
  return (
    <Card>
      {offersHere && (
        <ListRow icon="crosshairs-gps" title="Current location" onPress={() => onChoose('here')} />
      )}
      {saved.map((place, index) => (
        <Fragment key={place.nickname}>
          {(offersHere || index > 0) && <Divider />}
          <SavedPlaceRow saved={place} onPress={() => onChoose(tripEndOf(place))} />
        </Fragment>
      ))}
    </Card>
  );
}
