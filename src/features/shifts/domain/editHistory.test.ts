import { buildShift } from '@test/builders/shifts';

import { applyShiftEdit } from './editHistory';

it('appends one entry for each changed field', () => {
  const earlierEntry = { editedAtMs: 1, field: 'notes', oldValue: 'Slow', newValue: '' };
  const shift = buildShift({ cashTipsCents: 4000, history: [earlierEntry] });

  const edited = applyShiftEdit(shift, { ...shift, cashTipsCents: 5500, section: 'Patio' }, 2);

  expect(edited.history).toEqual([
    earlierEntry,
    { editedAtMs: 2, field: 'cashTipsCents', oldValue: '4000', newValue: '5500' },
    { editedAtMs: 2, field: 'section', oldValue: '', newValue: 'Patio' },
  ]);
});

it('keeps the history and updatedAtMs when the values are equal', () => {
  const shift = buildShift({ distance: { value: 12, unit: 'mi' } });

  expect(applyShiftEdit(shift, { ...shift, distance: { unit: 'mi', value: 12 } }, 2)).toEqual(
    shift,
  );
});
