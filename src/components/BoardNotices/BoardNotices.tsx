import type { ReactElement } from 'react';
import { useRegion } from '../../context/RegionContext';
import { useNow } from '../../hooks/app/useClock';
import { useUpdateRegion } from '../../hooks/region/useUpdateRegion';
import { HOUR } from '../../transit/time/units';
import { timetableWarning } from '../../transit/timetable/expiry';
import { DownloadStatus } from '../DownloadStatus';
import { Notice } from '../Notice';

export function OfflineNotice(): ReactElement {
  return <Notice icon="cloud-off-outline" text="Timetable times – offline" />;
}

/** Offers an update when the region's timetable is about to end. Otherwise it draws nothing. */
export function TimetableNotice(): ReactElement | null {
  const { region, timetable } = useRegion();
  const warning = timetableWarning(timetable.info, useNow(HOUR));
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
