import { test as base } from '@playwright/test';

import { createTranslator } from '@/i18n/localizer';
import { matchLocale } from '@/models/locale';

import { PreviewPage } from './previewPage';

export interface SceneOptions {
  fontScale: number;
}

/** Provides `preview`, and fails a test whose page throws or logs an error. */
export const test = base.extend<SceneOptions & { preview: PreviewPage }>({
  fontScale: [1, { option: true }],
  preview: async ({ page, locale, fontScale }, runTest) => {
    const errors: string[] = [];
    page.on('pageerror', (error) => errors.push(error.message));
    page.on('console', (message) => {
      if (message.type() === 'error') errors.push(message.text());
    });
    await runTest(new PreviewPage(page, createTranslator(matchLocale([locale ?? ''])), fontScale));
    base.expect(errors).toEqual([]);
  },
});
