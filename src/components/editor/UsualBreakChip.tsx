import type { ReactElement } from 'react';

import { Chip } from '@/components/ui/Chip';
import { Row } from '@/components/ui/Row';
import { formatInterval } from '@/features/shifts/application/shiftText';
import { setBreaks } from '@/features/shifts/domain/clockTimeEdits';
import { findUsualBreak } from '@/features/shifts/domain/proposedTimes';
import { useLocale } from '@/i18n/LocaleProvider';
import { useRecordQuery } from '@/services/useRecordQuery';

import type { ClockTimeProps } from './PunchFields';

export function UsualBreakChip({
  jobId,
  time,
  onChange,
}: ClockTimeProps & { jobId: string }): ReactElement | null {
  const { t, formatter } = useLocale();
  const usualBreak = useRecordQuery(({ shiftsByMonth }) =>
    findUsualBreak(shiftsByMonth, jobId, time),
  );
  if (!usualBreak) return null;
  return (
    <Row>
      <Chip
        icon="cafe-outline"
        label={t('editor.break.addUsual', { times: formatInterval(time, usualBreak, formatter) })}
        onPress={() => onChange(setBreaks(time, [usualBreak]))}
      />
    </Row>
  );
}
