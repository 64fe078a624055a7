import type { ReactElement } from 'react';
import { Message } from '../../components/Message';
import { Waiting } from '../../components/Waiting';
import { useRegion } from '../../context/RegionContext';
import type { LocationReading } from '../../services/Locator';
import { coversPosition, type StationBoard } from '../../transit/departures/nearby';
import type { ModeFilter } from '../../transit/modes';
import type { Instant } from '../../transit/time/units';
import { timetableWarning } from '../../transit/timetable/expiry';
import { EmptyFilter } from './EmptyFilter';
import { NoLocation } from './NoLocation';
import { OutsideRegion } from './OutsideRegion';

export interface NothingNearbyProps {
  reading: LocationReading | undefined;
  boards: StationBoard[] | undefined;
  now: Instant;
  filter: ModeFilter;
  onLocate: () => Promise<unknown>;
}

/** Picks the reason why no station is listed. */
export function NothingNearby({
  reading,
  boards,
  now,
  filter,
  onLocate,
}: NothingNearbyProps): ReactElement {
  const { info } = useRegion().timetable;

  if (reading && reading.status !== 'found') {
    return <NoLocation status={reading.status} onLocate={onLocate} />;
  }
  if (!reading || !boards) {
    return <Waiting label="Finding stops near you" />;
  }
  if (!coversPosition(info.bounds, reading.position)) {
    return <OutsideRegion />;
  }
  if (timetableWarning(info, now)?.isUnusable) {
    return (
      <Message
        icon="calendar-alert"
        title="No timetable for today"
        body="Services may well be running. Update the timetable to see them."
      />
    );
  }
  return <EmptyFilter boards={boards} now={now} filter={filter} position={reading.position} />;
}
