import { useRegion } from '../../context/RegionContext';
import { useServices } from '../../context/ServicesContext';
import type { LiveView } from '../../transit/following/LiveView';

/** Gives the open region's live data as it stands at each call. */
export function useLiveView(): () => LiveView {
  const { clock } = useServices();
  const { timetable, liveFeed } = useRegion();
  return () => ({ now: clock.now(), timetable, liveFeed });
}
