import singapore from '../../../regions/singapore.json';
import { writeGtfs } from '../gtfs/writeGtfs';
import type { SampleRegion } from '../SampleRegion';
import { ALL_DAY, tinyDefinition } from './tinyRegion';

export const tinySingapore: SampleRegion = {
  definition: tinyDefinition(singapore),
  places: [{ name: 'Merlion Park', lat: 1.2868, lon: 103.8545 }],
  tables: () =>
    writeGtfs({
      operator: 'Sample Singapore Transit',
      timeZone: 'Asia/Singapore',
      stations: {
        orchard: { name: 'Orchard', lat: 1.304, lon: 103.8318 },
        somerset: { name: 'Somerset', lat: 1.3003, lon: 103.839 },
        'dhoby-ghaut': { name: 'Dhoby Ghaut', lat: 1.299, lon: 103.8456 },
        'city-hall': { name: 'City Hall', lat: 1.2931, lon: 103.852 },
        'raffles-place': { name: 'Raffles Place', lat: 1.284, lon: 103.8515 },
        'marina-bay': { name: 'Marina Bay', lat: 1.2764, lon: 103.8546 },
      },
      lines: [
        {
          id: 'ns',
          shortName: 'NS',
          longName: 'North-South Line',
          mode: 'subway',
          color: 'D42E12',
          stations: [
            'orchard',
            'somerset',
            'dhoby-ghaut',
            'city-hall',
            'raffles-place',
            'marina-bay',
          ],
          services: [ALL_DAY],
        },
      ],
    }),
};
