import { union } from 'es-toolkit/array';
import { Fragment, type ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { Card } from '../../components/Card';
import { Divider } from '../../components/Divider';
import { GroupLabel } from '../../components/GroupLabel';
import { IconButton } from '../../components/IconButton';
import { ListRow } from '../../components/ListRow';
import { Row } from '../../components/Row';
import { iconForNickname, SavedPlaceRow } from '../../components/SavedPlaceRow';
import { useSavedPlaces } from '../../hooks/saved/useSavedPlaces';
import { useAppNavigation } from '../../navigation/useAppNavigation';
import type { TripEnd } from '../../transit/planner/types';
import { savedAs, tripEndOf, USUAL_NICKNAMES } from '../../transit/saved/places';

/** The rider's places, with rows that invite them to set Home and Work. */
export function SavedPlaces({ onChoose }: { onChoose: (end: TripEnd) => void }): ReactElement {
  const navigation = useAppNavigation();
  const { saved } = useSavedPlaces();
  const nicknames = union<string>(
    USUAL_NICKNAMES,
    saved.map(({ nickname }) => nickname),
  );
  const findPlace = (nickname?: string): void =>
    navigation.navigate('Search', { purpose: 'save', nickname });

  const rowFor = (nickname: string): ReactElement => {
    const found = savedAs(saved, nickname);
    return found ? (
      <Row gap={4}>
        <SavedPlaceRow
          saved={found}
          aria-label={`Plan to ${nickname}, ${found.place.name}`}
          onPress={() => onChoose(tripEndOf(found))}
          style={styles.place}
        />
        <IconButton
          isBare
          icon="pencil-outline"
          label={`Edit ${nickname}`}
          onPress={() => navigation.navigate('SavePlace', { place: found.place, nickname })}
        />
      </Row>
    ) : (
      <ListRow
        icon={iconForNickname(nickname)}
        tone="neutral"
        title={`Set ${nickname}`}
        caption="Plan there with one tap"
        onPress={() => findPlace(nickname)}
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
        {nicknames.map((nickname, index) => (
          <Fragment key={nickname}>
            {index > 0 && <Divider />}
            {rowFor(nickname)}
          </Fragment>
        ))}
      </Card>
    </>
  );
}

const styles = StyleSheet.create({ place: { flex: 1 } });
