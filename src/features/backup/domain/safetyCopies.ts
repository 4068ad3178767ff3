import type { CalendarDate } from '@/utils/calendarDate';

/** In the document directory. The patches of AsyncStorage move an unreadable store here too. */
export const SAFETY_COPY_DIRECTORY = 'safety-copies';
const KEPT_COPY_COUNT = 3;
const FILE_NAME_PATTERN = /^(\d+)_(\d+)_([\d-]{10})_(complete|partial)_([\da-f]+)\.shiftjar$/;

/** What a safety copy's file name holds. The name stays readable when the store does not. */
export interface SafetyCopy {
  /** Orders the copies, also after the clock is set back. */
  sequence: number;
  generation: number;
  date: CalendarDate;
  /** False when it was written while damage was unresolved. */
  isComplete: boolean;
  fingerprint: string;
}

export function getSafetyCopyName(copy: SafetyCopy): string {
  const { sequence, generation, date, isComplete, fingerprint } = copy;
  const completeness = isComplete ? 'complete' : 'partial';
  return `${sequence}_${generation}_${date}_${completeness}_${fingerprint}.shiftjar`;
}

export function parseSafetyCopyName(fileName: string): SafetyCopy | undefined {
  const [, sequence, generation, date, completeness, fingerprint] =
    FILE_NAME_PATTERN.exec(fileName) ?? [];
  if (!date || !fingerprint) return undefined;
  return {
    sequence: Number(sequence),
    generation: Number(generation),
    date,
    isComplete: completeness === 'complete',
    fingerprint,
  };
}

function isSameDayAndGeneration(first: SafetyCopy, second: SafetyCopy): boolean {
  return first.date === second.date && first.generation === second.generation;
}

/**
 * Lists all of `copies`, which are newest first, except the last copy of each of the latest three
 * days and the latest complete copy.
 */
export function listExpiredCopies(copies: readonly SafetyCopy[]): SafetyCopy[] {
  const dailyCopies = copies.filter(
    (copy) => copies.find((other) => isSameDayAndGeneration(copy, other)) === copy,
  );
  const keptCopies = [
    ...dailyCopies.slice(0, KEPT_COPY_COUNT),
    copies.find(({ isComplete }) => isComplete),
  ];
  return copies.filter((copy) => !keptCopies.includes(copy));
}
