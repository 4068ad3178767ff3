import { getStubRange } from '@/features/stubs/domain/stubPeriods';
import { mapBatches } from '@/utils/batches';
import { getZonedTime } from '@/utils/timeZone';

import { type ClaimPhoto, countZips } from '../../domain/claimPhotos';
import type { Html } from '../../domain/html';
import { formatShiftLabel, formatTimestamp } from '../pdf/shiftCells';
import { type Column, renderTable } from '../pdf/table';
import type { ReportContext } from '../report.types';

export function renderPhotoIndex(
  context: ReportContext,
  photos: readonly ClaimPhoto[],
): Promise<Html[]> {
  const { t, formatter, clock } = context;
  const columns: (Column<ClaimPhoto> | false)[] = [
    {
      header: t('pdf.claim.file'),
      kind: 'text',
      formatCell: ({ fileName, zipNumber }) =>
        zipNumber === undefined ? t('pdf.claim.missingPhoto') : fileName,
    },
    {
      header: t('pdf.claim.photoOwner'),
      kind: 'label',
      formatCell: ({ owner }) =>
        'date' in owner
          ? formatShiftLabel(context, owner)
          : `${t('pdf.claim.stub.name')}\n${formatter.formatDateRange(getStubRange(owner))}`,
    },
    {
      header: t('pdf.claim.photoTime'),
      kind: 'label',
      formatCell: ({ owner, photo }) =>
        'date' in owner
          ? formatTimestamp(context, owner, photo.takenAtMs)
          : formatter.formatDateTime(getZonedTime(photo.takenAtMs, clock.getTimeZone())),
    },
    countZips(photos) > 1 && {
      header: t('pdf.claim.zipNumber'),
      kind: 'number',
      formatCell: ({ zipNumber }) => zipNumber?.toString(),
    },
  ];
  return mapBatches(photos, (batch) => renderTable(batch, columns), context);
}
