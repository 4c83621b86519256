import { expect } from '@playwright/test';
import { parseBerlinTime } from '@test/builders';

import { test } from './support/fixtures';
import type { PreviewPage } from './support/previewPage';

async function createEvening(preview: PreviewPage) {
  await preview.page.clock.install({ time: parseBerlinTime('14:50') });
  await preview.openApp();
  await preview.pressControl('Create a schedule');
  await preview.fillField('Name', 'Evening');
  await preview.pressControl('Start time');
  await preview.fillField('Start time', '15:00');
  await preview.pressControl('OK');
  await preview.pressControl('Period 1');
  await preview.fillField('Minutes', '120');
  await preview.fillField('Every', '10');
  await preview.pressControl('Save');
  await preview.waitForText('2 h in all');
  await preview.pressControl('Save');
  await preview.waitForText('Evening saved');
}

test('a new schedule is still active after a reload', async ({ preview }) => {
  await createEvening(preview);

  await preview.openApp();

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
  await preview.openApp();
  await preview.openManualTab();
  await preview.pressControl('Start timer: 5 minutes');

  await preview.openApp();
  await page.clock.fastForward('05:00');

  await expect(page.getByRole('dialog', { name: 'Alarm: Timer 1' })).toBeVisible();
});

test('two runs are counted in the notification', async ({ page, preview }) => {
  await preview.openApp();
  await preview.openManualTab();

  await preview.pressControl('Start timer: 5 minutes');
  await preview.pressControl('Start timer: 10 minutes');

  await expect(page).toHaveTitle(/2 schedules running/);
});

test('typing in a dialog keeps the cursor position', async ({ page, preview }) => {
  await preview.openApp();
  await preview.openManualTab();
  await preview.pressControl('Other duration');
  await preview.fillField('Minutes', '');
  await page.keyboard.type('4', { delay: 100 });

  await page.keyboard.press('Home');
  await page.keyboard.type('123', { delay: 20 });

  await expect(preview.getControl('textbox', 'Minutes')).toHaveValue('1234');
});
