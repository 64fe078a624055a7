import { namesFound } from './support';

const network = {
  trips: ['Bus: A 08:00, B 08:10'],
  stops: {
    A: [0, 0, { stop_name: 'Mill', stop_code: '40417' }],
    B: [2000, 0, { stop_name: 'Forge', stop_code: 'H-2041' }],
  },
};

test.each([
  ['40417', 'Mill'],
  ['stop #40417', 'Mill'],
  ['h2041', 'Forge'],
])('the code "%s" finds its stop', async (text, name) => {
  expect(await namesFound(network, text)).toEqual([name]);
});

test('the start of a code finds nothing', async () => {
  expect(await namesFound(network, '404')).toEqual([]);
});

test('a long number finds the stop with that id, where no stop has it as its code', async () => {
  const uncoded = {
    trips: ['Bus: 403921 08:00, B 08:10'],
    stops: { 403921: [0, 0, { stop_name: 'Mill' }] },
  };
  expect(await namesFound(uncoded, '403921')).toEqual(['Mill']);
});
