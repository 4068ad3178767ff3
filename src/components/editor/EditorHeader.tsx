import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { useOpenPayItemEditor } from '@/components/payItems/useOpenPayItemEditor';
import { AppText } from '@/components/ui/AppText';
import { Chip } from '@/components/ui/Chip';
import { IconButton } from '@/components/ui/IconButton';
import { Row } from '@/components/ui/Row';
import { useModalState } from '@/components/ui/useModalState';
import type { Job } from '@/features/jobs/domain/job.types';
import { getRoleName } from '@/features/jobs/domain/roles';
import { getWorkedMinutes } from '@/features/pay/domain/workedTime';
import { parseShiftTime } from '@/features/shifts/application/parseShiftForm';
import { formatClockTimes } from '@/features/shifts/application/shiftText';
import { useShiftFormValue } from '@/features/shifts/application/useShiftForm';
import { getStartDate } from '@/features/shifts/domain/clockTime';
import type { Shift } from '@/features/shifts/domain/shift.types';
import { useFormatter } from '@/i18n/LocaleProvider';
import { useToday } from '@/services/useClockValue';
import { useIsNarrowerThan } from '@/theme/fontScale';
import { SPACING } from '@/theme/metrics';
import { getYear } from '@/utils/calendarDate';
import { joinParts } from '@/utils/text';

import { HistoryModal } from './HistoryModal';

/** Below this window width, divided by the font scale, the header's button shows only its icon. */
const MIN_LABELLED_BUTTON_WIDTH = 360;

interface EditorHeaderProps {
  job: Job;
  savedShift: Shift | undefined;
}

export function EditorHeader({ job, savedShift }: EditorHeaderProps): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const insets = useSafeAreaInsets();
  const formatter = useFormatter();
  const openPayItemEditor = useOpenPayItemEditor(job.id);
  const historyModal = useModalState();
  const date = useShiftFormValue(({ clockTime }) => getStartDate(clockTime));
  const role = useShiftFormValue((values) => getRoleName(job, values.roleId) ?? '');
  const time = useShiftFormValue(parseShiftTime);
  const missedMealBreak = useShiftFormValue((values) => values.missedMealBreak);
  const duration =
    time.kind !== 'unknown' &&
    formatter.formatDuration(getWorkedMinutes(job, { time, missedMealBreak }));
  // The keyboard covers a new shift's proposed times, so the header repeats them.
  const clockTimes = savedShift ? undefined : formatClockTimes(time, formatter);
  const isCurrentYear = getYear(useToday()) === getYear(date);
  const HeaderButton = useIsNarrowerThan(MIN_LABELLED_BUTTON_WIDTH) ? IconButton : Chip;

  return (
    <Row gap={SPACING.gap} style={[styles.header, { paddingTop: insets.top + SPACING.gap }]}>
      <IconButton
        icon="close"
        fill="inputFill"
        label={t('common.close')}
        onPress={navigation.goBack}
      />
      <View style={styles.text}>
        <AppText role="heading" variant="heading">
          {formatter.formatDate(date, isCurrentYear ? 'weekdayMonthDay' : 'monthDayYear')}
        </AppText>
        <AppText variant="detail" color="textMuted" numberOfLines={3}>
          {joinParts([job.name, role, clockTimes, duration])}
        </AppText>
      </View>
      {!savedShift && (
        <HeaderButton
          icon="gift-outline"
          label={t('payItems.notAShift')}
          onPress={openPayItemEditor}
        />
      )}
      {savedShift && (
        <HeaderButton icon="time-outline" label={t('history.title')} onPress={historyModal.open} />
      )}
      {savedShift && historyModal.isOpen && (
        <HistoryModal shift={savedShift} currency={job.currency} onClose={historyModal.close} />
      )}
    </Row>
  );
}

const styles = StyleSheet.create({
  header: { paddingHorizontal: SPACING.screen, paddingBottom: 4 },
  text: { flex: 1 },
});
