import sanDiego from '../../../regions/san-diego.json';
import { writeGtfs } from '../gtfs/writeGtfs';
import type { SampleRegion } from '../SampleRegion';
import { ALL_DAY, tinyDefinition } from './tinyRegion';

export const tinySanDiego: SampleRegion = {
  definition: tinyDefinition(sanDiego, [{ routeType: 0, mode: 'subway', vehicle: 'tram' }]),
  places: [{ name: 'San Diego Zoo', lat: 32.7353, lon: -117.149 }],
  tables: () =>
    writeGtfs({
      operator: 'Sample San Diego Transit',
      timeZone: 'America/Los_Angeles',
      stations: {
        'santa-fe-depot': { name: 'Santa Fe Depot', lat: 32.7169, lon: -117.1699 },
        'civic-center': { name: 'Civic Center', lat: 32.7167, lon: -117.1626 },
        'fifth-avenue': { name: 'Fifth Avenue', lat: 32.7168, lon: -117.1596 },
        'city-college': { name: 'City College', lat: 32.7163, lon: -117.1541 },
        imperial: { name: '12th & Imperial', lat: 32.7061, lon: -117.1534 },
        zoo: { name: 'Park Bl & Zoo Pl', lat: 32.7366, lon: -117.1467 },
      },
      lines: [
        {
          id: 'blue',
          shortName: 'Blue',
          longName: 'Blue Line Trolley',
          mode: 'tram',
          color: '0000FF',
          stations: ['santa-fe-depot', 'civic-center', 'fifth-avenue', 'city-college', 'imperial'],
          services: [ALL_DAY],
        },
        {
          id: '7',
          shortName: '7',
          longName: 'Downtown – Zoo',
          mode: 'bus',
          color: '546E7A',
          stations: ['fifth-avenue', 'city-college', 'zoo'],
          services: [ALL_DAY],
        },
      ],
    }),
};
