import { enterText, flushUpdates, pressControl, pressControlTwice } from '@test/actions/controls';
import { answerQuestion, enterStub, openPayTab, submitStubForm } from '@test/actions/pay';
import { buildJob } from '@test/builders/jobs';
import { buildDailyShifts } from '@test/builders/shifts';
import { buildWeeklyStub } from '@test/builders/stubs';
import { restartApp } from '@test/renderApp';
import { readStoredRecords } from '@test/storedRecords';
import { screen } from '@testing-library/react-native';

const MONDAY = '2027-03-15';
const TIP_TERMS = { tipPaymentMethod: 'paycheck', tipOutSource: 'cardTips' };
const SHORT_STUB = { gross: '1335.20', tipsOwed: '1050', tipsReceived: '200' };

/** The week pays 85.20 of wages and 1,200.00 of tips. Another 200.00 went home in cash. */
function openServerWeek(terms = TIP_TERMS, options = {}) {
  const tips = { cashTipsCents: 4000, cardTipsCents: 30000, tipOutCents: 6000 };
  return openPayTab({
    jobs: [buildJob({ rateCents: 213, ...terms })],
    shifts: buildDailyShifts(MONDAY, [8, 8, 8, 8, 8], tips),
    ...options,
  });
}

it('finds 150.00 of card tips missing from a stub, also after a restart', async () => {
  const services = await openServerWeek({}, { now: '2027-03-26 12:00' });
  await answerQuestion('On my paycheck');
  await answerQuestion('Out of my card tips');
  await enterStub(SHORT_STUB);

  await restartApp(services);
  await pressControl('Pay');

  expect(screen.getByText('Your stub looks short by')).toBeOnTheScreen();
  expect(screen.getByText('$150.00')).toBeOnTheScreen();
  expect(screen.getByText('Stub $1,050.00 · expected $1,200.00')).toBeOnTheScreen();
});

describe('the expected paycheck', () => {
  it('adds the tips on the check to the wages', async () => {
    await openServerWeek();

    expect(screen.getByText('Paycheck of Mar 26, before tax')).toBeOnTheScreen();
    expect(screen.getByText('$1,285.20')).toBeOnTheScreen();
    expect(screen.getByLabelText('Tip-outs, 5 shifts, −$300.00')).toBeOnTheScreen();
    expect(screen.getByText('You already took home $200.00 in tips.')).toBeOnTheScreen();
  });

  it('asks nothing about tip-outs when card tips are paid after each shift', async () => {
    await openServerWeek({});

    await answerQuestion('After each shift');

    expect(screen.getByText('You already took home $1,400.00 in tips.')).toBeOnTheScreen();
    expect(screen.queryByText('Where do your tip-outs come from?')).toBeNull();
  });

  it('shows the open questions only after the tip question', async () => {
    await openServerWeek({ needsRegionReview: true });
    expect(screen.queryByText('Only you can tell us')).toBeNull();

    await answerQuestion('After each shift');

    expect(screen.getByText('Only you can tell us')).toBeOnTheScreen();
  });

  it('dates an answer from its period when an earlier stub exists', async () => {
    const services = await openServerWeek({}, { stubs: [buildWeeklyStub('2027-03-07', 0)] });

    await answerQuestion('On my paycheck');
    await answerQuestion('I pay them in cash');

    expect((await readStoredRecords(services)).jobs[0].terms.slice(1)).toEqual([
      { effectiveFrom: '2027-03-14', tipPaymentMethod: 'paycheck', tipOutSource: 'cash' },
    ]);
  });

  it('estimates the take-home from a typed rate', async () => {
    await openServerWeek();

    await pressControl('Estimate what you take home');
    await enterText('Tax and other deductions', '20');
    await pressControl('Save');

    expect(screen.getByText('About $988 after deductions')).toBeOnTheScreen();
  });

  it('explains a check that tax takes to 0', async () => {
    await openServerWeek({ tipPaymentMethod: 'afterShift', deductionPercent: 15 });

    expect(screen.getByText(/^Tax on the \$1,400\.00 in tips you took home/)).toBeOnTheScreen();
  });

  it('is replaced by a fact from last week on the free tier', async () => {
    await openPayTab({ tier: 'free', shifts: buildDailyShifts('2027-03-08', [9, 9, 9, 9, 9]) });

    expect(screen.getByText('5 h of overtime last week')).toBeOnTheScreen();
  });
});

