import type { ImportLayout, Settings } from '@/features/settings/domain/settings.types';

import { truncateCell } from './cellText';
import { IMPORT_FIELDS } from './importFields';
import type { ColumnChoices } from './importQuestions';

const MAX_LAYOUT_COUNT = 10;

function toHeadersKey(headers: readonly string[]): string {
  return headers.map(truncateCell).join('\t');
}

/** Returns the column choices of the latest import that had `headers`. */
export function findSavedChoices(
  layouts: readonly ImportLayout[],
  headers: readonly string[],
): ColumnChoices | undefined {
  const layout = layouts.find(({ headersKey }) => headersKey === toHeadersKey(headers));
  if (!layout) return undefined;
  const mapping = layout.fields.map((name) => IMPORT_FIELDS.find((field) => field === name));
  return { ...layout.answers, mapping };
}

/** Returns `settings` with `choices` as the first layout. A file with no headers gets none. */
export function addLayout(
  settings: Settings,
  headers: readonly string[],
  choices: ColumnChoices,
): Settings {
  if (!headers.some(Boolean)) return settings;
  const { mapping, hasNoHours, isHoursUnitConfirmed, isTipTotalConfirmed, isHoursTotalConfirmed } =
    choices;
  const layout: ImportLayout = {
    headersKey: toHeadersKey(headers),
    fields: mapping.map((field) => field ?? null),
    answers: { hasNoHours, isHoursUnitConfirmed, isTipTotalConfirmed, isHoursTotalConfirmed },
  };
  const otherLayouts = (settings.importLayouts ?? []).filter(
    ({ headersKey }) => headersKey !== layout.headersKey,
  );
  return { ...settings, importLayouts: [layout, ...otherLayouts].slice(0, MAX_LAYOUT_COUNT) };
}
