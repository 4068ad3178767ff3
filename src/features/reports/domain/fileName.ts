import { removeAccents } from '@/utils/searchText';

const MAX_PART_LENGTH = 40;

function toAsciiWords(text: string): string[] {
  const plainText = removeAccents(text).replace(/['’]/g, '');
  return plainText.slice(0, MAX_PART_LENGTH).match(/[A-Za-z0-9]+/g) ?? [];
}

/** Joins the words of `parts` with hyphens. No other character survives, so none can form a path. */
export function createFileName(parts: readonly string[], extension: string): string {
  return `${parts.flatMap(toAsciiWords).join('-')}.${extension}`;
}
