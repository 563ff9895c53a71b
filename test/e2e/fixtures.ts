import { test as baseTest, expect } from '@playwright/test';

export { expect };

/** Also fails a test whose page logs an error or requests anything outside the preview's origin. */
export const test = baseTest.extend({
  page: async ({ page, baseURL }, runTest) => {
    const faults: string[] = [];
    page.on('pageerror', error => faults.push(`exception: ${error.message}`));
    page.on('console', message => {
      if (message.type() === 'error') faults.push(`console error: ${message.text()}`);
    });
    page.on('request', request => {
      const url = request.url();
      if (!url.startsWith(`${baseURL}/`) && !url.startsWith('data:'))
        faults.push(`request: ${url}`);
    });
    await runTest(page);
    expect(faults).toEqual([]);
  },
});
