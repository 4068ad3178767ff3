import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { DateField } from '@/components/forms/DateTimeFields';
import { Row } from '@/components/ui/Row';
import { SelectChip } from '@/components/ui/SelectChip';
import { StyleSheet } from 'react-native';
import type { RangeChoice } from '@/features/reports/application/useRangeChoice';

interface RangePickerProps {
  choice: RangeChoice;
  /** Other filter chips for the same row. */
  children?: ReactNode;
}

/** Picking a date beyond the other end moves that end too, so the range is never reversed. */
export function RangePicker({ choice, children }: RangePickerProps): ReactElement {
  const { t } = useTranslation();
  const { start, end } = choice.range;
  return (
    <>
      <Row wrap style={styles.filters}>
        <SelectChip
          icon="calendar-outline"
          label={t('documents.dates')}
          options={choice.names.map((name) => ({
            value: name,
            label: t(`reports.ranges.${name}`),
          }))}
          value={choice.name}
          onChange={choice.selectName}
        />
        {children}
      </Row>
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

const styles = StyleSheet.create({ filters: { rowGap: 0 } });
