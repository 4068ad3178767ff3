import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { ListRow } from '@/components/ui/ListRow';
import { useModalState } from '@/components/ui/useModalState';
import { useRecords } from '@/services/useRecords';
import { joinParts } from '@/utils/text';

import { WorkerDetailsModal } from './WorkerDetailsModal';

export function WorkerDetailsRow(): ReactElement {
  const { t } = useTranslation();
  const { workerName = '', workerAddress = '' } = useRecords((records) => records.settings);
  const detailsModal = useModalState();
  return (
    <>
      <ListRow
        icon="person-outline"
        title={t('reports.worker.title')}
        detail={joinParts([workerName, workerAddress]) || t('reports.worker.hint')}
        onPress={detailsModal.open}
      />
      {detailsModal.isOpen && (
        <WorkerDetailsModal details={{ workerName, workerAddress }} onClose={detailsModal.close} />
      )}
    </>
  );
}
