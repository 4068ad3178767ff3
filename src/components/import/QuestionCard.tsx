import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { AppText } from '@/components/ui/AppText';
import { Card } from '@/components/ui/Card';
import type { ChoiceProps } from '@/components/ui/choice.types';
import { RadioRow } from '@/components/ui/RadioRow';

export function QuestionCard<Value>({
  label,
  detail,
  options,
  value,
  onChange,
}: ChoiceProps<Value> & { detail?: string }): ReactElement {
  const { t } = useTranslation();
  return (
    <Card role="radiogroup" aria-label={label}>
      <AppText role="heading" variant="value">
        {label}
      </AppText>
      <AppText variant="detail" color="textMuted">
        {detail ?? t('importer.questions.wholeFile')}
      </AppText>
      {options.map((option) => (
        <RadioRow
          key={String(option.value)}
          title={option.label}
          isSelected={option.value === value}
          onPress={() => onChange(option.value)}
        />
      ))}
    </Card>
  );
}
