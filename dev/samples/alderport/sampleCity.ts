import { sampleLiveSources } from '../../live/addresses';
import { writeGtfs } from '../gtfs/writeGtfs';
import type { SampleRegion } from '../SampleRegion';
import { BUS_LINES } from './busLines';
import { NIGHT_BUS_LINES } from './nightBusLines';
import { OTHER_LINES } from './otherLines';
import { PLACES } from './places';
import { RAIL_LINES } from './railLines';
import { STATIONS } from './stations';
import { SUBWAY_LINES } from './subwayLines';
import { drawTown } from './town/drawTown';
import { housesAlong } from './town/houses';

export const sampleCity: SampleRegion = {
  definition: {
    id: 'alderport',
    name: 'Alderport',
    plannerSupported: true,
    liveSupport: 'live',
    alertsSupported: true,
    signStyle: {
      background: '#12372f',
      text: '#fdf8ec',
      capitals: false,
      stripe: { place: 'bottom', color: 'line' },
      badge: 'rounded',
    },
    credits: ['Alderport is an invented city.'],
    feeds: [],
    modeRules: [],
    liveSources: sampleLiveSources('alderport'),
  },
  places: PLACES,
  osm: () => {
    const town = drawTown();
    return [...town, ...housesAlong(town)];
  },
  tables: () =>
    writeGtfs({
      operator: 'Alderport Transit',
      timeZone: 'Europe/Lisbon',
      stations: STATIONS,
      lines: [...SUBWAY_LINES, ...RAIL_LINES, ...OTHER_LINES, ...BUS_LINES, ...NIGHT_BUS_LINES],
      slowChanges: [{ stationId: 'central', minutes: 4 }],
    }),
};
