import type { ReactElement } from 'react';
import { useRegion } from '../../context/RegionContext';
import { useNow } from '../../hooks/app/useClock';
import { useUpdateRegion } from '../../hooks/region/useUpdateRegion';
import { HOUR, type Instant } from '../../transit/time/units';
import { timetableWarning } from '../../transit/timetable/expiry';
import { DownloadStatus } from '../DownloadStatus';
import { Notice } from '../Notice';

/** Offers an update when a timetable ends near the time of travel, which is now unless it is given. */
export function TimetableNotice({ travelAt }: { travelAt?: Instant }): ReactElement | null {
  const now = useNow(HOUR);
  const { region, timetable } = useRegion();
  const warning = timetableWarning(timetable.info, now, travelAt);
  const { update, isUpdating } = useUpdateRegion(region.id);
  return (
    warning && (
      <>
        <Notice
          icon="calendar-alert"
          text={warning.text}
          tone={warning.isUnusable ? 'danger' : 'warning'}
          action={{ label: 'Update', onPress: update, disabled: isUpdating }}
        />
        <DownloadStatus regionId={region.id} onRetry={update} />
      </>
    )
  );
}
