import { readTiny } from '../__tests__/support';

const IN_A_ROW = { A: [0, 0], B: [2000, 0], C: [4000, 0] };

/** Whether the trip from A to B at 08:00 goes on as a second trip. */
async function isJoinedTo(second, { block = 'k', transferType, ...tables } = {}) {
  const transfer = { from_trip_id: 'first', to_trip_id: 'second', transfer_type: transferType };
  const { trips } = await readTiny({
    stops: IN_A_ROW,
    trips: [
      ['Red: A 08:00, B 08:10', { trip_id: 'first', block_id: 'k' }],
      [second, { trip_id: 'second', block_id: block }],
    ],
    tables: { ...tables, ...(transferType && { 'transfers.txt': [transfer] }) },
  });
  return trips[0].goesOnAs.includes('x:second');
}

test('a trip goes on as the next of its block after a stand of five minutes', async () => {
  expect(await isJoinedTo('Blue: B 08:15, C 08:25')).toBe(true);
});

test('a stand of more than five minutes ends the ride', async () => {
  expect(await isJoinedTo('Blue: B 08:15:01, C 08:25')).toBe(false);
});

test('trips of different blocks are not joined', async () => {
  expect(await isJoinedTo('Blue: B 08:10, C 08:25', { block: 'other' })).toBe(false);
});

test('a vehicle that turns back at its terminus ends the ride', async () => {
  expect(await isJoinedTo('Red: B 08:12, A 08:22')).toBe(false);
});

test('transfer type 4 joins two trips however long the stand', async () => {
  expect(await isJoinedTo('Blue: B 08:40, C 08:50', { block: '', transferType: 4 })).toBe(true);
});

test('transfer type 4 does not join a trip that has already left', async () => {
  expect(await isJoinedTo('Blue: B 08:09, C 08:20', { transferType: 4 })).toBe(false);
});

test('transfer type 5 parts two trips of one block', async () => {
  expect(await isJoinedTo('Blue: B 08:10, C 08:20', { transferType: 5 })).toBe(false);
});

test('a trip that runs by headway is never joined', async () => {
  const once = { trip_id: 'second', start_time: '8:10:00', end_time: '8:11:00', headway_secs: 600 };
  expect(await isJoinedTo('Blue: B 08:10, C 08:20', { 'frequencies.txt': [once] })).toBe(false);
});
