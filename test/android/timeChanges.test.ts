import { buildEveningSchedule, parseBerlinTime } from '@test/builders';

import { type AndroidApp, createClosedApp, openAndroidApp, startLunchRun } from './androidApp';

let app: AndroidApp;

// Every test ends with no audio playing, so a resource that is still held has leaked.
afterEach(() => expect(app.phone.getHeldResources()).toEqual([]));

describe('a change from Berlin to Helsinki time', () => {
  it.each([
    ['a running', openAndroidApp],
    ['a dead', createClosedApp],
  ])('moves a future start one hour earlier in %s process', async (_, createApp) => {
    app = await createApp([buildEveningSchedule()]);
    app.phone.turnScreenOff();

    app.phone.setTimeZone('Europe/Helsinki');
    await app.advanceTo('14:01:00');

    expect(app.getSpeechLog()).toEqual(['14:00:00 120 minutes remaining']);
  });

  it('keeps the end instant of a current run', async () => {
    app = await createClosedApp([buildEveningSchedule()]);
    await app.advanceTo('15:05:00');

    app.phone.setTimeZone('Europe/Helsinki');
    await app.advanceTo('18:00:00');

    expect(app.getSpeechLog().at(-1)).toBe('17:00:00 Evening finished');
  });
});

describe('setting the clock', () => {
  it('to 10 s before a planned start announces it on time', async () => {
    app = await createClosedApp([buildEveningSchedule()]);

    app.phone.setWallClock(parseBerlinTime('14:59:50'));
    await app.advanceTo('15:01:00');

    expect(app.getSpeechLog()).toEqual(['15:00:00 120 minutes remaining']);
  });

  it('back while a start is imminent releases the wake lock and the service', async () => {
    app = await createClosedApp([buildEveningSchedule()]);
    await app.advanceTo('14:59:57');

    app.phone.setWallClock(parseBerlinTime('14:00:00'));
    await app.advanceTo('14:00:01');

    expect(app.phone.isServiceRunning()).toBe(false);
  });

  it('keeps the remaining time of a manual run', async () => {
    app = await startLunchRun();
    await app.advanceTo('12:01:20');

    app.phone.setWallClock(parseBerlinTime('09:01:20'));
    await app.advanceTo('09:04:00');

    expect(app.getSpeechLog().slice(2)).toEqual(['09:02:00 1 minute remaining', '09:03:00 Lunch finished']);
  });

  it('keeps the remaining time of a manual run whose process is dead', async () => {
    app = await startLunchRun();
    await app.advanceTo('12:01:20');
    app.phone.killProcess();

    app.phone.setWallClock(parseBerlinTime('18:01:20'));
    await app.advanceTo('18:04:00');

    expect(app.getSpeechLog().slice(2)).toEqual(['18:02:00 1 minute remaining', '18:03:00 Lunch finished']);
  });
});
