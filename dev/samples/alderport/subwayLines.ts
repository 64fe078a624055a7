import type { Line } from '../gtfs/network';
import type { StationId } from './stations';

/** Extra trains turn back short of both ends. */
const M1_RUSH_HOUR: StationId[] = [
  'larkfield',
  'university',
  'museum-quarter',
  'central',
  'market-square',
  'southbank',
  'tanners-cross',
  'hospital',
];

export const SUBWAY_LINES: Line<StationId>[] = [
  {
    id: 'm1',
    shortName: 'M1',
    longName: 'University Line',
    mode: 'subway',
    color: 'D6312B',
    stations: [
      'northgate',
      'beacon-hill',
      'larkfield',
      'university',
      'museum-quarter',
      'central',
      'market-square',
      'southbank',
      'tanners-cross',
      'hospital',
      'orchard-park',
      'southfields',
    ],
    services: [
      { days: 'weekday', from: '05:04', until: '24:30', everyMinutes: 8 },
      { days: 'weekday', from: '07:05', until: '09:30', everyMinutes: 8, calls: M1_RUSH_HOUR },
      { days: 'weekday', from: '16:33', until: '19:00', everyMinutes: 8, calls: M1_RUSH_HOUR },
      { days: 'weekend', from: '06:00', until: '24:30', everyMinutes: 12 },
    ],
  },
  {
    id: 'm2',
    shortName: 'M2',
    longName: 'Crosstown Line',
    mode: 'subway',
    color: '1565C0',
    stations: [
      'westmoor',
      'heron-way',
      'millbrook',
      'weavers-hall',
      'botanic-garden',
      'opera-house',
      'central',
      'printworks',
      'kingfisher-park',
      'stadium',
      'copperfield',
      'eastwick',
    ],
    services: [
      { days: 'weekday', from: '05:10', until: '24:30', everyMinutes: 7 },
      { days: 'weekend', from: '06:05', until: '24:30', everyMinutes: 12 },
    ],
  },
  {
    id: 'm3',
    shortName: 'M3',
    longName: 'Docks Line',
    mode: 'subway',
    color: 'FCCC0A',
    stations: [
      'fernhill',
      'almond-grove',
      'observatory-road',
      'botanic-garden',
      'praca-do-sol',
      'market-square',
      'cathedral',
      'ropewalk',
      'gasworks',
      'foundry-lane',
      'saltmarsh',
      'exhibition-centre',
    ],
    services: [
      { days: 'weekday', from: '05:15', until: '24:30', everyMinutes: 10 },
      { days: 'weekend', from: '06:10', until: '24:30', everyMinutes: 15 },
    ],
  },
];
