import { readFileSync } from 'node:fs';

import { openArchive, restoreArchive } from '@test/fixtures/backups';
import { launchApp } from '@test/launchApp';

// Users keep backups for years. Every later version must restore this file, so it is never regenerated.
const archive = new Uint8Array(readFileSync(require.resolve('@test/fixtures/backupFormat1.zip')));

async function restoreFixture() {
  const app = await launchApp();
  await restoreArchive(app, archive);
  return { stores: app.services.stores, files: app.device.files };
}

describe('a backup in format 1', () => {
  it('states when it was created', async () => {
    const { summary } = await openArchive(await launchApp(), archive);

    expect(summary.createdAt).toBe(Date.parse('2027-01-11T11:00Z'));
  });

  it('restores its schedules', async () => {
    const { stores } = await restoreFixture();

    expect(stores.schedules.getValue()).toMatchObject([
      {
        name: 'Evening',
        kind: 'planned',
        active: true,
        weekdays: [1, 2, 3, 4, 5],
        startTime: '15:00',
        repeat: 'weekly',
        periods: [
          {
            label: 'Stretching',
            durationSec: 1800,
            frequencySec: 300,
            mode: 'record',
            recordId: 'stretch',
            preSoundId: 'soft_chime',
            finishEvent: 'alarm',
            finishMessage: 'Time to go',
            alarmSoundId: 'gong',
            alarmRepeatSec: 120,
            hasFinalCount: true,
          },
        ],
      },
      { name: 'お茶 🍵', kind: 'manual', roundCount: 2, periods: [{ durationSec: 180, mode: 'remaining' }] },
    ]);
  });

  it('restores its sounds', async () => {
    const { stores } = await restoreFixture();

    expect(stores.sounds.getValue()).toMatchObject([
      { id: 'stretch', kind: 'record', name: 'Stretch', filePath: 'sounds/stretch.m4a', durationMs: 2000 },
      { id: 'gong', kind: 'imported', name: 'Gong', filePath: 'sounds/gong.mp3', durationMs: 3000 },
    ]);
  });

  it('restores its sound files', async () => {
    const { files } = await restoreFixture();

    expect(files.listUris().map((uri) => files.decodeDurationMs(uri))).toEqual([3000, 2000]);
  });

  it('restores its settings', async () => {
    const { stores } = await restoreFixture();

    expect(stores.settings.getValue()).toMatchObject({ language: 'de-DE', rate: 1.5, theme: 'night' });
  });
});
