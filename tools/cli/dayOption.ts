import { InvalidArgumentError } from 'commander';
import { parseDay, type Day } from '../../src/transit/time/units';

export function dayOption(text: string): Day {
  const day = parseDay(text);
  if (day === null) {
    throw new InvalidArgumentError('Expected a date like 2027-01-08.');
  }
  return day;
}
