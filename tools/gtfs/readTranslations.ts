import { uniq } from 'es-toolkit/array';
import { getOrCreate } from '../../src/transit/collections';
import type { FeedTables } from './FeedTables';

interface Translation {
  isEnglish: boolean;
  text: string;
}

/** A text of the feed: the column that it is in, its record's id, and what it says. */
type Original = [field: string, recordId: string, text: string];

export interface Translations {
  /** Every other form of a text, English first. */
  all(...original: Original): string[];
  /** The English form where there is one, or else the text itself. */
  english(...original: Original): string;
}

export async function readTranslations(tables: FeedTables): Promise<Translations> {
  const byKey = new Map<string, Translation[]>();
  await tables.readIfPresent('translations.txt', ['translation'], row => {
    // The older layout has `trans_id` and `lang`, and translates a text wherever it stands.
    const text = row.label('field_value') || row.label('trans_id');
    const key = keyOf(row.text('field_name'), text ? '' : row.text('record_id'), text);
    getOrCreate(byKey, key, (): Translation[] => []).push({
      isEnglish: /^en\b/i.test(row.text('language') || row.text('lang')),
      text: row.label('translation'),
    });
  });

  const find = (...[field, recordId, text]: Original): Translation[] =>
    [keyOf(field, recordId, ''), keyOf(field, '', text), keyOf('', '', text)]
      .flatMap(key => byKey.get(key) ?? [])
      .filter(translation => translation.text !== '');

  return {
    all: (field, recordId, text) => {
      const found = find(field, recordId, text).sort((a, b) => +b.isEnglish - +a.isEnglish);
      return uniq(found.map(translation => translation.text)).filter(other => other !== text);
    },
    english: (field, recordId, text) =>
      find(field, recordId, text).find(({ isEnglish }) => isEnglish)?.text ?? text,
  };
}

function keyOf(...original: Original): string {
  return original.join('\n');
}
