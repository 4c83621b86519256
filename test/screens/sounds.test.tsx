import { screen } from '@testing-library/react-native';
import { buildSound } from '@test/builders';
import { createSoundBytes } from '@test/fakes/fakeFiles';
import type { LaunchOptions } from '@test/launchApp';
import {
  applyChange,
  enterText,
  getControl,
  press,
  pressButtons,
  queryControl,
  renderApp,
} from '@test/renderApp';

async function openLibrary(options?: LaunchOptions) {
  const app = await renderApp({ sounds: [buildSound('Bell')], ...options });
  await pressButtons('Open menu', 'Recordings and sounds');
  return app;
}

describe('the library', () => {
  it.each([
    ['Bell', 'sound: bell.mp3'],
    ['Soft chime', 'sound: soft_chime.wav'],
  ])('plays %s', async (name, expectedAudio) => {
    const { log } = await openLibrary();

    await press(`Play ${name}`);

    expect(log.listAudio()).toEqual([expectedAudio]);
  });

  it('stops playing when the screen is left', async () => {
    const { device } = await openLibrary();

    await pressButtons('Play Bell', 'Open menu', 'History');

    expect(device.audioSession.hasFocus).toBe(false);
  });

  it('renames a sound', async () => {
    await openLibrary();

    await pressButtons('Options for Bell', 'Rename');
    await enterText('Name', ' Gong ');
    await press('Save');

    expect(getControl('Play Gong')).toBeVisible();
  });

  it('deletes an unused sound after a confirmation', async () => {
    await openLibrary();

    await pressButtons('Options for Bell', 'Delete', 'Delete');

    expect(queryControl('Play Bell')).toBeNull();
  });

  it('marks a sound whose file is missing', async () => {
    await openLibrary({ prepareDevice: ({ files }) => files.contents.clear() });

    expect(screen.getByLabelText('Bell, File missing, 2 seconds')).toBeVisible();
  });

  it('lists an imported file', async () => {
    const { device } = await openLibrary();
    device.fileDialogs.selection = {
      name: 'Wind chimes 🎐',
      bytes: createSoundBytes(3000),
      mimeType: 'application/ogg',
    };

    await press('Pick sound');

    expect(getControl('Play Wind chimes 🎐')).toBeVisible();
  });

  it.each([
    [0, 'That file is empty.'],
    [100, 'That file is not a sound that this device can play.'],
    [50_000_001, 'That file is larger than 50 MB.'],
  ])('names the cause when a file of %d zero bytes is refused', async (sizeBytes, expectedMessage) => {
    const { device } = await openLibrary();
    device.fileDialogs.selection = { name: 'a.mp3', bytes: new Uint8Array(sizeBytes) };

    await press('Pick sound');

    expect(screen.getByText(expectedMessage)).toBeOnTheScreen();
  });

  it.each(['Record', 'Pick sound'])('refuses "%s" at 100 sounds', async (button) => {
    await openLibrary({ sounds: Array.from({ length: 100 }, (_, index) => buildSound(`Sound ${index}`)) });

    await press(button);

    expect(screen.getByText('You can have at most 100 sounds. Delete one to make room.')).toBeOnTheScreen();
  });
});

describe('the Recorder', () => {
  async function recordFor(durationMs: number) {
    const app = await openLibrary();
    await pressButtons('Record', 'Record');
    await app.advanceTime(durationMs);
    return app;
  }

  it('saves a named recording', async () => {
    await recordFor(5000);

    await press('Stop');
    await enterText('Name', 'Time to go');
    await press('Save');

    expect(screen.getByLabelText('Time to go, 5 seconds')).toBeVisible();
  });

  it('plays the recording before it is saved', async () => {
    const { log } = await recordFor(5000);

    await pressButtons('Stop', 'Play');

    expect(log.listAudio()).toEqual(['sound: recording-1.m4a']);
  });

  it('replaces the recording on Redo', async () => {
    const { advanceTime } = await recordFor(5000);
    await press('Stop');
    await advanceTime(1000);

    await press('Redo');
    await advanceTime(2000);
    await press('Stop');

    expect(screen.getByLabelText('Recorded, 2 seconds')).toBeVisible();
  });

  it('stops at 60 seconds and keeps the recording', async () => {
    await recordFor(75_000);

    expect(screen.getByLabelText('Recorded, 1 minute')).toBeVisible();
  });

  it('asks before a recording is discarded', async () => {
    await recordFor(5000);

    await pressButtons('Stop', 'Cancel');

    expect(screen.getByText('Discard your changes?')).toBeVisible();
  });

  it('cannot save without a recording', async () => {
    await openLibrary();

    await pressButtons('Record', 'Save');

    expect(screen.getByText('Record something first')).toBeOnTheScreen();
  });
});

describe('without microphone access', () => {
  async function tryRecording() {
    const app = await openLibrary({ prepareDevice: ({ recorder }) => (recorder.isPermitted = false) });
    await pressButtons('Record', 'Record');
    return app;
  }

  it('shows the message', async () => {
    await tryRecording();

    expect(screen.getByText('Microphone access needed to record')).toBeVisible();
  });

  it('links to the system settings', async () => {
    const { device } = await tryRecording();

    await press('Open settings');

    expect(device.systemSettings.openedPages).toEqual(['app']);
  });

  it('offers Record again on return with access granted', async () => {
    const { device } = await tryRecording();
    device.recorder.isPermitted = true;

    await applyChange(() => device.lifecycle.setForeground(true));

    expect(getControl('Record')).toBeEnabled();
  });
});
