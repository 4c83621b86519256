import type { ParseKeys } from 'i18next';

import { CLOCK_THEME_IDS, type ClockThemeId } from '@/models/settings';

import type { PreviewPage } from '../support/previewPage';
import type { Scene } from './scene';
import { createDamagedState, createPopulatedState, createRunningState, createStateAtLimits } from './states';

/** Returns a navigation that opens a drawer destination and then presses the buttons of `keys`. */
function createNavigation(destination: Parameters<PreviewPage['openDestination']>[0], ...keys: ParseKeys[]) {
  return async (preview: PreviewPage) => {
    await preview.openDestination(destination);
    await preview.pressButtons(...keys);
  };
}

async function selectSoundOption(preview: PreviewPage, key: ParseKeys) {
  await preview.openDestination('sounds');
  await preview.openOptions('Time to go');
  await preview.pressButtons(key);
}

async function recordSound(preview: PreviewPage) {
  await createNavigation('sounds', 'sounds.record')(preview);
  await preview.pressButtons('sounds.record');
  await preview.waitForText(/^0:(0[3-9]|[1-5]\d)$/);
}

function createClockScene(theme: ClockThemeId): Scene {
  return {
    isLandscape: true,
    openScene: createNavigation('clock'),
    async createState() {
      const app = await (theme === 'ocean' ? createRunningState() : createPopulatedState());
      await app.services.stores.settings.save((settings) => ({ ...settings, theme }));
      return app;
    },
  };
}

const createState = createPopulatedState;

export const DRAWER_SCENES: Record<string, Scene> = {
  'sounds-empty': { openScene: createNavigation('sounds') },
  'sounds-playing': {
    createState,
    async openScene(preview) {
      await preview.openDestination('sounds');
      await preview.pressControl(preview.t('sounds.play', { name: 'Time to go' }));
    },
  },
  'sounds-missing-file': {
    createState: createDamagedState,
    async openScene(preview) {
      await preview.openDestination('sounds');
      await preview.page.getByText(preview.t('sounds.missing')).scrollIntoViewIfNeeded();
    },
  },
  'sounds-in-use': { createState, openScene: (preview) => selectSoundOption(preview, 'actions.delete') },
  'sounds-rename': { createState, openScene: (preview) => selectSoundOption(preview, 'actions.rename') },
  'sounds-limit': {
    createState: createStateAtLimits,
    openScene: createNavigation('sounds', 'sounds.record'),
  },
  'sounds-import-error': {
    async openScene(preview) {
      await preview.openDestination('sounds');
      await preview.pickFile('sounds.pick', 'notes.mp3', Buffer.from('text'));
      await preview.waitForText(preview.t('errors.soundUndecodable'));
    },
  },
  'recorder-ready': { openScene: createNavigation('sounds', 'sounds.record') },
  'recorder-recording': { openScene: recordSound },
  'recorder-recorded': {
    async openScene(preview) {
      await recordSound(preview);
      await preview.pressButtons('actions.stop');
      await preview.waitForText(preview.t('recorder.recorded'));
    },
  },
  'recorder-denied': {
    conditions: 'microphone=denied',
    openScene: createNavigation('sounds', 'sounds.record', 'sounds.record'),
  },

  'history-empty': { openScene: createNavigation('history') },
  history: { createState, openScene: createNavigation('history') },
  'history-clear': { createState, openScene: createNavigation('history', 'history.clear') },

  settings: { openScene: createNavigation('settings') },
  'settings-languages': { openScene: createNavigation('settings', 'settings.language') },
  'settings-themes': { openScene: createNavigation('settings', 'settings.clockTheme') },
  'settings-voice-missing': { conditions: 'voices=none', openScene: createNavigation('settings') },
  'settings-voice-instructions': {
    conditions: 'voices=none&device=ios',
    openScene: createNavigation('settings', 'voice.install'),
  },
  'backup-restore': {
    createState,
    async openScene(preview) {
      await preview.openDestination('settings');
      await preview.pickFile('backup.restore', 'backup.zip', await preview.exportBackup());
      await preview.waitForText(preview.t('backup.restoreTitle'));
    },
  },
  'backup-error': {
    async openScene(preview) {
      await preview.openDestination('settings');
      await preview.pickFile('backup.restore', 'notes.zip', Buffer.from('text'));
      await preview.waitForText(preview.t('errors.backupForeign'));
    },
  },
  reliability: { openScene: createNavigation('settings', 'reliability.title') },
  'reliability-problems': {
    conditions: 'notifications=denied&exactAlarms=denied&battery=restricted&volume=0&voices=none',
    openScene: createNavigation('settings', 'reliability.title'),
  },
  'reliability-test': {
    openScene: createNavigation('settings', 'reliability.title', 'reliability.test.title'),
  },

  'clock-portrait': { createState: createRunningState, openScene: createNavigation('clock') },
  ...Object.fromEntries(CLOCK_THEME_IDS.map((theme) => [`clock-${theme}`, createClockScene(theme)])),
};
