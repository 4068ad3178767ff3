/** Parses `38.5`, `38,5`, `38:30` or `38h30` to the nearest minute. Returns null for other text. */
export function parseHoursInput(input: string): number | null {
  const text = input.trim();
  const clockMatch = /^(\d{1,4})\s*[:h]\s*([0-5]\d)$/i.exec(text);
  if (clockMatch) return Number(clockMatch[1]) * 60 + Number(clockMatch[2]);

  const decimalHours = /^(\d{1,4}(?:[.,]\d*)?|[.,]\d+)\s*h?$/i.exec(text)?.[1];
  return decimalHours ? Math.round(Number(decimalHours.replace(',', '.')) * 60) : null;
}
