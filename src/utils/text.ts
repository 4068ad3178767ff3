/** Joins the parts that have text. */
export function joinParts(
  parts: readonly (string | false | undefined)[],
  separator = ' · ',
): string {
  return parts.filter(Boolean).join(separator);
}
