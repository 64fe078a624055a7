import type { LiveSource } from '../../src/transit/region/liveSource';

const OPERATOR_URL = 'https://operator.example/';

export interface OperatorRequest {
  regionId: string;
  /** The method of `FakeOperator` that answers it. */
  file: 'tripUpdates' | 'alerts';
}

/** Where a sample region's package says that its live data is. */
export function sampleLiveSources(regionId: string, hasLiveTimes = true): LiveSource[] {
  const common = { format: 'gtfsRealtime' as const, feeds: [regionId] };
  const urlOf = (file: OperatorRequest['file']): string => `${OPERATOR_URL}${regionId}/${file}`;
  const alerts: LiveSource = { ...common, provides: 'alerts', url: urlOf('alerts') };
  const departures: LiveSource = {
    ...common,
    provides: 'departures',
    url: urlOf('tripUpdates'),
    modes: ['subway', 'regionalRail'],
  };
  return hasLiveTimes ? [departures, alerts] : [alerts];
}

/** Null for an address that is not one of the fake operator's. */
export function operatorRequest(url: string): OperatorRequest | null {
  const [regionId, file] = url.slice(OPERATOR_URL.length).split('/');
  return url.startsWith(OPERATOR_URL) && regionId && (file === 'tripUpdates' || file === 'alerts')
    ? { regionId, file }
    : null;
}
