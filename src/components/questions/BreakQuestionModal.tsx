import { type ReactElement, useState } from 'react';
import { View } from 'react-native';

import { AppText } from '@/components/ui/AppText';
import { Icon } from '@/components/ui/Icon';
import { ListRow } from '@/components/ui/ListRow';
import { claimBreaks, confirmShifts } from '@/features/pay/application/questionActions';
import { replacesAutoMealBreak } from '@/features/pay/domain/questions/breakQuestions';
import type { BreakQuestion } from '@/features/pay/domain/questions/question.types';
import { formatClockTimes } from '@/features/shifts/application/shiftText';
import type { Shift } from '@/features/shifts/domain/shift.types';
import { useLocale } from '@/i18n/LocaleProvider';
import { useServices } from '@/services/ServicesContext';

import { AnswerSheet } from './AnswerSheet';
import type { QuestionModalProps } from './questionModal.types';

/** An answer applies to the checked shifts. The question stays open for the others. */
export function BreakQuestionModal({
  job,
  question: { kind, shifts },
  title,
  onClose,
}: QuestionModalProps<BreakQuestion>): ReactElement {
  const { t, formatter } = useLocale();
  const services = useServices();
  const [checkedIds, setCheckedIds] = useState(shifts.map(({ id }) => id));

  function renderShift({ id, date, time }: Shift): ReactElement {
    const isChecked = checkedIds.includes(id);
    return (
      <ListRow
        key={id}
        variant="plain"
        role="checkbox"
        isChecked={isChecked}
        title={formatter.formatDate(date, 'weekdayMonthDay')}
        detail={formatClockTimes(time, formatter)}
        trailing={
          isChecked ? (
            <Icon name="checkbox" size={24} color="accentText" />
          ) : (
            <Icon name="square-outline" size={24} color="textMuted" />
          )
        }
        onPress={() =>
          setCheckedIds(
            isChecked ? checkedIds.filter((otherId) => otherId !== id) : [...checkedIds, id],
          )
        }
      />
    );
  }

  return (
    <AnswerSheet
      title={title}
      onClose={onClose}
      canAnswer={checkedIds.length > 0}
      answers={[
        {
          label: t(`questions.${kind}.accept`),
          save: () => claimBreaks(services, job, kind, checkedIds),
        },
        {
          label: t(`questions.${kind}.decline`),
          save: () => confirmShifts(services, kind, checkedIds),
        },
      ]}
    >
      <AppText>{t(`questions.${kind}.explanation`)}</AppText>
      {kind === 'shortBreaks' && shifts.some((shift) => replacesAutoMealBreak(job, shift)) && (
        <AppText>{t('questions.shortBreaks.withoutMeal')}</AppText>
      )}
      <View>{shifts.map(renderShift)}</View>
    </AnswerSheet>
  );
}
