import { fireEvent, screen } from '@testing-library/react-native';
import { buildEveningSchedule, buildSound } from '@test/builders';
import { createSoundBytes } from '@test/fakes/fakeFiles';
import { createArchive } from '@test/fixtures/backups';
import type { LaunchOptions } from '@test/launchApp';
import {
  applyChange,
  getControl,
  pressControl,
  pressControlTwice,
  renderApp,
  type RenderedApp,
} from '@test/renderApp';

import { OPEN_LIBRARY, OPEN_PERIOD_EDITOR, performStep, type Step } from './steps';

const TAP_INTERVAL_MS = 150;
/** Longer than `TAP_INTERVAL_MS`, so that the second tap arrives while the first is pending. */
const DEVICE_LATENCY_MS = 1000;
const COMPLETION_DELAY_MS = 10_000;

/** Renders the app with a picker and a share sheet that stay open for `DEVICE_LATENCY_MS`. */
async function renderWithSlowDialogs(options?: LaunchOptions) {
  const app = await renderApp(options);
  const { fileDialogs } = app.device;
  const delayResult = <Result,>(result: Promise<Result>) =>
    new Promise<Result>((resolve) => app.clock.startTimeout(() => resolve(result), DEVICE_LATENCY_MS));
  const pickFile = fileDialogs.pickFile.bind(fileDialogs);
  const shareFile = fileDialogs.shareFile.bind(fileDialogs);
  return {
    ...app,
    pickFileSpy: jest.spyOn(fileDialogs, 'pickFile').mockImplementation(() => delayResult(pickFile())),
    shareFileSpy: jest
      .spyOn(fileDialogs, 'shareFile')
      .mockImplementation((uri) => delayResult(shareFile(uri))),
  };
}

async function pressButtonTwiceInOneRender({ advanceTime }: RenderedApp, name: string) {
  await pressControlTwice(name);
  await advanceTime(COMPLETION_DELAY_MS);
}

async function pressButtonTwiceWithInterval({ advanceTime }: RenderedApp, name: string) {
  const button = getControl(name);
  await applyChange(() => void fireEvent.press(button));
  await advanceTime(TAP_INTERVAL_MS);
  await applyChange(() => void fireEvent.press(button));
  await advanceTime(COMPLETION_DELAY_MS);
}

async function prepareSoundImport(steps: Step[]) {
  const app = await renderWithSlowDialogs({ schedules: [buildEveningSchedule()] });
  app.device.fileDialogs.selection = { name: 'Gong.mp3', bytes: createSoundBytes(500) };
  for (const step of steps) await performStep(app, step);
  return app;
}

async function prepareRestore() {
  const bytes = await createArchive({ schedules: [buildEveningSchedule()], sounds: [buildSound('Bell')] });
  const app = await renderWithSlowDialogs();
  app.device.fileDialogs.selection = { name: 'backup.zip', bytes };
  await pressControl('Settings');
  return app;
}

async function openRestoreConfirmation() {
  const app = await prepareRestore();
  await pressControl('Restore a backup');
  await app.advanceTime(COMPLETION_DELAY_MS);
  app.device.storage.writeDurationMs = DEVICE_LATENCY_MS;
  return app;
}

describe.each([
  ['in one render', pressButtonTwiceInOneRender],
  [`${TAP_INTERVAL_MS} ms apart`, pressButtonTwiceWithInterval],
])('two taps %s', (_timing, pressButtonTwice) => {
  describe('on "Pick sound" in the library', () => {
    it('open one picker', async () => {
      const app = await prepareSoundImport(OPEN_LIBRARY);

      await pressButtonTwice(app, 'Pick sound');

      expect(app.pickFileSpy).toHaveBeenCalledTimes(1);
    });

    it('import one sound', async () => {
      const app = await prepareSoundImport(OPEN_LIBRARY);

      await pressButtonTwice(app, 'Pick sound');

      expect(app.services.stores.sounds.getValue()).toMatchObject([{ name: 'Gong' }]);
    });
  });

  describe.each<[string, Step, string]>([
    ['the form', ['Own record', 'radio'], 'Recording to play, Gong'],
    ['a sound list', 'Sound before each announcement', 'Sound before each announcement, Gong'],
  ])('on "Pick sound" in %s of the Period Editor', (_location, step, expectedLabel) => {
    it('open one picker', async () => {
      const app = await prepareSoundImport([...OPEN_PERIOD_EDITOR, step]);

      await pressButtonTwice(app, 'Pick sound');

      expect(app.pickFileSpy).toHaveBeenCalledTimes(1);
    });

    it('import one sound', async () => {
      const app = await prepareSoundImport([...OPEN_PERIOD_EDITOR, step]);

      await pressButtonTwice(app, 'Pick sound');

      expect(app.services.stores.sounds.getValue()).toMatchObject([{ name: 'Gong' }]);
    });

    it('select the imported sound', async () => {
      const app = await prepareSoundImport([...OPEN_PERIOD_EDITOR, step]);

      await pressButtonTwice(app, 'Pick sound');

      expect(getControl(expectedLabel)).toBeVisible();
    });
  });

  it('on "Export a backup" open one share sheet', async () => {
    const app = await renderWithSlowDialogs({ schedules: [buildEveningSchedule()] });
    await pressControl('Settings');

    await pressButtonTwice(app, 'Export a backup');

    expect(app.shareFileSpy).toHaveBeenCalledTimes(1);
  });

  describe('on "Restore a backup"', () => {
    it('open one picker', async () => {
      const app = await prepareRestore();

      await pressButtonTwice(app, 'Restore a backup');

      expect(app.pickFileSpy).toHaveBeenCalledTimes(1);
    });

    it('show one confirmation', async () => {
      const app = await prepareRestore();

      await pressButtonTwice(app, 'Restore a backup');

      expect(screen.getAllByText('Restore this backup?', { includeHiddenElements: true })).toHaveLength(1);
    });
  });

  describe('on "Restore" in the confirmation', () => {
    it('add the schedule once', async () => {
      const app = await openRestoreConfirmation();

      await pressButtonTwice(app, 'Restore');

      expect(app.services.stores.schedules.getValue()).toMatchObject([{ name: 'Evening' }]);
    });

    it('add the sound once', async () => {
      const app = await openRestoreConfirmation();

      await pressButtonTwice(app, 'Restore');

      expect(app.services.stores.sounds.getValue()).toMatchObject([{ name: 'Bell' }]);
    });

    it('announce only the success', async () => {
      const app = await openRestoreConfirmation();

      await pressButtonTwice(app, 'Restore');

      expect(app.announcements).toEqual(['Backup restored']);
    });
  });
});
