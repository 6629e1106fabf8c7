import { expect, test, type Page } from '@playwright/test';

import type { PreviewOptions } from '../../dev/browser/previewOptions';
import { scaleText } from './largeText';

const NOTCHED_PHONE_INSETS = { top: 54, bottom: 34 };
const SMALL_PHONE_INSETS = { top: 20, bottom: 0 };
const LARGE_FONT_SCALE = 2;

function getVariant(): string {
  return test.info().project.name.replace('screenshots-', '');
}

/** Opens the dev entry on a Tuesday morning, past onboarding unless `options` say otherwise. */
export async function openApp(page: Page, options: Partial<PreviewOptions> = {}): Promise<void> {
  const session = await page.context().newCDPSession(page);
  await session.send('Emulation.setSafeAreaInsetsOverride', {
    insets: getVariant() === 'narrow' ? SMALL_PHONE_INSETS : NOTCHED_PHONE_INSETS,
  });
  // Metro's live updates would reload the page in the middle of a test.
  await page.routeWebSocket(/\/(hot|message)/, () => undefined);
  const fontScale = getVariant() === 'large-text' ? LARGE_FONT_SCALE : 1;
  if (fontScale > 1) await page.addInitScript(scaleText, fontScale);
  await page.addInitScript(
    (previewOptions) => {
      window.previewOptions = previewOptions;
    },
    { now: '2027-01-12T08:00', isDark: getVariant() === 'dark', fontScale, ...options },
  );
  await page.goto('/');
  await expect(page.getByRole('button').first()).toBeVisible({ timeout: 60_000 });
}

export function pressButton(page: Page, name: string | RegExp): Promise<void> {
  return page.getByRole('button', { name, exact: true }).click();
}

export function openTab(page: Page, name: 'Today' | 'Closet' | 'Outfits' | 'Stats'): Promise<void> {
  return page.getByRole('tab', { name }).click();
}

/** Writes output/screenshots/<variant>/<name>.png once the images have loaded. */
export async function captureScreen(page: Page, name: string): Promise<void> {
  await page.waitForTimeout(400);
  await page.evaluate(() =>
    Promise.allSettled(
      [...document.images].map((image) => Object.assign(image, { loading: 'eager' }).decode()),
    ),
  );
  await page.screenshot({ path: `output/screenshots/${getVariant()}/${name}.png` });
}
