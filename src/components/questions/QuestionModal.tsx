import type { ReactElement } from 'react';

import { BreakQuestionModal } from './BreakQuestionModal';
import { HolidayPayModal } from './HolidayPayModal';
import { HolidayQuestionModal } from './HolidayQuestionModal';
import { MinimumWageModal } from './MinimumWageModal';
import type { QuestionModalProps } from './questionModal.types';
import { RegionReviewModal } from './RegionReviewModal';
import { TimeOfDayModal } from './TimeOfDayModal';
import { WorkdayModal } from './WorkdayModal';

export function QuestionModal({ question, ...props }: QuestionModalProps): ReactElement {
  switch (question.kind) {
    case 'region':
      return <RegionReviewModal {...props} question={question} />;
    case 'minimum':
      return <MinimumWageModal {...props} question={question} />;
    case 'holidays':
      return <HolidayQuestionModal {...props} question={question} />;
    case 'mealBreak':
    case 'shortBreaks':
      return <BreakQuestionModal {...props} question={question} />;
    case 'holidayPay':
      return <HolidayPayModal {...props} question={question} />;
    case 'timeOfDay':
      return <TimeOfDayModal {...props} question={question} />;
    case 'workday':
      return <WorkdayModal {...props} question={question} />;
  }
}
