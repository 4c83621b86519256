import { buildManualSchedule } from '@test/builders';
import { listTimedAudio, listTimedSpeech } from '@test/audioLog';
import { launchApp, startManualRun, startManualRuns } from '@test/launchApp';

import type { Period } from '@/models/period';

it('plays runs that collide within 1 s in time order, without overlap', async () => {
  const rice = buildManualSchedule('Rice', [{}]);
  const { clock, device, services } = await startManualRun([{}], { schedules: [rice] });
  await clock.advanceTime(400);

  services.controls.startRun(rice.id);
  await clock.advanceTime(70_000);

  expect(listTimedSpeech(device).slice(2)).toEqual([
    '12:01:00 Tea, 9 minutes remaining',
    '12:01:01 Rice, 9 minutes remaining',
  ]);
});

it('continues after an item that rejects', async () => {
  const { clock, services, speaker } = await launchApp();

  services.queue.enqueueItem({
    kind: 'finish',
    dueAt: 0,
    play: () => Promise.reject(new Error('play failed')),
  });
  void services.audio.speakTime();
  await clock.advanceTime(0);

  expect(speaker.spokenTexts).toEqual(['It is 12 hundred']);
});

describe('audio focus', () => {
  it('is held while the queue plays', async () => {
    const { device } = await startManualRun([{}]);

    expect(device.audioSession.hasFocus).toBe(true);
  });

  it.each(['ready', 'failing', 'hanging'] as const)(
    'is released after speech on a %s engine',
    async (state) => {
      const { clock, device } = await startManualRun([{}], {
        prepareDevice: ({ speaker }) => (speaker.state = state),
      });

      await clock.advanceTime(20_000);

      expect(device.audioSession.hasFocus).toBe(false);
    },
  );

  it('is released by a stop during speech', async () => {
    const { clock, device, schedule, services } = await startManualRun([{}]);

    services.controls.stopRun(schedule.id);
    await clock.advanceTime(0);

    expect(device.audioSession.hasFocus).toBe(false);
  });

  it('does not block speech if its request never settles', async () => {
    const { clock, speaker } = await startManualRun([{}], {
      prepareDevice: ({ audioSession }) => (audioSession.acquireFocus = () => new Promise(() => undefined)),
    });

    await clock.advanceTime(1000);

    expect(speaker.spokenTexts).toEqual(['10 minutes remaining']);
  });
});

describe('a call across two announcements and a finish event', () => {
  async function simulateCall() {
    const app = await startManualRun([{ durationSec: 120 }, {}]);
    app.device.audioSession.hasCall = true;
    await app.clock.advanceTime(150_000);
    app.device.audioSession.hasCall = false;
    await app.clock.advanceTime(30_000);
    return app;
  }

  it('is silent and leaves no backlog', async () => {
    const { device } = await simulateCall();

    expect(listTimedAudio(device)).toEqual(['12:00:00 2 minutes remaining', '12:03:00 9 minutes remaining']);
  });

  it('vibrates for the finish event', async () => {
    const { device } = await simulateCall();

    expect(device.vibrator.patterns).toEqual(['finish']);
  });
});

describe('during a recording', () => {
  /** Returns the audio after the first announcement, with the queue suspended for the first 55 s. */
  async function listAudioAfterRecording(period: Partial<Period>): Promise<string[]> {
    const { clock, device, services } = await startManualRun([{ frequencySec: 10, ...period }]);
    const resumeQueue = services.queue.suspendPlayback(async () => undefined);
    await clock.advanceTime(55_000);
    resumeQueue();
    await clock.advanceTime(4000);
    return listTimedAudio(device).slice(1);
  }

  it('the queue waits and keeps the latest value', async () => {
    expect(await listAudioAfterRecording({ mode: 'elapsed' })).toEqual(['12:00:55 50 seconds elapsed']);
  });

  it.each(['elapsed', 'remaining'] as const)('a waiting %s value expires with its period', async (mode) => {
    expect(await listAudioAfterRecording({ mode, durationSec: 52 })).toEqual(['12:00:55 Tea finished']);
  });

  it('an alarm ends the recording before it rings', async () => {
    const { clock, device, services } = await startManualRun([{ durationSec: 60, finishEvent: 'alarm' }]);
    services.queue.suspendPlayback(() => new Promise((resolve) => clock.startTimeout(resolve, 1000)));

    await clock.advanceTime(65_000);

    expect(listTimedAudio(device).slice(1)).toEqual(['12:01:01 alarmStart']);
  });

  it('an interrupted message is not kept beside its replacement', async () => {
    const { clock, log, services, speaker } = await startManualRun(
      [{ mode: 'message', message: 'a'.repeat(100), frequencySec: 10 }],
      {
        prepareDevice: (device) => (device.speaker.speechDurationMs = 12_000),
      },
    );
    await clock.advanceTime(11_000);
    speaker.speechDurationMs = 1000;
    log.events = [];

    const resumeQueue = services.queue.suspendPlayback(async () => undefined);
    resumeQueue();
    await clock.advanceTime(8000);

    expect(speaker.spokenTexts).toHaveLength(1);
  });
});

describe('50 runs that announce every 10 s for 10 minutes', () => {
  const names = Array.from({ length: 50 }, (_, index) => `Run ${index}`);

  function startOverload() {
    return startManualRuns(names.map((name) => buildManualSchedule(name, [{ frequencySec: 10 }])));
  }

  // One utterance for each run takes 50 × 1.5 s = 75 s.
  it('are each announced in every 100 s interval', async () => {
    const { clock, log, speaker } = await startOverload();
    const announcedRunCounts = [];

    for (let index = 0; index < 5; index += 1) {
      await clock.advanceTime(100_000);
      announcedRunCounts.push(new Set(speaker.spokenTexts.map((text) => text.split(',')[0])).size);
      log.events = [];
    }

    expect(announcedRunCounts).toEqual([50, 50, 50, 50, 50]);
  });

  it('leave only their 50 finish events in the queue, and lose none', async () => {
    const { clock, log, speaker } = await startOverload();
    await clock.advanceTime(599_999);
    log.events = [];

    await clock.advanceTime(600_000);

    expect(speaker.spokenTexts).toEqual(names.map((name) => `${name} finished`));
  });
});
