import { range } from 'es-toolkit/math';
import { secondsByLength, toFootpathLength } from './footpathLengths';
import { walkMinutes } from './rule';

test.each(range(8, 21))(
  'a stored length keeps its minutes at %i tenths of a metre a second',
  tenths => {
    const seconds = secondsByLength(tenths / 10);
    const lengths = [0, ...range(1500).flatMap(metres => [metres + 0.001, metres + 0.999])];
    expect(lengths.map(metres => seconds[toFootpathLength(metres)] / 60)).toEqual(
      lengths.map(metres => walkMinutes(metres, tenths / 10)),
    );
  },
);
