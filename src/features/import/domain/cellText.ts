import { normalizeText } from '@/utils/searchText';

const MAX_EXCERPT_LENGTH = 60;
const PLACEHOLDER_PATTERN =
  /^(\$?\s*[-–—]*|no data|n\/[ad]|na|no|non|n[aã]o|none|null|missed|waived|s\/o|(day )?off|libre|descanso|repos|cong[eé]|folga)$/i;

/** Removes letter case, accents, full-width forms and the differences between kinds of space. */
export function normalizeCell(text: string): string {
  return normalizeText(text.normalize('NFKC')).replace(/\s+/g, ' ').trim();
}

/** Returns whether `text` is empty, or a placeholder that stands for no value. */
export function isBlankCell(text: string): boolean {
  return PLACEHOLDER_PATTERN.test(text);
}

export function hasNonZeroDigit(text: string): boolean {
  return /[1-9]/.test(text);
}

/** Shortens `text` to one line for display. */
export function truncateCell(text: string): string {
  const excerpt = text.slice(0, MAX_EXCERPT_LENGTH).replace(/\n/g, ' ');
  return text.length > MAX_EXCERPT_LENGTH ? `${excerpt}…` : excerpt;
}
