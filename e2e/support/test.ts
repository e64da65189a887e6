import { expect, test as baseTest } from '@playwright/test';

import { Phone } from './Phone';

export { expect };

/** Playwright's `test` with the `phone` fixture. An uncaught error in the page fails the test. */
export const test = baseTest.extend<{ phone: Phone }>({
  phone: async ({ page }, provide) => {
    const pageErrors: Error[] = [];
    page.on('pageerror', (error) => pageErrors.push(error));
    await provide(new Phone(page));
    expect(pageErrors).toEqual([]);
  },
});
