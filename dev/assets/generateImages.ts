import path from 'node:path';

import { chromium } from '@playwright/test';

import { findChromium } from '../chromium';
import { drawLogo, type LogoOptions } from './logo';

const IMAGES: Record<string, LogoOptions> = {
  'icon.png': { sizePx: 1024, scale: 0.86, background: '#0088CE', isDetailed: true },
  // Android's safe zone is a circle of 66/108 (0.61) of the size. This image is also the monochrome layer.
  'adaptive-icon.png': { sizePx: 1024, scale: 0.56, background: 'none', isDetailed: true },
  'notification-icon.png': { sizePx: 96, scale: 0.98, background: 'none', isDetailed: false },
  'splash-icon.png': { sizePx: 1024, scale: 0.94, background: 'none', isDetailed: true },
};

export async function generateImages(outputDirectory: string): Promise<void> {
  const browser = await chromium.launch({ executablePath: findChromium() });
  try {
    const page = await browser.newPage();
    for (const [fileName, options] of Object.entries(IMAGES)) {
      await page.setViewportSize({ width: options.sizePx, height: options.sizePx });
      await page.setContent(`<body style="margin: 0">${drawLogo(options)}</body>`);
      await page.screenshot({ path: path.join(outputDirectory, fileName), omitBackground: true });
    }
  } finally {
    await browser.close();
  }
}
