import type { Line } from '../gtfs/network';
import type { StationId } from './stations';

export const OTHER_LINES: Line<StationId>[] = [
  {
    id: 't1',
    shortName: 'T1',
    longName: 'Harbour Tram',
    mode: 'tram',
    color: '2E7D32',
    stations: [
      'elm-cross',
      'linden-avenue',
      'assembly-rooms',
      'lantern-street',
      'corn-exchange',
      'market-square',
      'old-bridge',
      'southbank',
      'chandlers-row',
      'maritime-museum',
      'cooperage',
      'harbour-street',
      'net-lofts',
      'lighthouse-point',
    ],
    services: [{ days: 'daily', from: '05:36', until: '24:00', everyMinutes: 12 }],
  },
  {
    id: 'f1',
    shortName: 'F1',
    longName: 'Alder Ferry',
    mode: 'ferry',
    color: '0288A7',
    usesFrequencies: true,
    stations: ['north-pier', 'south-pier'],
    services: [{ days: 'daily', from: '06:30', until: '22:00', everyMinutes: 15 }],
  },
  {
    id: 'c1',
    shortName: 'C1',
    longName: 'Alder Peak Cable Car',
    mode: 'cableCar',
    color: '8D5A3B',
    usesFrequencies: true,
    stations: ['observatory-road', 'pinewood', 'alder-peak'],
    services: [{ days: 'daily', from: '07:30', until: '21:00', everyMinutes: 10 }],
  },
];
