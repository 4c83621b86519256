import { buildEveningSchedule } from '@test/builders';

import { createClosedApp, openAndroidApp, startLunchRun } from './androidApp';

describe('the wake lock', () => {
  it('is held for at most 3% of the two hours of "Evening"', async () => {
    const app = await createClosedApp([buildEveningSchedule()]);
    app.phone.wakeLockHeldMs = 0;

    await app.advanceTo('18:00:00');

    expect(app.getSpeechLog()).toHaveLength(13);
    expect(app.phone.wakeLockHeldMs / 7_200_000).toBeLessThanOrEqual(0.03);
  });

  it('is never held while the app waits for a planned start', async () => {
    const app = await openAndroidApp([buildEveningSchedule()]);
    app.phone.wakeLockHeldMs = 0;

    await app.advanceTo('14:59:00');

    expect(app.phone.wakeLockHeldMs).toBe(0);
  });
});

describe('the service', () => {
  it('runs while the finish phrase is spoken', async () => {
    const app = await startLunchRun();

    await app.advanceTo('12:03:02');

    expect(app.getNotificationTitle()).toBe('1 schedule running');
  });

  it('stops after the finish phrase', async () => {
    const app = await startLunchRun();

    await app.advanceTo('12:03:03');

    expect(app.phone.isServiceRunning()).toBe(false);
  });

  it('stops after a reboot without schedules', async () => {
    const app = await createClosedApp([]);

    await app.phone.rebootDevice(60_000);
    await app.phone.advanceTime(3000);

    expect(app.phone.isServiceRunning()).toBe(false);
  });

  it('holds no resource after a reboot without schedules', async () => {
    const app = await createClosedApp([]);

    await app.phone.rebootDevice(60_000);
    await app.phone.advanceTime(3000);

    expect(app.phone.getHeldResources()).toEqual([]);
  });
});
