import type { Store } from '@/data/store';
import { findOrCreateTag } from '@/data/tags/commands';
import { tagNameRule } from '@/domain/item/tagInput';
import { problemIn } from '@/domain/validate';
import { describeProblem } from '@/text/failures';

/** The tags that a form has chosen. A name that is typed counts without "Add tag". */
export interface TagChoice {
  tagIds: string[];
  newTag: string;
}

export function newTagProblem(newTag: string): string | undefined {
  const problem = newTag.trim() === '' ? undefined : problemIn(tagNameRule(newTag));
  return problem && describeProblem(problem);
}

/** The tags to save, with the typed one found or made. Run it as a command: it can meet a limit. */
export async function chosenTagIds(store: Store, { tagIds, newTag }: TagChoice): Promise<string[]> {
  if (newTag.trim() === '') return tagIds;
  return [...new Set([...tagIds, await findOrCreateTag(store, newTag)])];
}
