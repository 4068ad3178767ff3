import { buildHoursShift } from '@test/builders/shifts';

import { includeEntry } from './shiftFilters';

describe('includeEntry', () => {
  const shift = buildHoursShift('2027-03-15', { jobId: 'job-1', notes: 'Slow night' });
  const adjustFilters = (filters) =>
    includeEntry({ searchText: '', calendar: {}, ...filters }, shift);

  it('clears the filter of another job', () => {
    expect(adjustFilters({ jobId: 'job-2' }).jobId).toBeUndefined();
  });

  it('keeps the filter of the shift’s job', () => {
    expect(adjustFilters({ jobId: 'job-1' }).jobId).toBe('job-1');
  });

  it('clears a search that the shift does not match', () => {
    expect(adjustFilters({ searchText: 'patio' }).searchText).toBe('');
  });

  it('keeps a search that the shift matches', () => {
    expect(adjustFilters({ searchText: 'SLOW' }).searchText).toBe('SLOW');
  });

  it('moves the calendar to the shift’s month', () => {
    const { calendar } = adjustFilters({ calendar: { month: '2027-01' } });

    expect(calendar).toEqual({ month: '2027-03' });
  });

  it('moves a selected date to the shift’s date', () => {
    expect(adjustFilters({ calendar: { date: '2027-03-02' } }).calendar.date).toBe('2027-03-15');
  });
});
