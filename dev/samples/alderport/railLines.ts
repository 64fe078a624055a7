import type { Line } from '../gtfs/network';
import type { StationId } from './stations';

const AIRPORT_EXPRESS: StationId[] = ['ashcombe', 'central', 'airport'];

export const RAIL_LINES: Line<StationId>[] = [
  {
    id: 'r1',
    shortName: 'R1',
    longName: 'Airport Line',
    mode: 'regionalRail',
    color: '6A3FA0',
    firstPlatform: 1,
    firstTrainNumber: 1100,
    stations: [
      'ashcombe',
      'willow-halt',
      'brickfields',
      'canal-basin',
      'central',
      'eastgate-junction',
      'clayton-works',
      'marsh-end',
      'exhibition-centre',
      'airport',
    ],
    services: [
      { days: 'daily', from: '05:00', until: '24:00', everyMinutes: 30 },
      // Leaves seven minutes behind the stopping train and overtakes it.
      {
        days: 'daily',
        from: '06:07',
        until: '22:00',
        everyMinutes: 30,
        calls: AIRPORT_EXPRESS,
        note: 'express',
      },
    ],
  },
  {
    id: 'r2',
    shortName: 'R2',
    longName: 'Valley Line',
    mode: 'regionalRail',
    color: '00796B',
    firstPlatform: 3,
    firstTrainNumber: 2100,
    stations: [
      'highcombe',
      'foxglove-vale',
      'elm-cross',
      'central',
      'riverside-west',
      'hazelmere',
      'deepdale',
    ],
    services: [
      { days: 'weekday', from: '05:25', until: '23:00', everyMinutes: 20 },
      { days: 'weekend', from: '06:25', until: '23:00', everyMinutes: 30 },
      {
        days: 'daily',
        from: '23:25',
        until: '25:00',
        everyMinutes: 30,
        calls: ['highcombe', 'foxglove-vale', 'elm-cross', 'central'],
      },
    ],
  },
];
