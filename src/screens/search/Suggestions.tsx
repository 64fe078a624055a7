import type { ReactElement } from 'react';
import { GroupLabel } from '../../components/GroupLabel';
import { Message } from '../../components/Message';
import { usePinnedStations } from '../../hooks/saved/usePins';
import { resultFor } from '../../transit/search/SearchResult';
import { ResultList, type ResultListProps } from './ResultList';

export interface SuggestionsProps extends Omit<ResultListProps, 'results'> {
  invitation: string;
}

/** What search offers before anything is typed. There is no history, since none is kept. */
export function Suggestions({ invitation, ...list }: SuggestionsProps): ReactElement {
  const pinned = (usePinnedStations() ?? []).flatMap(({ schedule }) =>
    schedule ? resultFor(schedule.station) : [],
  );
  return pinned.length > 0 ? (
    <>
      <GroupLabel label="Pinned" />
      <ResultList results={pinned} {...list} />
    </>
  ) : (
    <Message
      icon="shield-lock-outline"
      title={invitation}
      body="Search works with no signal, and nothing that you type is sent or kept."
    />
  );
}
