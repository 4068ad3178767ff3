import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Notice } from '@/components/ui/Notice';
import { useModalState } from '@/components/ui/useModalState';

import { MinimumWageModal, type MinimumWageProps } from './MinimumWageModal';

/** Asks for the minimum wage of a period for which the rule set has no figure of its own. */
export function MinimumWageNotice(props: MinimumWageProps): ReactElement {
  const { t } = useTranslation();
  const modal = useModalState();
  return (
    <>
      <Notice
        tone="accent"
        title={t('pay.minimum.title')}
        message={t(`pay.minimum.${props.status}`)}
        actions={[{ label: t('pay.minimum.enter'), onPress: modal.open }]}
      />
      {modal.isOpen && <MinimumWageModal {...props} onClose={modal.close} />}
    </>
  );
}
