import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { AppText } from '@/components/ui/AppText';
import { Touchable } from '@/components/ui/Touchable';
import type { CurrencyAmount } from '@/features/shifts/domain/netTips';
import { useLocale } from '@/i18n/LocaleProvider';
import { formatShortMoney } from '@/i18n/shortMoney';
import { useTheme } from '@/theme/ThemeProvider';
import { type CalendarDate, getDayOfMonth } from '@/utils/calendarDate';

import { useTipsSummary } from './useTipsSummary';

/** Seven columns leave no room for larger text. The rows below the calendar scale fully. */
export const CALENDAR_MAX_FONT_SCALE = 1.3;

interface CalendarDayProps {
  date: CalendarDate;
  today: CalendarDate;
  shiftCount: number;
  netTips: readonly CurrencyAmount[];
  showsCurrency: boolean;
  isSelected: boolean;
  onPress: () => void;
}

export function CalendarDay({
  date,
  today,
  shiftCount,
  netTips,
  showsCurrency,
  isSelected,
  onPress,
}: CalendarDayProps): ReactElement {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const locale = useLocale();
  const tipsSummary = useTipsSummary(shiftCount, netTips);
  const hasShifts = shiftCount > 0;
  const dateText = locale.formatter.formatDate(date, 'longWeekdayMonthDay');
  const amountLines = netTips.flatMap(({ cents, currency }) => {
    const amount = formatShortMoney(locale, cents, currency);
    return showsCurrency ? [amount, currency] : [amount];
  });

  return (
    <Touchable
      label={`${dateText}, ${hasShifts ? tipsSummary : t('common.addShift')}`}
      aria-selected={isSelected}
      disabled={!hasShifts && date > today}
      onPress={onPress}
      style={[
        styles.day,
        hasShifts && { backgroundColor: isSelected ? colors.accent : colors.accentTint },
        date === today && { boxShadow: `inset 0 0 0 1.5px ${colors.accent}` },
      ]}
    >
      <AppText
        variant="detail"
        color={isSelected ? 'onAccent' : 'textPrimary'}
        maxFontSizeMultiplier={CALENDAR_MAX_FONT_SCALE}
      >
        {getDayOfMonth(date)}
      </AppText>
      {amountLines.map((line, index) => (
        <AppText
          key={index}
          variant="caption"
          color={isSelected ? 'onAccent' : 'accentText'}
          numberOfLines={1}
          adjustsFontSizeToFit
          maxFontSizeMultiplier={CALENDAR_MAX_FONT_SCALE}
          style={styles.amount}
        >
          {line}
        </AppText>
      ))}
    </Touchable>
  );
}

const styles = StyleSheet.create({
  day: { flex: 1, minHeight: 46, alignItems: 'center', paddingVertical: 5, borderRadius: 10 },
  amount: { letterSpacing: -0.4 },
});
