import * as v from 'valibot';
import { InputError } from './InputError';

/** Checks outside data against a schema, and names the first field at fault. */
export function validate<T>(source: string, schema: v.GenericSchema<unknown, T>, data: unknown): T {
  const result = v.safeParse(schema, data, { abortEarly: true });
  if (!result.success) {
    const [issue] = result.issues;
    throw new InputError(source, `${v.getDotPath(issue) ?? 'top level'}: ${causeOf(issue)}`);
  }
  return result.output;
}

/** valibot words an unknown field as "Expected never". */
function causeOf({ expected, message }: v.GenericIssue): string {
  if (!message.startsWith('Invalid key')) {
    return message;
  }
  return expected === 'never' ? 'There is no such field' : 'This field is missing';
}
