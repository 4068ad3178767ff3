import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '@/components/ui/Button';
import { TaskProgress } from '@/components/ui/TaskProgress';
import { showToast } from '@/core/toast';
import { useSave } from '@/core/useSave';
import {
  commitImport,
  type ImportRequest,
  saveLayout,
} from '@/features/import/application/importActions';
import { useServices } from '@/services/ServicesContext';
import { joinParts } from '@/utils/text';

interface ImportFooterProps {
  /** Undefined while a question is open. */
  request: ImportRequest | undefined;
  /** Undefined once `request` is up to date. */
  progress: number | undefined;
  onClose: () => void;
}

export function ImportFooter({ request, progress, onClose }: ImportFooterProps): ReactElement {
  const { t } = useTranslation();
  const services = useServices();
  const { runSave, isSaving } = useSave();
  const newCount = request?.plan.newRows.length ?? 0;
  const changedCount = request?.plan.replacements.length ?? 0;
  const hasChanges = newCount + changedCount > 0;

  function getLabel(): string {
    if (!request) return t('importer.title');
    if (!hasChanges) return t('common.done');
    if (changedCount === 0) return t('importer.confirm', { count: newCount });
    if (newCount === 0) return t('importer.update', { count: changedCount });
    return t('importer.importAndUpdate', { newCount, changedCount });
  }

  async function saveImport(): Promise<void> {
    if (!request) return;
    if (!hasChanges) {
      await saveLayout(services.database, request.headers, request.choices);
    } else if (await commitImport(services, request)) {
      services.playSuccessHaptic();
      const message = joinParts([
        newCount > 0 && t('importer.imported', { count: newCount }),
        changedCount > 0 && t('importer.updated', { count: changedCount }),
      ]);
      showToast('success', message);
    } else {
      showToast('error', t('importer.outdated'));
      return;
    }
    onClose();
  }

  if (progress !== undefined) {
    return <TaskProgress label={t('importer.checking')} fraction={progress} onCancel={onClose} />;
  }
  return (
    <>
      <Button
        label={getLabel()}
        disabled={!request}
        isLoading={isSaving}
        onPress={() => runSave(saveImport)}
      />
      <Button variant="text" label={t('common.cancel')} disabled={isSaving} onPress={onClose} />
    </>
  );
}
