import { screen } from '@testing-library/react-native';
import { buildPlannedSchedule, buildSound, parseBerlinTime } from '@test/builders';
import { getControl, pressButtons, pressControl, renderApp } from '@test/renderApp';

async function exportBackup() {
  const { device, advanceTime } = await renderApp({
    sounds: [buildSound('Go', { kind: 'record' })],
    schedules: [buildPlannedSchedule('Leave', '13:00', [{ mode: 'record', recordId: 'go' }])],
    settings: { vibrate: true },
  });
  await pressButtons('Settings', 'Export a backup');
  await advanceTime(0);
  screen.unmount();
  return device.fileDialogs.sharedBytes ?? new Uint8Array();
}

async function openBackupOnFreshInstall(bytes: Uint8Array) {
  const app = await renderApp();
  app.device.fileDialogs.selection = { name: 'backup.zip', bytes };
  await pressButtons('Settings', 'Restore a backup');
  await app.advanceTime(0);
  return app;
}

it('shows what a backup contains', async () => {
  await openBackupOnFreshInstall(await exportBackup());

  expect(screen.getByText('Schedules: 1 (1 new)')).toBeVisible();
  expect(screen.getByText('Sounds: 1 (1 new)')).toBeVisible();
});

it('arms a restored schedule, which plays its recording', async () => {
  const { log, advanceTime } = await openBackupOnFreshInstall(await exportBackup());

  await pressControl('Restore');
  await advanceTime(3_600_000);

  expect(log.listEvents('sound')).toMatchObject([{ epochMs: parseBerlinTime('13:00'), text: 'go.mp3' }]);
});

it('changes nothing on Cancel', async () => {
  const { services } = await openBackupOnFreshInstall(await exportBackup());

  await pressControl('Cancel');

  expect(services.stores.schedules.getValue()).toEqual([]);
});

it('keeps the settings by default', async () => {
  const { advanceTime } = await openBackupOnFreshInstall(await exportBackup());

  await pressControl('Restore');
  await advanceTime(0);

  expect(getControl('Vibrate', 'switch')).not.toBeChecked();
});

it('replaces the settings on confirmation', async () => {
  const { advanceTime } = await openBackupOnFreshInstall(await exportBackup());

  await pressControl('Also replace my settings', 'switch');
  await pressControl('Restore');
  await advanceTime(0);

  expect(getControl('Vibrate', 'switch')).toBeChecked();
});

it('refuses a truncated backup', async () => {
  await openBackupOnFreshInstall((await exportBackup()).slice(0, -40));

  expect(screen.getByText('That backup is incomplete or damaged. Nothing was changed.')).toBeOnTheScreen();
});
