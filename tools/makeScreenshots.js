// Remakes the pictures in docs/ from the built preview.
import { chromium } from '@playwright/test';
import { browserDriver } from '../test/browser/driver';
import { tourEmpty, tourFull } from '../test/browser/tour';
import { launchOptions } from './chromium';
import { serve } from './serve';

const WANTED = [
  'today',
  'note',
  'year',
  'goals',
  'detail',
  'split',
  'review',
  'calendar',
  'diary',
  'entry',
  'settings',
  'restore',
];
const SETTLE_MS = 600;

async function makeScreenshots() {
  const server = await serve('dist/preview');
  const browser = await chromium.launch(launchOptions);
  for (const tour of [tourEmpty, tourFull]) {
    const page = await browser.newPage({
      baseURL: server.url,
      viewport: { width: 390, height: 844 },
      deviceScaleFactor: 2,
      timezoneId: 'UTC',
    });
    await tour(browserDriver(page), async (name) => {
      if (!WANTED.includes(name)) return;
      await page.waitForTimeout(SETTLE_MS);
      await page.screenshot({ path: `docs/images/${name}.png` });
    });
  }
  await browser.close();
  server.close();
}

makeScreenshots();
