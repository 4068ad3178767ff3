import { type PropsWithChildren, type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { DateField } from '@/components/forms/DateTimeFields';
import { AppText } from '@/components/ui/AppText';
import { BottomSheet } from '@/components/ui/BottomSheet';
import { Button } from '@/components/ui/Button';
import { RadioRow } from '@/components/ui/RadioRow';
import { useToday } from '@/core/useClockValue';
import { useJobValue } from '@/features/jobs/application/useJobForm';
import type { RateChangePrompt } from '@/features/jobs/application/useJobSave';
import type { RateChange } from '@/features/jobs/domain/jobDraft';
import { getPaidRateCents } from '@/features/pay/domain/rates';
import { useFormatter } from '@/i18n/LocaleProvider';

/** `children` is for a modal that opens above this one. */
export function RateChangeModal({
  changes,
  onAnswer,
  onClose,
  children,
}: PropsWithChildren<RateChangePrompt>): ReactElement {
  const { t } = useTranslation();
  const { formatHourlyRate } = useFormatter();
  const currency = useJobValue('currency');
  const [effectiveFrom, setEffectiveFrom] = useState(useToday());
  const [isCorrection, setIsCorrection] = useState(false);

  function describeChange({ role, oldRate, newRate }: RateChange): string {
    const oldText = formatHourlyRate(getPaidRateCents(oldRate), currency);
    const newText = formatHourlyRate(getPaidRateCents(newRate), currency);
    const changeText =
      oldText === newText
        ? t('jobs.rateChange.minimumChanged')
        : t('jobs.rateChange.rateChanged', { oldText, newText });
    return role ? `${role} · ${changeText}` : changeText;
  }

  return (
    <BottomSheet
      title={t('jobs.rateChange.title')}
      onClose={onClose}
      footer={
        <Button
          label={t('common.continue')}
          onPress={() => onAnswer(isCorrection ? undefined : effectiveFrom)}
        />
      }
    >
      <AppText color="textMuted">{changes.map(describeChange).join('\n')}</AppText>
      <RadioRow
        title={t('jobs.rateChange.dated')}
        detail={t('jobs.rateChange.datedDetail')}
        isSelected={!isCorrection}
        onPress={() => setIsCorrection(false)}
      />
      <RadioRow
        title={t('jobs.rateChange.correction')}
        detail={t('jobs.rateChange.correctionDetail')}
        isSelected={isCorrection}
        onPress={() => setIsCorrection(true)}
      />
      {!isCorrection && (
        <DateField
          label={t('jobs.rateChange.firstDay')}
          value={effectiveFrom}
          onChange={setEffectiveFrom}
        />
      )}
      {children}
    </BottomSheet>
  );
}
