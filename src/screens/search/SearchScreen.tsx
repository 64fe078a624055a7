import { useState, type ReactElement } from 'react';
import { KeyboardAvoidingView, StyleSheet } from 'react-native';
import { BackButton } from '../../components/BackButton';
import { Message } from '../../components/Message';
import { Row } from '../../components/Row';
import { Screen, ScreenScroll } from '../../components/Screen';
import { Waiting } from '../../components/Waiting';
import { useLocation } from '../../hooks/app/useLocation';
import { useSearch } from '../../hooks/planning/useSearch';
import { useSavedPlaces } from '../../hooks/saved/useSavedPlaces';
import type { ScreenProps } from '../../navigation/types';
import { savedCalled } from '../../transit/saved/places';
import { MAX_SEARCH_LENGTH } from '../../transit/search/Searcher';
import { ResultList } from './ResultList';
import { SearchField } from './SearchField';
import { Shortcuts } from './Shortcuts';
import { Suggestions } from './Suggestions';
import { useChoice } from './useChoice';

const PROMPTS = {
  origin: 'Where from?',
  destination: 'Where to?',
  stop: 'Which stop?',
  save: 'Which place?',
};

const FOR_STOPS = {
  invitation: 'Type a name or a stop code',
  advice: 'Try another part of its name, or the code on its sign.',
};
const FOR_PLACES = {
  invitation: 'Type an address, a place or a station',
  advice: 'Check the spelling, or try the nearest corner or a place beside it.',
};

export function SearchScreen(props: ScreenProps<'Search'>): ReactElement {
  const { purpose, nickname } = props.route.params;
  const { position } = useLocation(true);
  const { saved } = useSavedPlaces();
  const [text, setText] = useState('');
  const found = useSearch(text, { near: position, stationsOnly: purpose === 'stop' });
  const { offersHere, chooseEnd, chooseResult } = useChoice(props, position);

  const isForTrip = purpose === 'origin' || purpose === 'destination';
  const isBlank = text.trim() === '';
  const prompt = nickname ? `Where is ${nickname}?` : PROMPTS[purpose];
  const { invitation, advice } = purpose === 'stop' ? FOR_STOPS : FOR_PLACES;
  const shortcuts = isForTrip ? savedCalled(saved, text) : [];
  const list = { position, hasBookmarks: isForTrip, onChoose: chooseResult };

  const content = (): ReactElement | null => {
    if (text.length > MAX_SEARCH_LENGTH) {
      return (
        <Message
          icon="text-long"
          title="That is too long to be a name"
          body={`Search takes up to ${MAX_SEARCH_LENGTH} characters.`}
        />
      );
    }
    if (!found && !isBlank) {
      return <Waiting label="Searching" />;
    }
    if (!found || found.text.trim() === '') {
      return <Suggestions invitation={invitation} {...list} />;
    }
    if (found.results.length > 0) {
      return <ResultList results={found.results} {...list} />;
    }
    return shortcuts.length > 0 ? null : (
      <Message icon="magnify-close" title={`Nothing called “${found.text.trim()}”`} body={advice} />
    );
  };

  return (
    <KeyboardAvoidingView behavior="padding" style={styles.fill}>
      <Screen
        header={
          <Row gap={10}>
            <BackButton />
            <SearchField prompt={prompt} text={text} onChange={setText} />
          </Row>
        }>
        <ScreenScroll keyboardDismissMode="on-drag">
          <Shortcuts offersHere={offersHere && isBlank} saved={shortcuts} onChoose={chooseEnd} />
          {content()}
        </ScreenScroll>
      </Screen>
    </KeyboardAvoidingView>
  );
}

const styles = StyleSheet.create({ fill: { flex: 1 } });
