import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { DateField } from '@/components/forms/DateTimeFields';
import { ChipGroup } from '@/components/ui/ChipGroup';
import { Row } from '@/components/ui/Row';
import type { RangeChoice } from '@/features/reports/application/useRangeChoice';

interface RangePickerProps {
  choice: RangeChoice;
  /** A filter chip to show above the ranges. */
  children?: ReactNode;
}

/** Picking a date beyond the other end moves that end too, so the range is never reversed. */
export function RangePicker({ choice, children }: RangePickerProps): ReactElement {
  const { t } = useTranslation();
  const { start, end } = choice.range;
  return (
    <>
      {children ? <Row>{children}</Row> : null}
      <ChipGroup
        label={t('pdf.dates')}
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
