export interface HouseNumber {
  /** Its digits as one number, which orders the houses of a street: 2218 for "22-18". */
  value: number;
  /** As in Queens, where "22-18" is house 18 of block 22. */
  isHyphenated: boolean;
  /** A capital letter, "½" or nothing. */
  suffix: string;
}

const HOUSE_NUMBER = /^(\d{1,5})(?:[-–\s](\d\d))?[-\s]?([a-z½])?$/i;
const RANGE = /^([1-9]\d{0,4})\s?[-–]\s?([1-9]\d{0,4})$/;

/** One building seldom spans more numbers than this. */
const MAX_RANGE = 60;

/** Reads "8", "8A", "8 a", "8 1/2" and "22-18". */
export function parseHouseNumber(text: string): HouseNumber | null {
  const [, digits, afterHyphen = '', suffix = ''] =
    HOUSE_NUMBER.exec(text.replace(' 1/2', '½')) ?? [];
  return digits === undefined
    ? null
    : {
        value: Number(digits + afterHyphen),
        isHyphenated: afterHyphen !== '',
        suffix: suffix.toUpperCase(),
      };
}

/** The ends of "10-18". Null for "22-18" and "5-01", which can only be single houses. */
export function parseRange(text: string): { first: number; last: number } | null {
  const [, first = 0, last = 0] = RANGE.exec(text)?.map(Number) ?? [];
  return first < last && last - first <= MAX_RANGE ? { first, last } : null;
}

export function plainNumber(value: number): HouseNumber {
  return { value, isHyphenated: false, suffix: '' };
}

export function houseNumberText({ value, isHyphenated, suffix }: HouseNumber): string {
  const digits = String(value);
  return (isHyphenated ? `${digits.slice(0, -2)}-${digits.slice(-2)}` : digits) + suffix;
}
