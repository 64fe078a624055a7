import type { ReactElement } from 'react';
import { Button } from '../../components/Button';
import { Card } from '../../components/Card';
import { EmptyBoardNote, type EmptyBoardNoteProps } from '../../components/EmptyBoardNote';
import { NearestStation } from '../../components/StationCard';
import { isServedUnder } from '../../transit/departures/schedule';
import { placeOf } from '../../transit/timetable/stations';

export interface EmptyStopProps extends EmptyBoardNoteProps {
  onShowAll: () => void;
}

/** Says why the board is empty and, under a mode that never leaves from here, points next door. */
export function EmptyStop({ onShowAll, ...board }: EmptyStopProps): ReactElement {
  const { schedule, filter } = board;
  const isServed = isServedUnder(schedule, filter);
  return (
    <>
      <Card look="outlined">
        <EmptyBoardNote {...board} />
        {isServed && filter !== 'all' && (
          <Button label="Show all" look="tint" size="small" onPress={onShowAll} />
        )}
      </Card>
      {!isServed && (
        <NearestStation position={placeOf(schedule.station)} filter={filter} look="outlined" />
      )}
    </>
  );
}
