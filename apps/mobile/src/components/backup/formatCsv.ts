import Papa from "papaparse";

export type CsvValue = string | number | null;

const NEWLINE = "\r\n";

/** Text that a spreadsheet would evaluate or convert. Papa Parse prefixes it with an apostrophe. */
const CONVERTIBLE_TEXT_PATTERNS = [
  // A formula: =1+1
  /^[=+\-@\t\r]/,
  // A score that reads as a date or a time: 8-4, 8–4, 8/4, 8:4, 12-7-1
  /^\d{1,2}( *[-–/.] *\d{1,4}){1,2}$|^\d{1,2}:\d$/,
  // A season that reads as a month: 2011-12
  /^\d{4}[-/](0?[1-9]|1[0-2])$/,
  // Digits that change when read as a number: 007, 1E5
  /^0\d+$|^\d+[eE]\d+$/,
];
const CONVERTIBLE_TEXT = new RegExp(
  CONVERTIBLE_TEXT_PATTERNS.map(({ source }) => source).join("|"),
);

/** Excel splits a CSV file at semicolons in the regions that write decimals with a comma. */
export function getCsvDelimiter(decimalSeparator: string | null): string {
  return decimalSeparator === "," ? ";" : ",";
}

export function formatCsvRow(values: CsvValue[], delimiter: string): string {
  return Papa.unparse([values], { delimiter, escapeFormulae: CONVERTIBLE_TEXT });
}

/** Without the byte order mark, Excel decodes the file in a legacy encoding and breaks accents. */
export function joinCsvRows(rows: string[]): string {
  return Papa.BYTE_ORDER_MARK + rows.join(NEWLINE) + NEWLINE;
}
