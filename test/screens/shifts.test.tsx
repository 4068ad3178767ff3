import { enterText, flushUpdates, pressControl } from '@test/actions/controls';
import { buildJob } from '@test/builders/jobs';
import { buildHoursShift, buildShift, buildTimedShift } from '@test/builders/shifts';
import { launchApp, openScreen, renderApp, restartApp } from '@test/renderApp';
import { blockMonthLoading } from '@test/storedRecords';
import { createTestServices } from '@test/testServices';
import { fireEvent, screen } from '@testing-library/react-native';
import { FlatList } from 'react-native';

import * as shiftListQueries from '@/features/shiftList/application/shiftListQueries';
import { addDays } from '@/utils/calendarDate';

const EMPTY_TEXT = 'No shifts yet — start one on Today.';
const SEARCH_LABEL = 'Search notes and sections';

describe('list', () => {
  it('shows the empty state with no shifts', async () => {
    await openScreen('Shifts');

    expect(screen.getByText(EMPTY_TEXT)).toBeOnTheScreen();
  });

  it('marks only the shift that has no tips', async () => {
    await openScreen('Shifts', {
      shifts: [
        buildHoursShift('2027-03-15'),
        buildHoursShift('2027-03-16', { cashTipsCents: 4000 }),
      ],
    });

    expect(screen.getAllByText('No tips')).toHaveLength(1);
  });

  it('shows $0.00 for tips of 20.00 and a tip-out of 20.00', async () => {
    await openScreen('Shifts', {
      shifts: [buildHoursShift('2027-03-15', { cashTipsCents: 2000, tipOutCents: 2000 })],
    });

    expect(screen.getByText('$0.00 tips')).toBeOnTheScreen();
  });

  it('shows no hours for a shift of unknown length', async () => {
    await openScreen('Shifts', {
      shifts: [buildShift({ time: { kind: 'unknown' }, cashTipsCents: 4000 })],
    });

    expect(screen.getByLabelText('Mon, Mar 15, $40.00')).toBeOnTheScreen();
  });

  it('has a header for a period with only carried wages', async () => {
    await openScreen('Shifts', {
      jobs: [buildJob({ workdayStartMinute: 0 })],
      shifts: [buildTimedShift('2027-03-06', '20:00-04:00')],
    });

    expect(screen.getByText('Mar 7 – 13')).toBeOnTheScreen();
    expect(screen.getByText('+$80.00')).toBeOnTheScreen();
  });

  it('updates the period total as soon as a shift is saved', async () => {
    const { database } = await openScreen('Shifts', { shifts: [buildHoursShift('2027-03-15')] });
    const addedShift = buildHoursShift('2027-03-16', { cashTipsCents: 4000 });

    await flushUpdates(() => database.commit(() => ({ savedShifts: [addedShift] })));

    expect(screen.getByText('10 h · $240.00')).toBeOnTheScreen();
  });

  it('scrolls to the top when a later shift is saved', async () => {
    const { database } = await openScreen('Shifts', { shifts: [buildHoursShift('2027-03-15')] });
    const scrollToOffset = jest.spyOn(FlatList.prototype, 'scrollToOffset');

    await flushUpdates(() =>
      database.commit(() => ({ savedShifts: [buildHoursShift('2027-03-16')] })),
    );

    expect(scrollToOffset).toHaveBeenCalledWith({ offset: 0, animated: false });
  });

  it('defers regrouping after a save until the tab is visible again', async () => {
    const { database } = await openScreen('Shifts', { shifts: [buildHoursShift('2027-03-15')] });
    await pressControl('Today');
    const listLatestGroups = jest.spyOn(shiftListQueries, 'listLatestGroups');

    await flushUpdates(() =>
      database.commit(() => ({ savedShifts: [buildHoursShift('2027-03-16')] })),
    );
    expect(listLatestGroups).not.toHaveBeenCalled();

    await pressControl('Shifts');
    expect(screen.getByText('10 h · $200.00')).toBeOnTheScreen();
  });

  it('groups earlier periods only when the end is reached', async () => {
    const shifts = Array.from({ length: 50 }, (_, index) =>
      buildHoursShift(addDays('2027-01-03', index), { id: `day-${index}` }),
    );
    const listItemKeys = () => screen.getByTestId('shift-history').props.data.map(({ key }) => key);
    await openScreen('Shifts', { shifts });
    expect(listItemKeys()).not.toContain('day-0');

    await flushUpdates(() => void fireEvent(screen.getByTestId('shift-history'), 'endReached'));

    expect(listItemKeys()).toContain('day-0');
  });

  it('filters by an archived job', async () => {
    await openScreen('Shifts', {
      jobs: [buildJob(), buildJob({ id: 'job-2', name: 'Old Diner', archived: true })],
      shifts: [buildHoursShift('2027-03-15'), buildHoursShift('2027-03-16', { jobId: 'job-2' })],
    });

    await pressControl('Job, All jobs');
    await pressControl('Old Diner, Archived');

    expect(screen.getByLabelText('Tue, Mar 16, Old Diner, 5 h, $100.00')).toBeOnTheScreen();
    expect(screen.queryByLabelText(/^Mon, Mar 15/)).toBeNull();
  });

  it('names a damaged month instead of showing the empty state', async () => {
    await renderApp({ damagedMonth: '2027-03', shifts: [buildHoursShift('2027-03-15')] });

    await pressControl('Shifts');

    expect(screen.getByText(/March 2027 can’t be read/)).toBeOnTheScreen();
    expect(screen.queryByText(EMPTY_TEXT)).toBeNull();
  });
});

