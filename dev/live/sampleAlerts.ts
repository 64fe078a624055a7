import { transit_realtime as realtime } from 'gtfs-realtime-bindings';
import { HOUR, type Instant } from '../../src/transit/time/units';

const { INFO, WARNING, SEVERE } = realtime.Alert.SeverityLevel;

interface SampleAlert {
  id: string;
  about: realtime.IEntitySelector[];
  severity: realtime.Alert.SeverityLevel;
  header: string;
  body: string;
  /** Negative for one that has yet to start. */
  hoursAgo: number;
  hoursLeft?: number;
}

const ALERTS: Partial<Record<string, SampleAlert[]>> = {
  alderport: [
    {
      id: 'm1-signal-fault',
      about: [{ routeId: 'm1' }],
      severity: WARNING,
      header: 'Delays after a signal fault at Larkfield',
      body: 'Trains are running a few minutes late in both directions, and some are canceled.',
      hoursAgo: 1,
    },
    {
      id: 'r2-flooding',
      about: [{ routeId: 'r2' }],
      severity: SEVERE,
      header: 'Flooding near Hazelmere',
      body: 'Valley Line trains may be canceled at short notice. Rail tickets are valid on buses.',
      hoursAgo: 3,
      hoursLeft: 6,
    },
    {
      id: 'opera-house-lift',
      about: [{ stopId: 'opera-house-m2-0' }, { stopId: 'opera-house-m2-1' }],
      severity: INFO,
      header: 'Lift out of service at Opera House',
      body: 'The nearest step-free station is Central, one stop to the east.',
      hoursAgo: 30,
      hoursLeft: 72,
    },
    {
      id: 'guildhall-market',
      about: [{ routeId: '10' }, { routeId: '14' }],
      severity: INFO,
      header: 'Street market at the Guildhall',
      body: 'Buses stop across the square from their usual place.',
      hoursAgo: 5,
      hoursLeft: 28,
    },
    {
      id: 'm1-track-work',
      about: [{ routeId: 'm1' }],
      severity: INFO,
      header: 'Track work at Southfields',
      body: 'Trains will use one platform, and may wait outside the station.',
      hoursAgo: -62,
      hoursLeft: 68,
    },
  ],
  'sample-london': [
    {
      id: 'victoria-delays',
      about: [{ routeId: 'victoria' }],
      severity: WARNING,
      header: 'Minor delays',
      body: 'An earlier faulty train at Euston has left gaps in the service.',
      hoursAgo: 1,
    },
  ],
  'sample-san-diego': [
    {
      id: 'blue-platform-work',
      about: [{ routeId: 'blue' }],
      severity: INFO,
      header: 'Platform work at City College',
      body: 'Board from the front two cars.',
      hoursAgo: 20,
      hoursLeft: 48,
    },
  ],
  'sample-singapore': [
    {
      id: 'ns-track-fault',
      about: [{ routeId: 'ns' }],
      severity: WARNING,
      header: 'Track fault near Somerset',
      body: 'Allow ten more minutes between Orchard and City Hall.',
      hoursAgo: 1,
    },
  ],
};

/** Their periods count from the top of the hour, so they are listed at any time. */
export function sampleAlerts(regionId: string, now: Instant): realtime.IFeedEntity[] {
  const hour = now - (now % HOUR);
  return (ALERTS[regionId] ?? []).map(
    ({ id, about, severity, header, body, hoursAgo, hoursLeft }) => ({
      id,
      alert: {
        activePeriod: [
          { start: hour - hoursAgo * HOUR, end: hoursLeft && hour + hoursLeft * HOUR },
        ],
        informedEntity: about,
        severityLevel: severity,
        headerText: { translation: [{ text: header, language: 'en' }] },
        descriptionText: { translation: [{ text: body, language: 'en' }] },
      },
    }),
  );
}
