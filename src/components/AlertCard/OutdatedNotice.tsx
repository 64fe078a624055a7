import type { ReactElement } from 'react';
import { useRegion } from '../../context/RegionContext';
import { useServices } from '../../context/ServicesContext';
import { timeInSentence } from '../../transit/time/format';
import type { Instant } from '../../transit/time/units';
import { Notice } from '../Notice';

export function OutdatedNotice({ fetchedAt }: { fetchedAt: Instant }): ReactElement {
  const { zone } = useRegion();
  const now = useServices().clock.now();
  const text = `Alerts fetched ${timeInSentence(zone, fetchedAt, now)} – may be outdated`;
  return <Notice icon="cloud-off-outline" text={text} />;
}