describe('the stub form', () => {
  it('shows the wages that remain as amounts are typed', async () => {
    await openServerWeek();
    await pressControl('Compare stub');

    await enterText('Gross pay, before tax', '1335.20');
    await enterText('Tips paid on this check', '1050');

    expect(screen.getByLabelText('Wages on this stub, $285.20')).toBeOnTheScreen();
  });

  it('has no tip fields for a job with no tips', async () => {
    await openPayTab({
      jobs: [buildJob({ tipped: false })],
      shifts: buildDailyShifts(MONDAY, [8]),
    });

    await pressControl('Compare stub');

    expect(screen.queryAllByLabelText(/^Tips /)).toEqual([]);
  });

  it('checks the tips of a version 1 stub once they are classified', async () => {
    const stubs = [buildWeeklyStub('2027-03-14', 133520, { unclassifiedTipsCents: 125000 })];
    await openServerWeek(TIP_TERMS, { stubs });
    expect(screen.getByText('Your stub matches so far')).toBeOnTheScreen();

    await pressControl('Edit stub');
    await submitStubForm(SHORT_STUB);

    expect(screen.getByText('−$150.00')).toBeOnTheScreen();
  });
});

describe('a short stub', () => {
  it('is sent to payroll in one message on a double tap', async () => {
    const { shareText } = await openServerWeek();
    await enterStub({ gross: '1240.20', tipsOwed: '1155' });

    await pressControlTwice('Ask payroll about it');

    expect(shareText).toHaveBeenCalledTimes(1);
    expect(shareText.mock.calls[0][0].replace(/\s+/g, ' ')).toBe(
      'Hi, I have a question about my pay for Mar 14 – Mar 20, 2027. ' +
        'Tips on this check: my stub shows $1,155.00, and my records come to $1,200.00. ' +
        'That looks $45.00 short. It matches a 3% fee taken from card tips. ' +
        'Could you take a look? I can send my hours if that helps. Thank you!',
    );
  });

  it('matches once its card fee is saved as the job’s', async () => {
    await openServerWeek();
    await enterStub({ gross: '1240.20', tipsOwed: '1155' });

    await pressControl('Save 3% as this job’s card fee');

    expect(screen.getByText('Your stub matches')).toBeOnTheScreen();
  });

  it('says that the state forbids its card fee', async () => {
    await openServerWeek({ ...TIP_TERMS, ruleSetId: 'us-pa', rateCents: 283 });

    await enterStub({ gross: '1268.20', tipsOwed: '1155' });

    expect(screen.getByText(/Your state doesn’t let employers take card fees/)).toBeOnTheScreen();
  });

  it('counts its missing tips in Compared stubs', async () => {
    await openServerWeek();
    await enterStub(SHORT_STUB);

    await pressControl(/^Compared stubs/);

    expect(screen.getByLabelText(/^Mar 14 – 20, .*, −\$150\.00$/)).toBeOnTheScreen();
  });
});

describe('500.00 of tips on a stub that were never logged', () => {
  beforeEach(async () => {
    await openServerWeek({}, { shifts: buildDailyShifts(MONDAY, [9, 9, 9, 9, 9]) });
    await enterStub({ gross: '613.98', tipsReceived: '500' });
  });

  it('cover the top-up when the user got them', async () => {
    await answerQuestion('I got those tips');

    expect(screen.getByText('Your stub matches')).toBeOnTheScreen();
  });

  it('leave 230.40 unpaid when the user never got them', async () => {
    await answerQuestion('I never got those tips');

    expect(screen.getByText('−$230.40')).toBeOnTheScreen();
  });

  it('are asked about again after the answer is withdrawn', async () => {
    await answerQuestion('I got those tips');

    await pressControl(/Change your answer$/);

    expect(screen.getByText('Did you get these tips?')).toBeOnTheScreen();
  });
});

describe('midnight after payday', () => {
  async function openPayBeforeMidnight() {
    const { clock } = await openPayTab({
      now: '2027-03-26 23:59',
      shifts: buildDailyShifts('2027-03-15', [8]),
    });
    return () => flushUpdates(() => clock.setNow('2027-03-27 00:01'));
  }

  it('keeps an open stub form on its period', async () => {
    const passMidnight = await openPayBeforeMidnight();
    await pressControl('Compare stub');

    await passMidnight();
    await submitStubForm({ gross: '160' });

    expect(screen.getByText('Your stub matches')).toBeOnTheScreen();
  });

  it('opens on the following paycheck at the next visit', async () => {
    const passMidnight = await openPayBeforeMidnight();

    await passMidnight();
    await pressControl('Today');
    await pressControl('Pay');

    expect(screen.getByLabelText(/^Go to a date, Mar 21/)).toBeOnTheScreen();
  });
});

it('says that a matching stub leaves the distance reimbursement unchecked', async () => {
  await openPayTab({
    jobs: [buildJob({ distanceRate: { rateCents: 40, unit: 'mi' } })],
    shifts: buildDailyShifts(MONDAY, [8], { distance: { value: 50, unit: 'mi' } }),
  });

  await enterStub({ gross: '160' });

  expect(screen.getByText(/^You’re also due \$20\.00 for distance driven/)).toBeOnTheScreen();
});
