import { range } from 'es-toolkit/math';
import { metres } from '../../../../__tests__/support/tinyNetwork';
import { house, lyingAt, namesFound, search, stopsNamed, street, townWith } from './support';

test.each([
  ['the number first', '12 Elm Street', '12', 'Elm Street', '12 Elm Street'],
  ['the number last', 'storgata 12', '12', 'Storgata', 'Storgata 12'],
  ['a comma before the number', 'Rua Nova, 12', '12', 'Rua Nova', 'Rua Nova 12'],
  ['a short form', '12 w 33rd st', '12', 'West 33rd Street', '12 West 33rd Street'],
  ['no direction', '12 33rd st', '12', 'West 33rd Street', '12 West 33rd Street'],
  ['an ordinal in words', '350 fifth avenue', '350', '5th Avenue', '350 5th Avenue'],
  ['an ordinal in figures', '350 5th ave', '350', 'Fifth Avenue', '350 Fifth Avenue'],
  ['a long ordinal', '12 w forty-second st', '12', 'West 42nd Street', '12 West 42nd Street'],
  ['its number in words', 'Two Broadway', '2', 'Broadway', '2 Broadway'],
  ['no space after the direction', '12 W42nd St', '12', 'West 42nd Street', '12 West 42nd Street'],
  ['quotes around it', '“12 Elm St”', '12', 'Elm Street', '12 Elm Street'],
  ['an emoji', '📍 12 Elm St', '12', 'Elm Street', '12 Elm Street'],
  ['invisible direction marks', '\u202a12 Elm St\u202c', '12', 'Elm Street', '12 Elm Street'],
  ['a non-breaking hyphen', '22\u201118 35th rd', '22-18', '35th Road', '22-18 35th Road'],
  ['spaces around its hyphen', '22 - 18 35th rd', '22-18', '35th Road', '22-18 35th Road'],
  ['an unfinished street', '12 marlb', '12', 'Marlborough Road', '12 Marlborough Road'],
  ['"and" in its street', '12 fox and hen way', '12', 'Fox and Hen Way', '12 Fox and Hen Way'],
  ['a typo in the street', '12 braodway', '12', 'Broadway', '12 Broadway'],
  ['a small letter', 'storgata 8a', '8A', 'Storgata', 'Storgata 8A'],
  ['a space before the last letter', 'storgata 8 a', '8A', 'Storgata', 'Storgata 8A'],
  ['a space before the first letter', '8 a elm avenue', '8 a', 'Elm Avenue', '8A Elm Avenue'],
  ['a half', '75 1/2 elm st', '75½', 'Elm Street', '75½ Elm Street'],
  ['a hyphen left out', '2218 35th rd', '22-18', '35th Road', '22-18 35th Road'],
  ['a space for a hyphen', '22 18 35th rd', '22-18', '35th Road', '22-18 35th Road'],
  ["a building's whole range", '10-18 elm st', '10-18', 'Elm Street', '10 Elm Street'],
  ["one of a building's numbers", '7 elm st', '5;7', 'Elm Street', '7 Elm Street'],
])('finds an address typed with %s', async (_, text, number, streetName, name) => {
  const [first] = await search(townWith(house(number, streetName, [300, 40])), text);
  expect(first).toEqual({ name, kind: 'address', ignored: [], ...lyingAt(300, 40) });
});

test.each([
  ['Jane Doe 12 Elm St', ['Jane', 'Doe']],
  ['Apt 4B 12 Elm St', ['Apt', '4B']],
  ['#4B 12 Elm St', ['#4B']],
  ['12 Elm St (side door)', ['side', 'door']],
])('"%s" finds the address inside it, and says that it ignores %j', async (text, ignored) => {
  const town = townWith(house('12', 'Elm Street', [0, 0]));
  expect(await search(town, text)).toMatchObject([{ name: '12 Elm Street', ignored }]);
});

test('the apartment of an unknown address is not taken for a house', async () => {
  const town = townWith(house('4', 'Brooklyn Avenue', [0, 0]));
  expect(await search(town, '245 Dean St Apt 4 Brooklyn')).toEqual([]);
});

test('a name that starts with a number in words is not taken for a house', async () => {
  const town = { ...townWith(house('7', 'Sisters Road', [0, 0])), ...stopsNamed('Seven Sisters') };
  expect(await namesFound(town, 'seven sisters')).toEqual(['Seven Sisters']);
});

test('a hyphenated number is one house, and not a range', async () => {
  const town = townWith(
    house('22', '35th Road', [100, 0]),
    house('18', '35th Road', [200, 0]),
    house('22-18', '35th Road', [300, 0]),
  );
  expect(await search(town, '22-18 35th Road')).toMatchObject([lyingAt(300, 0)]);
});

test('on a street of hyphenated numbers, one that rises is no range either', async () => {
  const town = townWith(house('22-18', '35th Road', [0, 0]), house('22-40', '35th Road', [90, 0]));
  expect(await search(town, '30 35th Road')).toMatchObject([{ missingNumber: '30' }]);
});

