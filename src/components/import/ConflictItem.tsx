import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/ui/AppText';
import { Card } from '@/components/ui/Card';
import { ChipGroup } from '@/components/ui/ChipGroup';
import { describeDifferences } from '@/features/import/application/conflictText';
import type { Conflict, ConflictAction } from '@/features/import/domain/compareRows';
import type { Refusal } from '@/features/import/domain/planImport';
import { useFormatter } from '@/i18n/LocaleProvider';
import { useRecords } from '@/services/useRecords';
import { useIsLargeText } from '@/theme/fontScale';
import { SPACING } from '@/theme/metrics';
import { joinParts } from '@/utils/text';

interface ConflictItemProps {
  conflict: Conflict;
  action: ConflictAction;
  refusal: Refusal | undefined;
  onChange: (action: ConflictAction) => void;
}

/** Shows a stored shift beside the file's row, in the columns that differ. Large text stacks them. */
export function ConflictItem({
  conflict,
  action,
  refusal,
  onChange,
}: ConflictItemProps): ReactElement {
  const { t } = useTranslation();
  const formatter = useFormatter();
  const jobs = useRecords((records) => records.jobs);
  const date = formatter.formatDate(conflict.shift.date, 'weekdayMonthDayYear');
  const storedLabel = t('importer.conflicts.stored');
  const fileLabel = t('importer.conflicts.file');
  const lineLabel = t('importer.line', { lineNumber: conflict.row.lineNumber });
  const isStacked = useIsLargeText();
  const cellStyle = !isStacked && styles.cell;
  const headings = isStacked ? [lineLabel] : [lineLabel, storedLabel, fileLabel];

  return (
    <Card>
      <AppText role="heading" variant="bodyStrong">
        {joinParts([date, jobs.length > 1 && conflict.row.job.name])}
      </AppText>
      <View style={styles.tableRow}>
        {headings.map((heading) => (
          <AppText key={heading} variant="detail" color="textMuted" style={styles.cell}>
            {heading}
          </AppText>
        ))}
      </View>
      {describeDifferences(conflict, jobs, { t, formatter }).map(
        ({ label, storedText, fileText }) => (
          <View
            key={label}
            accessible
            aria-label={`${label}, ${storedLabel} ${storedText}, ${fileLabel} ${fileText}`}
            style={!isStacked && styles.tableRow}
          >
            <AppText variant="detail" style={cellStyle}>
              {label}
            </AppText>
            <AppText variant="detailStrong" style={cellStyle}>
              {joinParts([isStacked && storedLabel, storedText])}
            </AppText>
            <AppText variant="detailStrong" color="accentText" style={cellStyle}>
              {joinParts([isStacked && fileLabel, fileText])}
            </AppText>
          </View>
        ),
      )}
      <ChipGroup
        label={date}
        options={conflict.actions.map((value) => ({
          value,
          label: t(`importer.conflicts.actions.${value}`),
        }))}
        value={action}
        onChange={onChange}
      />
      {refusal && (
        <AppText role="alert" variant="detail" color="negative">
          {t('importer.conflicts.refused', {
            reason:
              refusal === 'lockedJob'
                ? t('importer.skipReasons.lockedJob')
                : t(`importer.rowErrors.${refusal}`, { text: '' }),
          })}
        </AppText>
      )}
    </Card>
  );
}

const styles = StyleSheet.create({
  tableRow: { flexDirection: 'row', gap: SPACING.small },
  cell: { flex: 1 },
});
