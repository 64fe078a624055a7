import { range } from 'es-toolkit/math';
import { metres } from '../../../../__tests__/support/tinyNetwork';
import { MAX_SEARCH_LENGTH } from '../Searcher';
import { namesFound, placesNamed, search, stopsNamed } from './support';

test.each([
  ['case and spaces', '  BARCLAYS ', 'Atlantic Av-Barclays Ctr'],
  ['an unfinished word', 'pough', 'Poughkeepsie'],
  ['word order', 'stillwell coney', 'Coney Island-Stillwell Av'],
  ['punctuation', 'kings cross st. pancras', 'King’s Cross St Pancras'],
  ['missing accents', 'dusseldorf', 'Düsseldorf'],
  ['accents that the name lacks', 'Liège', 'Liege-Guillemins'],
  ['an umlaut spelled out', 'duesseldorf', 'Düsseldorf'],
  ['a dotless i', 'kadikoy', 'Kadıköy'],
  ['a dotted capital I', 'istanbul', 'İSTANBUL'],
  ['ß', 'strasse', 'Lange Straße'],
  ['ø', 'toyen', 'Tøyen'],
  ['ł', 'lodz', 'Łódź Fabryczna'],
  ['an ordinal', '34th street herald square', '34 St-Herald Sq'],
  ['an ordinal in words', 'fifth avenue', '5 Av'],
  ['a missing ordinal', 'w 42 st', 'West 42nd Street'],
  ['a long form', 'hauptbahnhof', 'Essen Hbf'],
  ['a short form', 'hbf', 'Berlin Hauptbahnhof'],
  ['a joined short form', 'friedrichstraße', 'Friedrichstr.'],
  ['St. for Sankt', 'st. alban', 'Sankt Alban'],
  ['Sankt for St.', 'sankt korbin', 'St. Korbin'],
  ['a space too many', 'sky tree', 'Tokyo Skytree'],
  ['a space too few', 'grandcentral', 'Grand Central'],
  ['a word that the name lacks', 'jamaica station', 'Jamaica'],
  ['a mode after the name', 'bowery subway', 'Bowery'],
  ['one unknown word among several', 'metropolitan museum of art', 'Metropolitan Museum'],
  ['a word that the source cut short', 'public library', 'Public Lib'],
  ['initials that the source spaced', 'uss intrepid', 'U. S. S. Intrepid'],
  ['a missing letter', 'coney iland', 'Coney Island'],
  ['an extra letter', 'brooklynn', 'Brooklyn'],
  ['a wrong letter', 'manhatten', 'Manhattan'],
  ['swapped letters', 'flsuhing', 'Flushing'],
  ['full-width letters', 'ｊｆｋ', 'JFK Airport'],
  ['part of a Japanese name', '十番', '麻布十番'],
])('forgives %s', async (_, text, name) => {
  expect(await namesFound(stopsNamed(name), text)).toEqual([name]);
});

test('a name is found run together even when another is spelled that way', async () => {
  const network = stopsNamed('Hotel LaGuardia Airport', 'La Guardia Airport');
  expect(await namesFound(network, 'laguardia airport')).toEqual([
    'La Guardia Airport',
    'Hotel LaGuardia Airport',
  ]);
});

test('a whole Japanese name comes before one that contains it', async () => {
  expect(await namesFound(stopsNamed('西新宿', '新宿'), '新宿')).toEqual(['新宿', '西新宿']);
});

test('voiced kana are not taken for unvoiced ones', async () => {
  expect(await namesFound(stopsNamed('ガーデン', 'カード'), 'ガー')).toEqual(['ガーデン']);
});

test('a number is never taken for a typo', async () => {
  expect(await namesFound(stopsNamed('125 St'), '135 st')).toEqual([]);
});

test('a number is never taken for a spare word', async () => {
  expect(await namesFound(stopsNamed('W 125 St'), 'w 135 st')).toEqual([]);
});

