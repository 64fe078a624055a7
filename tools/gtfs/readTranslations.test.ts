import { readTiny } from '../__tests__/support';

const HEADER = 'table_name,field_name,language,translation,record_id,field_value';

async function tripWith(...lines) {
  const { trips } = await readTiny({
    trips: [['Red: A 08:00, B 08:10', { trip_headsign: '光が丘' }]],
    stops: { A: [0, 0, { stop_name: '新宿' }] },
    routes: { Red: { route_long_name: '大江戸線' } },
    files: { 'translations.txt': lines.join('\n') },
  });
  return { ...trips[0], stop: trips[0].stopList.stops[0] };
}

test('a translated stop keeps its own name', async () => {
  const { stop } = await tripWith(HEADER, 'stops,stop_name,en,Shinjuku,A,');
  expect(stop.name).toBe('新宿');
});

test("a stop's other names start with the English one", async () => {
  const { stop } = await tripWith(
    HEADER,
    'stops,stop_name,ko,신주쿠,A,',
    'stops,stop_name,en-US,Shinjuku,A,',
  );
  expect(stop.otherNames).toEqual(['Shinjuku', '신주쿠']);
});

test("a translation that repeats the stop's own name is not another name", async () => {
  const { stop } = await tripWith(HEADER, 'stops,stop_name,ja,新宿,A,');
  expect(stop.otherNames).toEqual([]);
});

test('the older layout, with trans_id, is read too', async () => {
  const { stop } = await tripWith('trans_id,lang,translation', '新宿,en,Shinjuku');
  expect(stop.otherNames).toEqual(['Shinjuku']);
});

test('a headsign is shown in English where the feed translates its text', async () => {
  const { headsigns } = await tripWith(HEADER, 'trips,trip_headsign,en,Hikarigaoka,,光が丘');
  expect(headsigns).toEqual([[0, 'Hikarigaoka']]);
});

test('a headsign with no English form stays as it is', async () => {
  const { headsigns } = await tripWith(HEADER, 'trips,trip_headsign,ko,히카리가오카,,光が丘');
  expect(headsigns).toEqual([[0, '光が丘']]);
});

test("a line's long name is shown in English", async () => {
  const { route } = await tripWith(HEADER, 'routes,route_long_name,en,Oedo Line,Red,');
  expect(route.longName).toBe('Oedo Line');
});
