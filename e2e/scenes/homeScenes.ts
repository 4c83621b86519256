import { LONG_TEXT_SCHEDULES } from '../../dev/sampleData';
import type { PreviewPage } from '../support/previewPage';
import type { Scene } from './scene';
import {
  createDamagedState,
  createLongTextState,
  createMutedState,
  createPausedState,
  createPopulatedState,
  createRingingState,
  createRunningState,
  createStateAtLimits,
} from './states';

const openManualTab = (preview: PreviewPage) => preview.openManualTab();

async function openManualRun(preview: PreviewPage, name = 'Pasta') {
  await preview.openManualTab();
  await preview.pressControl(preview.t('card.openRun', { name }));
}

export const HOME_SCENES: Record<string, Scene> = {
  'planned-empty': {},
  planned: { createState: createPopulatedState },
  'planned-running': {
    createState: createRunningState,
    openScene: (preview) => preview.pressButtons('home.speakTime'),
  },
  'planned-muted': { createState: createMutedState },
  'planned-long-text': { createState: createLongTextState },
  'planned-menu': {
    createState: createPopulatedState,
    openScene: (preview) => preview.openOptions('Morning'),
  },
  'planned-limit': {
    createState: createStateAtLimits,
    openScene: (preview) => preview.pressButtons('home.newSchedule'),
  },
  'mute-menu': { openScene: (preview) => preview.pressButtons('mute.title') },
  drawer: { createState: createPopulatedState, openScene: (preview) => preview.openDrawer() },

  'manual-empty': { openScene: openManualTab },
  'manual-running': { createState: createRunningState, openScene: openManualTab },
  'manual-paused': { createState: createPausedState, openScene: openManualTab },
  'manual-long-text': { createState: createLongTextState, openScene: openManualTab },
  'quick-duration-error': {
    async openScene(preview) {
      await preview.openManualTab();
      await preview.pressButtons('quickStart.otherDuration');
      await preview.fillField(preview.t('fields.hours'), '25');
      await preview.pressButtons('actions.start');
    },
  },
  'quick-until': {
    async openScene(preview) {
      await preview.openManualTab();
      await preview.pressButtons('quickStart.until');
    },
  },
  'quick-since': {
    async openScene(preview) {
      await preview.openManualTab();
      await preview.pressButtons('quickStart.since');
      await preview.pressControl(preview.t('quickStart.earlier'), 'radio');
    },
  },

  run: {
    openScene: openManualRun,
    // An announcement falls due while the app is stopped, so that it is spoken at launch.
    async createState() {
      const app = await createRunningState();
      app.appProcess.forceStop();
      await app.clock.advanceTime(20_000);
      return app;
    },
  },
  'run-paused': { createState: createPausedState, openScene: openManualRun },
  'run-planned': {
    createState: createRunningState,
    openScene: (preview) => preview.pressControl(preview.t('card.openRun', { name: 'Morning' })),
  },
  'run-long-text': {
    createState: createLongTextState,
    openScene: (preview) => openManualRun(preview, LONG_TEXT_SCHEDULES.manual.name),
  },
  'run-ended': {
    createState: createLongTextState,
    async openScene(preview) {
      await openManualRun(preview, LONG_TEXT_SCHEDULES.manual.name);
      await preview.pressButtons('run.skip');
    },
  },
  alarm: { createState: createRingingState },
  'alarm-landscape': { createState: createRingingState, isLandscape: true },
  'alarm-long-text': { createState: () => createLongTextState(7_210_000) },

  'banner-permission': { createState: createPopulatedState, conditions: 'notifications=undetermined' },
  'banner-notifications-denied': { createState: createPopulatedState, conditions: 'notifications=denied' },
  'banner-reboot': { createState: createPopulatedState, conditions: 'bootCount=2' },
  'banner-ios': { createState: createPopulatedState, conditions: 'device=ios' },
  'banner-expo-go': { createState: createPopulatedState, conditions: 'device=expo-go' },
  'banner-engine-failure': {
    conditions: 'speech=failing',
    openScene: (preview) => preview.pressButtons('home.speakTime'),
  },
  'banner-read-failure': { conditions: 'storage=read-failure' },
  'banner-write-failure': {
    createState: createRunningState,
    conditions: 'storage=write-failure',
    openScene: (preview) => preview.pressControl(preview.t('card.stop', { name: 'Morning' })),
  },
  'banner-damaged-data': { createState: createDamagedState },
};