test("a number inside a building's range finds that building", async () => {
  const building = {
    tags: { building: 'yes', 'addr:housenumber': '10-18', 'addr:street': 'Elm Street' },
    line: [
      [90, 10],
      [110, 10],
      [110, 30],
      [90, 30],
      [90, 10],
    ],
  };
  const town = townWith(building, house('15', 'Elm Street', [100, -40]));
  expect(await search(town, '14 Elm St')).toEqual([
    { name: '14 Elm Street', kind: 'address', ignored: [], ...lyingAt(100, 20) },
  ]);
});

test('a range of even numbers hides no odd one', async () => {
  const town = townWith(house('10-18', 'Elm Street', [100, 20]));
  expect(await search(town, '13 Elm St')).toMatchObject([{ missingNumber: '13' }]);
});

test('a number that the map lacks gives the nearest on that street, and says so', async () => {
  const town = townWith(house('10', 'Elm Street', [0, 0]), house('30', 'Elm Street', [200, 0]));
  expect(await search(town, '26 elm st')).toMatchObject([
    { name: '30 Elm Street', missingNumber: '26', ...lyingAt(200, 0) },
  ]);
});

test.each([
  ['1', '10'],
  ['964', '960'],
  ['966', '970'],
  ['9999', '2000'],
])('on a street of 200 houses, the nearest to number %s is %s', async (typed, nearest) => {
  const houses = range(1, 201).map(n => house(`${n * 10}`, 'Long Lane', [n * 10, 0]));
  expect(await namesFound(townWith(...houses), `${typed} long lane`)).toEqual([
    `${nearest} Long Lane`,
  ]);
});

test('a street with no numbers stands in for the address, and says so', async () => {
  const town = townWith(street('Elm Street', [0, 0], [200, 0]));
  expect(await search(town, '26 elm st')).toMatchObject([
    { name: 'Elm Street', kind: 'street', missingNumber: '26' },
  ]);
});

test('the typed street comes before a longer name that has the number', async () => {
  const town = townWith(
    house('98', 'Park Avenue', [0, 0]),
    house('100', 'Park Avenue South', [0, 300]),
  );
  expect(await namesFound(town, '100 park ave')).toEqual([
    '98 Park Avenue',
    '100 Park Avenue South',
  ]);
});

test('an address on another kind of street says which word it ignores', async () => {
  const town = townWith(house('245', 'Dean Avenue', [0, 0]));
  expect(await search(town, '245 Dean Road')).toMatchObject([
    { name: '245 Dean Avenue', ignored: ['Road'] },
  ]);
});

test('an address on an unknown street finds nothing', async () => {
  expect(await search(townWith(house('245', 'Elm Street', [0, 0])), '245 Dean St')).toEqual([]);
});

test('of two streets of one name, the one that has the number wins', async () => {
  const town = townWith(house('3', 'High Street', [0, 0]), house('5', 'High Street', [4000, 0]));
  expect(await search(town, '5 high st', { near: metres(0) })).toMatchObject([lyingAt(4000, 0)]);
});

test('of two streets that have the number, the nearer comes first', async () => {
  const town = townWith(house('5', 'High Street', [0, 0]), house('5', 'High Street', [4000, 0]));
  expect(await search(town, '5 high st', { near: metres(3000) })).toMatchObject([
    lyingAt(4000, 0),
    lyingAt(0, 0),
  ]);
});

test("an address that abbreviates its street takes the street's own name", async () => {
  const town = townWith(
    street('West 33rd Street', [0, 0], [200, 0]),
    house('36', 'W 33 St', [100, 20]),
  );
  expect(await namesFound(town, '36 west 33rd')).toEqual(['36 West 33rd Street']);
});

test("an address is found under its street's other name", async () => {
  const avenue = {
    tags: { highway: 'primary', name: '6th Avenue', alt_name: 'Avenue of the Americas' },
    line: [
      [0, 0],
      [200, 0],
    ],
  };
  const town = townWith(avenue, house('21', 'Avenue of the Americas', [100, 20]));
  expect(await search(town, '21 6th ave')).toMatchObject([lyingAt(100, 20)]);
});

test('a numbered street is not taken for a house on any street', async () => {
  const town = { ...townWith(house('34', 'Elm Street', [0, 0])), ...stopsNamed('34 St') };
  expect(await namesFound(town, '34 st')).toEqual(['34 St']);
});

test('a search for stops finds no address', async () => {
  const town = townWith(house('12', 'Elm Street', [0, 0]));
  expect(await search(town, '12 elm st', { stationsOnly: true })).toEqual([]);
});

test('of two streets that lack the number, the one that comes closer to it wins', async () => {
  const town = townWith(house('8', 'High Street', [0, 0]), house('350', 'High Street', [4000, 0]));
  const [first] = await namesFound(town, '351 high st', { near: metres(0) });
  expect(first).toBe('350 High Street');
});

test('an address whose street tag holds its suite makes no second street', async () => {
  const town = townWith(
    street('Elm Street', [0, 0], [200, 0]),
    house('5', 'Elm Street, Suite 506', [100, 20]),
  );
  expect(await namesFound(town, 'elm')).toEqual(['Elm Street']);
});
