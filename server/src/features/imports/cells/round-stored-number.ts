const SPREADSHEET_PRECISION = 15;

/** Spreadsheets show 15 significant digits, and store 276.40 as 276.39999999999998. */
export function roundStoredNumber(text: string): string {
  return /^\d+$/.test(text)
    ? text
    : String(Number(Number(text).toPrecision(SPREADSHEET_PRECISION)));
}
