import type { BackupProblem } from './backup';
import type { BillingProblem } from './billing';
import type { InputProblem } from './input';
import type { PhotoProblem } from './photo';
import type { RecordProblem } from './record';
import type { SpreadsheetProblem } from './spreadsheet';
import type { StorageProblem } from './storage';

/** Problems that wrap another, or have no area. */
export type GeneralProblem =
  | { code: 'unexpected'; detail: string }
  | { code: 'invalid-input'; fields: FieldProblems }
  | { code: 'adding-stopped'; fileName: string; reason: Problem };

/**
 * What went wrong, as a code and plain values, so that it can cross to a worker and be worded in
 * any language. Each area has its texts in the file of the same name in `text/problems`.
 */
export type Problem =
  | GeneralProblem
  | BackupProblem
  | BillingProblem
  | InputProblem
  | PhotoProblem
  | RecordProblem
  | SpreadsheetProblem
  | StorageProblem;

export type FieldProblems = Readonly<Record<string, InputProblem>>;
