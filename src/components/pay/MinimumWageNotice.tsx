import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { Notice } from '@/components/ui/Notice';

import { MinimumWageModal, type MinimumWageProps } from './MinimumWageModal';

/** Asks for the minimum wage of a period for which the rule set has no figure of its own. */
export function MinimumWageNotice(props: MinimumWageProps): ReactElement {
  const { t } = useTranslation();
  const [isOpen, setIsOpen] = useState(false);
  return (
    <>
      <Notice
        tone="accent"
        title={t('pay.minimum.title')}
        message={t(`pay.minimum.${props.status}`)}
        actions={[{ label: t('pay.minimum.enter'), onPress: () => setIsOpen(true) }]}
      />
      {isOpen && <MinimumWageModal {...props} onClose={() => setIsOpen(false)} />}
    </>
  );
}
