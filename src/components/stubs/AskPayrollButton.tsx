import type { ReactElement } from 'react';

import { Button } from '@/components/ui/Button';
import { useSave } from '@/core/useSave';
import { createPayrollMessage } from '@/features/stubs/application/comparisonText';
import type { StubAnalysis } from '@/features/stubs/application/stubCauses';
import { useLocale } from '@/i18n/LocaleProvider';
import { useServices } from '@/services/ServicesContext';

interface AskPayrollButtonProps {
  analysis: StubAnalysis;
  currency: string;
}

export function AskPayrollButton({ analysis, currency }: AskPayrollButtonProps): ReactElement {
  const locale = useLocale();
  const { shareText, systemUi } = useServices();
  const { runSave } = useSave('stubs.message.failed');

  function shareMessage(): void {
    const message = createPayrollMessage(analysis, { ...locale, currency });
    void runSave(() => systemUi.track(() => shareText(message)));
  }

  return (
    <Button icon="chatbubble-outline" label={locale.t('stubs.askPayroll')} onPress={shareMessage} />
  );
}
