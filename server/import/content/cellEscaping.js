// A spreadsheet converts these cells to a formula, number, time, date or boolean.
const CONVERTIBLE_CELL_PATTERNS = [
  /^\P{L}/u,
  /^(true|false)$/i,
  /^(jan|feb|mar|apr|may|jun|jul|aug|sep|oct|nov|dec)[a-z]*\W*\d/i,
  /^[上下]午\s*\d/,
];

/** Prefixes an apostrophe where a spreadsheet would otherwise not keep `cell` as text. */
export function escapeCell(cell) {
  return CONVERTIBLE_CELL_PATTERNS.some((pattern) => pattern.test(cell)) ? `'${cell}` : cell;
}

export function unescapeCell(cell) {
  return cell.replace(/^'\s*/, '');
}
