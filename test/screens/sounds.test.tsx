import { screen } from '@testing-library/react-native';
import { buildSound } from '@test/builders';
import { createSoundBytes } from '@test/fakes/fakeFiles';
import type { LaunchOptions } from '@test/launchApp';
import { enterText, getControl, pressButtons, pressControl, queryControl, renderApp } from '@test/renderApp';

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

    await pressControl(`Play ${name}`);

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
    await pressControl('Save');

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

    await pressControl('Pick sound');

    expect(getControl('Play Wind chimes 🎐')).toBeVisible();
  });

  it.each([
    [0, 'That file is empty.'],
    [100, 'That file is not a sound that this device can play.'],
    [50_000_001, 'That file is larger than 50 MB.'],
  ])('names the cause when a file of %d zero bytes is refused', async (sizeBytes, expectedMessage) => {
    const { device } = await openLibrary();
    device.fileDialogs.selection = { name: 'a.mp3', bytes: new Uint8Array(sizeBytes) };

    await pressControl('Pick sound');

    expect(screen.getByText(expectedMessage)).toBeOnTheScreen();
  });

  it.each(['Record', 'Pick sound'])('refuses "%s" at 100 sounds', async (button) => {
    await openLibrary({ sounds: Array.from({ length: 100 }, (_, index) => buildSound(`Sound ${index}`)) });

    await pressControl(button);

    expect(screen.getByText('You can have at most 100 sounds. Delete one to make room.')).toBeOnTheScreen();
  });
});
