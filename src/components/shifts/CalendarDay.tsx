import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { AppText } from '@/components/ui/AppText';
import { Touchable } from '@/components/ui/Touchable';
import type { DayTotals } from '@/features/shiftList/application/calendarQueries';
import { useLocale } from '@/i18n/LocaleProvider';
import { formatShortMoney } from '@/i18n/shortMoney';
import { applyOpacity } from '@/theme/colors';
import { useTheme } from '@/theme/ThemeProvider';
import { type CalendarDate, getDayOfMonth } from '@/utils/calendarDate';

import { useTotalsText } from './useTotalsText';

/** Seven columns leave no room for larger text. The rows below the calendar scale fully. */
export const CALENDAR_MAX_FONT_SCALE = 1.3;

const MIN_OPACITY = 0.08;
/** The strongest shades on which `textPrimary` keeps a contrast of 4.5:1. */
const MAX_OPACITIES = { light: 0.8, dark: 0.6 };

/** Squaring spreads out the shades, because most days make over half of the best one. */
function calculateOpacity({ intensity }: DayTotals, scheme: keyof typeof MAX_OPACITIES): number {
  return MIN_OPACITY + (MAX_OPACITIES[scheme] - MIN_OPACITY) * intensity ** 2;
}

interface CalendarDayProps {
  date: CalendarDate;
  today: CalendarDate;
  /** Undefined for a day with no entry. */
  totals: DayTotals | undefined;
  showsCurrency: boolean;
  isSelected: boolean;
  onPress: () => void;
}

export function CalendarDay({
  date,
  today,
  totals,
  showsCurrency,
  isSelected,
  onPress,
}: CalendarDayProps): ReactElement {
  const { t } = useTranslation();
  const { colors, scheme } = useTheme();
  const locale = useLocale();
  const totalsText = useTotalsText(totals);
  const dateText = locale.formatter.formatDate(date, 'longWeekdayMonthDay');
  const amountLines = totals?.amounts.flatMap(({ cents, currency }) => {
    const amount = formatShortMoney(locale, cents, currency);
    return showsCurrency ? [amount, currency] : [amount];
  });

  return (
    <Touchable
      label={`${dateText}, ${totalsText ?? t('common.addShift')}`}
      aria-selected={isSelected}
      disabled={!totals && date > today}
      onPress={onPress}
      style={[
        styles.day,
        totals && {
          backgroundColor: applyOpacity(colors.accent, calculateOpacity(totals, scheme)),
        },
        date === today && { boxShadow: `inset 0 0 0 1.5px ${colors.accent}` },
        isSelected && { boxShadow: `inset 0 0 0 2px ${colors.textPrimary}` },
      ]}
    >
      <AppText variant="detail" maxFontSizeMultiplier={CALENDAR_MAX_FONT_SCALE}>
        {getDayOfMonth(date)}
      </AppText>
      {amountLines?.map((line, index) => (
        <AppText
          key={index}
          variant="caption"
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