test('an unknown word typed three times finds nothing', async () => {
  expect(await namesFound(stopsNamed('Main St'), 'blah blah blah')).toEqual([]);
});

test('one word of two is not enough', async () => {
  expect(await namesFound(stopsNamed('JFK Airport'), 'newark airport')).toEqual([]);
});

test('a stop where nobody gets on or off is not found', async () => {
  const network = { trips: ['Bus: A 08:00, Tunnel 08:05 no-pickup no-drop-off, B 08:10'] };
  expect(await namesFound(network, 'tunnel')).toEqual([]);
});

test.each([
  ['a name that starts with the text', 'mill', 'Mill Lane Bakery', 'Old Mill'],
  ['a name with a part that starts with it', 'mill', 'Pier-Mill Lane', 'Old Mill'],
  ['a name that starts with it after "The"', 'mil', 'The Mill Pond', 'Old Mill'],
  ['a Japanese name that starts with it', '新', '新宿西口', '西新宿'],
  ['the whole name', 'fox island', 'Fox Island', 'Fox Island Ferry Terminal'],
  ['the whole number', 'pier 4', 'Pier 4 Fish Market', 'Pier 45'],
])('%s comes first', async (_, text, better, worse) => {
  expect(await namesFound(placesNamed(worse, better), text)).toEqual([better, worse]);
});

test('a busy stop comes before a quiet one with a shorter name', async () => {
  const { stops } = stopsNamed('Oak St', 'Oak Circus');
  const frequent = range(40).map(n => `Bus: S1 08:${10 + n}, Depot 09:${10 + n}`);
  const network = { stops, trips: ['Bus: S0 07:00, Depot 08:00', ...frequent] };
  expect(await namesFound(network, 'oak')).toEqual(['Oak Circus', 'Oak St']);
});

test('finds a station by its translated name', async () => {
  const english = {
    table_name: 'stops',
    field_name: 'stop_name',
    language: 'en',
    record_id: 'S0',
    translation: 'Roppongi',
  };
  expect(
    await namesFound(
      { ...stopsNamed('六本木'), tables: { 'translations.txt': [english] } },
      'roppongi',
    ),
  ).toEqual(['六本木']);
});

describe('with a station, a place and a kerbside stop of one name', () => {
  const network = {
    trips: ['Bus: K 08:00, Y 08:10', 'Metro: M 08:00, Z 08:10'],
    routes: { Metro: { route_type: 1 } },
    stops: { K: [0, 0, { stop_name: 'Union Sq' }], M: [500, 0, { stop_name: '14 St-Union Sq' }] },
    places: [{ name: 'Union Square Park', ...metres(200) }],
  };

  test('they rank in that order', async () => {
    expect(await namesFound(network, 'union square')).toEqual([
      '14 St-Union Sq',
      'Union Square Park',
      'Union Sq',
    ]);
  });

  test('a search for stops leaves the place out', async () => {
    expect(await namesFound(network, 'union', { stationsOnly: true })).toEqual([
      '14 St-Union Sq',
      'Union Sq',
    ]);
  });
});

test('the nearest namesake comes first, even of more than are shown', async () => {
  const network = stopsNamed(...Array(30).fill('Kirche'));
  const [first] = await search(network, 'kirche', { near: metres(58_000) });
  expect(first.station.stops[0].id).toBe('x:S29');
});

test.each(['', ' ', '%', `'; DROP TABLE stops; --`, '(.*'])(
  '%j is only text, and finds nothing',
  async text => {
    expect(await namesFound(stopsNamed('Main St'), text)).toEqual([]);
  },
);

test('text past the limit is refused', async () => {
  await expect(search(stopsNamed('Main St'), 'a'.repeat(MAX_SEARCH_LENGTH + 1))).rejects.toThrow(
    'limited to 120',
  );
});

test.each(['’', '‘', 'ʼ', '´', '′'])('%s is read as an apostrophe', async mark => {
  expect(await namesFound(stopsNamed("St John's Wood"), `john${mark}s wood`)).toEqual([
    "St John's Wood",
  ]);
});