describe('search', () => {
  const shifts = [
    buildHoursShift('2025-06-02', { notes: 'Fête privée' }),
    buildHoursShift('2027-03-15', { notes: 'Slow night' }),
  ];

  it('lists only the matching shifts, with their text', async () => {
    await openScreen('Shifts', { shifts });

    await enterText(SEARCH_LABEL, 'FETE');

    expect(screen.getByLabelText('Mon, Jun 2, 5 h, Fête privée, $100.00')).toBeOnTheScreen();
    expect(screen.queryByLabelText(/^Mon, Mar 15/)).toBeNull();
  });

  it('is cleared by saving a shift that it would hide', async () => {
    await openScreen('Shifts', { shifts });
    await enterText(SEARCH_LABEL, 'slow');

    await pressControl('Add a shift');
    await pressControl('Save shift');

    expect(screen.getByLabelText(SEARCH_LABEL)).toHaveDisplayValue('');
  });

  it('shows no result until the whole history has loaded', async () => {
    const services = await createTestServices({ shifts });
    blockMonthLoading(services);
    await launchApp(services);
    await pressControl('Shifts');

    await enterText(SEARCH_LABEL, 'slow');

    expect(screen.getByText('Loading your shifts…')).toBeOnTheScreen();
    expect(screen.queryByLabelText(/^Mon, Mar 15/)).toBeNull();
  });
});

describe('calendar', () => {
  it('shows only the shifts of a tapped day', async () => {
    await openScreen('Shifts', {
      shifts: [
        buildHoursShift('2027-03-15', { cardTipsCents: 12000, tipOutCents: 1800 }),
        buildHoursShift('2027-03-16'),
      ],
    });
    await pressControl('Calendar');

    await pressControl('Monday, March 15, 1 shift · $202.00 earned');

    expect(screen.getByLabelText(/^Mon, Mar 15/)).toBeOnTheScreen();
    expect(screen.queryByLabelText(/^Tue, Mar 16/)).toBeNull();
  });

  it('adds a shift on a tapped empty day', async () => {
    await openScreen('Shifts', { shifts: [buildHoursShift('2027-03-15')] });
    await pressControl('Calendar');

    await pressControl('Wednesday, March 10, Add a shift');
    await enterText('Cash tips', '40');
    await pressControl('Save shift');

    expect(
      screen.getByLabelText('Wednesday, March 10, 1 shift · $140.00 earned'),
    ).toBeOnTheScreen();
  });

  it('stays the chosen view after a restart', async () => {
    const services = await openScreen('Shifts');
    await pressControl('Calendar');

    await restartApp(services);
    await pressControl('Shifts');

    expect(screen.getByText('March 2027')).toBeOnTheScreen();
  });

  it('does not step into a future month, where no shift can be added', async () => {
    await openScreen('Shifts');

    await pressControl('Calendar');

    expect(screen.getByLabelText('Next month')).toBeDisabled();
  });

  it('does not call a damaged month empty', async () => {
    await renderApp({ damagedMonth: '2027-02', shifts: [buildHoursShift('2027-02-15')] });
    await pressControl('Shifts');
    await pressControl('Calendar');

    await pressControl('Previous month');

    expect(screen.getByText(/February 2027 can’t be read/)).toBeOnTheScreen();
    expect(screen.queryByText(/No shifts this month/)).toBeNull();
  });
});
