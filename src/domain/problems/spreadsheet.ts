/** Why a spreadsheet cannot be read. */
export type SpreadsheetProblem = never;
