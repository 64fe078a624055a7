import { HOUR, MINUTE } from '../transit/time/units';
import { facts } from './phrases';

export const UNITS = ['kilometres', 'miles'] as const;
export type Units = (typeof UNITS)[number];

/** Each has a short unit and a long one, in metres. The short one is used up to `shortLimit` of it. */
const SYSTEMS = {
  kilometres: {
    short: { metres: 1, symbol: 'm' },
    shortLimit: 990,
    long: { metres: 1000, symbol: 'km', name: 'kilometre', perHour: 'km/h' },
  },
  miles: {
    short: { metres: 0.3048, symbol: 'ft' },
    shortLimit: 1000,
    long: { metres: 1609.344, symbol: 'mi', name: 'mile', perHour: 'mph' },
  },
};

/** From the fastest down, each with the least speed that earns it. */
const PACES = [
  { fromMps: 1.8, name: 'Very fast' },
  { fromMps: 1.5, name: 'Brisk' },
  { fromMps: 1.2, name: 'Average' },
  { fromMps: 1, name: 'Relaxed' },
];

/** "350 m" and "1.5 km", or "400 ft" and "0.9 mi". */
export function distanceText(metres: number, units: Units): string {
  const { short, shortLimit, long } = SYSTEMS[units];
  const inShort = Math.max(Math.round(metres / short.metres / 10), 1) * 10;
  if (inShort <= shortLimit) {
    return `${inShort} ${short.symbol}`;
  }
  const inLong = metres / long.metres;
  return `${Number(inLong.toFixed(inLong < 10 ? 1 : 0))} ${long.symbol}`;
}

export function paceName(speedMps: number): string {
  return PACES.find(({ fromMps }) => speedMps >= fromMps)?.name ?? 'Slow';
}

/** "4.7 km/h · 13 min a kilometre" */
export function paceText(speedMps: number, units: Units): string {
  const { metres, name, perHour } = SYSTEMS[units].long;
  return facts(
    `${((speedMps * HOUR) / metres).toFixed(1)} ${perHour}`,
    `${Math.round(metres / speedMps / MINUTE)} min a ${name}`,
  );
}
