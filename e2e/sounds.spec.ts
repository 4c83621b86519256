import { expect } from '@playwright/test';

import { test } from './support/fixtures';
import { PreviewPage, SOUND_FILE_BYTES } from './support/previewPage';

async function openLibrary(preview: PreviewPage) {
  await preview.openApp();
  await preview.openDestination('sounds');
}

async function importSound(preview: PreviewPage, fileName: string) {
  await openLibrary(preview);
  await preview.pickFile('sounds.pick', fileName, SOUND_FILE_BYTES);
  await preview.waitForText('1 of 100 sounds');
}

/** Plays a sound of the library, and returns the duration of the audio that the browser decoded for it. */
async function measurePlaybackSec(preview: PreviewPage, name: string) {
  await preview.page.evaluate(() => {
    const { start } = AudioBufferSourceNode.prototype;
    AudioBufferSourceNode.prototype.start = function () {
      this.addEventListener('ended', () => (document.body.dataset.playedSec = String(this.buffer?.duration)));
      start.call(this);
    };
  });
  await preview.pressControl(`Play ${name}`);
  return Number(await preview.page.locator('[data-played-sec]').getAttribute('data-played-sec'));
}

test('a recording plays after a reload', async ({ preview }) => {
  await openLibrary(preview);
  await preview.pressButtons('sounds.record', 'sounds.record');
  await preview.waitForText(/^0:(0[3-9]|[1-5]\d)$/);
  await preview.pressControl('Stop');
  await preview.fillField('Name', 'Time to go');
  await preview.pressControl('Save');
  await preview.waitForText('Time to go saved');

  await openLibrary(preview);

  expect(await measurePlaybackSec(preview, 'Time to go')).toBeGreaterThan(1);
});

test('an imported file plays after a reload', async ({ preview }) => {
  await importSound(preview, '鐘 #1 100% 🔔.WAV');

  await openLibrary(preview);

  expect(await measurePlaybackSec(preview, '鐘 #1 100% 🔔')).toBeCloseTo(4);
});

test('a backup brings a sound to a fresh install', async ({ browser, preview }) => {
  await importSound(preview, 'Bell');
  await preview.openDestination('settings');
  const backup = await preview.exportBackup();
  const freshInstall = new PreviewPage(await browser.newPage(), preview.t);

  await freshInstall.openApp();
  await freshInstall.openDestination('settings');
  await freshInstall.pickFile('backup.restore', 'backup.zip', backup);
  await freshInstall.pressControl('Restore');
  await freshInstall.waitForText('Backup restored');
  await openLibrary(freshInstall);

  expect(await measurePlaybackSec(freshInstall, 'Bell')).toBeCloseTo(4);
  await freshInstall.page.close();
});
