import type { ReactElement } from 'react';
import { useRegion } from '../../context/RegionContext';
import type { LiveCalls } from '../../hooks/live/useLiveCalls';
import type { Route } from '../../transit/timetable/types';
import { OFFLINE_TEXT, offlineText } from '../../wording/offline';
import { Notice } from '../Notice';

export interface OfflineNoticeProps {
  live: LiveCalls;
  /** Trouble with a line that is not on screen is no news. */
  isShown: (route: Route) => boolean;
}

/** Says that the phone or an operator is offline. Otherwise it draws nothing. */
export function OfflineNotice({ live, isShown }: OfflineNoticeProps): ReactElement | null {
  const { feeds } = useRegion().timetable.info;
  const text = live.isPhoneOffline
    ? OFFLINE_TEXT
    : offlineText(live.offlineRoutes.filter(isShown), live.liveRoutes.filter(isShown), feeds);
  return text === null ? null : <Notice icon="cloud-off-outline" text={text} />;
}
