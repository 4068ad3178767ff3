import type { PunchKey, Shift } from '@/features/shifts/domain/shift.types';
import { joinParts } from '@/utils/text';

import { formatTimestamp } from '../pdf/shiftCells';
import type { ReportContext } from '../report.types';

function describePunch(context: ReportContext, shift: Shift, punchKey: PunchKey): string {
  const { t } = context;
  const { time, createdAtMs } = shift;
  const { kind, enteredAtMs } = punchKey === 'startMs' ? shift.startSource : shift.endSource;
  if (kind === 'punch' || kind === 'lockScreen') return t('pdf.claim.sources.live');
  if (kind === 'unknown') {
    return t('pdf.claim.sources.unknown', { date: formatTimestamp(context, shift, createdAtMs) });
  }
  if (enteredAtMs === undefined) return t(`pdf.claim.sources.${kind}`);

  const isEarly = kind === 'manual' && time.kind === 'clock' && enteredAtMs < time[punchKey];
  const label = t(`pdf.claim.sources.${isEarly ? 'early' : kind}`);
  return `${label} (${formatTimestamp(context, shift, enteredAtMs)})`;
}

/** Says how the times of `shift` were recorded, on two lines when its start and end differ. */
export function describeRecording(context: ReportContext, shift: Shift): string {
  const { t } = context;
  const startText = describePunch(context, shift, 'startMs');
  const endText = describePunch(context, shift, 'endMs');
  if (startText === endText) return startText;
  return joinParts(
    [
      t('pdf.claim.sources.start', { source: startText }),
      t('pdf.claim.sources.end', { source: endText }),
    ],
    '\n',
  );
}
