import { enterText, pressControl } from '@test/actions/controls';
import { enterStub, openPayTab, submitStubForm } from '@test/actions/pay';
import { buildJob } from '@test/builders/jobs';
import { buildDailyShifts } from '@test/builders/shifts';
import { buildWeeklyStub } from '@test/builders/stubs';
import { readStoredRecords } from '@test/storedRecords';
import { fireEvent, screen, within } from '@testing-library/react-native';
import { AccessibilityInfo, Keyboard, Modal, ScrollView } from 'react-native';

function openServerWeek(dailyHours) {
  return openPayTab({
    jobs: [buildJob({ rateCents: 213, tipPaymentMethod: 'afterShift' })],
    shifts: buildDailyShifts('2027-03-15', dailyHours, { cardTipsCents: 20000 }),
  });
}

/** Both weeks pay 160.00. The stubs are 10.00 and 25.50 short. */
function openComparedWeeks(options) {
  return openPayTab({
    shifts: buildDailyShifts('2027-03-08', [8, 0, 0, 0, 0, 0, 0, 8]),
    stubs: [
      buildWeeklyStub('2027-03-07', 15000),
      buildWeeklyStub('2027-03-14', 13450, { workedMinutes: 450 }),
    ],
    ...options,
  });
}

describe('comparison', () => {
  it('matches 663.90 with 600.00 of tips to 30 hours at 2.13', async () => {
    await openServerWeek([10, 10, 10]);

    await enterStub({ gross: '663.90', tipsReceived: '600' });

    expect(screen.getByText('Your stub matches')).toBeOnTheScreen();
  });

  it('finds 101.18 for 45 hours at 2.13 short by 12.80, with its cause', async () => {
    await openServerWeek([9, 9, 9, 9, 9]);

    await enterStub({ gross: '101.18' });

    expect(screen.getByText('−$12.80')).toBeOnTheScreen();
    expect(screen.getByText(/overtime paid on the \$2\.13 cash wage/)).toBeOnTheScreen();
  });

  it('shows the signed difference of hours typed in either form', async () => {
    await openServerWeek([9, 9, 9, 9, 9]);

    await enterStub({ gross: '100', hours: '45:30', overtime: '3.5' });

    expect(screen.getByLabelText(/^Total hours/)).toHaveTextContent(/\+30 min$/);
    expect(screen.getByLabelText(/^Overtime hours/)).toHaveTextContent(/−1 h 30 min$/);
  });
});

describe('form', () => {
  it('replaces the amounts of the saved stub, a cleared one included', async () => {
    const services = await openComparedWeeks();

    await pressControl('Edit stub');
    await submitStubForm({ gross: '160', hours: '' });

    expect((await readStoredRecords(services)).stubs).toEqual([
      buildWeeklyStub('2027-03-07', 15000),
      buildWeeklyStub('2027-03-14', 16000),
    ]);
  });

  it('removes only the stub of the period', async () => {
    const services = await openComparedWeeks();

    await pressControl('Edit stub');
    await pressControl('Remove stub');
    await pressControl('Remove');

    expect(screen.getByLabelText('Compare stub')).toBeOnTheScreen();
    expect((await readStoredRecords(services)).stubs).toMatchObject([
      { periodStart: '2027-03-07' },
    ]);
  });

  it('keeps what was typed when the write fails', async () => {
    const { storage } = await openServerWeek([8]);
    jest.spyOn(storage, 'setItem').mockRejectedValue(new Error('The disk is full'));

    await enterStub({ gross: '17.04' });

    expect(screen.getAllByText(/^Not saved/)[0]).toBeOnTheScreen();
    expect(screen.getByLabelText('Gross pay, before tax')).toHaveDisplayValue('17.04');
  });

  it('shows a failed write outside the scrolling fields', async () => {
    const { storage } = await openServerWeek([8]);
    jest.spyOn(storage, 'setItem').mockRejectedValue(new Error('The disk is full'));

    await enterStub({ gross: '17.04' });

    const sheet = within(screen.UNSAFE_getByType(Modal));
    expect(sheet.getByText(/^Not saved/)).toBeOnTheScreen();
    expect(within(sheet.UNSAFE_getByType(ScrollView)).queryByText(/^Not saved/)).toBeNull();
  });

  it('shows 17,5 as 17.50 after the field loses focus', async () => {
    await openServerWeek([8]);
    await pressControl('Compare stub');
    await enterText('Gross pay, before tax', '17,5');

    fireEvent(screen.getByLabelText('Gross pay, before tax'), 'blur');

    expect(screen.getByLabelText('Gross pay, before tax')).toHaveDisplayValue('17.50');
  });
});

