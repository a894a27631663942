import type { ChoiceField } from '../item/fields';
import type { InputProblem } from './input';

export type SheetLimit = 'bytes' | 'unpacked' | 'rows' | 'columns' | 'cells' | 'lines' | 'quotes';

/** Why a spreadsheet is refused. */
type SheetRefusal =
  | { code: 'sheet-too-large'; fileName: string; limit: SheetLimit; most: number }
  | { code: 'sheet-not-text'; fileName: string }
  | { code: 'workbook-unreadable'; fileName: string }
  | { code: 'workbook-old-or-locked'; fileName: string }
  | { code: 'sheet-open-quote'; fileName: string; row: number }
  | { code: 'sheet-empty'; fileName: string };

type UnreadCell =
  | { code: 'cell-too-long' }
  | { code: 'cell-end-lost' }
  | { code: 'cell-past-headings' }
  | { code: 'cell-start-kept'; reason: InputProblem }
  | { code: 'cell-too-many-colors'; most: number }
  | { code: 'cell-not-an-option'; field: ChoiceField }
  | { code: 'cell-not-a-category' }
  | { code: 'cell-not-a-count' }
  | { code: 'cell-not-a-day' }
  | { code: 'cell-in-future' }
  | { code: 'cell-not-a-file-name' }
  | { code: 'cell-not-a-flag' }
  | { code: 'cell-not-a-price' }
  | { code: 'cell-not-sold' }
  | { code: 'cell-not-a-status' };

/** A cell cannot be read, or its value breaks its field's rule. */
export type CellFault = UnreadCell | InputProblem;

export type SpreadsheetProblem = SheetRefusal | UnreadCell;
