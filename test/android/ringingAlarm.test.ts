import { startLunchRun } from './androidApp';

describe('a ringing alarm', () => {
  it('has an urgent notification with Dismiss and Snooze', async () => {
    const app = await startLunchRun({ finishEvent: 'alarm' });

    await app.advanceTo('12:03:10');

    expect(app.phone.background.shownNotification).toMatchObject({
      isUrgent: true,
      actions: [{ label: 'Dismiss' }, { label: 'Snooze' }],
    });
  });

  it('stops the service on Dismiss', async () => {
    const app = await startLunchRun({ finishEvent: 'alarm' });
    await app.advanceTo('12:03:10');

    app.phone.pressNotificationAction('Dismiss');
    await app.advanceTo('12:03:11');

    expect(app.phone.isServiceRunning()).toBe(false);
  });

  it('releases its resources on Dismiss', async () => {
    const app = await startLunchRun({ finishEvent: 'alarm' });
    await app.advanceTo('12:03:10');

    app.phone.pressNotificationAction('Dismiss');
    await app.advanceTo('12:03:11');

    expect(app.phone.getHeldResources()).toEqual([]);
  });

  it('keeps the service notification after Snooze', async () => {
    const app = await startLunchRun({ finishEvent: 'alarm' });
    await app.advanceTo('12:03:10');

    app.phone.pressNotificationAction('Snooze');
    await app.advanceTo('12:03:11');

    expect(app.getNotificationTitle()).toBe('Alarm snoozed');
  });

  it('releases its resources on Snooze', async () => {
    const app = await startLunchRun({ finishEvent: 'alarm' });
    await app.advanceTo('12:03:10');

    app.phone.pressNotificationAction('Snooze');
    await app.advanceTo('12:03:11');

    expect(app.phone.getHeldResources()).toEqual([]);
  });

  it('is still audible after 59 s', async () => {
    const app = await startLunchRun({ finishEvent: 'alarm' });

    await app.advanceTo('12:03:59');

    expect(app.phone.getHeldResources()).toEqual(['wakeLock', 'audioFocus', 'player', 'vibrator']);
  });

  it('is reported as missed after 60 s', async () => {
    const app = await startLunchRun({ finishEvent: 'alarm' });

    await app.advanceTo('12:04:01');

    expect(app.expoDevice.notifier.missedAlarms).toHaveLength(1);
  });

  it('releases its resources after 60 s', async () => {
    const app = await startLunchRun({ finishEvent: 'alarm' });

    await app.advanceTo('12:04:01');

    expect(app.phone.getHeldResources()).toEqual([]);
  });
});

describe('a call that begins while an alarm rings', () => {
  it('stops the sound and leaves the vibration', async () => {
    const app = await startLunchRun({ finishEvent: 'alarm' });
    await app.advanceTo('12:03:10');

    app.phone.audio.isCallActive = true;
    await app.advanceTo('12:03:11');

    expect(app.phone.audio).toMatchObject({
      sounds: [{ isLooping: true }],
      isPlaying: false,
      isVibrationRepeating: true,
    });
  });
});
