import { strToU8, zipSync } from 'fflate';

/** A date is stored as Excel does, a number with a format. A formula comes with its last value. */
export type Cell = string | number | boolean | null | Date | { formula: string; value: number };

const MAIN = 'xmlns="http://schemas.openxmlformats.org/spreadsheetml/2006/main"';
const RELATIONS = 'http://schemas.openxmlformats.org/officeDocument/2006/relationships';
const DAYS_BEFORE_1970 = 25_569;

/** An .xlsx file of at most 26 columns. A sheet given as text is the XML of its rows. */
export function workbook(sheets: Record<string, Cell[][] | string>): Buffer {
  const strings: string[] = [];
  function cellXml(cell: Cell, address: string): string {
    const xml = (attribute: string, value: number, formula = ''): string =>
      `<c r="${address}" ${attribute}>${formula}<v>${value}</v></c>`;
    if (cell === null) return '';
    if (typeof cell === 'string') return xml('t="s"', strings.push(cell) - 1);
    if (typeof cell === 'boolean') return xml('t="b"', Number(cell));
    if (typeof cell === 'number') return xml('', cell);
    if (cell instanceof Date) return xml('s="1"', cell.getTime() / 86_400_000 + DAYS_BEFORE_1970);
    return xml('', cell.value, `<f>${cell.formula}</f>`);
  }
  function rowXml(cells: Cell[], index: number): string {
    const address = (column: number): string => `${String.fromCharCode(65 + column)}${index + 1}`;
    return `<row r="${index + 1}">${cells.map((cell, at) => cellXml(cell, address(at))).join('')}</row>`;
  }

  const parts: Record<string, string> = {};
  let [listed, related] = ['', ''];
  Object.entries(sheets).forEach(([name, rows], index) => {
    const path = `worksheets/sheet${index + 1}.xml`;
    const data = typeof rows === 'string' ? rows : rows.map(rowXml).join('');
    parts[path] = `<worksheet ${MAIN}><sheetData>${data}</sheetData></worksheet>`;
    listed += `<sheet name="${name}" sheetId="${index + 1}" r:id="rId${index}"/>`;
    related += `<Relationship Id="rId${index}" Type="${RELATIONS}/worksheet" Target="${path}"/>`;
  });
  const texts = strings.map((text) => `<si><t>${text.replaceAll('&', '&amp;')}</t></si>`);
  Object.assign(parts, {
    'workbook.xml': `<workbook ${MAIN} xmlns:r="${RELATIONS}"><sheets>${listed}</sheets></workbook>`,
    '_rels/workbook.xml.rels': `<Relationships>${related}</Relationships>`,
    'sharedStrings.xml': `<sst ${MAIN}>${texts.join('')}</sst>`,
    'styles.xml': `<styleSheet ${MAIN}><cellXfs><xf numFmtId="0"/><xf numFmtId="14"/></cellXfs></styleSheet>`,
  });
  const files = Object.entries(parts).map(([path, xml]) => [`xl/${path}`, strToU8(xml)] as const);
  return Buffer.from(zipSync(Object.fromEntries(files), { level: 1 }));
}
