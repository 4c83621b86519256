import { buildEveningSchedule, parseBerlinTime } from '@test/builders';

import { type AndroidApp, COMPLETE_LUNCH_LOG, createClosedApp, startLunchRun } from './androidApp';

let app: AndroidApp;

// Every test ends with no audio playing, so a resource that is still held has leaked.
afterEach(() => expect(app.phone.getHeldResources()).toEqual([]));

describe('a planned start from a dead process', () => {
  it('announces on time', async () => {
    app = await createClosedApp([buildEveningSchedule()]);

    await app.advanceTo('15:11:00');

    expect(app.getSpeechLog()).toEqual(['15:00:00 120 minutes remaining', '15:10:00 110 minutes remaining']);
  });

  it('shows the run in the service notification', async () => {
    app = await createClosedApp([buildEveningSchedule()]);

    await app.advanceTo('15:01:00');

    expect(app.getNotificationTitle()).toBe('1 schedule running');
  });

  it('moves the failure reminder to the next start', async () => {
    app = await createClosedApp([buildEveningSchedule()]);

    await app.advanceTo('15:00:30');

    expect(app.expoDevice.notifier.reminders).toMatchObject([
      { dueAt: parseBerlinTime('15:01:00', '2027-01-12') },
    ]);
  });

  it('starts again on the next weekday', async () => {
    app = await createClosedApp([buildEveningSchedule()]);
    await app.advanceTo('18:00:00');

    app.phone.killProcess();
    await app.advanceTo('15:01:00', '2027-01-12');

    expect(app.getSpeechLog().slice(-2)).toEqual([
      '17:00:00 Evening finished',
      '15:00:00 120 minutes remaining',
    ]);
  });
});

describe('a swipe-away', () => {
  it('does not interrupt a run', async () => {
    app = await startLunchRun();

    app.phone.swipeAppAway();
    await app.advanceTo('12:04:00');

    expect(app.getSpeechLog()).toEqual(COMPLETE_LUNCH_LOG);
  });
});

describe('a kill', () => {
  it('between announcements loses and repeats none', async () => {
    app = await startLunchRun();
    await app.advanceTo('12:01:20');

    app.phone.killProcess();
    await app.advanceTo('12:04:00');

    expect(app.getSpeechLog()).toEqual(COMPLETE_LUNCH_LOG);
  });

  it('followed by a service restart repeats no announcement', async () => {
    app = await startLunchRun();
    await app.advanceTo('12:01:10');

    app.phone.killProcess();
    app.phone.restartService();
    await app.advanceTo('12:04:00');

    expect(app.getSpeechLog()).toEqual(COMPLETE_LUNCH_LOG);
  });

  it('after the alarm has fired delays the event by seconds only', async () => {
    app = await startLunchRun();
    await app.advanceTo('12:02:55');

    app.phone.killProcess();
    await app.advanceTo('12:04:00');

    expect(app.getSpeechLog().at(-1)).toBe('12:03:08 Lunch finished');
  });

  it('during a snooze does not stop the alarm from ringing again', async () => {
    app = await startLunchRun({ finishEvent: 'alarm', alarmRepeatSec: 300 });
    await app.advanceTo('12:03:10');
    app.phone.pressNotificationAction('Snooze');
    await app.advanceTo('12:05:00');

    app.phone.killProcess();
    await app.advanceTo('12:10:00');

    expect(app.getSoundLog()).toEqual([
      '12:03:00 asset:///rising_alarm.wav',
      '12:08:10 asset:///rising_alarm.wav',
    ]);
  });
});

describe('a reboot', () => {
  it('before a planned start arms it again', async () => {
    app = await createClosedApp([buildEveningSchedule()]);

    await app.phone.rebootDevice(60_000);
    await app.advanceTo('15:01:00');

    expect(app.getSpeechLog()).toEqual(['15:00:00 120 minutes remaining']);
  });

  it('inside a span joins the run with one current value', async () => {
    app = await createClosedApp([buildEveningSchedule()]);
    await app.advanceTo('15:05:00');

    await app.phone.rebootDevice(20 * 60_000);
    await app.advanceTo('15:31:00');

    expect(app.getSpeechLog()).toEqual([
      '15:00:00 120 minutes remaining',
      '15:25:03 94 minutes remaining',
      '15:30:00 90 minutes remaining',
    ]);
  });
});
