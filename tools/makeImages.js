// Draws the icons and the launch image from assets/images/mark.svg.
const fs = require('node:fs');
const { chromium } = require('@playwright/test');
const { expo } = require('../app.json');
const { launchOptions } = require('./chromium');

// `share` is the mark's width. Android may crop an adaptive icon to the middle 61%.
const IMAGES = {
  icon: { size: 1024, share: 64, background: expo.primaryColor },
  adaptive: { size: 1024, share: 44 },
  monochrome: { size: 1024, share: 44, filter: 'brightness(0)' },
  launch: { size: 864, share: 44 },
};

async function makeImages() {
  const mark = fs.readFileSync('assets/images/mark.svg', 'utf8');
  const browser = await chromium.launch(launchOptions);
  for (const [name, { size, share, background, filter = 'none' }] of Object.entries(IMAGES)) {
    const page = await browser.newPage({ viewport: { width: size, height: size } });
    await page.setContent(`<!doctype html>
      <style>
        body { margin: 0; height: 100vh; display: grid; place-items: center; background: ${background ?? 'none'} }
        svg { width: ${share}vw; filter: ${filter} }
      </style>${mark}`);
    await page.screenshot({ path: `assets/images/${name}.png`, omitBackground: !background });
  }
  await browser.close();
}

makeImages();
