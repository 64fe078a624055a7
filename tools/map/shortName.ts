const SHORT_FORMS: [RegExp, string][] = [
  [/^East (?=\d)/, 'E '],
  [/^West (?=\d)/, 'W '],
  [/(?<!^The) Street$/, ' St'],
  [/(?<!^The) Avenue$/, ' Ave'],
  [/(?<!^The) Boulevard$/, ' Blvd'],
  [/ Road$/, ' Rd'],
];

/** An English street name as its signs have it, which finds room on a shorter stretch. */
export function shortName(name: string): string {
  return SHORT_FORMS.reduce((short, [long, form]) => short.replace(long, form), name);
}
