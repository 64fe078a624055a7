import { useState, type ReactElement } from 'react';
import { KeyboardAvoidingView, StyleSheet } from 'react-native';
import { BackButton } from '../../components/BackButton';
import { Message } from '../../components/Message';
import { Row } from '../../components/Row';
import { Screen, ScreenScroll } from '../../components/Screen';
import { Waiting } from '../../components/Waiting';
import { usePlan } from '../../context/PlanContext';
import { useLocation } from '../../hooks/app/useLocation';
import { useSearch } from '../../hooks/planning/useSearch';
import type { ScreenProps } from '../../navigation/types';
import type { TripEnd } from '../../transit/planner/types';
import { MAX_SEARCH_LENGTH } from '../../transit/search/Searcher';
import type { SearchResult } from '../../transit/search/SearchResult';
import { anyStopIdOf } from '../../transit/timetable/stations';
import { ResultList } from './ResultList';
import { SearchField } from './SearchField';
import { Suggestions } from './Suggestions';

const PROMPTS = { origin: 'Where from?', destination: 'Where to?', stop: 'Which stop?' };
const OTHER_END = { origin: 'destination', destination: 'origin' } as const;

export function SearchScreen({ navigation, route }: ScreenProps<'Search'>): ReactElement {
  const { purpose } = route.params;
  const plan = usePlan();
  const { position } = useLocation(true);
  const [text, setText] = useState('');
  const found = useSearch(text, { near: position, stationsOnly: purpose === 'stop' });
  const offersHere = purpose !== 'stop' && plan[OTHER_END[purpose]] !== 'here';

  const choose = (choice: SearchResult | 'here'): void => {
    if (purpose !== 'stop') {
      plan.change({ [purpose]: choice === 'here' ? choice : tripEndAt(choice) });
      navigation.goBack();
    } else if (choice !== 'here' && choice.station) {
      navigation.replace('Stop', { stopId: anyStopIdOf(choice.station) });
    }
  };

  const content = (): ReactElement => {
    if (text.length > MAX_SEARCH_LENGTH) {
      return (
        <Message
          icon="text-long"
          title="That is too long to be a name"
          body={`Search takes up to ${MAX_SEARCH_LENGTH} characters.`}
        />
      );
    }
    if (!found && text.trim() !== '') {
      return <Waiting label="Searching" />;
    }
    if (!found || found.text.trim() === '') {
      return <Suggestions position={position} offersHere={offersHere} onChoose={choose} />;
    }
    if (found.results.length === 0) {
      const advice =
        'Street addresses are not searched. Try a station, a landmark or the nearest corner.';
      return (
        <Message
          icon="magnify-close"
          title={`Nothing called “${found.text.trim()}”`}
          body={advice}
        />
      );
    }
    return <ResultList results={found.results} position={position} onChoose={choose} />;
  };

  return (
    <KeyboardAvoidingView behavior="padding" style={styles.fill}>
      <Screen
        header={
          <Row gap={10}>
            <BackButton />
            <SearchField prompt={PROMPTS[purpose]} text={text} onChange={setText} />
          </Row>
        }>
        <ScreenScroll keyboardDismissMode="on-drag">{content()}</ScreenScroll>
      </Screen>
    </KeyboardAvoidingView>
  );
}

function tripEndAt({ name, lat, lon, station }: SearchResult): TripEnd {
  return { name, lat, lon, stops: station?.stops.map(stop => ({ lat: stop.lat, lon: stop.lon })) };
}

const styles = StyleSheet.create({ fill: { flex: 1 } });
