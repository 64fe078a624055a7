import london from '../../../regions/london.json';
import { writeGtfs } from '../gtfs/writeGtfs';
import type { SampleRegion } from '../SampleRegion';
import { ALL_DAY, tinyDefinition } from './tinyRegion';

export const tinyLondon: SampleRegion = {
  definition: tinyDefinition(london),
  places: [{ name: 'Buckingham Palace', lat: 51.5014, lon: -0.1419 }],
  tables: () =>
    writeGtfs({
      operator: 'Sample London Transit',
      timeZone: 'Europe/London',
      stations: {
        victoria: { name: 'Victoria', lat: 51.4965, lon: -0.1447 },
        'green-park': { name: 'Green Park', lat: 51.5067, lon: -0.1428 },
        'oxford-circus': { name: 'Oxford Circus', lat: 51.5152, lon: -0.1419 },
        'warren-street': { name: 'Warren Street', lat: 51.5247, lon: -0.1384 },
        euston: { name: 'Euston', lat: 51.5282, lon: -0.1337 },
        'kings-cross': { name: "King's Cross St Pancras", lat: 51.5308, lon: -0.1238 },
      },
      lines: [
        {
          id: 'victoria',
          shortName: 'Victoria',
          longName: 'Victoria line',
          mode: 'subway',
          color: '0098D4',
          stations: [
            'victoria',
            'green-park',
            'oxford-circus',
            'warren-street',
            'euston',
            'kings-cross',
          ],
          services: [ALL_DAY],
        },
      ],
    }),
};
