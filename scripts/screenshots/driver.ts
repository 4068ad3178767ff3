import type { TFunction } from 'i18next';
import type { Page } from 'playwright-core';

import { DOUBLE_TAP_INTERVAL_MS } from '@/components/ui/doubleTap';

/** Operates the app in the browser as a user would. */
export interface Driver {
  page: Page;
  /** Translates into the language of the run, so that a scene works in every language. */
  t: TFunction;
  /** Presses the topmost control whose label is `label`, or starts with `label` and a comma. */
  pressControl(label: string): Promise<void>;
  enterText(label: string, text: string): Promise<void>;
  /** Opens a date or time field and picks `YYYY-MM-DD` or `HH:mm`. */
  pickDateOrTime(label: string, text: string): Promise<void>;
  runDevAction(label: string): Promise<void>;
  advanceClock(minutes: number): Promise<void>;
}

/** Maps each screenshot's name to the steps that lead to it from a new install. */
export type Scenes = Record<string, (driver: Driver) => Promise<void>>;

export function createDriver(page: Page, t: TFunction): Driver {
  async function pressControl(label: string): Promise<void> {
    const selector = `[aria-label=${JSON.stringify(label)}], [aria-label^=${JSON.stringify(`${label},`)}]`;
    await page.locator(selector).filter({ visible: true }).last().click();
    await page.waitForTimeout(DOUBLE_TAP_INTERVAL_MS);
  }

  return {
    page,
    t,
    pressControl,
    enterText: (label, text) =>
      page.getByRole('textbox', { name: label, exact: true }).last().fill(text),
    async pickDateOrTime(label, text) {
      await pressControl(label);
      await page.locator('#date-time-picker').fill(text);
      await pressControl(t('common.done'));
    },
    async runDevAction(label) {
      await pressControl('Dev controls');
      const button = page.locator('#dev-controls').getByText(label, { exact: true });
      await button.click();
      await button.waitFor({ state: 'detached' });
    },
    async advanceClock(minutes) {
      const nowMs = await page.evaluate(() => Date.now());
      await page.clock.setSystemTime(nowMs + minutes * 60_000);
      await page.evaluate(() => document.dispatchEvent(new Event('visibilitychange')));
    },
  };
}
