import { defineConfig } from '@playwright/test';

import { findChromium } from './dev/chromium';
import type { SceneOptions } from './e2e/support/fixtures';

const PORT = Number(process.env.PREVIEW_PORT ?? 8147);
const SMALL_PHONE = { width: 320, height: 640 };

/** The conditions in which every scene is checked and captured. */
const SCENE_VARIANTS = {
  light: {},
  dark: { colorScheme: 'dark', locale: 'en-GB' },
  small: { viewport: SMALL_PHONE },
  'large-text': { viewport: SMALL_PHONE, fontScale: 2 },
  german: { viewport: { width: 360, height: 780 }, locale: 'de-DE' },
  japanese: { locale: 'ja-JP' },
  tablet: { viewport: { width: 1024, height: 768 } },
} as const;

export default defineConfig<SceneOptions>({
  testDir: 'e2e',
  outputDir: 'output/playwright',
  fullyParallel: true,
  timeout: 90_000,
  expect: { timeout: 20_000 },
  // The preview runs on a real clock, so a stalled machine can outlast a state such as a ringing alarm.
  retries: process.env.CI ? 1 : 0,
  reporter: 'dot',
  use: {
    baseURL: `http://localhost:${PORT}`,
    viewport: { width: 390, height: 844 },
    locale: 'en-US',
    timezoneId: 'Europe/Berlin',
    actionTimeout: 20_000,
    permissions: ['microphone'],
    launchOptions: { executablePath: findChromium(), args: ['--use-fake-device-for-media-stream'] },
  },
  projects: [
    { name: 'flows', testIgnore: 'scenes.spec.ts' },
    { name: 'benchmark', testMatch: '*.benchmark.ts', timeout: 600_000 },
    ...Object.entries(SCENE_VARIANTS).map(([name, use]) => ({ name, testMatch: 'scenes.spec.ts', use })),
  ],
  webServer: { command: `npm run -s serve:preview -- --port ${PORT}`, port: PORT },
});
