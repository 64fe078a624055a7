import type { PlaceKind } from '../../src/transit/search/kinds';
import type { Tags } from '../osm/types';

export interface PlaceClass {
  kind: PlaceKind;
  importance: number;
  /** What people call such a place, though its name may not: "the Plaza hotel". */
  commonNouns: string[];
}

/** A tag is `key=value|value`, or a key alone for any value. */
type Rule = [tag: string, kind: PlaceKind, importance: number, commonNouns?: string];

/** The first rule that fits wins. */
const RULES: Rule[] = [
  ['place=city|town|borough', 'town', 17],
  ['place=village|hamlet', 'town', 14],
  ['place=suburb|quarter|neighbourhood', 'neighbourhood', 16],
  ['aeroway=aerodrome', 'airport', 18, 'airport'],
  ['aeroway=terminal', 'airport', 13, 'airport'],
  ['tourism=museum', 'museum', 13, 'museum'],
  ['tourism=zoo|aquarium|theme_park', 'landmark', 13],
  ['leisure=stadium', 'sport', 13, 'stadium arena'],
  ['amenity=university|college', 'university', 12, 'university college'],
  ['amenity=hospital', 'health', 12, 'hospital'],
  ['leisure=park|nature_reserve', 'park', 11, 'park'],
  ['amenity=theatre', 'venue', 10, 'theatre'],
  ['amenity=arts_centre|concert_hall|music_venue|conference_centre|exhibition_centre', 'venue', 10],
  ['shop=mall|department_store', 'shop', 10],
  ['amenity=marketplace|food_court', 'shop', 10],
  ['tourism=hotel|hostel|motel|guest_house', 'hotel', 7, 'hotel'],
  ['amenity=place_of_worship', 'worship', 7],
  ['amenity=library', 'library', 8, 'library'],
  ['amenity=cinema', 'cinema', 8, 'cinema'],
  ['amenity=restaurant', 'restaurant', 7, 'restaurant'],
  ['amenity=fast_food|ice_cream', 'restaurant', 6],
  ['amenity=cafe', 'cafe', 7, 'cafe coffee'],
  ['amenity=bar|pub|biergarten|nightclub', 'bar', 7, 'bar pub'],
  ['amenity=pharmacy', 'pharmacy', 6, 'pharmacy'],
  ['amenity=bank', 'bank', 5, 'bank'],
  ['shop=supermarket', 'grocery', 7, 'supermarket grocery'],
  ['shop=bakery', 'cafe', 6, 'bakery'],
  ['shop=books', 'shop', 7, 'bookstore bookshop'],
  ['shop=convenience|deli|greengrocer', 'grocery', 5],
  ['shop', 'shop', 6],
  ['tourism=attraction|viewpoint', 'landmark', 12],
  ['place=square|island|islet', 'landmark', 11],
  ['natural=beach|peak', 'park', 10],
  ['man_made=bridge|pier|lighthouse', 'landmark', 8],
  ['amenity=townhall|courthouse', 'civic', 9],
  ['amenity=post_office', 'civic', 6, 'post office'],
  ['amenity=police|fire_station|community_centre|social_facility', 'civic', 5],
  ['office=government|diplomatic', 'civic', 6],
  ['amenity=school', 'school', 6, 'school'],
  ['amenity=kindergarten|childcare', 'school', 4],
  ['amenity=clinic|doctors|dentist', 'health', 5],
  ['healthcare', 'health', 5],
  ['tourism=gallery', 'museum', 7, 'gallery'],
  ['amenity=events_venue', 'venue', 7],
  ['leisure=fitness_centre', 'sport', 6, 'gym'],
  ['leisure=sports_centre|swimming_pool|ice_rink|golf_course|pitch|track', 'sport', 6],
  ['leisure=garden|playground|dog_park', 'park', 4],
  ['landuse=cemetery|recreation_ground', 'park', 7],
  ['tourism=artwork', 'landmark', 2],
  ['historic=memorial', 'landmark', 2],
  ['historic', 'landmark', 6],
  ['office', 'office', 5],
  ['craft', 'shop', 4],
  ['building', 'building', 5],
  ['landuse=residential|commercial|retail|industrial', 'building', 5],
  ['amenity', 'place', 4],
  ['leisure', 'place', 4],
];

/** Named things that nobody travels to, and stops, which the timetable knows better. */
const FIXTURES = [
  'amenity=atm|bench|bicycle_parking|bicycle_rental|car_sharing|charging_station|vending_machine',
  'amenity=parking|parking_entrance|parcel_locker|post_box|shelter|telephone|toilets',
  'shop=vacant',
  'public_transport=platform|stop_position',
].map(tagTest);

const CLASSES = RULES.map(([tag, kind, importance, commonNouns]) => ({
  fits: tagTest(tag),
  placeClass: { kind, importance, commonNouns: commonNouns?.split(' ') ?? [] },
}));

/** Null for whatever is not a destination. */
export function classifyPlace(tags: Tags): PlaceClass | null {
  if (FIXTURES.some(fits => fits(tags))) {
    return null;
  }
  return CLASSES.find(({ fits }) => fits(tags))?.placeClass ?? null;
}

function tagTest(tag: string): (tags: Tags) => boolean {
  const [key = '', ...values] = tag.split(/[=|]/);
  return ({ [key]: value = 'no' }) => (values.length > 0 ? values.includes(value) : value !== 'no');
}
