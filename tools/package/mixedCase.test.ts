import { mixedCase } from './mixedCase';

const recase = mixedCase(['JFK', 'DeKalb', 'of', 'the', 'via']);

test.each([
  ['W 42 ST/7 AV', 'W 42 St/7 Av'],
  ['1ST AV & 22ND ST', '1st Av & 22nd St'],
  ['MYRTLE-WYCKOFF (REAR)', 'Myrtle-Wyckoff (Rear)'],
  ['MCDONALD AV', 'McDonald Av'],
  ['18 AV/McDONALD AV', '18 Av/McDonald Av'],
  ["O'BRIEN AV/ST ANN'S AV", "O'Brien Av/St Ann's Av"],
  ['PIUS XII BLDG 3A', 'Pius XII Bldg 3A'],
  ['ÉCOLE FRANÇAISE', 'École Française'],
  ['JFK AIRPORT via DEKALB AV', 'JFK Airport via DeKalb Av'],
  ['AVENUE OF THE AMERICAS', 'Avenue of the Americas'],
  ['THE HUB/THE BOULEVARD', 'The Hub/The Boulevard'],
])('%s is written %s', (name, expected) => {
  expect(recase(name)).toBe(expected);
});

test.each(['Atlantic Ave/BBP Pier 6', 'gates av', '145', '新宿'])('%s stays as it is', name => {
  expect(recase(name)).toBe(name);
});
