import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { DateField } from '@/components/forms/DateTimeFields';
import { ChipGroup } from '@/components/ui/ChipGroup';
import type { RangeChoice } from '@/features/reports/application/useRangeChoice';

/** Picking a date beyond the other end moves that end too, so the range is never reversed. */
export function RangePicker({ choice }: { choice: RangeChoice }): ReactElement {
  const { t } = useTranslation();
  const { start, end } = choice.range;
  return (
    <>
      <ChipGroup
        label={t('documents.dates')}
        options={choice.names.map((name) => ({ value: name, label: t(`reports.ranges.${name}`) }))}
        value={choice.name}
        onChange={choice.selectName}
      />
      {choice.name === 'custom' && (
        <>
          <DateField
            label={t('reports.firstDay')}
            value={start}
            onChange={(date) =>
              choice.setCustomRange({ start: date, end: date > end ? date : end })
            }
          />
          <DateField
            label={t('reports.lastDay')}
            value={end}
            onChange={(date) =>
              choice.setCustomRange({ start: date < start ? date : start, end: date })
            }
          />
        </>
      )}
    </>
  );
}
