import { buildEveningSchedule } from '@test/builders';

import { type AndroidApp, createClosedApp, startLunchRun } from './androidApp';

let app: AndroidApp;

// Every test ends with no audio playing, so a resource that is still held has leaked.
afterEach(() => expect(app.phone.getHeldResources()).toEqual([]));

describe('Stop', () => {
  it('ends the run when pressed during speech', async () => {
    app = await startLunchRun();
    await app.advanceTo('12:00:01');

    app.phone.pressNotificationAction('Stop');
    await app.advanceTo('12:04:00');

    expect(app.getSpeechLog()).toEqual(['12:00:00 3 minutes remaining']);
  });

  it('stops the service when pressed during speech', async () => {
    app = await startLunchRun();
    await app.advanceTo('12:00:01');

    app.phone.pressNotificationAction('Stop');
    await app.advanceTo('12:04:00');

    expect(app.phone.isServiceRunning()).toBe(false);
  });

  it('keeps the next occurrence of a planned schedule', async () => {
    app = await createClosedApp([buildEveningSchedule()]);
    await app.advanceTo('15:05:00');

    app.phone.pressNotificationAction('Stop');
    await app.advanceTo('15:01:00', '2027-01-12');

    expect(app.getSpeechLog()).toEqual(['15:00:00 120 minutes remaining', '15:00:00 120 minutes remaining']);
  });

  it('takes effect when the press starts a new process', async () => {
    app = await startLunchRun();
    await app.advanceTo('12:00:20');
    app.phone.killProcess();

    app.phone.sendBroadcast('action', 'stop');
    await app.advanceTo('12:04:00');

    expect(app.getSpeechLog()).toEqual(['12:00:00 3 minutes remaining']);
  });
});

describe('Pause', () => {
  it('keeps the notification', async () => {
    app = await startLunchRun();
    await app.advanceTo('12:00:55');

    app.phone.pressNotificationAction('Pause');
    await app.advanceTo('12:00:56');

    expect(app.getNotificationTitle()).toBe('1 schedule paused');
  });

  it('cancels the wake-up alarm', async () => {
    app = await startLunchRun();
    await app.advanceTo('12:00:55');

    app.phone.pressNotificationAction('Pause');
    await app.advanceTo('12:00:56');

    expect(app.phone.background.alarmAt).toBeNull();
  });
});

describe('Resume', () => {
  it('continues with the time that remained', async () => {
    app = await startLunchRun();
    await app.advanceTo('12:02:20');
    app.phone.pressNotificationAction('Pause');
    await app.advanceTo('13:00:00');

    app.phone.pressNotificationAction('Resume');
    await app.advanceTo('13:01:00');

    expect(app.getSpeechLog().at(-1)).toBe('13:00:40 Lunch finished');
  });
});
