import { uniq } from 'es-toolkit/array';
import { getOrCreate } from '../collections';
import type { SearchIndex, WordPage } from './SearchIndex';
import { correctionsIn } from './typos';
import { entriesOfWord, entriesOfWordStart, type EntryLists } from './wordPage';
import { pageKey } from './words';

/** The words that one search can see: the main page's, and those of the pages that it has loaded. */
export class Vocabulary {
  private readonly pages = new Map<string, WordPage | undefined>();
  private readonly corrections = new Map<string, string[]>();

  constructor(private readonly index: SearchIndex) {}

  async load(words: readonly string[]): Promise<void> {
    const keys = uniq(words.map(pageKey)).filter(key => !this.pages.has(key));
    if (keys.length > 0) {
      const pages = await this.index.readPages(keys);
      keys.forEach((key, at) => this.pages.set(key, pages[at]));
    }
  }

  /** The lists of entries that have this word. There are none for an unknown word. */
  withWord(word: string): EntryLists[] {
    return this.pagesFor(word).flatMap(page => entriesOfWord(page, word));
  }

  withWordStart(text: string): EntryLists[] {
    return this.pagesFor(text).flatMap(page => entriesOfWordStart(page, text));
  }

  /** A word of an important name is taken to be meant as typed. */
  correctionsOf(word: string): string[] {
    if (entriesOfWord(this.index.mainPage, word).length > 0) {
      return [];
    }
    return getOrCreate(this.corrections, word, () =>
      uniq(this.pagesFor(word).flatMap(page => correctionsIn(page.words, word))),
    );
  }

  private pagesFor(word: string): WordPage[] {
    const page = this.pages.get(pageKey(word));
    return page ? [this.index.mainPage, page] : [this.index.mainPage];
  }
}
