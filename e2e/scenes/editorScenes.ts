import type { PreviewPage } from '../support/previewPage';
import type { Scene } from './scene';
import { createPopulatedState, createRunningState, createStateAtLimits } from './states';

async function openPeriod(preview: PreviewPage) {
  await preview.pressControl('Morning');
  await preview.pressControl('Breakfast');
}

const createState = createPopulatedState;

export const EDITOR_SCENES: Record<string, Scene> = {
  'schedule-new': { openScene: (preview) => preview.pressButtons('home.createSchedule') },
  'schedule-templates': {
    openScene: (preview) => preview.pressButtons('home.createSchedule', 'scheduleEditor.useTemplate'),
  },
  'schedule-editor': { createState, openScene: (preview) => preview.pressControl('Morning') },
  'schedule-manual': {
    async openScene(preview) {
      await preview.openManualTab();
      await preview.pressButtons('templates.tabata.name');
    },
  },
  'schedule-error': {
    async openScene(preview) {
      await preview.pressButtons('home.createSchedule');
      await preview.pressControl(preview.t('scheduleEditor.once'), 'radio');
      await preview.pressButtons('actions.save');
    },
  },
  'schedule-write-failure': {
    conditions: 'storage=write-failure',
    openScene: (preview) => preview.pressButtons('templates.morning.name', 'actions.save'),
  },
  'schedule-overlap': {
    createState,
    async openScene(preview) {
      await preview.openOptions('Morning');
      await preview.pressButtons('actions.duplicate', 'actions.save');
    },
  },
  'schedule-delete': {
    createState,
    async openScene(preview) {
      await preview.pressControl('Morning');
      await preview.pressButtons('scheduleEditor.delete');
    },
  },
  'schedule-restart': {
    createState: createRunningState,
    async openScene(preview) {
      await preview.openManualTab();
      await preview.pressControl('Pasta');
      await preview.openOptions('Boil');
      await preview.pressButtons('scheduleEditor.moveUp', 'actions.save');
    },
  },
  'schedule-period-limit': {
    createState: createStateAtLimits,
    async openScene(preview) {
      await preview.pressControl('Circuit');
      await preview.waitForText(preview.t('run.period', { number: 30 }));
      await preview.page.getByText(preview.t('validation.tooManyPeriods')).scrollIntoViewIfNeeded();
    },
  },
  'period-editor': { createState, openScene: openPeriod },
  'period-error': {
    createState,
    async openScene(preview) {
      await openPeriod(preview);
      await preview.fillField(preview.t('periodEditor.every'), '30');
      await preview.pressButtons('actions.save');
    },
  },
  'period-record': {
    createState,
    async openScene(preview) {
      await openPeriod(preview);
      await preview.pressControl(preview.t('periodEditor.modes.record'), 'radio');
      await preview.pressButtons('actions.save');
    },
  },
  'period-alarm': {
    createState,
    async openScene(preview) {
      await openPeriod(preview);
      await preview.pressButtons('periodEditor.finishEvent');
      await preview.pressControl(preview.t('periodEditor.finishEvents.alarm'), 'radio');
      await preview.pressControl(preview.t('periodEditor.finalCount'), 'switch');
    },
  },
  'period-sound-list': {
    createState,
    async openScene(preview) {
      await openPeriod(preview);
      await preview.pressButtons('periodEditor.preSound');
    },
  },
  'period-discard': {
    createState,
    async openScene(preview) {
      await openPeriod(preview);
      await preview.pressControl(preview.t('periodEditor.modes.message'), 'radio');
      await preview.pressButtons('actions.back');
    },
  },
};
