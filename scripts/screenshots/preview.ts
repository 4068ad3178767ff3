import { existsSync } from 'node:fs';
import path from 'node:path';

import type { Browser, Page } from 'playwright-core';

import type { Language } from '@/features/settings/domain/settings.types';

import { runExpo } from '../expoCli';
import type { ScreenshotOptions } from './options';

const PREVIEW_DIRECTORY = path.resolve('dist/preview');
const PREVIEW_URL = 'http://localhost/';
const START_TIME = '2027-03-19T18:02:00-05:00';
const LOCALES: Record<Language, string> = { en: 'en-US', es: 'es-MX', fr: 'fr-CA', pt: 'pt-BR' };

export function buildPreview(): void {
  runExpo(['export', '--platform', 'web', '--no-minify', '--output-dir', PREVIEW_DIRECTORY, 'dev']);
}

/** Opens a new install of the preview. Requests are answered from disk, so no server runs. */
export async function openPreview(browser: Browser, options: ScreenshotOptions): Promise<Page> {
  const page = await browser.newPage({
    viewport: { width: options.width, height: options.height },
    deviceScaleFactor: 2,
    locale: LOCALES[options.language],
    timezoneId: 'America/Chicago',
    colorScheme: options.dark ? 'dark' : 'light',
    reducedMotion: 'reduce',
  });
  page.setDefaultTimeout(20_000);
  await page.clock.setSystemTime(START_TIME);
  await page.route(`${PREVIEW_URL}**`, (route) => {
    const relativePath = decodeURIComponent(new URL(route.request().url()).pathname).slice(1);
    const filePath = path.join(PREVIEW_DIRECTORY, relativePath || 'index.html');
    return route.fulfill(existsSync(filePath) ? { path: filePath } : { status: 404 });
  });
  await page.goto(PREVIEW_URL);
  return page;
}

/** Enlarges fonts to about 200%. Layouts that read `fontScale` do not change, because it stays 1. */
export async function enlargeText(page: Page): Promise<void> {
  await page.evaluate(() => {
    const elements = [...document.querySelectorAll<HTMLElement>('[dir="auto"]')].filter(
      (element) =>
        getComputedStyle(element).fontFamily.includes('Jakarta') &&
        !element.closest('[role="tablist"]'),
    );
    for (const element of elements) {
      const fontSize = parseFloat(getComputedStyle(element).fontSize);
      element.style.fontSize = `${Math.max(fontSize * 1.1, Math.min(fontSize * 2, 35))}px`;
    }
  });
}
