import { buildSounds, parseBerlinTime } from '@test/builders';
import { launchApp, type LaunchOptions } from '@test/launchApp';

async function openRecorder(options?: LaunchOptions) {
  const app = await launchApp(options);
  return { ...app, session: app.services.sounds.createRecordingSession() };
}

async function recordFiveSeconds() {
  const app = await openRecorder();
  await app.session.start();
  await app.clock.advanceTime(5000);
  await app.session.stop();
  return app;
}

async function denyPermission() {
  const app = await openRecorder({ prepareDevice: ({ recorder }) => (recorder.isPermitted = false) });
  await app.session.start();
  return app;
}

describe('start', () => {
  it('reports the start instant', async () => {
    const { session } = await openRecorder();

    await session.start();

    expect(session.state.getState()).toEqual({
      status: 'recording',
      startedAt: parseBerlinTime('12:00'),
      recording: null,
    });
  });

  it('rejects at the sound limit', async () => {
    const { session } = await openRecorder({ sounds: buildSounds(100) });

    await expect(session.start()).rejects.toMatchObject({ messageKey: 'errors.soundLimit' });
  });

  it('ignores a second call in quick succession', async () => {
    const { session } = await openRecorder();

    await Promise.all([session.start(), session.start()]);

    expect(session.state.getState().status).toBe('recording');
  });

  it('deletes the previous recording on a redo', async () => {
    const { session, device } = await recordFiveSeconds();

    await session.start();

    expect(device.files.listUris()).toEqual([]);
  });

  it('keeps the previous recording when a redo cannot start', async () => {
    const { session, device } = await recordFiveSeconds();
    jest.spyOn(device.recorder, 'start').mockRejectedValue(new Error('The microphone is in use'));

    await session.start();

    expect(session.state.getState()).toMatchObject({ status: 'failed', recording: { durationMs: 5000 } });
  });
});

describe('a denied permission', () => {
  it('remains "denied" after a recheck', async () => {
    const { session } = await denyPermission();

    await session.recheckPermission();

    expect(session.state.getState().status).toBe('denied');
  });

  it('becomes "idle" once access is granted', async () => {
    const { session, device } = await denyPermission();
    device.recorder.isPermitted = true;

    await session.recheckPermission();

    expect(session.state.getState().status).toBe('idle');
  });
});

describe('stop', () => {
  it('provides the recording', async () => {
    const { session } = await recordFiveSeconds();

    expect(session.state.getState()).toEqual({
      status: 'recorded',
      startedAt: null,
      recording: { uri: 'file:///cache/recording-1.m4a', extension: 'm4a', durationMs: 5000 },
    });
  });

  it('ignores a second call', async () => {
    const { session } = await recordFiveSeconds();

    await session.stop();

    expect(session.state.getState().status).toBe('recorded');
  });
});

describe('save', () => {
  it('adds the recording to the library', async () => {
    const { session, services } = await recordFiveSeconds();

    await session.save('Stretch');

    expect(services.stores.sounds.getValue()).toMatchObject([
      { kind: 'record', name: 'Stretch', durationMs: 5000 },
    ]);
  });

  it('replaces the temporary file with a permanent one', async () => {
    const { session, device } = await recordFiveSeconds();

    const sound = await session.save('Stretch');

    expect(device.files.listUris()).toEqual([`file:///documents/sounds/${sound.id}.m4a`]);
  });

  it('stops a recording that is in progress', async () => {
    const { session, clock } = await openRecorder();
    await session.start();
    await clock.advanceTime(2000);

    expect(await session.save('Stretch')).toMatchObject({ durationMs: 2000 });
  });

  it('returns the same sound when called twice', async () => {
    const { session } = await recordFiveSeconds();

    const [first, second] = await Promise.all([session.save('Stretch'), session.save('Stretch')]);

    expect(second).toBe(first);
  });

  it('can be repeated after a failed write', async () => {
    const { session, device } = await recordFiveSeconds();
    device.storage.isWriteFailing = true;
    await expect(session.save('Stretch')).rejects.toMatchObject({ messageKey: 'errors.storageWriteFailed' });
    device.storage.isWriteFailing = false;

    expect(await session.save('Stretch')).toMatchObject({ durationMs: 5000 });
  });

  it('rejects when nothing is recorded', async () => {
    const { session } = await openRecorder();

    await expect(session.save('Stretch')).rejects.toMatchObject({ messageKey: 'recorder.nothingRecorded' });
  });
});

describe('dispose', () => {
  it('deletes an unsaved recording', async () => {
    const { session, device } = await recordFiveSeconds();

    await session.dispose();

    expect(device.files.listUris()).toEqual([]);
  });

  it('stops a recording that is in progress', async () => {
    const { session, device } = await openRecorder();
    await session.start();

    await session.dispose();

    expect(device.recorder.getLevel()).toBe(0);
  });

  it('deletes a recording that was in progress', async () => {
    const { session, device } = await openRecorder();
    await session.start();

    await session.dispose();

    expect(device.files.listUris()).toEqual([]);
  });

  it('cancels a start that awaits the permission', async () => {
    const { session, device } = await openRecorder();
    const startRecorder = jest.spyOn(device.recorder, 'start');

    await Promise.all([session.start(), session.dispose()]);

    expect(startRecorder).not.toHaveBeenCalled();
  });

  it('lets a pending save complete', async () => {
    const { session, device } = await recordFiveSeconds();

    const [sound] = await Promise.all([session.save('Stretch'), session.dispose()]);

    expect(device.files.listUris()).toEqual([`file:///documents/${sound.filePath}`]);
  });

  it('leaves the session usable, as a remounted effect requires', async () => {
    const { session } = await openRecorder();

    await Promise.all([session.dispose(), session.start()]);

    expect(session.state.getState().status).toBe('recording');
  });
});
