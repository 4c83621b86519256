import type { Period } from '@/models/period';
import { startManualRun } from '@test/launchApp';

/** Opens the Recorder 10 s before the end of a run. */
async function openRecorderDuringRun(period: Partial<Period> = {}) {
  const app = await startManualRun([{ durationSec: 20, frequencySec: 20, ...period }]);
  await app.clock.advanceTime(10_000);
  return { ...app, session: app.services.sounds.createRecordingSession() };
}

function createPendingPromise(): Promise<never> {
  return new Promise(() => undefined);
}

describe('the queue', () => {
  it('waits during a recording', async () => {
    const { session, clock, speaker } = await openRecorderDuringRun();

    await session.start();
    await clock.advanceTime(30_000);

    expect(speaker.spokenTexts).toEqual(['20 seconds remaining']);
  });

  it.each(['stop', 'dispose'] as const)('resumes after %s', async (method) => {
    const { session, clock, speaker } = await openRecorderDuringRun();
    await session.start();
    await clock.advanceTime(30_000);

    await session[method]();
    await clock.advanceTime(0);

    expect(speaker.spokenTexts).toEqual(['20 seconds remaining', 'Tea finished']);
  });

  it('resumes at the time limit', async () => {
    const { session, clock, speaker } = await openRecorderDuringRun();

    await session.start();
    await clock.advanceTime(60_000);

    expect(speaker.spokenTexts).toEqual(['20 seconds remaining', 'Tea finished']);
  });
});

describe('a recording is stopped and kept', () => {
  it('after 60 s', async () => {
    const { session, clock } = await openRecorderDuringRun();

    await session.start();
    await clock.advanceTime(60_000);

    expect(session.state.getState()).toMatchObject({ status: 'recorded', recording: { durationMs: 60_000 } });
  });

  it('when an alarm rings', async () => {
    const { session, clock } = await openRecorderDuringRun({ finishEvent: 'alarm' });

    await session.start();
    await clock.advanceTime(10_000);

    expect(session.state.getState()).toMatchObject({ status: 'recorded', recording: { durationMs: 10_000 } });
  });

  it('when the app leaves the foreground', async () => {
    const { session, clock, device } = await openRecorderDuringRun();
    await session.start();
    await clock.advanceTime(3000);

    device.lifecycle.setForeground(false);
    await clock.advanceTime(1000);

    expect(session.state.getState()).toMatchObject({ status: 'recorded', recording: { durationMs: 3000 } });
  });
});

it('rings an alarm that is due during a recording', async () => {
  const { session, clock, log } = await openRecorderDuringRun({ finishEvent: 'alarm' });

  await session.start();
  await clock.advanceTime(10_000);

  expect(log.listEvents('alarmStart')).toHaveLength(1);
});

describe.each([
  ['start', 'rejects', () => Promise.reject(new Error('The microphone is in use'))],
  ['start', 'never settles', createPendingPromise],
  ['stop', 'rejects', () => Promise.reject(new Error('No audio was captured'))],
  ['stop', 'never settles', createPendingPromise],
] as const)('when Recorder.%s %s', (method, _description, implementation) => {
  async function attemptRecording() {
    const app = await openRecorderDuringRun();
    app.device.recorder[method] = implementation;
    await Promise.all([app.session.start(), app.session.stop(), app.clock.advanceTime(10_000)]);
    return app;
  }

  it('the status becomes "failed"', async () => {
    const { session } = await attemptRecording();

    expect(session.state.getState()).toEqual({ status: 'failed', startedAt: null, recording: null });
  });

  it('the queue resumes', async () => {
    const { speaker } = await attemptRecording();

    expect(speaker.spokenTexts).toEqual(['20 seconds remaining', 'Tea finished']);
  });
});

describe('an unreliable device', () => {
  it('has its recorder stopped when the start completes after the timeout', async () => {
    const { session, clock, device } = await openRecorderDuringRun();
    const startRecorder = device.recorder.start.bind(device.recorder);
    device.recorder.start = (maxDurationMs) =>
      new Promise((resolve) => clock.startTimeout(() => resolve(startRecorder(maxDurationMs)), 8000));

    await Promise.all([session.start(), clock.advanceTime(10_000)]);

    expect(device.recorder.getLevel()).toBe(0);
  });

  it('yields "failed" when the recorded file is undecodable', async () => {
    const { session, device } = await openRecorderDuringRun();
    device.soundProbe.getDurationMs = () => Promise.reject(new Error('The file has no audio track'));

    await Promise.all([session.start(), session.stop()]);

    expect(session.state.getState()).toMatchObject({ status: 'failed', recording: null });
  });

  it('yields the elapsed time when the probe never settles', async () => {
    const { session, clock, device } = await openRecorderDuringRun();
    device.soundProbe.getDurationMs = createPendingPromise;
    await session.start();
    await clock.advanceTime(3000);

    await Promise.all([session.stop(), clock.advanceTime(5000)]);

    expect(session.state.getState().recording).toMatchObject({ durationMs: 3000 });
  });
});
