export function SpreadsheetSection(): null {
  return null;
}
