import path from 'node:path';
import type { CatalogEntry } from '../../src/api/catalog';
import { messageOf } from '../cli/InputError';
import { findEntry, savePackage } from '../region/packageFolder';
import type { RefreshOptions, Verdict } from './judgeRegion';
import { askOwnProcess } from './ownProcess';

/** So that one region that hangs cannot use up the time of the others. */
const MAX_MINUTES = 60;

export interface Outcome {
  id: string;
  result: 'published' | 'unchanged' | 'held back';
  /** The last day of the package that the catalogue now lists. */
  validTo: string | undefined;
  remarks: string[];
}

/** Builds and judges a region in a process of its own. Only this one writes to the folder. */
export async function refreshRegion(id: string, options: RefreshOptions): Promise<Outcome> {
  const last = await findEntry(options.out, id);
  const heldBack = (remarks: string[]): Outcome => ({
    id,
    result: 'held back',
    validTo: last?.lastDay,
    remarks,
  });
  try {
    const script = path.join(__dirname, 'regionProcess.ts');
    const verdict = await askOwnProcess<Verdict>(script, { ...options, id }, MAX_MINUTES);
    if (verdict.faults.length > 0) {
      return heldBack(verdict.faults);
    }
    const { entry } = verdict.built;
    await savePackage(options.out, verdict.built, { keepLastFile: true });
    return {
      id,
      result: entry.sha256 === last?.sha256 ? 'unchanged' : 'published',
      validTo: entry.lastDay,
      remarks: [...verdict.notes, ...formatNotes(last, entry)],
    };
  } catch (error) {
    return heldBack([messageOf(error)]);
  }
}

function formatNotes(last: CatalogEntry | undefined, { formatVersion }: CatalogEntry): string[] {
  return last && last.formatVersion < formatVersion
    ? [`now in format ${formatVersion}: older apps keep their timetable and ask to be updated`]
    : [];
}
