import { useNavigation } from '@react-navigation/native';
import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { AppText } from '@/components/ui/AppText';
import { Button } from '@/components/ui/Button';
import { ListRow } from '@/components/ui/ListRow';
import { listChanges } from '@/features/jobForm/domain/historyEdits';
import { getRowKey, type HistoryRow } from '@/features/jobForm/domain/jobHistory';
import type { Job } from '@/features/jobs/domain/job.types';

import { ChangeModal } from './ChangeModal';
import { useRowText } from './useRowText';

export function ChangeList({ job }: { job: Job }): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const describeRow = useRowText(job);
  const [selectedKey, setSelectedKey] = useState<string>();
  const rows = listChanges(job);
  const selectedRow = rows.find((row) => getRowKey(row) === selectedKey);

  function renderRow(row: HistoryRow): ReactElement {
    const key = getRowKey(row);
    const { label, value, start } = describeRow(row);
    return (
      <ListRow
        key={key}
        icon={row.effectiveFrom ? 'calendar-outline' : 'flag-outline'}
        title={label}
        detail={`${value}\n${start}`}
        onPress={() => setSelectedKey(key)}
      />
    );
  }

  return (
    <>
      {rows.map(renderRow)}
      <AppText variant="detail" color="textMuted" align="center">
        {t('jobs.changes.hint')}
      </AppText>
      <Button
        variant="text"
        label={t('jobs.form.edit')}
        onPress={() => navigation.navigate('JobForm', { jobId: job.id })}
      />
      {selectedRow && (
        <ChangeModal job={job} row={selectedRow} onClose={() => setSelectedKey(undefined)} />
      )}
    </>
  );
}
