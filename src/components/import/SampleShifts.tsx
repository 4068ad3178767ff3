import { memo, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { SectionLabel } from '@/components/ui/SectionLabel';
import type { ImportPlan, NewRow } from '@/features/import/domain/planImport';

import { PreviewShiftRow } from './PreviewShiftRow';

const FIRST_SHIFT_COUNT = 3;

/** Shows the first new shifts and the longest, in which a misread file is easiest to notice. */
export const SampleShifts = memo(function SampleShifts({
  plan: { newRows, shiftsByMonth },
}: {
  plan: ImportPlan;
}): ReactElement | null {
  const { t } = useTranslation();
  if (newRows.length === 0) return null;
  const firstRows = newRows.slice(0, FIRST_SHIFT_COUNT);
  const longestRow = newRows.reduce((longest, row) =>
    row.workedMinutes > longest.workedMinutes ? row : longest,
  );

  function renderRow(row: NewRow): ReactElement {
    return (
      <PreviewShiftRow
        key={row.shift.id}
        row={row}
        shift={row.shift}
        shiftsByMonth={shiftsByMonth}
      />
    );
  }

  return (
    <>
      <SectionLabel title={t('importer.summary.firstShifts')} />
      {firstRows.map(renderRow)}
      {!firstRows.includes(longestRow) && (
        <>
          <SectionLabel title={t('importer.summary.longestShift')} />
          {renderRow(longestRow)}
        </>
      )}
    </>
  );
});
