import { screen } from '@testing-library/react-native';
import { createVoice } from '@test/fakes/fakeAudio';
import type { FakeDevice } from '@test/fakes/fakeDevice';
import {
  applyChange,
  getControl,
  pressButtons,
  pressControl,
  queryControl,
  renderApp,
  selectOption,
} from '@test/renderApp';

async function openSettings(prepareDevice?: (device: FakeDevice) => void) {
  const app = await renderApp({ prepareDevice });
  await pressControl('Settings');
  return app;
}

function prepareIphoneWithoutVoices(device: FakeDevice) {
  device.capabilities = { backgroundMode: 'audioSession', hasAudioStreams: false, hasVoiceInstaller: false };
  device.speaker.engines = [];
  device.speaker.voices = [];
}

it.each([
  ['Voice engine', 'eSpeak', { engineId: 'engine.espeak' }],
  ['Voice', 'Ava', { voiceId: 'ava' }],
  ['Volume follows', 'Alarm volume', { stream: 'alarm' }],
])('speaks with the selected "%s"', async (setting, option, expectedOptions) => {
  const { speaker } = await openSettings((device) =>
    device.speaker.voices.push(createVoice('en-US', { id: 'ava', name: 'Ava' })),
  );

  await selectOption(setting, option);
  await pressControl('Test voice');

  expect(speaker.lastOptions).toMatchObject(expectedOptions);
});

it('speaks at the selected rate', async () => {
  const { speaker } = await openSettings();

  await pressButtons('Increase: Speech rate', 'Increase: Speech rate', 'Test voice');

  expect(speaker.lastOptions?.rate).toBe(1.2);
});

it.each([
  ['24-hour time', { hour24: false }],
  ['Speak seconds', { speakSeconds: true }],
  ['Vibrate', { vibrate: true }],
])('saves the switch "%s"', async (name, expectedSettings) => {
  const { services } = await openSettings();

  await pressControl(name, 'switch');

  expect(services.stores.settings.getValue()).toMatchObject(expectedSettings);
});

it.each([
  ['Appearance', 'Dark', { appearance: 'dark' }],
  ['Clock theme', 'Night', { theme: 'night' }],
])('saves the option "%s"', async (setting, option, expectedSettings) => {
  const { services } = await openSettings();

  await selectOption(setting, option);

  expect(services.stores.settings.getValue()).toMatchObject(expectedSettings);
});

it('leaves a switch unchanged when the write fails', async () => {
  const { device } = await openSettings();
  device.storage.isWriteFailing = true;

  await pressControl('Vibrate', 'switch');

  expect(getControl('Vibrate', 'switch')).not.toBeChecked();
});

describe('the interface language', () => {
  it('defaults to the device language', async () => {
    await renderApp({ prepareDevice: ({ preferences }) => (preferences.languageTags = ['ko-KR']) });

    expect(getControl('설정')).toBeVisible();
  });

  it('changes without a relaunch', async () => {
    await openSettings();

    await selectOption('App language', 'Deutsch');

    expect(screen.getByRole('header', { name: 'Einstellungen' })).toBeVisible();
  });

  it('does not change the spoken language', async () => {
    const { services } = await openSettings();

    await selectOption('App language', '日本語');

    expect(services.stores.settings.getValue().language).toBe('en-US');
  });
});

describe('missing voice data', () => {
  it("opens the engine's installer", async () => {
    const { speaker } = await openSettings((device) => (device.speaker.voices = []));

    await pressControl('Install');

    expect(speaker.installerOpenCount).toBe(1);
  });

  it('gives instructions on an iPhone', async () => {
    await openSettings(prepareIphoneWithoutVoices);

    await pressControl('Install');

    expect(screen.getByText(/^Open the Settings app, then Accessibility/)).toBeVisible();
  });

  it('is checked again on return to the app', async () => {
    const { speaker, device } = await openSettings((device) => (device.speaker.voices = []));
    speaker.voices = [createVoice('en-US')];

    await applyChange(() => device.lifecycle.setForeground(true));

    expect(queryControl('Install')).toBeNull();
  });
});

it('notes that a voice of another region is used', async () => {
  await openSettings((device) => (device.speaker.voices = [createVoice('en-AU')]));

  expect(screen.getByText('The voice in use is from another region of this language')).toBeVisible();
});

it.each(['Voice engine', 'Volume follows'])('omits "%s" on an iPhone', async (setting) => {
  await openSettings(prepareIphoneWithoutVoices);

  expect(queryControl(setting)).toBeNull();
});