describe('closing a changed form', () => {
  beforeEach(async () => {
    await openServerWeek([8]);
    await pressControl('Compare stub');
    await enterText('Gross pay, before tax', '17');
    await pressControl('Close');
  });

  it('asks for confirmation in the native modal of the sheet', () => {
    expect(screen.getByText('Leave without saving?')).toBeOnTheScreen();
    expect(screen.UNSAFE_getAllByType(Modal)).toHaveLength(1);
  });

  it('announces the question to a screen reader', () => {
    expect(AccessibilityInfo.announceForAccessibility).toHaveBeenLastCalledWith(
      'Leave without saving?',
    );
  });

  it('returns to the typed amount on the Android back button', () => {
    fireEvent(screen.UNSAFE_getByType(Modal), 'requestClose');

    expect(screen.getByLabelText('Gross pay, before tax')).toHaveDisplayValue('17');
  });
});

describe('the confirmation before removing a stub', () => {
  async function confirmStubRemoval() {
    await pressControl('Edit stub');
    await pressControl('Remove stub');
    await pressControl('Remove');
  }

  it('dismisses the keyboard of the form below it', async () => {
    await openComparedWeeks();
    await pressControl('Edit stub');
    const dismissKeyboard = jest.spyOn(Keyboard, 'dismiss').mockClear();

    await pressControl('Remove stub');

    expect(dismissKeyboard).toHaveBeenCalledTimes(1);
  });

  it('ignores Cancel once the write has started', async () => {
    const { storage } = await openComparedWeeks();
    jest.spyOn(storage, 'setItem').mockReturnValue(new Promise(() => {}));
    await confirmStubRemoval();

    await pressControl('Cancel');

    expect(screen.getByLabelText('Remove')).toBeBusy();
  });

  it('opens again without the error of an earlier write', async () => {
    const { storage } = await openComparedWeeks();
    jest.spyOn(storage, 'setItem').mockRejectedValue(new Error('The disk is full'));
    await confirmStubRemoval();
    const modal = within(screen.UNSAFE_getByType(Modal));
    expect(modal.getByText(/^Not saved/)).toBeOnTheScreen();

    await pressControl('Cancel');
    await pressControl('Remove stub');

    expect(modal.queryByText(/^Not saved/)).toBeNull();
  });
});

describe('history', () => {
  it('totals 35.50 as unpaid, also on the free tier', async () => {
    await openComparedWeeks({ tier: 'free' });

    await pressControl(/^Compared stubs/);

    expect(screen.getByText('$35.50')).toBeOnTheScreen();
  });

  it('opens a compared period on the Pay tab', async () => {
    await openComparedWeeks();
    await pressControl(/^Compared stubs/);

    await pressControl(/^Mar 7 – 13/);
    await pressControl('See this pay period');

    expect(screen.getByLabelText('Go to a date, Mar 7 – 13')).toBeOnTheScreen();
  });

  it('opens a stub from another pay schedule on its own dates', async () => {
    await openComparedWeeks({ jobs: [buildJob({ payPeriod: 'semimonthly' })] });
    await pressControl(/^Compared stubs/);

    await pressControl(/^Mar 7 – 13/);
    await pressControl('See this pay period');

    expect(screen.getByLabelText('Go to a date, Mar 7 – 13')).toBeOnTheScreen();
    expect(screen.getByText('Stub $150.00 · expected $160.00')).toBeOnTheScreen();
  });

  it('leads to the claim pack', async () => {
    await openComparedWeeks();
    await pressControl(/^Compared stubs/);

    await pressControl('Make a claim pack');

    expect(screen.getByText('Claim pack')).toBeOnTheScreen();
  });

  it('edits a stub that was saved under another pay schedule', async () => {
    await openComparedWeeks({ jobs: [buildJob({ payPeriod: 'semimonthly' })] });
    await pressControl(/^Compared stubs/);
    await pressControl(/^Mar 7 – 13/);

    await pressControl('Edit stub');
    await submitStubForm({ gross: '160' });

    expect(screen.getByText('Your stub matches')).toBeOnTheScreen();
  });
});
