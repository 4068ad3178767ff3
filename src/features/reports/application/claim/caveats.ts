import { describeCaveat } from '@/features/pay/application/questionText';
import { groupBy } from '@/utils/collections';
import { joinParts } from '@/utils/text';

import { type Html, html } from '../../domain/html';
import { mapInTasks } from '../mapInTasks';
import type { JobReportContext } from '../report.types';
import type { PeriodPay } from './claimPay';

function listCaveats(context: JobReportContext, { compared, openQuestions }: PeriodPay): string[] {
  const { t, formatter, currency } = context;
  if (!compared) return [];
  const { uncheckedReasons, questions } = compared.comparison;
  return uncheckedReasons.flatMap((reason) => {
    if (reason === 'openQuestion') {
      return openQuestions.map((question) => {
        const shifts = 'shifts' in question ? question.shifts : [];
        const dates = shifts.map(({ date }) => formatter.formatDate(date, 'monthDay')).join(', ');
        return joinParts(
          [describeCaveat(question, context), dates && t('pdf.claim.caveatShifts', { dates })],
          ' ',
        );
      });
    }
    if (reason !== 'stubQuestion') return t(`pdf.claim.caveats.${reason}`);
    return questions
      .filter(({ answer }) => answer === undefined)
      .map(({ kind, amountCents }) =>
        t(`pdf.claim.caveats.${kind}`, { amount: formatter.formatMoney(amountCents, currency) }),
      );
  });
}

/** Renders each distinct caveat once, with the pay periods that it applies to. */
export async function renderCaveats(
  context: JobReportContext,
  periods: readonly PeriodPay[],
): Promise<Html[]> {
  const caveats = await mapInTasks(context, periods, (period) =>
    listCaveats(context, period).map((text) => ({
      text,
      dates: context.formatter.formatDateRange(period.paycheck.period),
    })),
  );
  return [...groupBy(caveats.flat(), ({ text }) => text)].map(
    ([text, group]) =>
      html`<p>
        ${text}<small
          >${joinParts([context.t('pdf.claim.payPeriod'), ...group.map(({ dates }) => dates)])}</small
        >
      </p>`,
  );
}
