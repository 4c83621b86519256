import type { PreviewPage } from '../support/previewPage';
import type { Scene } from './scene';
import { createPopulatedState, createRunningState, createStateAtLimits } from './states';

async function openPeriod(preview: PreviewPage) {
  await preview.press('Morning');
  await preview.press('Breakfast');
}

const createState = createPopulatedState;

export const EDITOR_SCENES: Record<string, Scene> = {
  'schedule-new': { navigate: (preview) => preview.pressButtons('home.createSchedule') },
  'schedule-templates': {
    navigate: (preview) => preview.pressButtons('home.createSchedule', 'scheduleEditor.useTemplate'),
  },
  'schedule-editor': { createState, navigate: (preview) => preview.press('Morning') },
  'schedule-manual': {
    async navigate(preview) {
      await preview.openManualTab();
      await preview.pressButtons('templates.tabata.name');
    },
  },
  'schedule-error': {
    async navigate(preview) {
      await preview.pressButtons('home.createSchedule');
      await preview.press(preview.t('scheduleEditor.once'), 'radio');
      await preview.pressButtons('actions.save');
    },
  },
  'schedule-write-failure': {
    conditions: 'storage=write-failure',
    navigate: (preview) => preview.pressButtons('templates.morning.name', 'actions.save'),
  },
  'schedule-overlap': {
    createState,
    async navigate(preview) {
      await preview.openOptions('Morning');
      await preview.pressButtons('actions.duplicate', 'actions.save');
    },
  },
  'schedule-delete': {
    createState,
    async navigate(preview) {
      await preview.press('Morning');
      await preview.pressButtons('scheduleEditor.delete');
    },
  },
  'schedule-restart': {
    createState: createRunningState,
    async navigate(preview) {
      await preview.openManualTab();
      await preview.press('Pasta');
      await preview.openOptions('Boil');
      await preview.pressButtons('scheduleEditor.moveUp', 'actions.save');
    },
  },
  'schedule-period-limit': {
    createState: createStateAtLimits,
    async navigate(preview) {
      await preview.press('Circuit');
      await preview.waitForText(preview.t('run.period', { number: 30 }));
      await preview.page.getByText(preview.t('validation.tooManyPeriods')).scrollIntoViewIfNeeded();
    },
  },
  'period-editor': { createState, navigate: openPeriod },
  'period-error': {
    createState,
    async navigate(preview) {
      await openPeriod(preview);
      await preview.fill(preview.t('periodEditor.every'), '30');
      await preview.pressButtons('actions.save');
    },
  },
  'period-record': {
    createState,
    async navigate(preview) {
      await openPeriod(preview);
      await preview.press(preview.t('periodEditor.modes.record'), 'radio');
      await preview.pressButtons('actions.save');
    },
  },
  'period-alarm': {
    createState,
    async navigate(preview) {
      await openPeriod(preview);
      await preview.pressButtons('periodEditor.finishEvent');
      await preview.press(preview.t('periodEditor.finishEvents.alarm'), 'radio');
      await preview.press(preview.t('periodEditor.finalCount'), 'switch');
    },
  },
  'period-sound-list': {
    createState,
    async navigate(preview) {
      await openPeriod(preview);
      await preview.pressButtons('periodEditor.preSound');
    },
  },
  'period-discard': {
    createState,
    async navigate(preview) {
      await openPeriod(preview);
      await preview.press(preview.t('periodEditor.modes.message'), 'radio');
      await preview.pressButtons('actions.back');
    },
  },
};
