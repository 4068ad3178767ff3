import type { Shift } from '@/features/shifts/domain/shift.types';
import { memoizeByIdentity } from '@/utils/memoize';
import { normalizeText, splitWords } from '@/utils/searchText';
import { joinParts } from '@/utils/text';

const EXCERPT_WORD_COUNT = 10;
const EXCERPT_LEADING_WORD_COUNT = 3;

const getSearchText = memoizeByIdentity((shift: Shift) =>
  normalizeText(`${shift.section} ${shift.notes}`),
);

/** Returns whether each of `terms` occurs in the shift's section or notes. */
export function matchesSearchTerms(shift: Shift, terms: readonly string[]): boolean {
  return terms.every((term) => getSearchText(shift).includes(term));
}

/** Returns the shift's section, and the words of its notes around the first of `terms` found. */
export function getSearchExcerpt(shift: Shift, terms: readonly string[]): string {
  const words = splitWords(shift.notes);
  const matchIndex = words.findIndex((word) =>
    terms.some((term) => normalizeText(word).includes(term)),
  );
  const lastStartIndex = words.length - EXCERPT_WORD_COUNT;
  const startIndex = Math.max(0, Math.min(matchIndex - EXCERPT_LEADING_WORD_COUNT, lastStartIndex));
  const prefix = startIndex > 0 ? '…' : '';
  const suffix = startIndex < lastStartIndex ? '…' : '';
  const notes = words.slice(startIndex, startIndex + EXCERPT_WORD_COUNT).join(' ');
  return joinParts([shift.section, prefix + notes + suffix]);
}
