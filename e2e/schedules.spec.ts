import { expect } from '@playwright/test';
import { parseBerlinTime } from '@test/builders';

import { test } from './support/fixtures';
import type { PreviewPage } from './support/previewPage';

async function createEvening(preview: PreviewPage) {
  await preview.page.clock.install({ time: parseBerlinTime('14:50') });
  await preview.open();
  await preview.press('Create a schedule');
  await preview.fill('Name', 'Evening');
  await preview.press('Start time');
  await preview.fill('Start time', '15:00');
  await preview.press('OK');
  await preview.press('Period 1');
  await preview.fill('Minutes', '120');
  await preview.fill('Every', '10');
  await preview.press('Save');
  await preview.waitForText('2 h in all');
  await preview.press('Save');
  await preview.waitForText('Evening saved');
}

test('a new schedule is still active after a reload', async ({ preview }) => {
  await createEvening(preview);

  await preview.open();

  await expect(preview.getControl('switch', 'Evening')).toBeChecked();
});

test('a planned schedule announces at its start time', async ({ page, preview }) => {
  await createEvening(preview);

  await page.clock.pauseAt(parseBerlinTime('14:59:59'));
  await page.clock.resume();

  await expect(page.getByText('“120 minutes remaining”')).toBeVisible();
});

test('a quick timer survives a reload and ends with its alarm', async ({ page, preview }) => {
  await page.clock.install();
  await preview.open();
  await preview.openManualTab();
  await preview.press('Start timer: 5 minutes');

  await preview.open();
  await page.clock.fastForward('05:00');

  await expect(page.getByRole('dialog', { name: 'Alarm: Timer 1' })).toBeVisible();
});

test('two runs are counted in the notification', async ({ page, preview }) => {
  await preview.open();
  await preview.openManualTab();

  await preview.press('Start timer: 5 minutes');
  await preview.press('Start timer: 10 minutes');

  await expect(page).toHaveTitle(/2 schedules running/);
});

test('typing in a dialog keeps the cursor position', async ({ page, preview }) => {
  await preview.open();
  await preview.openManualTab();
  await preview.press('Other duration');
  await preview.fill('Minutes', '');
  await page.keyboard.type('4', { delay: 100 });

  await page.keyboard.press('Home');
  await page.keyboard.type('123', { delay: 20 });

  await expect(preview.getControl('textbox', 'Minutes')).toHaveValue('1234');
});
