import { lyingAt, search, street, townWith } from './support';

const grid = townWith(
  street('Broadway', [300, 0], [300, 100], [300, 200]),
  street('West 72nd Street', [0, 100], [300, 100]),
  street('West 73rd Street', [0, 200], [300, 200]),
);

test.each([
  ['Broadway & 72nd', 'Broadway & West 72nd Street'],
  ['broadway and w 72 st', 'Broadway & West 72nd Street'],
  ['broadway/72', 'Broadway & West 72nd Street'],
  ['72nd at broadway', 'West 72nd Street & Broadway'],
  ['72 and broadway', 'West 72nd Street & Broadway'],
  ['broadway 72nd', 'Broadway & West 72nd Street'],
  ['w 72nd st broadway', 'West 72nd Street & Broadway'],
  ['the corner of Broadway and 72nd', 'Broadway & West 72nd Street'],
  ['broadway and seventy second', 'Broadway & West 72nd Street'],
])('"%s" finds the corner', async (text, name) => {
  expect(await search(grid, text)).toMatchObject([{ name, kind: 'corner', ...lyingAt(300, 100) }]);
});

test('a block finds its first corner, and says that it ignores the second', async () => {
  expect(await search(grid, 'broadway between 72nd and 73rd')).toMatchObject([
    { name: 'Broadway & West 72nd Street', ignored: ['73rd'] },
  ]);
});

test('streets that never meet have no corner', async () => {
  expect(await search(grid, '72nd & 73rd')).toEqual([]);
});

test('a dual carriageway makes one corner with a street', async () => {
  const town = townWith(
    street('Park Avenue', [100, 0], [100, 100]),
    street('Park Avenue', [130, 0], [130, 100]),
    street('Elm Street', [0, 100], [100, 100], [130, 100]),
  );
  expect(await search(town, 'park & elm')).toHaveLength(1);
});

test('the ways of one street are one result', async () => {
  const town = townWith(
    street('Elm Street', [0, 0], [900, 0]),
    street('Elm Street', [1800, 0], [2700, 0]),
    street('Elm Street', [900, 0], [1800, 0]),
  );
  expect(await search(town, 'elm street')).toMatchObject([{ kind: 'street' }]);
});

test('a street that changes its name at a corner makes one corner there', async () => {
  const town = townWith(
    street('5th Avenue', [100, 0], [100, 100]),
    street('West 42nd Street', [0, 100], [100, 100]),
    street('East 42nd Street', [100, 100], [200, 100]),
  );
  expect(await search(town, '5th & 42nd')).toHaveLength(1);
});
