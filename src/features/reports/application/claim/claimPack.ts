import { getTemporaryFileUri } from '@/core/temporaryFiles';
import { getPhotoUri } from '@/features/photos/application/photoUris';
import type { Photo } from '@/features/shifts/domain/shift.types';
import { listJobShifts } from '@/features/shifts/domain/shiftQueries';
import { getStubComparison } from '@/features/stubs/application/stubComparisons';
import { listJobStubs } from '@/features/stubs/domain/stubPeriods';
import { scaleProgress } from '@/utils/batches';
import type { DateRange } from '@/utils/calendarDate';

import { type ClaimPhoto, countZips, listClaimPhotos } from '../../domain/claimPhotos';
import { getEmployerName } from '../../domain/employers';
import { createFileName } from '../../domain/fileName';
import { createCachedFormatter } from '../cachedFormatter';
import { mapInTasks } from '../mapInTasks';
import { printDocument } from '../pdf/printDocument';
import type { ReportContext, ReportFile } from '../report.types';
import { renderClaim } from './claimDocument';
import { type Claim, getClaim, listCountedPeriods } from './claimQueries';
import { writeZip } from './writeZip';

function listFileNameParts({ t }: ReportContext, { job, range }: Claim): string[] {
  return [t('reports.claim.title'), getEmployerName(job), range.start, range.end];
}

/** Compares the stubs in short tasks first, because saving the job empties their cache. */
async function calculateClaim(
  context: ReportContext,
  jobId: string,
  range: DateRange,
): Promise<Claim> {
  const { records } = context;
  const job = records.jobs.find(({ id }) => id === jobId);
  if (!job) throw new Error(`records.jobs has no job with jobId ${jobId}`);
  await mapInTasks(context, listJobStubs(records.stubs, jobId), (stub) =>
    getStubComparison(job, records, stub),
  );
  return getClaim(job, records, listCountedPeriods(job, records), range);
}

async function printClaim(
  context: ReportContext,
  claim: Claim,
  photos: readonly ClaimPhoto[],
): Promise<ReportFile> {
  const { t } = context;
  const { job } = claim;
  const formatter = createCachedFormatter(context.formatter);
  return printDocument(context, {
    fileName: createFileName(listFileNameParts(context, claim), 'pdf'),
    title: t('pdf.claim.title'),
    subtitle: t('pdf.claim.subtitle'),
    jobs: [job],
    range: claim.range,
    body: await renderClaim({ ...context, formatter, job, currency: job.currency }, claim, photos),
  });
}

/** Creates one zip with the PDF and the photos, or several numbered zips with the PDF in the first. */
export async function createClaimPack(
  context: ReportContext,
  jobId: string,
  range: DateRange,
): Promise<ReportFile[]> {
  const { t, files, records } = context;
  const claim = await calculateClaim(scaleProgress(context, 0, 0), jobId, range);
  const getUri = ({ id }: Photo): string => getPhotoUri(files, records.generation.current, id);
  const stubs = claim.comparedPeriods.map(({ stub }) => stub);
  const shifts = listJobShifts(jobId, records.shiftsByMonth, claim.range);
  const photos = listClaimPhotos([...stubs, ...shifts], (photo) =>
    files.getSizeBytes(getUri(photo)),
  );
  const zipCount = countZips(photos);

  /** Stage 0 is the PDF, and each zip is one more stage of the progress bar. */
  function createStageContext(stageIndex: number): ReportContext {
    const stageCount = zipCount + 1;
    return scaleProgress(context, stageIndex / stageCount, (stageIndex + 1) / stageCount);
  }

  const pdf = await printClaim(createStageContext(0), claim, photos);
  const zips: ReportFile[] = [];
  for (let zipNumber = 1; zipNumber <= zipCount; zipNumber += 1) {
    const entries = photos
      .filter((photo) => photo.zipNumber === zipNumber)
      .map(({ photo, fileName }) => ({ path: `photos/${fileName}`, uri: getUri(photo) }));
    if (zipNumber === 1) entries.unshift({ path: pdf.name, uri: pdf.uri });
    const part = zipCount > 1 ? t('reports.parts.part', { zipNumber, zipCount }) : '';
    const name = createFileName([...listFileNameParts(context, claim), part], 'zip');
    const uri = getTemporaryFileUri(files, name);
    await writeZip(files, uri, entries, createStageContext(zipNumber));
    zips.push({ uri, name, mimeType: 'application/zip' });
  }
  return zips;
}
