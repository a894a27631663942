import type { Day } from '../../day';
import { foldCase } from '../../text';
import { distinctTags } from '../../waiting/entry';
import type { SaveRoom } from '../../waiting/saveBatch';
import type { SheetRow } from '../reading';
import { isLonePhoto, type KnownGarment } from './known';
import type { Pairing } from './pairing';
import { updateOf, type Update, type UpdateContext } from './update';

/** A garment's id, `new`, or null to leave the row out. */
export type RowAnswer = string | null;

/** What the user has said in the preview. */
export interface ImportAnswers {
  /** What becomes of the rows whose garments are here already. */
  repeats: 'update' | 'skip' | 'add';
  winner: UpdateContext['winner'];
  /** By row number. */
  rows: ReadonlyMap<number, RowAnswer>;
}

export const USUAL_ANSWERS: ImportAnswers = { repeats: 'update', winner: 'app', rows: new Map() };

export interface ImportPlan {
  /** Rows that become waiting entries. */
  added: SheetRow[];
  /** Every row that has a garment, even if it changes nothing. */
  updates: Update[];
  /** Tags for saved items that the plan has no room for. */
  extraTags: string[];
}

/** Whether the user is shown it, and told that a garment was updated. */
export function isChange({ garment, changed }: Update): boolean {
  return changed.length > 0 && !isLonePhoto(garment);
}

export function rowsToWait({ added, updates }: ImportPlan): SheetRow[] {
  return [...added, ...updates.filter(({ garment }) => garment.isWaiting).map(({ row }) => row)];
}

/** An unsure row is new until the user says otherwise, since that loses nothing. */
export function answerFor({ row, garment }: Pairing, answers: ImportAnswers): RowAnswer {
  const answer = answers.rows.get(row.number);
  if (answer !== undefined) return answer;
  if (garment === null) return 'new';
  if (answers.repeats === 'update' || isLonePhoto(garment)) return garment.id;
  return answers.repeats === 'add' ? 'new' : null;
}

export function planImport(
  pairings: readonly Pairing[],
  answers: ImportAnswers,
  room: Omit<SaveRoom, 'items'>,
  today: Day,
): ImportPlan {
  const plan: ImportPlan = { added: [], updates: [], extraTags: [] };
  const tags = new Set(room.existingTags.map(foldCase));
  const mostTags = tags.size + room.tags;
  const fitTags = (names: string[]): string[] =>
    names.filter((name) => {
      if (tags.size < mostTags) tags.add(foldCase(name));
      if (!tags.has(foldCase(name))) plan.extraTags.push(name);
      return tags.has(foldCase(name));
    });
  const context = { winner: answers.winner, today, fitTags };

  const served = new Set<KnownGarment>();
  for (const pairing of pairings) {
    const answer = answerFor(pairing, answers);
    const garment = [pairing.garment, ...pairing.rivals].find((one) => one?.id === answer);
    if (garment && !served.has(garment)) {
      served.add(garment);
      plan.updates.push(updateOf(pairing.row, garment, context));
    } else if (answer !== null) plan.added.push(pairing.row);
  }
  return { ...plan, extraTags: distinctTags(plan.extraTags) };
}
