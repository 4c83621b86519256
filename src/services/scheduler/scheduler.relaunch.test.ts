import { buildEveningSchedule, buildPlannedSchedule, EVERY_WEEKDAY, parseBerlinTime } from '@test/builders';
import { listTimedSpeech } from '@test/audioLog';
import { launchApp, relaunchAt, startManualRun } from '@test/launchApp';

describe('a launch inside a planned span', () => {
  it('speaks one current value and continues on the timetable', async () => {
    const app = await launchApp({ schedules: [buildEveningSchedule()] });

    await relaunchAt(app, parseBerlinTime('15:34'));
    await app.clock.advanceTo(parseBerlinTime('15:40'));

    expect(listTimedSpeech(app.device)).toEqual([
      '15:34:00 86 minutes remaining',
      '15:40:00 80 minutes remaining',
    ]);
  });

  it('joins the current period and replays no earlier one', async () => {
    const schedule = buildPlannedSchedule('Noon', '11:35', [
      { label: 'Cook' },
      { label: 'Eat' },
      { label: 'Rest' },
    ]);
    const { clock, speaker } = await launchApp({ schedules: [schedule] });

    await clock.advanceTime(30_000);

    expect(speaker.spokenTexts).toEqual(['Rest, 5 minutes remaining']);
  });

  it('is silent if the latest due announcement was already spoken', async () => {
    const app = await launchApp({ schedules: [buildEveningSchedule()] });
    await app.clock.advanceTo(parseBerlinTime('15:01'));

    await relaunchAt(app, parseBerlinTime('15:05'));

    expect(listTimedSpeech(app.device)).toEqual(['15:00:00 120 minutes remaining']);
  });

  it.each([
    ['speaks a message that was due 30 s ago', '15:00:30', '15:00:30 Stretch now'],
    ['waits for the next message if the last was due 31 s ago', '15:00:31', '15:01:00 Stretch now'],
  ])('%s', async (_, launchTime, expectedFirstSpeech) => {
    const { clock, device } = await launchApp({
      now: parseBerlinTime(launchTime),
      schedules: [buildPlannedSchedule('Desk', '15:00', [{ mode: 'message', message: 'Stretch now' }])],
    });

    await clock.advanceTime(60_000);

    expect(listTimedSpeech(device)[0]).toBe(expectedFirstSpeech);
  });

  it('takes the latest of several starts that contain the current time', async () => {
    const schedule = buildPlannedSchedule(
      'Long',
      '08:00',
      [{ durationSec: 86_400 }, { durationSec: 86_400 }],
      { weekdays: EVERY_WEEKDAY },
    );

    const { services } = await launchApp({ schedules: [schedule] });

    expect(services.stores.runs.getValue().runs).toMatchObject([{ startedAt: parseBerlinTime('08:00') }]);
  });
});

describe('a finish event that is found late', () => {
  it.each([
    ['is spoken after 60 s', '12:02:00', ['1 minute remaining', 'Tea finished']],
    ['is not spoken after more than 60 s', '12:02:00.001', ['1 minute remaining']],
  ])('%s', async (_, launchTime, expectedTexts) => {
    const app = await startManualRun([{ durationSec: 60 }]);

    await relaunchAt(app, parseBerlinTime(launchTime));

    expect(app.speaker.spokenTexts).toEqual(expectedTexts);
  });

  it('is recorded as missed after more than 60 s', async () => {
    const app = await startManualRun([{ durationSec: 60 }]);

    const { stores } = await relaunchAt(app, parseBerlinTime('12:02:01'));

    expect(stores.history.getValue()).toMatchObject([{ outcome: 'finished', missedCount: 1 }]);
  });
});

describe('process death', () => {
  it('does not prevent a planned start', async () => {
    const { appProcess, clock, device } = await launchApp({ schedules: [buildEveningSchedule()] });

    appProcess.killProcess();
    await clock.advanceTo(parseBerlinTime('15:00'));

    expect(listTimedSpeech(device)).toEqual(['15:00:00 120 minutes remaining']);
  });

  it('does not interrupt a running run', async () => {
    const { appProcess, clock, device } = await startManualRun([{ durationSec: 120 }]);
    await clock.advanceTime(30_000);

    appProcess.killProcess();
    await clock.advanceTime(120_000);

    expect(listTimedSpeech(device).slice(1)).toEqual([
      '12:01:00 1 minute remaining',
      '12:02:00 Tea finished',
    ]);
  });
});

describe('a reboot', () => {
  it('is followed by re-arming at the next launch', async () => {
    const app = await launchApp({ schedules: [buildEveningSchedule()] });
    app.clock.bootCount = 2;

    await relaunchAt(app, parseBerlinTime('13:00'));

    expect(app.device.wakeUpTimer.armedAt).toBe(parseBerlinTime('15:00'));
  });

  it('keeps the end instant of a running manual run', async () => {
    const { appProcess, clock, device } = await startManualRun([{ durationSec: 600 }]);
    appProcess.forceStop();
    clock.bootCount = 2;
    clock.setTime(parseBerlinTime('12:04'));

    await appProcess.launchProcess();
    await clock.advanceTime(600_000);

    expect(listTimedSpeech(device).at(-1)).toBe('12:10:00 Tea finished');
  });

  it('keeps the remaining time of a paused run', async () => {
    const app = await startManualRun([{ durationSec: 60 }]);
    await app.clock.advanceTime(20_000);
    app.services.controls.pauseRun(app.schedule.id);
    await app.clock.advanceTime(0);
    app.clock.bootCount = 2;

    const { controls } = await relaunchAt(app, parseBerlinTime('14:00'));
    controls.resumeRun(app.schedule.id);
    await app.clock.advanceTime(60_000);

    expect(listTimedSpeech(app.device).at(-1)).toBe('14:00:40 Tea finished');
  });
});
