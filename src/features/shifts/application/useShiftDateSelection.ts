import type { Job } from '@/features/jobs/domain/job.types';
import { useServices } from '@/services/ServicesContext';
import type { CalendarDate } from '@/utils/calendarDate';

import { setStartDate } from '../domain/clockTimeEdits';
import { proposeShiftFormValues } from './shiftFormValues';
import type { EditorTarget } from './useEditorTarget';
import { useShiftForm, useShiftFormEnvironment } from './useShiftForm';

/**
 * Returns a function that moves the edited shift to a date. A proposal for today can end at the
 * current time, so an unchanged proposal takes its end and breaks from the new date's proposal.
 */
export function useShiftDateSelection(
  job: Job,
  { params, initialValues }: EditorTarget,
): (date: CalendarDate) => void {
  const { database } = useServices();
  const environment = useShiftFormEnvironment();
  const { getValues, updateValues } = useShiftForm();

  return async function selectDate(date) {
    const time = getValues('clockTime');
    const movedTime = setStartDate(time, date);
    const isUnchangedProposal =
      params.mode === 'add' && JSON.stringify(time) === JSON.stringify(initialValues.clockTime);
    const proposedTime = isUnchangedProposal
      ? await database.runQuery(
          (records) => proposeShiftFormValues(records, { job, date }, environment).clockTime,
        )
      : undefined;
    // A proposal with another start would conceal that the shift overlaps a saved one.
    updateValues({
      clockTime: proposedTime?.startMs === movedTime.startMs ? proposedTime : movedTime,
    });
  };
}
