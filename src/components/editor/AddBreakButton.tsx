import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '@/components/ui/Button';
import { useModalState } from '@/components/ui/useModalState';

import { BreakModal } from './BreakModal';
import type { ClockTimeProps } from './PunchFields';

export function AddBreakButton(props: ClockTimeProps): ReactElement {
  const { t } = useTranslation();
  const modal = useModalState();

  return (
    <>
      <Button variant="text" icon="add" label={t('editor.break.add')} onPress={modal.open} />
      {modal.isOpen && <BreakModal {...props} onClose={modal.close} />}
    </>
  );
}
