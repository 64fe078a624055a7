import { range } from 'es-toolkit/math';
import { isUnspacedScript, searchWords } from '../../src/transit/search/words';

/** Words that people use for each other. `st` is in several rows, so it finds all of them. */
const SYNONYMS = [
  'st street',
  'st saint sankt',
  'str strasse',
  'av ave avenue',
  'av avenida',
  'sq square',
  'rd road',
  'blvd boulevard',
  'pl place',
  'pl platz',
  'plz plaza',
  'dr drive',
  'ln lane',
  'pkwy pky parkway',
  'hwy highway',
  'tpke turnpike',
  'expy expwy expressway',
  'ct court',
  'ter terrace',
  'cir circle',
  'pk park',
  'ctr center centre',
  'hts heights',
  'jct junction',
  'mt mount',
  'ft fort',
  'pt point',
  'bway broadway',
  'bldg building',
  'hosp hospital',
  'univ university',
  'intl international',
  'sta stn station',
  'term terminal',
  'theater theatre',
  'jfk kennedy',
  'lga laguardia',
  'gt gate',
  'hbf hauptbahnhof',
  'bf bhf bahnhof',
  'n north',
  's south',
  'e east',
  'w west',
  '1 first',
  '1 one',
  '2 second',
  '3 third',
  '4 fourth',
  '5 fifth',
  '6 sixth',
  '7 seventh',
  '8 eighth',
  '9 ninth',
  '10 tenth',
  '11 eleventh',
  '12 twelfth',
].map(row => row.split(' '));

/** Words that sources cut short to fit a column. The full word finds the cut one. */
const CUTS = new Map(
  Object.entries({
    airport: 'arprt',
    beach: 'bch',
    'boulevard blvd': 'bl',
    bridge: 'br brdg',
    bronx: 'bx',
    brooklyn: 'bk bkln bklyn brklyn',
    church: 'ch chur',
    college: 'coll',
    'center ctr': 'cntr',
    garden: 'gdn',
    'high school': 'hs',
    history: 'hist',
    hotel: 'hotl htl',
    island: 'isl isld',
    library: 'lib',
    market: 'mkt',
    'new york': 'ny nyc',
    playground: 'pg plgd',
    queens: 'qn qns',
    school: 'sch schl',
    'staten island': 'si',
    terminal: 'tml trml',
    'theater theatre': 'thtr',
  }).map(([full, cuts]) => [full, cuts.split(' ')]),
);
const IN_FULL = new Map(
  [...CUTS].flatMap(([full, cuts]) => cuts.map(cut => [cut, full.split(' ')])),
);

const ORDINAL = /^(\d+)(st|nd|rd|th)$/;

/** Every spelling that should find a word. They are indexed, so a search has none to work out. */
export function wordForms(written: string): string[] {
  const word = written.replace(ORDINAL, '$1');
  const synonyms = [word, ...SYNONYMS.filter(row => row.includes(word)).flat()];
  return [
    ...synonyms,
    ...(IN_FULL.get(word) ?? []),
    ...synonyms.filter(form => /^\d{1,3}$/.test(form)).map(ordinalOf),
    // German joins "Straße" to the name and often cuts it short: Friedrichstr.
    word.replace(/str$/, 'strasse'),
  ];
}

/** A town's name and how people cut it short in an address: "Bklyn". */
export function townForms(key: string): string[] {
  return [key, ...(CUTS.get(key) ?? [])];
}

/** Is the same for "W 33 St" and "West 33rd Street", or for "Mc Guinness" and "McGuinness". */
export function spellingKey(name: string): string {
  return searchWords(name)
    .map(word => word.replace(ORDINAL, '$1'))
    .map(word => SYNONYMS.find(row => row.includes(word))?.[0] ?? word)
    .join('');
}

/** Locals say "42nd Street" for West 42nd Street, but West Street needs its first word. */
export function withoutDirection(street: string): string[] {
  return /^(?:North|South|East|West) (\S+ .+)/.exec(street)?.slice(1) ?? [];
}

/** Chinese and Japanese put no spaces between words, so one may start at any character. */
export function wordsWithin(word: string): string[] {
  return isUnspacedScript(word) ? range(word.length).map(start => word.slice(start)) : [];
}

const ORDINAL_RULES = new Intl.PluralRules('en', { type: 'ordinal' });
const ORDINAL_ENDINGS: Partial<Record<Intl.LDMLPluralRule, string>> = {
  one: 'st',
  two: 'nd',
  few: 'rd',
};

function ordinalOf(digits: string): string {
  return digits + (ORDINAL_ENDINGS[ORDINAL_RULES.select(Number(digits))] ?? 'th');
}

export function otherSpellings(name: string): string[] {
  return [
    // German without its keyboard: Duesseldorf.
    name.normalize('NFD').replace(/([aou])\u0308/gi, '$1e'),
    // Initials without their gaps: "P.S. 1" as PS 1, and "U S S" as USS.
    name.replace(/(?<=\b[A-Z])[. ]+(?=[A-Z]\b)/g, ''),
  ].filter(spelling => spelling !== name);
}
