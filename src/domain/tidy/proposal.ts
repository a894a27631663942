import type { GarmentFields } from '../item/fields';
import type { Item } from '../item/item';
import { kindWithin } from '../item/kinds';
import type { FieldGuesses } from '../recognition/fieldGuesses';

/** The fields that a photo can tell and a saved item can lack. */
export const TIDIED_FIELDS = ['kind', 'color', 'pattern'] as const;
type TidiedField = (typeof TIDIED_FIELDS)[number];

export type Details = { [Name in TidiedField]?: NonNullable<GarmentFields[Name]> };

/** What a tidy would do to one item. */
export interface Proposal {
  /** A stored photo that no item shows yet. */
  cutOutId: string | null;
  details: Details;
}

export interface Change extends Proposal {
  item: Item;
}

/** Hundreds are accepted with one tap, so a mere best guess is not enough. */
export function sureDetails(guesses: FieldGuesses): Details {
  return Object.fromEntries(
    TIDIED_FIELDS.flatMap((name) =>
      guesses[name]?.sure ? [[name, guesses[name].choices[0]]] : [],
    ),
  );
}

/** The details that fill a blank and contradict nothing that the user said. */
function fittingDetails(item: Item, { kind, color, pattern }: Details): Details {
  return {
    ...(kind && item.kind === null && kindWithin(item.category, kind) && { kind }),
    ...(color && item.color === null && !item.moreColors.includes(color) && { color }),
    ...(pattern && item.pattern === null && { pattern }),
  };
}

/** What is left of the proposals for the items as they are now, in the items' order. */
export function changesFor(
  items: readonly Item[],
  proposals: Readonly<Record<string, Proposal>>,
): Change[] {
  return items.flatMap((item) => {
    const proposal = proposals[item.id];
    if (!proposal) return [];
    const details = fittingDetails(item, proposal.details);
    const changes = proposal.cutOutId !== null || Object.keys(details).length > 0;
    return changes ? [{ item, cutOutId: proposal.cutOutId, details }] : [];
  });
}
