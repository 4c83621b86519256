import { buildManualSchedule } from '@test/builders';
import { listSpeechTimestamps, listTimedSpeech } from '@test/audioLog';
import { startManualRun, startManualRuns } from '@test/launchApp';

const WORK = { label: 'Work', durationSec: 20, frequencySec: 10, finishEvent: 'none' } as const;
const REST = { ...WORK, label: 'Rest', durationSec: 10 };

describe('a label', () => {
  it('precedes the first announcement of its period', async () => {
    const { clock, speaker } = await startManualRun([WORK, REST]);

    await clock.advanceTime(60_000);

    expect(speaker.spokenTexts).toEqual([
      'Work, 20 seconds remaining',
      '10 seconds remaining',
      'Rest, 10 seconds remaining',
    ]);
  });

  it('is omitted in a schedule of one period', async () => {
    const { speaker } = await startManualRun([WORK]);

    expect(speaker.spokenTexts).toEqual(['20 seconds remaining']);
  });

  it('moves to the announcement that replaces a waiting first one', async () => {
    const { clock, services, speaker } = await startManualRun([REST, WORK]);
    const resumeQueue = services.queue.suspendPlayback(async () => undefined);
    await clock.advanceTime(20_000);

    resumeQueue();
    await clock.advanceTime(5000);

    expect(speaker.spokenTexts.slice(1)).toEqual(['Work, 10 seconds remaining']);
  });
});

describe('the schedule name', () => {
  it('precedes time, elapsed and remaining phrases of simultaneous runs, but not a message', async () => {
    const { clock, speaker } = await startManualRuns([
      buildManualSchedule('Pasta', [{ durationSec: 360 }]),
      buildManualSchedule('Rice', [{ mode: 'elapsed' }]),
      buildManualSchedule('Clock', [{ mode: 'time' }]),
      buildManualSchedule('Desk', [{ mode: 'message', message: 'Stretch now', label: 'Sit' }, {}]),
    ]);

    await clock.advanceTime(70_000);

    expect(speaker.spokenTexts.slice(4)).toEqual([
      'Pasta, 5 minutes remaining',
      'Rice, 1 minute elapsed',
      'Clock, It is 12 oh 1',
      'Stretch now',
    ]);
  });

  it('is omitted while the other run is paused', async () => {
    const rice = buildManualSchedule('Rice', [{}]);
    const { clock, services, speaker } = await startManualRuns([buildManualSchedule('Pasta', [{}]), rice]);

    services.controls.pauseRun(rice.id);
    await clock.advanceTime(60_000);

    expect(speaker.spokenTexts.at(-1)).toBe('9 minutes remaining');
  });

  it('precedes the finish phrases of runs that end together', async () => {
    const { clock, speaker } = await startManualRuns(
      ['Pasta', 'Rice'].map((name) => buildManualSchedule(name, [{ label: 'Boil', durationSec: 60 }])),
    );

    await clock.advanceTime(70_000);

    expect(speaker.spokenTexts.slice(2)).toEqual(['Pasta, Boil finished', 'Rice, Boil finished']);
  });
});

describe('rounds', () => {
  it('speaks the round at its start', async () => {
    const { clock, device, log } = await startManualRun([WORK, REST], { schedule: { roundCount: 8 } });
    await clock.advanceTime(59_000);
    log.events = [];

    await clock.advanceTime(30_000);

    expect(listTimedSpeech(device)).toEqual([
      '12:01:00 Round 3 of 8',
      '12:01:01 Work, 20 seconds remaining',
      '12:01:10 10 seconds remaining',
      '12:01:20 Rest, 10 seconds remaining',
    ]);
  });

  it('ends eight rounds of 20 s and 10 s at exactly 4:00', async () => {
    const { clock, device } = await startManualRun([WORK, { ...REST, finishEvent: 'phrase' }], {
      schedule: { roundCount: 8 },
    });

    await clock.advanceTime(600_000);

    expect(listSpeechTimestamps(device).at(-1)).toBe('2027-01-11T11:04:00.000Z');
  });
});

describe('the final count', () => {
  const FINAL_COUNT_PERIOD = { ...WORK, hasFinalCount: true, frequencySec: 20 };

  it('speaks 3, 2, 1 on the second and does not delay the next period', async () => {
    const { clock, device } = await startManualRun([FINAL_COUNT_PERIOD, REST], {
      prepareDevice: ({ speaker }) => (speaker.speechDurationMs = 2500),
    });

    await clock.advanceTime(25_000);

    expect(listTimedSpeech(device).slice(1)).toEqual([
      '12:00:17 3',
      '12:00:18 2',
      '12:00:19 1',
      '12:00:20 Rest, 10 seconds remaining',
    ]);
  });

  it('omits a count while an announcement is being spoken', async () => {
    const { clock, speaker } = await startManualRun([{ ...FINAL_COUNT_PERIOD, frequencySec: 16 }], {
      prepareDevice: (device) => (device.speaker.speechDurationMs = 1900),
    });

    await clock.advanceTime(25_000);

    expect(speaker.spokenTexts.slice(1)).toEqual(['4 seconds remaining', '2', '1']);
  });

  it('omits counts whose wake-up is 900 ms late', async () => {
    const { clock, speaker } = await startManualRun([FINAL_COUNT_PERIOD], {
      prepareDevice: ({ wakeUpTimer }) => (wakeUpTimer.latencyMs = 900),
    });

    await clock.advanceTime(25_000);

    expect(speaker.spokenTexts).toEqual(['20 seconds remaining']);
  });
});

it.each([
  [['announcement', 'finish'], true],
  [[], false],
])('vibrates %j if the vibration setting is %s', async (expectedPatterns, vibrate) => {
  const { clock, device } = await startManualRun([{ durationSec: 60 }], { settings: { vibrate } });

  await clock.advanceTime(60_000);

  expect(device.vibrator.patterns).toEqual(expectedPatterns);
});
