import { logError } from '@/core/errorLog';
import { showToast } from '@/core/toast';
import { calculateRealHourlyCents, calculateTotalCents } from '@/features/pay/domain/earnings';
import { getShiftResult, type ShiftResult } from '@/features/stats/application/shiftResult';
import { useLocale } from '@/i18n/LocaleProvider';
import { useServices } from '@/services/ServicesContext';

/** Returns a function that tells the user what a saved shift made. */
export function useSavedShiftToast(): (shiftId: string) => void {
  const { t, formatter } = useLocale();
  const { database } = useServices();

  function showResult({ date, currency, earnings, percentAboveMedian }: ShiftResult): void {
    const amount = formatter.formatMoney(calculateTotalCents(earnings), currency);
    const hourlyCents = calculateRealHourlyCents(earnings);
    const message =
      hourlyCents === undefined
        ? t('shifts.saved.total', { amount })
        : t('shifts.saved.totalAndRate', {
            amount,
            rate: formatter.formatHourlyRate(hourlyCents, currency),
          });
    const detail =
      percentAboveMedian === undefined
        ? undefined
        : t('shifts.saved.aboveUsual', {
            percent: formatter.formatPercent(percentAboveMedian),
            weekday: formatter.formatDate(date, 'longWeekday'),
          });
    showToast('success', message, detail);
  }

  return (shiftId) => {
    database
      .runQuery((records) => getShiftResult(records, shiftId))
      .then(showResult, (error: unknown) => logError('getShiftResult', error));
  };
}
