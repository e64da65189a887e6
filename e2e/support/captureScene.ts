import type { Page } from '@playwright/test';

import type { OpenOptions, Phone } from './Phone';
import { test } from './test';

interface Variant {
  viewport: { width: number; height: number };
  options: OpenOptions;
}

const DEFAULT_VIEWPORT = { width: 390, height: 844 };

const VARIANTS: Record<string, Variant> = {
  dark: { viewport: DEFAULT_VIEWPORT, options: {} },
  light: { viewport: DEFAULT_VIEWPORT, options: { theme: 'light', wallpaper: 'light' } },
  small: { viewport: { width: 360, height: 640 }, options: {} },
  landscape: { viewport: { width: 844, height: 390 }, options: { orientation: 'landscape' } },
  'large-text': { viewport: DEFAULT_VIEWPORT, options: { fontScale: 1.6 } },
};

const IDLE_MS = 400;
const IDLE_TIMEOUT_MS = 3000;

/** Waits until the DOM stops changing. An endless animation ends the wait at the timeout. */
function waitUntilIdle(page: Page): Promise<void> {
  return page.evaluate(
    ([idleMs, timeoutMs]) =>
      new Promise<void>((resolve) => {
        let idleTimer = setTimeout(resolve, idleMs);
        setTimeout(resolve, timeoutMs);
        new MutationObserver(() => {
          clearTimeout(idleTimer);
          idleTimer = setTimeout(resolve, idleMs);
        }).observe(document.body, { subtree: true, childList: true, attributes: true });
      }),
    [IDLE_MS, IDLE_TIMEOUT_MS],
  );
}

/**
 * Declares one test for each variant, titled `<name> @<variant>`, which writes
 * `screenshots/<variant>/<name>.png`. `dataSet` defaults to 'sample'.
 */
export function captureScene(
  name: string,
  options: OpenOptions = {},
  arrange?: (fixtures: { phone: Phone; page: Page }) => Promise<unknown>,
): void {
  for (const [variantName, variant] of Object.entries(VARIANTS)) {
    test(`${name} @${variantName}`, async ({ phone, page }) => {
      await page.setViewportSize(variant.viewport);
      await phone.open({ dataSet: 'sample', ...variant.options, ...options });
      await arrange?.({ phone, page });
      await waitUntilIdle(page);
      await page.screenshot({ path: `screenshots/${variantName}/${name}.png` });
    });
  }
}
