import { type ReactElement, useEffect, useEffectEvent, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { ListRow } from '@/components/ui/ListRow';
import { useModalState } from '@/components/ui/useModalState';
import { useFeatureAccess } from '@/features/billing/application/useFeatureAccess';
import type { Job } from '@/features/jobs/domain/job.types';
import { getWorkedMinutes } from '@/features/pay/domain/workedTime';
import { describeTipPool } from '@/features/shifts/application/editHistoryText';
import { parseShiftTime } from '@/features/shifts/application/parseShiftForm';
import { useShiftForm, useShiftFormValue } from '@/features/shifts/application/useShiftForm';
import type { TipPool } from '@/features/shifts/domain/shift.types';
import { hasOwnMinutes, setOwnMinutes } from '@/features/shifts/domain/tipPool';
import { useFormatter } from '@/i18n/LocaleProvider';
import { roundMoney } from '@/utils/money';

import { TipPoolModal } from './TipPoolModal';

export function TipPoolRow({ job }: { job: Job }): ReactElement {
  const { t } = useTranslation();
  const formatter = useFormatter();
  const { isAllowed, runWithAccess } = useFeatureAccess('tipPool');
  const { updateValues } = useShiftForm();
  const pool = useShiftFormValue((values) => values.pool);
  const modal = useModalState();
  const shift = useShiftFormValue((values) => ({
    time: parseShiftTime(values),
    missedMealBreak: values.missedMealBreak,
  }));
  const workedMinutes = getWorkedMinutes(job, shift);

  function updatePool(newPool: TipPool | null): void {
    updateValues({
      pool: newPool && { ...newPool, shareCents: roundMoney(newPool.shareCents, job.currency) },
    });
  }

  // Hours that came from the shift follow it. Those that the user typed stay.
  const [followsShift, setFollowsShift] = useState(() => hasOwnMinutes(pool, workedMinutes));
  const updateOwnHours = useEffectEvent(() => {
    if (pool && followsShift && !hasOwnMinutes(pool, workedMinutes))
      updatePool(setOwnMinutes(pool, workedMinutes));
  });
  useEffect(() => updateOwnHours(), [workedMinutes]);

  function confirmPool(confirmedPool: TipPool | null): void {
    updatePool(confirmedPool);
    setFollowsShift(hasOwnMinutes(confirmedPool, workedMinutes));
    modal.close();
  }

  return (
    <>
      <ListRow
        icon="people-outline"
        title={t('editor.pool.title')}
        detail={pool ? describeTipPool(pool, { t, formatter, currency: job.currency }) : undefined}
        isLocked={!isAllowed}
        onPress={() => runWithAccess(modal.open)}
      />
      {modal.isOpen && (
        <TipPoolModal
          job={job}
          pool={pool}
          workedMinutes={workedMinutes}
          onConfirm={confirmPool}
          onClose={modal.close}
        />
      )}
    </>
  );
}
