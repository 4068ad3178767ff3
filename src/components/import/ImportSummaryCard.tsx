import { memo, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { AppText } from '@/components/ui/AppText';
import { Card } from '@/components/ui/Card';
import { Divider } from '@/components/ui/Divider';
import { SectionLabel } from '@/components/ui/SectionLabel';
import { ValueRow } from '@/components/ui/ValueRow';
import { calculateImportTotals } from '@/features/import/domain/importTotals';
import type { ImportPlan } from '@/features/import/domain/planImport';
import { useFormatter } from '@/i18n/LocaleProvider';

export const ImportSummaryCard = memo(function ImportSummaryCard({
  plan,
}: {
  plan: ImportPlan;
}): ReactElement {
  const { t } = useTranslation();
  const { formatDateRange, formatDuration, formatMoney } = useFormatter();
  const { newRows } = plan;
  const { range, workedMinutes, netTips } = calculateImportTotals(newRows);
  const footnotes = [
    {
      name: 'unknownHours',
      count: newRows.filter((row) => row.values.time.kind === 'unknown').length,
    },
    { name: 'timesInNotes', count: newRows.filter((row) => row.hasTimesInNotes).length },
  ] as const;

  return (
    <Card aria-live="polite">
      {range ? (
        <>
          <SectionLabel title={t('importer.summary.title')} />
          <AppText variant="amount">{t('common.shiftCount', { count: newRows.length })}</AppText>
          <AppText color="textMuted">{formatDateRange(range)}</AppText>
          <Divider />
          <ValueRow
            size="medium"
            label={t('importer.fields.hours')}
            value={formatDuration(workedMinutes)}
          />
          {netTips.map(({ currency, cents }) => (
            <ValueRow
              key={currency}
              size="medium"
              label={t('importer.fields.netTips')}
              value={formatMoney(cents, currency)}
            />
          ))}
        </>
      ) : (
        <AppText variant="value">{t('importer.summary.nothingNew')}</AppText>
      )}
      {footnotes
        .filter(({ count }) => count > 0)
        .map(({ name, count }) => (
          <AppText key={name} variant="detail" color="textMuted">
            {t(`importer.summary.${name}`, { count })}
          </AppText>
        ))}
      {newRows.some((row) => row.values.hasUnsplitTips) && (
        <AppText variant="detail" color="textMuted">
          {t('importer.summary.unsplitTips')}
        </AppText>
      )}
    </Card>
  );
});
