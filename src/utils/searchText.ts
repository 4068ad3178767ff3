export function removeAccents(text: string): string {
  return text.normalize('NFD').replace(/[\u0300-\u036f]/g, '');
}

/** Removes letter case, accents and the difference between apostrophes. */
export function normalizeText(text: string): string {
  return removeAccents(text).replace(/’/g, "'").toLowerCase();
}

export function splitWords(text: string): string[] {
  return text.split(/\s+/).filter(Boolean);
}

export function parseSearchTerms(query: string): string[] {
  return splitWords(normalizeText(query));
}
