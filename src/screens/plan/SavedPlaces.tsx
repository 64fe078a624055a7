import { union } from 'es-toolkit/array';
import { Fragment, type ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { Card } from '../../components/Card';
import { Divider } from '../../components/Divider';
import { GroupLabel } from '../../components/GroupLabel';
import { IconButton } from '../../components/IconButton';
import { ListRow } from '../../components/ListRow';
import { Row } from '../../components/Row';
import { iconForLabel, SavedPlaceRow } from '../../components/SavedPlaceRow';
import { useSavedPlaces } from '../../hooks/saved/useSavedPlaces';
import { useAppNavigation } from '../../navigation/useAppNavigation';
import type { TripEnd } from '../../transit/planner/types';
import { savedAs, tripEndOf, USUAL_LABELS } from '../../transit/saved/places';

/** The rider's places, with rows that invite them to set Home and Work. */
export function SavedPlaces({ onChoose }: { onChoose: (end: TripEnd) => void }): ReactElement {
  const navigation = useAppNavigation();
  const { saved } = useSavedPlaces();
  const labels = union<string>(
    USUAL_LABELS,
    saved.map(({ label }) => label),
  );
  const findPlace = (label?: string): void =>
    navigation.navigate('Search', { purpose: 'save', label });

  const rowFor = (label: string): ReactElement => {
    const found = savedAs(saved, label);
    return found ? (
      <Row gap={4}>
        <SavedPlaceRow
          saved={found}
          aria-label={`Plan to ${label}, ${found.place.name}`}
          onPress={() => onChoose(tripEndOf(found))}
          style={styles.place}
        />
        <IconButton
          isBare
          icon="pencil-outline"
          label={`Edit ${label}`}
          onPress={() => navigation.navigate('SavePlace', { place: found.place, label })}
        />
      </Row>
    ) : (
      <ListRow
        icon={iconForLabel(label)}
        tone="neutral"
        title={`Set ${label}`}
        caption="Plan there with one tap"
        onPress={() => findPlace(label)}
      />
    );
  };

  return (
    <>
      <GroupLabel
        label="Saved places"
        action={{ label: 'Add a place', onPress: () => findPlace() }}
      />
      <Card>
        {labels.map((label, index) => (
          <Fragment key={label}>
            {index > 0 && <Divider />}
            {rowFor(label)}
          </Fragment>
        ))}
      </Card>
    </>
  );
}

const styles = StyleSheet.create({ place: { flex: 1 } });
