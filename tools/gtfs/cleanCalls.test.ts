import { readTiny } from '../__tests__/support';

async function tripFrom(text) {
  return (await readTiny({ trips: [text] })).trips[0];
}

describe('calls in a row at one stop', () => {
  test('are one call, from the first arrival to the last departure', async () => {
    const { times } = await tripFrom('Red: A 08:00, B 08:10, B 08:15, C 08:25');
    expect(times).toEqual({ arrivals: [0, 600, 1500], departures: [0, 900, 1500] });
  });

  test('are open to getting on or off if any of them is', async () => {
    const trip = await tripFrom('Red: A 08:00, B 08:10 no-pickup, B 08:15 no-drop-off, C 08:25');
    expect([trip.stopList.canBoard[1], trip.stopList.canAlight[1]]).toEqual([true, true]);
  });

  test('need no booking if one of them needs none', async () => {
    const trip = await tripFrom('Red: A 08:00, B 08:10, B 08:15 must-book, C 08:25');
    expect(trip.stopList.mustBook[1]).toBe(false);
  });
});
