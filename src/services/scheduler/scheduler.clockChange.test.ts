import { buildEveningSchedule, parseBerlinTime } from '@test/builders';
import { listSpeechTimestamps, listTimedAudio, listTimedSpeech } from '@test/audioLog';
import { launchApp, pressNotificationAction, startManualRun } from '@test/launchApp';

const HOUR_MS = 3_600_000;

async function runEveningUntil(time: string) {
  const schedule = buildEveningSchedule();
  const app = await launchApp({ schedules: [schedule] });
  await app.clock.advanceTo(parseBerlinTime(time));
  app.log.events = [];
  return { ...app, schedule };
}

describe('a time zone change', () => {
  it('moves future starts to the new zone', async () => {
    const { clock, device } = await runEveningUntil('12:00');

    clock.setTimeZone('America/New_York');
    await clock.advanceTime(9 * HOUR_MS);

    expect(listSpeechTimestamps(device)).toEqual(['2027-01-11T20:00:00.000Z']);
  });

  it('keeps the end instant of a current run', async () => {
    const { clock, device } = await runEveningUntil('15:30');

    clock.setTimeZone('Europe/London');
    await clock.advanceTime(6 * HOUR_MS);

    expect(listSpeechTimestamps(device).at(-1)).toBe('2027-01-11T16:00:00.000Z');
  });

  it('changes the time that a current run speaks', async () => {
    const { clock, speaker } = await startManualRun([
      { mode: 'time', durationSec: 7200, frequencySec: 3600 },
    ]);

    clock.setTimeZone('Asia/Tokyo');
    await clock.advanceTime(HOUR_MS);

    expect(speaker.spokenTexts).toEqual(['It is 12 hundred', 'It is 21 hundred']);
  });
});

describe('a planned schedule after the user sets the clock', () => {
  it.each([
    [
      'starts on time after a step forward to just before its start',
      '12:00',
      '14:59:50',
      ['15:00:00 120 minutes remaining'],
    ],
    [
      'speaks one current value after a step forward inside its run',
      '15:05',
      '16:25',
      ['16:25:00 35 minutes remaining'],
    ],
    ['follows a step back inside its run', '16:05', '15:09:50', ['15:10:00 110 minutes remaining']],
    [
      'starts again after a step back from inside its run',
      '15:05',
      '14:59:50',
      ['15:00:00 120 minutes remaining'],
    ],
    [
      'starts again after a step back from after its run',
      '18:00',
      '14:59:50',
      ['15:00:00 120 minutes remaining'],
    ],
    ['repeats nothing after a correction of 2 s', '15:10:01', '15:09:59', []],
  ])('%s', async (_, previousTime, newTime, expectedSpeech) => {
    const { clock, device } = await runEveningUntil(previousTime);

    clock.setTime(parseBerlinTime(newTime));
    await clock.advanceTime(20_000);

    expect(listTimedSpeech(device)).toEqual(expectedSpeech);
  });

  it('starts again on a device without elapsed real time', async () => {
    const { clock, device } = await runEveningUntil('18:00');
    clock.bootCount = null;

    clock.setTime(parseBerlinTime('14:59:50'));
    await clock.advanceTime(10_000);

    expect(listTimedSpeech(device)).toEqual(['15:00:00 120 minutes remaining']);
  });

  it('starts on a date before it was saved', async () => {
    const { clock, device } = await runEveningUntil('12:00');

    clock.setTime(parseBerlinTime('14:59:50', '2027-01-04'));
    await clock.advanceTime(10_000);

    expect(listTimedSpeech(device)).toEqual(['15:00:00 120 minutes remaining']);
  });

  it('stays stopped after a step back inside the stopped occurrence', async () => {
    const { clock, services, schedule, speaker } = await runEveningUntil('16:05');
    services.controls.stopRun(schedule.id);

    clock.setTime(parseBerlinTime('15:30'));
    await clock.advanceTime(HOUR_MS);

    expect(speaker.spokenTexts).toEqual([]);
  });

  it('records no missed start for the days that a step forward omits', async () => {
    const { clock, services } = await runEveningUntil('12:00');

    clock.setTime(parseBerlinTime('12:00', '2027-01-14'));

    expect(services.stores.history.getValue()).toEqual([]);
  });
});

describe('a manual run on Android after the user sets the clock', () => {
  it.each([
    ['14:00', '14:01:30 Tea finished'],
    ['09:00', '09:01:30 Tea finished'],
  ])('keeps its remaining time at %s', async (newTime, expectedLastSpeech) => {
    const { clock, device } = await startManualRun([{ durationSec: 120 }]);
    await clock.advanceTime(30_000);

    clock.setTime(parseBerlinTime(newTime));
    await clock.advanceTime(HOUR_MS);

    expect(listTimedSpeech(device).at(-1)).toBe(expectedLastSpeech);
  });

  it('keeps its remaining time if the process was dead', async () => {
    const { appProcess, clock, device } = await startManualRun([{ durationSec: 120 }]);
    await clock.advanceTime(30_000);
    appProcess.killProcess();

    clock.setTime(parseBerlinTime('14:00'));
    await clock.advanceTime(HOUR_MS);

    expect(listTimedSpeech(device).at(-1)).toBe('14:01:30 Tea finished');
  });

  it('is not shifted by a correction that preceded its start', async () => {
    const { clock, device, services } = await launchApp();
    clock.setTime(parseBerlinTime('12:00:03'));
    services.schedules.startQuickTimer({ type: 'duration', durationSec: 60 });

    clock.setTime(parseBerlinTime('12:00:03.100'));

    expect(device.wakeUpTimer.armedAt).toBe(parseBerlinTime('12:01:03'));
  });

  it('keeps the remaining snooze delay of its alarm', async () => {
    const { clock, device } = await startManualRun([{ durationSec: 60, finishEvent: 'alarm' }]);
    await clock.advanceTime(60_000);
    await pressNotificationAction(device, 'snooze');

    clock.setTime(parseBerlinTime('14:00'));
    await clock.advanceTime(300_000);

    expect(listTimedAudio(device).at(-1)).toBe('14:05:00 alarmStart');
  });
});
