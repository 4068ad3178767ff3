import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { View } from 'react-native';

import { AmountRow } from '@/components/ui/AmountRow';
import { AppText } from '@/components/ui/AppText';
import { confirmShifts } from '@/features/pay/application/questionActions';
import type { TimeOfDayQuestion } from '@/features/pay/domain/questions/question.types';
import { getWorkedMinutes } from '@/features/pay/domain/workedTime';
import { useLocale } from '@/i18n/LocaleProvider';
import { useServices } from '@/services/ServicesContext';

import { AnswerSheet } from './AnswerSheet';
import type { QuestionModalProps } from './questionModal.types';

export function TimeOfDayModal({
  job,
  question: { kind, shifts },
  title,
  onClose,
}: QuestionModalProps<TimeOfDayQuestion>): ReactElement {
  const { t, formatter } = useLocale();
  const services = useServices();
  const navigation = useNavigation();
  const shiftIds = shifts.map(({ id }) => id);

  function openShift(shiftId: string): void {
    onClose();
    navigation.navigate('ShiftEditor', { mode: 'edit', shiftId, returnsToCaller: true });
  }

  return (
    <AnswerSheet
      title={title}
      onClose={onClose}
      answers={[
        {
          label: t('questions.timeOfDay.decline'),
          save: () => confirmShifts(services, kind, shiftIds),
        },
      ]}
    >
      <AppText>{t('questions.timeOfDay.explanation')}</AppText>
      <View>
        {shifts.map((shift) => (
          <AmountRow
            key={shift.id}
            title={formatter.formatDate(shift.date, 'weekdayMonthDay')}
            amount={formatter.formatDuration(getWorkedMinutes(job, shift))}
            onPress={() => openShift(shift.id)}
          />
        ))}
      </View>
    </AnswerSheet>
  );
}
