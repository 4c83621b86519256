import { buildEveningSchedule } from '@test/builders';

import { createClosedApp, startLunch } from './androidApp';

describe('Stop', () => {
  it('ends the run and the service, also during speech', async () => {
    const app = await startLunch();
    await app.advanceTo('12:00:01');

    app.phone.pressNotificationAction('Stop');
    await app.advanceTo('12:04:00');

    expect(app.getSpeechLog()).toEqual(['12:00:00 3 minutes remaining']);
    expect(app.phone.isServiceRunning()).toBe(false);
    expect(app.phone.getHeldResources()).toEqual([]);
  });

  it('keeps the next occurrence of a planned schedule', async () => {
    const app = await createClosedApp([buildEveningSchedule()]);
    await app.advanceTo('15:05:00');

    app.phone.pressNotificationAction('Stop');
    await app.advanceTo('15:01:00', '2027-01-12');

    expect(app.getSpeechLog()).toEqual(['15:00:00 120 minutes remaining', '15:00:00 120 minutes remaining']);
  });

  it('takes effect when the press starts a new process', async () => {
    const app = await startLunch();
    await app.advanceTo('12:00:20');
    app.phone.killProcess();

    app.phone.sendBroadcast('action', 'stop');
    await app.advanceTo('12:04:00');

    expect(app.getSpeechLog()).toEqual(['12:00:00 3 minutes remaining']);
    expect(app.phone.getHeldResources()).toEqual([]);
  });
});

describe('Pause', () => {
  it('keeps the notification, without an alarm or a wake lock', async () => {
    const app = await startLunch();
    await app.advanceTo('12:00:55');

    app.phone.pressNotificationAction('Pause');
    await app.advanceTo('12:00:56');

    expect(app.getNotificationTitle()).toBe('1 schedule paused');
    expect(app.phone.background.alarmAt).toBeNull();
    expect(app.phone.getHeldResources()).toEqual([]);
  });
});

describe('Resume', () => {
  it('continues with the time that remained', async () => {
    const app = await startLunch();
    await app.advanceTo('12:02:20');
    app.phone.pressNotificationAction('Pause');
    await app.advanceTo('13:00:00');

    app.phone.pressNotificationAction('Resume');
    await app.advanceTo('13:01:00');

    expect(app.getSpeechLog().at(-1)).toBe('13:00:40 Lunch finished');
    expect(app.phone.getHeldResources()).toEqual([]);
  });
});

describe('a ringing alarm', () => {
  it('has an urgent notification with Dismiss and Snooze', async () => {
    const app = await startLunch({ finishEvent: 'alarm' });

    await app.advanceTo('12:03:10');

    expect(app.phone.background.shownNotification).toMatchObject({
      isUrgent: true,
      actions: [{ label: 'Dismiss' }, { label: 'Snooze' }],
    });
  });

  it('ends on Dismiss, and so does the service', async () => {
    const app = await startLunch({ finishEvent: 'alarm' });
    await app.advanceTo('12:03:10');

    app.phone.pressNotificationAction('Dismiss');
    await app.advanceTo('12:03:11');

    expect(app.phone.isServiceRunning()).toBe(false);
    expect(app.phone.getHeldResources()).toEqual([]);
  });

  it('holds only the service after Snooze', async () => {
    const app = await startLunch({ finishEvent: 'alarm' });
    await app.advanceTo('12:03:10');

    app.phone.pressNotificationAction('Snooze');
    await app.advanceTo('12:03:11');

    expect(app.getNotificationTitle()).toBe('Alarm snoozed');
    expect(app.phone.getHeldResources()).toEqual([]);
  });

  it('is still audible after 59 s', async () => {
    const app = await startLunch({ finishEvent: 'alarm' });

    await app.advanceTo('12:03:59');

    expect(app.phone.getHeldResources()).toEqual(['wakeLock', 'audioFocus', 'player', 'vibrator']);
  });

  it('is reported as missed after 60 s', async () => {
    const app = await startLunch({ finishEvent: 'alarm' });

    await app.advanceTo('12:04:01');

    expect(app.expoDevice.notifier.missedAlarms).toHaveLength(1);
    expect(app.phone.getHeldResources()).toEqual([]);
  });
});
