import { type PropsWithChildren, type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { DateField } from '@/components/forms/DateTimeFields';
import { AppText } from '@/components/ui/AppText';
import { BottomSheet } from '@/components/ui/BottomSheet';
import { Button } from '@/components/ui/Button';
import { RadioGroup } from '@/components/ui/RadioGroup';
import { describeSetting, getSettingLabel } from '@/features/jobForm/application/settingText';
import { useJobValue } from '@/features/jobForm/application/useJobForm';
import type { PayChangePrompt, SettingChange } from '@/features/jobForm/application/useJobSave';
import type { RateChange } from '@/features/jobForm/domain/jobDraft';
import { getPaidRateCents } from '@/features/jobs/domain/rates';
import { useFormatter } from '@/i18n/LocaleProvider';
import { useToday } from '@/services/useClockValue';

function RateChangeText({ role, oldRate, newRate }: RateChange): ReactElement {
  const { t } = useTranslation();
  const { formatHourlyRate } = useFormatter();
  const currency = useJobValue('currency');
  const oldText = formatHourlyRate(getPaidRateCents(oldRate), currency);
  const newText = formatHourlyRate(getPaidRateCents(newRate), currency);

  return (
    <View accessible>
      <AppText variant="bodyStrong">{role ?? t('jobs.rate.hourly')}</AppText>
      <AppText color="textMuted">
        {oldText === newText
          ? t('jobs.payChange.minimumChanged')
          : t('jobs.payChange.rateChanged', { oldText, newText })}
      </AppText>
    </View>
  );
}

function SettingChangeText({ name, oldSettings, newSettings }: SettingChange): ReactElement {
  const { t } = useTranslation();
  const formatter = useFormatter();
  const context = { t, formatter, currency: useJobValue('currency'), date: useToday() };

  return (
    <View accessible>
      <AppText variant="bodyStrong">{getSettingLabel(name, t)}</AppText>
      <AppText color="textMuted">
        {t('jobs.payChange.settingChanged', {
          oldText: describeSetting(name, oldSettings, context) ?? t('jobs.no'),
          newText: describeSetting(name, newSettings, context) ?? t('jobs.no'),
        })}
      </AppText>
    </View>
  );
}

/** `children` is for a modal that opens above this one. */
export function PayChangeModal({
  rateChanges,
  settingChanges,
  onAnswer,
  onClose,
  children,
}: PropsWithChildren<PayChangePrompt>): ReactElement {
  const { t } = useTranslation();
  const [effectiveFrom, setEffectiveFrom] = useState(useToday());
  const subject = rateChanges.length > 0 ? 'rate' : 'setting';
  // A new rate is usually a raise. A new setting is as often one that was never entered.
  const [answer, setAnswer] = useState<'dated' | 'correction' | undefined>(
    subject === 'rate' ? 'dated' : undefined,
  );

  return (
    <BottomSheet
      title={t('jobs.payChange.title')}
      onClose={onClose}
      footer={
        <Button
          label={t('common.continue')}
          disabled={!answer}
          onPress={() => onAnswer(answer === 'dated' ? effectiveFrom : undefined)}
        />
      }
    >
      {rateChanges.map((change) => (
        <RateChangeText key={change.role ?? ''} {...change} />
      ))}
      {settingChanges.map((change) => (
        <SettingChangeText key={change.name} {...change} />
      ))}
      <RadioGroup<typeof answer>
        label={t('jobs.payChange.title')}
        options={[
          {
            value: 'dated',
            label: t('jobs.payChange.dated'),
            detail: t('jobs.payChange.datedDetail'),
          },
          {
            value: 'correction',
            label: t(`jobs.payChange.corrections.${subject}.title`),
            detail: t(`jobs.payChange.corrections.${subject}.detail`),
          },
        ]}
        value={answer}
        onChange={setAnswer}
      />
      {answer === 'dated' && (
        <DateField
          label={t('jobs.payChange.firstDay')}
          value={effectiveFrom}
          onChange={setEffectiveFrom}
        />
      )}
      {children}
    </BottomSheet>
  );
}
