import { test as base, expect } from '@playwright/test';
import { browserDriver } from './driver';

const isLocal = (url) => ['127.0.0.1', 'localhost', ''].includes(url.hostname);

/** Drives `page` through `body(app)`. Any console error, or request beyond localhost, fails the test. */
export async function driveStrictly(page, body) {
  const faults = [];
  page.on('pageerror', (error) => faults.push(error.message));
  page.on('console', (message) => message.type() === 'error' && faults.push(message.text()));
  await page.route(
    (url) => !isLocal(url),
    (route) => {
      faults.push(`Request to ${route.request().url()}`);
      return route.abort();
    },
  );
  await body(browserDriver(page));
  expect(faults).toEqual([]);
}

export const test = base.extend({ app: ({ page }, body) => driveStrictly(page, body) });
export { expect };
