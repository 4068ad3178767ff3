import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '@/components/ui/Button';
import { useModalState } from '@/components/ui/useModalState';

import { StubFormModal, type StubFormProps } from './StubFormModal';

/** Opens the form for a new stub, or for `stub` when it is given. */
export function StubButton(formProps: StubFormProps): ReactElement {
  const { t } = useTranslation();
  const modal = useModalState();
  return (
    <>
      <Button
        variant={formProps.stub ? 'secondary' : 'primary'}
        icon={formProps.stub ? undefined : 'git-compare-outline'}
        label={t(formProps.stub ? 'stubs.edit' : 'stubs.compare')}
        onPress={modal.open}
      />
      {modal.isOpen && <StubFormModal {...formProps} onClose={modal.close} />}
    </>
  );
}
