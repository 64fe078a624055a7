import { InvalidArgumentError } from 'commander';

const LAST_PORT = 65535;

export function portOption(text: string): number {
  const port = Number(text);
  if (!Number.isInteger(port) || port < 1 || port > LAST_PORT) {
    throw new InvalidArgumentError(`Expected a number from 1 to ${LAST_PORT}.`);
  }
  return port;
}
