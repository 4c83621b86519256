import { mockAppState, setDeviceTimeZone } from '@test/expo/deviceState';
import { fakeAudio } from '@test/expo/fakeAudio';

import { JavaScriptClock } from '../expo/clock';
import { lifecycle } from '../expo/lifecycle';
import { BackgroundAudioSession } from './backgroundAudioSession';

jest.mock('expo-audio', () => jest.requireActual('@test/expo/fakeAudio').fakeAudio.module);

/** Returns a session whose wake lock has been held for ten seconds. */
async function startSession() {
  const clock = new JavaScriptClock(lifecycle);
  const session = new BackgroundAudioSession(clock);
  const releaseWakeLock = session.acquire();
  await jest.advanceTimersByTimeAsync(10_000);
  return { clock, session, releaseWakeLock };
}

beforeEach(() => {
  jest.useFakeTimers({ now: Date.parse('2027-01-11T12:00:00Z') });
  jest.spyOn(console, 'warn').mockImplementation(() => {});
  setDeviceTimeZone('Europe/Berlin');
  mockAppState('background');
  fakeAudio.reset();
});

describe('wake lock', () => {
  it('plays in the background without affecting other apps', async () => {
    await startSession();

    expect(fakeAudio.isPlaying).toBe(true);
    expect(fakeAudio.mode).toMatchObject({ shouldPlayInBackground: true, interruptionMode: 'mixWithOthers' });
  });

  it('leaves no player, session or timer after the last release', async () => {
    const { releaseWakeLock } = await startSession();

    releaseWakeLock();
    await jest.advanceTimersByTimeAsync(1);

    expect([fakeAudio.openPlayerCount, fakeAudio.isSessionActive, jest.getTimerCount()]).toEqual([
      0,
      false,
      0,
    ]);
  });

  it('keeps another hold when one is released twice', async () => {
    const { session, releaseWakeLock } = await startSession();
    session.acquire();

    releaseWakeLock();
    releaseWakeLock();
    await jest.advanceTimersByTimeAsync(1);

    expect(fakeAudio.isPlaying).toBe(true);
  });
});

describe('ducking', () => {
  it('starts with focus while the loop plays', async () => {
    const { session } = await startSession();

    await session.acquireFocus();

    expect([fakeAudio.isDuckingOthers, fakeAudio.isPlaying]).toEqual([true, true]);
  });

  it('ends with focus, and the loop continues at once', async () => {
    const { session } = await startSession();
    await session.acquireFocus();

    session.releaseFocus();
    await jest.advanceTimersByTimeAsync(0);

    expect([fakeAudio.isDuckingOthers, fakeAudio.isPlaying]).toEqual([false, true]);
  });
});

describe('recovery', () => {
  it('restarts at once after headphones are disconnected', async () => {
    await startSession();

    fakeAudio.disconnectHeadphones();
    await jest.advanceTimersByTimeAsync(1);

    expect(fakeAudio.isPlaying).toBe(true);
  });

  it('restarts within 2 s of the end of a call', async () => {
    await startSession();
    fakeAudio.startCall();
    await jest.advanceTimersByTimeAsync(60_000);

    fakeAudio.endCall();
    await jest.advanceTimersByTimeAsync(2000);

    expect(fakeAudio.isPlaying).toBe(true);
  });

  it('starts after a call during which the wake lock was acquired', async () => {
    fakeAudio.startCall();
    await startSession();

    fakeAudio.endCall();
    await jest.advanceTimersByTimeAsync(2000);

    expect(fakeAudio.isPlaying).toBe(true);
  });

  it('restarts within 2 s when the library never reports the pause', async () => {
    await startSession();

    fakeAudio.players[0]?.stopPlayback();
    await jest.advanceTimersByTimeAsync(2000);

    expect(fakeAudio.isPlaying).toBe(true);
  });

  it('replaces a failed player', async () => {
    await startSession();

    fakeAudio.players[0]?.failPlayback();
    await jest.advanceTimersByTimeAsync(2000);

    expect(fakeAudio.players).toMatchObject([{ isReleased: true }, { playing: true }]);
  });
});

describe('isCallActive', () => {
  it('is true while iOS refuses the session', async () => {
    const { session } = await startSession();

    fakeAudio.startCall();

    expect(session.isCallActive()).toBe(true);
  });

  it('is false as soon as the call ends', async () => {
    const { session } = await startSession();
    fakeAudio.startCall();
    await jest.advanceTimersByTimeAsync(5000);

    fakeAudio.endCall();

    expect(session.isCallActive()).toBe(false);
  });

  it('is false after headphones are disconnected', async () => {
    const { session } = await startSession();

    fakeAudio.disconnectHeadphones();

    expect(session.isCallActive()).toBe(false);
  });
});

it.each([
  ['a zone change', () => setDeviceTimeZone('Europe/London')],
  ['a clock change', () => jest.setSystemTime(Date.parse('2027-01-11T09:00:00Z'))],
])('reports %s in the background within 2 s', async (_description, applyChange) => {
  const { clock } = await startSession();
  const listener = jest.fn();
  clock.subscribeToChanges(listener);

  applyChange();
  await jest.advanceTimersByTimeAsync(2000);

  expect(listener).toHaveBeenCalledTimes(1);
});
