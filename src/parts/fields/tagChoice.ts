import type { Store } from '@/data/store';
import { findOrCreateTag } from '@/data/tags/commands';
import { tagNameRule } from '@/domain/item/tagInput';
import { problemsIn } from '@/domain/validate';

/** The tags that a form has chosen. A name that is typed counts without "Add tag". */
export interface TagChoice {
  tagIds: string[];
  newTag: string;
}

export function newTagProblem(newTag: string): string | undefined {
  return newTag.trim() === '' ? undefined : Object.values(problemsIn(tagNameRule(newTag)))[0];
}

/** The tags to save, with the typed one found or made. Run it as a command: it can meet a limit. */
export async function chosenTagIds(store: Store, { tagIds, newTag }: TagChoice): Promise<string[]> {
  if (newTag.trim() === '') return tagIds;
  return [...new Set([...tagIds, await findOrCreateTag(store, newTag)])];
}
