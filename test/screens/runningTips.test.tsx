import { enterText, flushUpdates, pressControl } from '@test/actions/controls';
import { addTip, renderRunningShift } from '@test/actions/runningShift';
import { saveAndReadShift } from '@test/actions/shiftEditor';
import { buildJob } from '@test/builders/jobs';
import { restartApp } from '@test/renderApp';
import { readStoredRecords } from '@test/storedRecords';
import { screen } from '@testing-library/react-native';

describe('running tips', () => {
  it('shows their total on the card', async () => {
    await renderRunningShift('2027-03-19 18:00');
    await addTip('15', 'Cash or app');
    await addTip('20.50', 'Card');
    expect(screen.getByText('$35.50 in tips so far')).toBeOnTheScreen();
  });

  it('removes a mistaken one', async () => {
    const services = await renderRunningShift('2027-03-19 18:00');
    await addTip('150', 'Card');
    await pressControl('Add tip');
    await pressControl('Remove: $150.00');
    expect((await readStoredRecords(services)).runningShift.tips).toEqual([]);
  });

  it('prefills the editor after a lock-screen End and a restart', async () => {
    const services = await renderRunningShift('2027-03-19 23:00');
    await addTip('15', 'Cash or app');
    await restartApp(services, () => services.shiftActivity.lockScreen.tapEnd());
    await pressControl('Add tips');
    expect(screen.getByLabelText('Cash tips')).toHaveDisplayValue('15.00');
  });

  it.each([
    ['100', false],
    ['60', true],
  ])(
    'records %s in place of their total of 80 with isCorrection %s',
    async (total, isCorrection) => {
      const services = await renderRunningShift('2027-03-19 23:00');
      await addTip('80', 'Card');
      await pressControl('End shift');
      await enterText('Card tips', total);
      expect((await saveAndReadShift(services)).history).toMatchObject([{ isCorrection }]);
    },
  );

  it('records a higher total as a correction after the first save', async () => {
    const services = await renderRunningShift('2027-03-19 23:00');
    await addTip('80', 'Card');
    await pressControl('End shift');
    await pressControl('Save shift');
    await pressControl(/^Fri, Mar 19, /);
    await enterText('Card tips', '100');
    expect((await saveAndReadShift(services)).history).toMatchObject([{ isCorrection: true }]);
  });
});

describe('a tip-out rule of 10% on a running tip of 80.00', () => {
  async function renderTippedShift() {
    const tipOutRules = [{ id: 'bar', name: 'Bar', kind: 'pctTips', percent: 10 }];
    const jobs = [buildJob({ tipOutRules })];
    const services = await renderRunningShift('2027-03-19 23:00', { jobs });
    await addTip('80', 'Card');
    return services;
  }

  it('suggests 8.00 after End', async () => {
    await renderTippedShift();
    await pressControl('End shift');
    expect(screen.getByLabelText('Tip-out')).toHaveDisplayValue('8.00');
  });

  it('suggests 8.00 when the editor is closed unsaved and reopened', async () => {
    await renderTippedShift();
    await pressControl('End shift');
    await pressControl('Close');
    await pressControl(/^Fri, Mar 19, /);
    expect(screen.getByLabelText('Tip-out')).toHaveDisplayValue('8.00');
  });

  it('cannot be skipped with Done after a lock-screen End', async () => {
    const services = await renderTippedShift();
    await flushUpdates(() => services.shiftActivity.lockScreen.tapEnd());
    expect(screen.getByLabelText('Add tips')).toBeOnTheScreen();
    expect(screen.queryByLabelText('Done')).toBeNull();
  });
});
