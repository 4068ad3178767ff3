import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { AppText } from '@/components/ui/AppText';
import { Card } from '@/components/ui/Card';
import type { ChoiceProps } from '@/components/ui/choice.types';
import { RadioGroup } from '@/components/ui/RadioGroup';
import { SPACING } from '@/theme/metrics';

export function QuestionCard<Value>({
  detail,
  ...choiceProps
}: ChoiceProps<Value> & { detail?: string }): ReactElement {
  const { t } = useTranslation();
  return (
    <Card>
      <AppText role="heading" variant="value">
        {choiceProps.label}
      </AppText>
      <AppText variant="detail" color="textMuted">
        {detail ?? t('importer.questions.wholeFile')}
      </AppText>
      <RadioGroup {...choiceProps} gap={SPACING.small} />
    </Card>
  );
}
