import type { ReactElement } from 'react';
import { useForm, useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { FormMoneyField, FormTextField } from '@/components/forms/FormFields';
import { FormSheet } from '@/components/forms/FormSheet';
import { Button } from '@/components/ui/Button';
import { Columns } from '@/components/ui/Columns';
import { SegmentedControl } from '@/components/ui/SegmentedControl';
import { SwitchRow } from '@/components/ui/SwitchRow';
import { ValueRow } from '@/components/ui/ValueRow';
import { zodResolver } from '@/core/zodResolver';
import { type Job, type PoolMethod, poolMethodSchema } from '@/features/jobs/domain/job.types';
import {
  createTipPoolFormValues,
  tipPoolFormSchema,
  type TipPoolFormValues,
  toTipPoolFormValues,
} from '@/features/shifts/application/tipPoolForm';
import type { TipPool } from '@/features/shifts/domain/shift.types';
import { useFormatter } from '@/i18n/LocaleProvider';

interface TipPoolModalProps {
  job: Job;
  pool: TipPool | null;
  workedMinutes: number;
  /** Receives null when the user removes the pool. */
  onConfirm: (pool: TipPool | null) => void;
  onClose: () => void;
}

export function TipPoolModal({
  job,
  pool,
  workedMinutes,
  onConfirm,
  onClose,
}: TipPoolModalProps): ReactElement {
  const { t } = useTranslation();
  const formatter = useFormatter();
  const workedHours = formatter.formatHoursInput(workedMinutes);
  const { control, formState, handleSubmit, setValue, clearErrors } = useForm<
    TipPoolFormValues,
    unknown,
    TipPool
  >({
    defaultValues: pool
      ? toTipPoolFormValues(pool, formatter)
      : createTipPoolFormValues(job.poolMethod ?? 'hours', workedHours),
    resolver: zodResolver(tipPoolFormSchema),
  });
  const [method, includesOwnTips] = useWatch({ control, name: ['method', 'includesOwnTips'] });
  const shareCents = tipPoolFormSchema.safeParse(useWatch({ control })).data?.shareCents;

  function selectMethod(selectedMethod: PoolMethod): void {
    if (selectedMethod === method) return;
    const { ownUnits, teamUnits } = createTipPoolFormValues(selectedMethod, workedHours);
    setValue('ownUnits', ownUnits);
    setValue('teamUnits', teamUnits);
    setValue('method', selectedMethod, { shouldDirty: true });
    clearErrors();
  }

  return (
    <FormSheet
      title={t('editor.pool.title')}
      hasChanges={formState.isDirty}
      onClose={onClose}
      footer={
        <>
          <View aria-live="polite">
            <ValueRow
              size="large"
              label={t('editor.pool.share')}
              value={
                shareCents === undefined ? '–' : formatter.formatMoney(shareCents, job.currency)
              }
            />
          </View>
          <Button
            label={t('common.done')}
            onPress={handleSubmit((validPool) => onConfirm(validPool))}
          />
        </>
      }
    >
      <SegmentedControl
        label={t('editor.pool.methodLabel')}
        options={poolMethodSchema.options.map((value) => ({
          value,
          label: t(`editor.pool.${value}.method`),
        }))}
        value={method}
        onChange={selectMethod}
      />
      <FormMoneyField
        control={control}
        name="total"
        label={t('editor.pool.total')}
        currency={job.currency}
      />
      <Columns>
        {(['ownUnits', 'teamUnits'] as const).map((name) => (
          <FormTextField
            key={name}
            control={control}
            name={name}
            label={t(`editor.pool.${method}.${name}`)}
            hint={name === 'teamUnits' ? t('editor.pool.teamHint') : undefined}
            keyboardType={method === 'hours' ? 'numbers-and-punctuation' : 'decimal-pad'}
            selectTextOnFocus
          />
        ))}
      </Columns>
      <SwitchRow
        title={t('editor.pool.includesOwnTips')}
        detail={t(
          includesOwnTips ? 'editor.pool.shareReplacesTips' : 'editor.pool.shareAddsToTips',
        )}
        value={includesOwnTips}
        onChange={(value) => setValue('includesOwnTips', value, { shouldDirty: true })}
      />
      {pool && (
        <Button
          variant="dangerText"
          label={t('editor.pool.remove')}
          onPress={() => onConfirm(null)}
        />
      )}
    </FormSheet>
  );
}
