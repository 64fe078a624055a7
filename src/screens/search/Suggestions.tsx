import type { ReactElement } from 'react';
import { Card } from '../../components/Card';
import { GroupLabel } from '../../components/GroupLabel';
import { ListRow } from '../../components/ListRow';
import { Message } from '../../components/Message';
import { usePinnedStations } from '../../hooks/saved/usePins';
import type { Position } from '../../transit/geo';
import { resultFor, type SearchResult } from '../../transit/search/SearchResult';
import { ResultList } from './ResultList';

export interface SuggestionsProps {
  position: Position | null;
  offersHere: boolean;
  onChoose: (choice: SearchResult | 'here') => void;
}

/** What search offers before anything is typed. There is no history, since none is kept. */
export function Suggestions({ position, offersHere, onChoose }: SuggestionsProps): ReactElement {
  const pinned = (usePinnedStations() ?? []).flatMap(({ schedule }) =>
    schedule ? resultFor(schedule.station) : [],
  );
  return (
    <>
      {offersHere && position && (
        <Card>
          <ListRow
            icon="crosshairs-gps"
            title="Current location"
            onPress={() => onChoose('here')}
          />
        </Card>
      )}
      {pinned.length > 0 ? (
        <>
          <GroupLabel label="Pinned" />
          <ResultList results={pinned} position={position} onChoose={onChoose} />
        </>
      ) : (
        <Message
          icon="shield-lock-outline"
          title="Type a name"
          body="Search works with no signal, and nothing that you type is sent or kept."
        />
      )}
    </>
  );
}
