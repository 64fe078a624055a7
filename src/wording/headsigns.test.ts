import { splitHeadsign } from './headsigns';

test.each([
  ['Harbour', 'Harbour', ''],
  ['Harbour via Mill', 'Harbour', 'via Mill'],
  ['Harbour Via Mill via High St', 'Harbour', 'via Mill, High St'],
  ['Select Bus Harbour via Mill', 'Harbour', 'Select Bus · via Mill'],
  ['Via Roma', 'Via Roma', ''],
  ['Limited', 'Limited', ''],
])('the headsign "%s" is %s with the detail "%s"', (headsign, destination, detail) => {
  expect(splitHeadsign(headsign)).toEqual({ destination, detail });
});
