import { buildManualSchedule } from '@test/builders';
import { listSpeechTimestamps, listTimedAudio, listTimedSpeech } from '@test/audioLog';
import { startManualRun, startManualRuns } from '@test/launchApp';

const TWO_PERIODS = [
  { label: 'Boil', durationSec: 120 },
  { label: 'Steep', durationSec: 60 },
];

describe('start and stop', () => {
  it('starts one run when Start is tapped twice', async () => {
    const { clock, services, schedule, speaker } = await startManualRun([{ durationSec: 60 }]);

    services.controls.startRun(schedule.id);
    await clock.advanceTime(120_000);

    expect(speaker.spokenTexts).toEqual(['1 minute remaining', 'Tea finished']);
  });

  it('speaks nothing after Stop', async () => {
    const { clock, services, schedule, speaker } = await startManualRun([{ durationSec: 120 }]);

    services.controls.stopRun(schedule.id);
    await clock.advanceTime(180_000);

    expect(speaker.spokenTexts).toEqual(['2 minutes remaining']);
  });

  it('cancels a run once when Stop is tapped twice', async () => {
    const { services, schedule } = await startManualRun([{}]);

    services.controls.stopRun(schedule.id);
    services.controls.stopRun(schedule.id);

    expect(services.stores.history.getValue()).toMatchObject([{ outcome: 'cancelled' }]);
  });

  it.each(['stopRun', 'pauseRun'] as const)(
    '%s removes the waiting items of that run only',
    async (control) => {
      const rice = buildManualSchedule('Rice', [{}]);
      const { clock, services, speaker } = await startManualRuns([
        buildManualSchedule('Pasta', [{}]),
        rice,
        buildManualSchedule('Eggs', [{}]),
      ]);

      services.controls[control](rice.id);
      await clock.advanceTime(10_000);

      expect(speaker.spokenTexts).toEqual(['Pasta, 10 minutes remaining', 'Eggs, 10 minutes remaining']);
    },
  );
});

describe('pause', () => {
  it('leaves exactly 39.6 s after 20.4 s of 60 s', async () => {
    const { clock, device, services, schedule } = await startManualRun([{ durationSec: 60 }]);
    await clock.advanceTime(20_400);

    services.controls.pauseRun(schedule.id);
    await clock.advanceTo(Date.parse('2027-01-11T12:00Z'));
    services.controls.resumeRun(schedule.id);
    await clock.advanceTime(60_000);

    expect(listSpeechTimestamps(device)).toEqual(['2027-01-11T11:00:00.000Z', '2027-01-11T12:00:39.600Z']);
  });

  it('arms no wake-up', async () => {
    const { device, services, schedule } = await startManualRun([{}]);

    services.controls.pauseRun(schedule.id);

    expect(device.wakeUpTimer.armedAt).toBeNull();
  });

  it('counts from the first of two taps', async () => {
    const { clock, device, services, schedule } = await startManualRun([{ durationSec: 60 }]);
    services.controls.pauseRun(schedule.id);
    await clock.advanceTime(5000);

    services.controls.pauseRun(schedule.id);
    services.controls.resumeRun(schedule.id);
    await clock.advanceTime(60_000);

    expect(listTimedSpeech(device).at(-1)).toBe('12:01:05 Tea finished');
  });
});

describe('skip', () => {
  it('starts the next period at once, without the finish event', async () => {
    const { clock, device, services, schedule } = await startManualRun(TWO_PERIODS);
    await clock.advanceTime(10_000);

    services.controls.skipPeriod(schedule.id);
    await clock.advanceTime(300_000);

    expect(listTimedSpeech(device).slice(1)).toEqual([
      '12:00:10 Steep, 1 minute remaining',
      '12:01:10 Steep finished',
    ]);
  });

  it('finishes the run in its last period', async () => {
    const { services, schedule } = await startManualRun([{}]);

    services.controls.skipPeriod(schedule.id);

    expect(services.stores.history.getValue()).toMatchObject([{ outcome: 'finished' }]);
  });
});

describe('+1 minute', () => {
  it('extends the current period only', async () => {
    const { clock, device, services, schedule } = await startManualRun(TWO_PERIODS);
    await clock.advanceTime(90_000);

    services.controls.extendPeriod(schedule.id);
    await clock.advanceTime(300_000);

    expect(listTimedSpeech(device).slice(2)).toEqual([
      '12:02:00 1 minute remaining',
      '12:03:00 Boil finished',
      '12:03:01 Steep, 1 minute remaining',
      '12:04:00 Steep finished',
    ]);
  });

  it('keeps the first announcement of a period that was reached by a skip during a pause', async () => {
    const { clock, services, schedule, speaker } = await startManualRun(TWO_PERIODS);
    services.controls.pauseRun(schedule.id);
    services.controls.skipPeriod(schedule.id);

    services.controls.extendPeriod(schedule.id);
    services.controls.resumeRun(schedule.id);
    await clock.advanceTime(0);

    expect(speaker.spokenTexts.at(-1)).toBe('Steep, 2 minutes remaining');
  });
});

describe('mute', () => {
  it('silences a run, which continues, until the mute ends', async () => {
    const { clock, device, services } = await startManualRun([{ durationSec: 2400, frequencySec: 600 }]);

    services.controls.muteAnnouncements(1_800_000);
    await clock.advanceTime(1_800_000);

    expect(listTimedSpeech(device).slice(1)).toEqual(['12:30:00 10 minutes remaining']);
  });

  it('lets an alarm ring', async () => {
    const { clock, device, services } = await startManualRun([{ durationSec: 120, finishEvent: 'alarm' }]);

    services.controls.muteAnnouncements(1_800_000);
    await clock.advanceTime(120_000);

    expect(listTimedAudio(device).slice(1)).toEqual(['12:02:00 alarmStart']);
  });

  it('survives process death', async () => {
    const { appProcess, clock, services, speaker } = await startManualRun([{}]);
    services.controls.muteAnnouncements(1_800_000);
    await clock.advanceTime(0);

    appProcess.killProcess();
    await clock.advanceTime(300_000);

    expect(speaker.spokenTexts).toEqual(['10 minutes remaining']);
  });

  it('can be ended early', async () => {
    const { clock, services, speaker } = await startManualRun([{}]);
    services.controls.muteAnnouncements(1_800_000);

    services.controls.unmuteAnnouncements();
    await clock.advanceTime(60_000);

    expect(speaker.spokenTexts.at(-1)).toBe('9 minutes remaining');
  });
});
