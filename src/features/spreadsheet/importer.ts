// Loaded when it is first needed: the words of nine languages and the workbook reader are large.
export { exportSheet } from '@/data/spreadsheet/exports';
export { likeliestSheet, openSheets } from '@/data/spreadsheet/openSheets';

export { Preview } from './Preview';
