import { InvalidArgumentError } from 'commander';
import * as v from 'valibot';
import { slugSchema } from '../../src/transit/region/region';

export function idOption(text: string): string {
  const id = v.safeParse(slugSchema, text);
  if (!id.success) {
    throw new InvalidArgumentError(`${id.issues[0].message}.`);
  }
  return id.output;
}
