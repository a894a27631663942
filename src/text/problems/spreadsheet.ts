import type { SpreadsheetProblem } from '@/domain/problems/spreadsheet';

import type { Texts } from './texts';

export const SPREADSHEET_TEXTS: Texts<SpreadsheetProblem> = {};
