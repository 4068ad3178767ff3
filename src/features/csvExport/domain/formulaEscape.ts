/** Leading apostrophes are part of the pattern, so that escaping is reversible for any text. */
const FORMULA_PATTERN = /^['\s]*[=+\-@]/;

/** Prefixes an apostrophe to `text` if a spreadsheet would evaluate it. */
export function escapeFormula(text: string): string {
  return FORMULA_PATTERN.test(text) ? `'${text}` : text;
}

export function unescapeFormula(text: string): string {
  return text.startsWith("'") && FORMULA_PATTERN.test(text) ? text.slice(1) : text;
}
