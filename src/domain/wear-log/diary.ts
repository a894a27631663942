import type { Day } from '../day';
import { masksOf, type ChangeMasks } from '../outfit/changes';
import { NOTE_LENGTH } from '../outfit/outfit';
import { firstCharacters } from '../text';
import { withNote } from './merge';

export interface LoggedDay {
  note: string;
  /** By garment. A log that does not tell changes of clothes gives 0. */
  masks: ChangeMasks;
}

interface Page {
  note: string;
  /** By the sheet's own label. The empty one holds what is in no particular change. */
  changes: Map<string, Set<string>>;
}

export interface Diary {
  wear(day: Day, change: string, key: string): void;
  /** False if the day has no room for all of it. */
  note(day: Day, text: string): boolean;
  /** With `once`, a row that was entered twice is one change of clothes. */
  days(repeats: 'once' | 'kept'): Map<Day, LoggedDay>;
}

/** Collects a log's wears by day, in whatever order they come. */
export function openDiary(): Diary {
  const pages = new Map<Day, Page>();
  function pageOf(day: Day): Page {
    const page = pages.get(day) ?? { note: '', changes: new Map<string, Set<string>>() };
    pages.set(day, page);
    return page;
  }

  function masksIn({ changes }: Page, repeats: 'once' | 'kept'): ChangeMasks {
    const told = [...changes]
      .filter(([label]) => label !== '')
      .sort(([a], [b]) => Number(a) - Number(b) || 0)
      .map(([, keys]) => [...keys].sort());
    const kept = repeats === 'kept' ? told : new Map(told.map((keys) => [keys.join(), keys]));
    const masks = masksOf([...kept.values()]);
    for (const key of changes.get('') ?? []) masks[key] ??= 0;
    return masks;
  }

  return {
    wear(day, change, key) {
      const { changes } = pageOf(day);
      changes.set(change, (changes.get(change) ?? new Set<string>()).add(key));
    },
    note(day, text) {
      const page = pageOf(day);
      if (text === page.note) return true;
      const start = firstCharacters(text, NOTE_LENGTH);
      const both = withNote(page.note, start);
      page.note = both ?? page.note;
      return both !== null && start === text.normalize('NFC');
    },
    days: (repeats) =>
      new Map(
        [...pages]
          .sort(([a], [b]) => (a < b ? -1 : 1))
          .map(([day, page]) => [day, { note: page.note, masks: masksIn(page, repeats) }]),
      ),
  };
}
