import { useState, type ReactElement } from 'react';
import { KeyboardAvoidingView, StyleSheet } from 'react-native';
import { BackButton } from '../../components/BackButton';
import { Button } from '../../components/Button';
import { Card } from '../../components/Card';
import { Chip } from '../../components/Chip';
import { Divider } from '../../components/Divider';
import { Heading } from '../../components/Heading';
import { ListRow } from '../../components/ListRow';
import { Notice } from '../../components/Notice';
import { Row } from '../../components/Row';
import { iconForNickname } from '../../components/SavedPlaceRow';
import { Screen, ScreenFooter, ScreenScroll } from '../../components/Screen';
import { useSavedPlaces } from '../../hooks/saved/useSavedPlaces';
import type { ScreenProps } from '../../navigation/types';
import {
  MAX_NICKNAME_LENGTH,
  savedAs,
  tidyNickname,
  USUAL_NICKNAMES,
} from '../../transit/saved/places';
import { nicknameProblem } from '../../wording/places';
import { NameField } from './NameField';

/** Names a new saved place, or renames or removes one. */
export function SavePlaceScreen({ navigation, route }: ScreenProps<'SavePlace'>): ReactElement {
  const { place, nickname: oldNickname = '' } = route.params;
  const { saved, save, remove } = useSavedPlaces();
  // As it was on opening, so that the screen holds still while it closes.
  const [savedBefore] = useState(saved);
  const edited = savedAs(savedBefore, oldNickname);
  const [text, setText] = useState(edited?.nickname ?? place.name.slice(0, MAX_NICKNAME_LENGTH));
  const nickname = tidyNickname(text);
  const problem = nicknameProblem(nickname);
  const namesake = savedAs(savedBefore, nickname);

  const submit = (): void => {
    if (problem === null) {
      save(nickname, place, edited);
      navigation.goBack();
    }
  };

  return (
    <KeyboardAvoidingView behavior="padding" style={styles.fill}>
      <Screen
        header={
          <Heading
            title={edited ? 'Edit place' : 'Save place'}
            caption="Kept on this phone only"
            leading={<BackButton />}
          />
        }>
        <ScreenScroll isAboveFooter>
          <Card>
            <ListRow icon="map-marker-outline" tone="neutral" title={place.name} />
            <Divider />
            <NameField text={text} problem={problem} onChange={setText} onSubmit={submit} />
            <Row role="radiogroup">
              {USUAL_NICKNAMES.map(usual => (
                <Chip
                  key={usual}
                  role="radio"
                  label={usual}
                  icon={iconForNickname(usual)}
                  isOn={nickname === usual}
                  onPress={() => setText(usual)}
                />
              ))}
            </Row>
          </Card>
          {namesake && namesake !== edited && (
            <Notice
              icon="swap-horizontal"
              tone="warning"
              text={`This replaces ${namesake.place.name} as ${namesake.nickname}.`}
            />
          )}
          {edited && (
            <Button
              label="Remove place"
              icon="trash-can-outline"
              look="danger"
              onPress={() => {
                remove(edited);
                navigation.goBack();
              }}
            />
          )}
        </ScreenScroll>
        <ScreenFooter>
          <Button label="Save" disabled={problem !== null} onPress={submit} />
        </ScreenFooter>
      </Screen>
    </KeyboardAvoidingView>
  );
}

const styles = StyleSheet.create({ fill: { flex: 1 } });
