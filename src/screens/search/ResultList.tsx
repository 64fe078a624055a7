import { Fragment, type ReactElement } from 'react';
import { Card } from '../../components/Card';
import { Divider } from '../../components/Divider';
import { IconButton } from '../../components/IconButton';
import { useSavedPlaces } from '../../hooks/saved/useSavedPlaces';
import { useAppNavigation } from '../../navigation/useAppNavigation';
import type { Position } from '../../transit/geo';
import { savedAt } from '../../transit/saved/places';
import { tripEndAt, type SearchResult } from '../../transit/search/SearchResult';
import { ResultRow } from './ResultRow';

export interface ResultListProps {
  results: SearchResult[];
  position: Position | null;
  hasBookmarks: boolean;
  onChoose: (result: SearchResult) => void;
}

export function ResultList({
  results,
  position,
  hasBookmarks,
  onChoose,
}: ResultListProps): ReactElement {
  const navigation = useAppNavigation();
  const { saved } = useSavedPlaces();

  const bookmarkFor = (result: SearchResult): ReactElement => {
    const nickname = savedAt(saved, result)?.nickname;
    return (
      <IconButton
        isBare
        icon={nickname ? 'bookmark' : 'bookmark-outline'}
        label={nickname ? `Edit ${nickname}` : `Save ${result.name}`}
        isActive={nickname !== undefined}
        onPress={() => navigation.navigate('SavePlace', { place: tripEndAt(result), nickname })}
      />
    );
  };

  return (
    <Card>
      {results.map((result, index) => (
        <Fragment key={index}>
          {index > 0 && <Divider />}
          <ResultRow
            result={result}
            position={position}
            onPress={() => onChoose(result)}
            action={hasBookmarks && bookmarkFor(result)}
          />
        </Fragment>
      ))}
    </Card>
  );
}
