import { getTemporaryFileUri } from '@/core/temporaryFiles';
import { getPhotoUri } from '@/features/photos/application/photoUris';
import type { Photo } from '@/features/shifts/domain/shift.types';
import { scaleProgress } from '@/utils/batches';

import { type ClaimPhoto, countZips, listClaimPhotos } from '../../domain/claimPhotos';
import { getEmployerName } from '../../domain/employers';
import { createFileName } from '../../domain/fileName';
import { html } from '../../domain/html';
import { printDocument } from '../pdf/printDocument';
import type { ReportContext, ReportFile } from '../report.types';
import { listPeriodPay } from './claimPay';
import type { Claim } from './claimQueries';
import { renderCoverPage } from './coverPage';
import { renderDailyLog, renderEditHistory, renderPhotoIndex } from './evidenceTables';
import { renderPeriodTable, renderWeekTable } from './payTables';
import { renderRules } from './rulesSection';
import { writeZip } from './writeZip';

function listFileNameParts({ t }: ReportContext, { job, range }: Claim): string[] {
  return [t('reports.claim.title'), getEmployerName(job), range.start, range.end];
}

async function printClaim(
  context: ReportContext,
  claim: Claim,
  photos: readonly ClaimPhoto[],
): Promise<ReportFile> {
  const { t } = context;
  const periods = await listPeriodPay(context, claim);
  const contents = [
    ['periods', renderPeriodTable(context, claim, periods)],
    ['weeks', renderWeekTable(context, claim, periods)],
    ['dailyLog', renderDailyLog(context, claim)],
    ['edits', renderEditHistory(context, claim)],
    ['photos', renderPhotoIndex(context, photos)],
    ['rules', renderRules(context, claim)],
  ] as const;
  const sections = contents.map(([name, content], index) => ({
    title: `${index + 1}. ${t(`pdf.claim.sections.${name}`)}`,
    content,
  }));
  const titles = sections.map((section) => section.title);
  return printDocument(context, {
    fileName: createFileName(listFileNameParts(context, claim), 'pdf'),
    title: t('pdf.claim.title'),
    subtitle: t('pdf.claim.subtitle'),
    jobs: [claim.job],
    range: claim.range,
    body: html`${renderCoverPage(context, claim, periods, titles)}
      <div class="new-page">
        ${sections.map(({ title, content }) => [html`<h2>${title}</h2>`, content])}
      </div>`,
  });
}

/** Creates one zip with the PDF and the photos, or several numbered zips with the PDF in the first. */
export async function createClaimPack(context: ReportContext, claim: Claim): Promise<ReportFile[]> {
  const { t, files, records } = context;
  const getUri = ({ id }: Photo): string => getPhotoUri(files, records.generation.current, id);
  const photos = listClaimPhotos(claim.shifts, (photo) => files.getSizeBytes(getUri(photo)));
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
