import type { MoneyTextContext } from '@/i18n/locale';
import { getYear } from '@/utils/calendarDate';

import { listShortUnpaidBreaks } from '../domain/questions/breakQuestions';
import type { OpenQuestion } from '../domain/questions/question.types';

interface QuestionText {
  title: string;
  /** Names the amount at stake. */
  detail: string;
}

function translateQuestion(
  question: OpenQuestion,
  part: 'title' | 'detail' | 'caveat',
  { t, formatter, currency }: MoneyTextContext,
): string {
  const amount = formatter.formatMoney(Math.abs(question.amountCents), currency);
  if ('shifts' in question) {
    const { kind, shifts } = question;
    const count =
      kind === 'shortBreaks' ? shifts.flatMap(listShortUnpaidBreaks).length : shifts.length;
    return t(`questions.${kind}.${part}`, { amount, count });
  }

  const { kind, date, amountCents } = question;
  const values = {
    amount,
    year: getYear(date),
    day: formatter.formatDate(date, 'monthDay'),
    date: formatter.formatDate(date, 'monthDayYear'),
  };
  if (part !== 'title' && kind === 'workday' && amountCents < 0) {
    return t(`questions.workday.${part}Less`, values);
  }
  if (part !== 'title' && kind === 'holidayPay' && amountCents === 0) {
    return t(`questions.holidayPay.${part}WithoutAmount`, values);
  }
  if (part !== 'title' && (kind === 'region' || kind === 'holidays') && amountCents === 0) {
    return t(
      part === 'detail' ? 'questions.noEffect' : `questions.${kind}.caveatWithoutAmount`,
      values,
    );
  }
  return t(`questions.${kind}.${part}`, values);
}

export function describeQuestion(question: OpenQuestion, context: MoneyTextContext): QuestionText {
  return {
    title: translateQuestion(question, 'title', context),
    detail: translateQuestion(question, 'detail', context),
  };
}

/** States in the third person what a report leaves out while `question` is open. */
export function describeCaveat(question: OpenQuestion, context: MoneyTextContext): string {
  return translateQuestion(question, 'caveat', context);
}
