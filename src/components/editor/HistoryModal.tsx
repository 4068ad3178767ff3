import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { AppText } from '@/components/ui/AppText';
import { BottomSheet } from '@/components/ui/BottomSheet';
import { Card } from '@/components/ui/Card';
import { SectionLabel } from '@/components/ui/SectionLabel';
import { describeEditEntry } from '@/features/shifts/application/editHistoryText';
import { getHistoryLocalTime, hasCorrections } from '@/features/shifts/domain/editHistory';
import type { EditEntry, Shift } from '@/features/shifts/domain/shift.types';
import { useFormatter } from '@/i18n/LocaleProvider';
import { useServices } from '@/services/ServicesContext';
import { useRecords } from '@/services/useRecords';
import { groupBy } from '@/utils/collections';

function EditRow({
  entry,
  jobId,
  currency,
}: {
  entry: EditEntry;
  jobId: string;
  currency: string;
}): ReactElement {
  const { t } = useTranslation();
  const formatter = useFormatter();
  const jobs = useRecords((records) => records.jobs);
  const { label, oldText, newText } = describeEditEntry(entry, {
    t,
    formatter,
    currency,
    jobs,
    jobId,
  });
  return (
    <View accessible aria-label={t('history.change', { label, oldText, newText })}>
      <AppText variant="detail" color="textMuted">
        {label}
      </AppText>
      <AppText variant="rowTitle">
        {entry.isCorrection ? `${oldText} → ${newText}` : newText}
      </AppText>
    </View>
  );
}

interface HistoryModalProps {
  shift: Shift;
  currency: string;
  onClose: () => void;
}

/** Lists each save with its changes, newest first, and then the shift's creation. */
export function HistoryModal({ shift, currency, onClose }: HistoryModalProps): ReactElement {
  const { t } = useTranslation();
  const { clock } = useServices();
  const { formatDateTime } = useFormatter();
  const saves = [...groupBy(shift.history, ({ editedAtMs }) => editedAtMs)].reverse();

  function formatInstant(instantMs: number): string {
    return formatDateTime(getHistoryLocalTime(shift, instantMs, clock.getTimeZone()));
  }

  return (
    <BottomSheet title={t('history.title')} onClose={onClose}>
      {saves.length === 0 && <AppText color="textMuted">{t('history.noEdits')}</AppText>}
      {saves.map(([editedAtMs, entries]) => (
        <Card key={editedAtMs}>
          <SectionLabel
            title={t(hasCorrections({ history: entries }) ? 'history.edited' : 'history.added')}
            detail={formatInstant(editedAtMs)}
          />
          {entries.map((entry, index) => (
            <EditRow key={index} entry={entry} jobId={shift.jobId} currency={currency} />
          ))}
        </Card>
      ))}
      <Card>
        <SectionLabel
          title={t(shift.importId ? 'history.imported' : 'history.created')}
          detail={formatInstant(shift.createdAtMs)}
        />
        {shift.startedRetroactively && <AppText>{t('history.backdated')}</AppText>}
      </Card>
    </BottomSheet>
  );
}
