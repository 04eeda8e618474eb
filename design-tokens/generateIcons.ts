// Renders mobile/assets/icon.svg into the PNG files that app.config.ts names.
import { readFileSync } from 'node:fs';

import { chromium } from '@playwright/test';

import tokens from './tokens.json';
import { findChromiumPath } from '../tests/support/environment';

const IMAGE_SIZE = 1024;
const IMAGES = [
  { fileName: 'icon.png', scale: 0.76, background: tokens.colors.background.dark },
  // Android's masks keep only the central 61% of an adaptive icon.
  { fileName: 'adaptive-icon.png', scale: 0.52, background: 'transparent' },
  { fileName: 'splash-icon.png', scale: 1, background: 'transparent' },
];

async function generateIcons(): Promise<void> {
  const svg = readFileSync('mobile/assets/icon.svg', 'utf8');
  const browser = await chromium.launch({ executablePath: findChromiumPath() });
  const page = await browser.newPage({ viewport: { width: IMAGE_SIZE, height: IMAGE_SIZE } });
  for (const { fileName, scale, background } of IMAGES) {
    const css = `body { margin: 0; background: ${background} } svg { display: block; scale: ${scale} }`;
    await page.setContent(`<style>${css}</style>${svg}`);
    await page.screenshot({ path: `mobile/assets/${fileName}`, omitBackground: true });
  }
  await browser.close();
}

void generateIcons();
