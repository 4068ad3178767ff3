import { readdirSync } from 'node:fs';
import path from 'node:path';

import type { Browser } from 'playwright-core';

import { createTranslator } from '@/i18n/translator';

import { launchChromium } from '../chromium';
import { createDriver, type Scenes } from './driver';
import { parseOptions, type ScreenshotOptions } from './options';
import { buildPreview, enlargeText, openPreview } from './preview';

const SETTLE_TIMEOUT_MS = 400;
const CONCURRENT_PAGE_COUNT = 3;

type SceneEntry = [name: string, runSteps: Scenes[string]];

async function loadScenes(): Promise<SceneEntry[]> {
  const modules: { scenes: Scenes }[] = await Promise.all(
    readdirSync(path.join(__dirname, 'scenes')).map((fileName) => import(`./scenes/${fileName}`)),
  );
  return modules.flatMap(({ scenes }) => Object.entries(scenes));
}

/** A failed scene is captured too, to show where it stopped. */
async function captureScene(
  browser: Browser,
  [name, runSteps]: SceneEntry,
  options: ScreenshotOptions,
): Promise<void> {
  const page = await openPreview(browser, options);
  const filePath = path.join(options.output, `${name}.png`);
  try {
    await page.locator('[role="heading"]').first().waitFor();
    await runSteps(createDriver(page, createTranslator(options.language).t));
    await page.waitForTimeout(SETTLE_TIMEOUT_MS);
    const [pageError] = await page.pageErrors();
    if (pageError) throw pageError;
    console.log(filePath);
  } catch (error) {
    console.error(`Scene "${name}" failed:`, error, ...(await page.pageErrors()));
    process.exitCode = 1;
  }
  if (options['large-text']) await enlargeText(page);
  await page.screenshot({ path: filePath, style: '#dev-controls { display: none }' });
  await page.close();
}

async function captureScreenshots(options: ScreenshotOptions): Promise<void> {
  const scenes = (await loadScenes()).filter(([name]) => new RegExp(options.only).test(name));
  if (scenes.length === 0) throw new Error(`--only "${options.only}" matches no scene`);
  if (!options['skip-build']) buildPreview();

  const browser = await launchChromium();
  const sceneQueue = scenes.values();
  async function drainQueue(): Promise<void> {
    for (const scene of sceneQueue) await captureScene(browser, scene, options);
  }
  await Promise.all(Array.from({ length: CONCURRENT_PAGE_COUNT }, drainQueue));
  await browser.close();
}

void captureScreenshots(parseOptions());
