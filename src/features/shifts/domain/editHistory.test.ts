import { buildShift } from '@test/builders/shifts';

import { applyShiftEdit } from './editHistory';

it('appends one entry for each changed field', () => {
  const earlierEntry = { editedAtMs: 1, field: 'notes', oldValue: 'Slow', newValue: '' };
  const shift = buildShift({ cashTipsCents: 4000, history: [earlierEntry] });

  const edited = applyShiftEdit(shift, { ...shift, cashTipsCents: 5500, section: 'Patio' }, 2);

  expect(edited.history).toEqual([
    earlierEntry,
    {
      editedAtMs: 2,
      field: 'cashTipsCents',
      oldValue: '4000',
      newValue: '5500',
      isCorrection: true,
    },
    { editedAtMs: 2, field: 'section', oldValue: '', newValue: 'Patio', isCorrection: false },
  ]);
});

it('keeps the history and updatedAtMs when the values are equal', () => {
  const shift = buildShift({ distance: { value: 12, unit: 'mi' } });

  expect(applyShiftEdit(shift, { ...shift, distance: { unit: 'mi', value: 12 } }, 2)).toEqual(
    shift,
  );
});

it('keeps the time at which tips were first entered', () => {
  const shift = buildShift();
  const tippedShift = applyShiftEdit(shift, { ...shift, cashTipsCents: 4000 }, 5);
  expect(
    applyShiftEdit(tippedShift, { ...tippedShift, cashTipsCents: 5500 }, 9).tipsEnteredAtMs,
  ).toBe(5);
});

it('marks only the edited punch as entered by hand', () => {
  const shift = buildShift({ startSource: { kind: 'punch' }, endSource: { kind: 'punch' } });
  const { time } = buildShift({ end: '2027-03-15 18:00' });
  expect(applyShiftEdit(shift, { ...shift, time }, 7)).toMatchObject({
    startSource: { kind: 'punch' },
    endSource: { kind: 'manual', enteredAtMs: 7 },
  });
});
