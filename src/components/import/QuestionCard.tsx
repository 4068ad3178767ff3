import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { SelectField } from '@/components/forms/SelectField';
import { AppText } from '@/components/ui/AppText';
import { Card } from '@/components/ui/Card';
import type { ChoiceProps } from '@/components/ui/choice.types';
import { ChoiceSheet } from '@/components/ui/ChoiceSheet';
import { RadioGroup } from '@/components/ui/RadioGroup';
import { useModalState } from '@/components/ui/useModalState';
import { SPACING } from '@/theme/metrics';

/** More options than this open in a sheet. */
const MAX_INLINE_OPTION_COUNT = 6;

export function QuestionCard<Value>({
  detail,
  ...choiceProps
}: ChoiceProps<Value> & { detail?: string }): ReactElement {
  const { t } = useTranslation();
  const sheetModal = useModalState();
  const { label, options, value } = choiceProps;
  return (
    <Card>
      <AppText role="heading" variant="value">
        {label}
      </AppText>
      <AppText variant="detail" color="textMuted">
        {detail ?? t('importer.questions.wholeFile')}
      </AppText>
      {options.length <= MAX_INLINE_OPTION_COUNT ? (
        <RadioGroup {...choiceProps} gap={SPACING.small} />
      ) : (
        <SelectField
          label={t('importer.questions.answer')}
          valueText={
            options.find((option) => option.value === value)?.label ??
            t('importer.questions.choose')
          }
          onPress={sheetModal.open}
        />
      )}
      {sheetModal.isOpen && <ChoiceSheet {...choiceProps} onClose={sheetModal.close} />}
    </Card>
  );
}
