import { fireEvent, screen } from '@testing-library/react-native';
import { buildEveningSchedule, buildManualSchedule, buildSound, parseBerlinTime } from '@test/builders';
import { createSoundBytes } from '@test/fakes/fakeFiles';
import type { LaunchOptions } from '@test/launchApp';
import {
  applyChange,
  openManualTab,
  pressButtons,
  pressControl,
  pressControlTwice,
  renderApp,
  type RenderedApp,
} from '@test/renderApp';

import { OPEN_LIBRARY, OPEN_MANUAL_TAB, OPEN_PERIOD_EDITOR, performStep, type Step } from './steps';

const START_RUN: Step[] = [OPEN_MANUAL_TAB, ['Laps', 'switch']];
const OPEN_RUN_SCREEN: Step[] = [...START_RUN, 'Show progress of Laps'];
const RING_TWO_ALARMS: Step[] = [OPEN_MANUAL_TAB, 'Start timer: 1 minute', 'Start timer: 1 minute', 60_000];

/** Long enough for the audio of a step to end. */
const STEP_INTERVAL_MS = 3000;

/** Steppers and "Add 1 minute" are meant to be repeated, so no flow presses them. */
const FLOWS: Record<string, Step[]> = {
  'speaking the time': ['Speak the time', 'Repeat the last announcement'],
  muting: ['Mute announcements', 'Mute for 1 hour', 'Unmute'],
  'switching a schedule off and on': [
    ['Evening', 'switch'],
    ['Evening', 'switch'],
  ],
  'skipping a start': ['Options for Evening', 'Skip next'],
  'undoing a skip': ['Options for Evening', 'Skip next', 'Options for Evening', 'Undo skip'],
  'creating a schedule': ['New schedule', 'Start from a template', 'Morning routine', 'Save'],
  'duplicating a schedule': ['Options for Evening', 'Duplicate', 'Save'],
  'deleting a schedule': ['Evening', 'Delete schedule', 'Delete'],
  'deleting a schedule from its card': ['Options for Evening', 'Delete', 'Delete'],
  'changing the weekdays': [
    'Options for Evening',
    'Edit',
    ['Saturday', 'checkbox'],
    ['Monday', 'checkbox'],
    'Save',
  ],
  'keeping an unsaved edit': ['Evening', ['Once', 'radio'], 'Back', 'Keep editing', 'Save'],
  'restarting an edited run': [...START_RUN, 'Laps', 'Add period', 'Save', 'Save', 'Save and restart'],
  'adding a period': ['Evening', 'Add period', 'Preview', 'Save'],
  'editing the period list': [
    'Evening',
    'Options for Period 1',
    'Duplicate',
    'Options for Period 1',
    'Move down',
    'Options for Period 2',
    'Move up',
    'Options for Period 2',
    'Delete',
    'Save',
  ],
  'editing a period': [
    ...OPEN_PERIOD_EDITOR,
    'Sound before each announcement',
    ['Soft chime', 'radio'],
    ['Count 3, 2, 1', 'switch'],
    'Save',
    'Save',
  ],
  'recording for a period': [
    ...OPEN_PERIOD_EDITOR,
    ['Own record', 'radio'],
    'Record',
    'Record',
    'Save',
    'Save',
    'Save',
  ],
  'cancelling a period': [...OPEN_PERIOD_EDITOR, 'Cancel'],
  'discarding a period': [...OPEN_PERIOD_EDITOR, ['Elapsed', 'radio'], 'Back', 'Discard'],
  'starting quick timers': [
    OPEN_MANUAL_TAB,
    'Start timer: 5 minutes',
    'Other duration',
    'Start',
    'Since a time',
    'Start',
  ],
  'controlling a run from its card': [
    OPEN_MANUAL_TAB,
    'Options for Laps',
    'Start',
    'Pause Laps',
    'Resume Laps',
    ['Laps', 'switch'],
  ],
  'controlling a run': [
    ...OPEN_RUN_SCREEN,
    'Pause',
    'Resume',
    'Skip',
    'Speak status',
    'Repeat the last announcement',
  ],
  'stopping a run': [...OPEN_RUN_SCREEN, 'Stop'],
  'dismissing alarms': [...RING_TWO_ALARMS, 'Dismiss', 'Dismiss'],
  'snoozing an alarm and dismissing its banner': [...RING_TWO_ALARMS, 'Snooze', 'Dismiss', 'Dismiss'],
  'using Clock Display': [...OPEN_RUN_SCREEN, 'Clock display', '12:00', 'Change theme', 'Close'],
  recording: [...OPEN_LIBRARY, 'Record', 'Record', 'Stop', 'Play', 'Redo', 'Stop', 'Save'],
  'importing a sound': [...OPEN_LIBRARY, 'Pick sound', 'Play Gong'],
  'renaming and deleting a sound': [
    ...OPEN_LIBRARY,
    'Options for Bell',
    'Rename',
    'Save',
    'Options for Bell',
    'Delete',
    'Delete',
  ],
  'changing settings': ['Settings', ['Vibrate', 'switch'], 'Appearance', ['Dark', 'radio'], 'Test voice'],
  'the timing test': [
    'Settings',
    'Will it speak on time?',
    'Open settings, Volume',
    'Test with the screen off',
    'Cancel test',
  ],
  'a backup': ['Settings', 'Export a backup', 'Restore a backup', 'Restore'],
  'clearing History': [...OPEN_RUN_SCREEN, 'Stop', 'Open menu', 'History', 'Clear history', 'Clear history'],
};

const UNDETERMINED_PERMISSION: LaunchOptions = {
  prepareDevice: ({ systemSettings }) => (systemSettings.notificationPermission = 'undetermined'),
};

/** The actions that appear only with certain data or in a certain device state. */
const CONDITIONAL_FLOWS: [name: string, steps: Step[], options: LaunchOptions][] = [
  ['creating the first schedule', ['Create a schedule', 'Cancel', 'Hourly time', 'Save'], { schedules: [] }],
  ['stopping a planned run', ['Stop Evening'], { now: parseBerlinTime('15:30') }],
  ['allowing notifications', ['Allow'], UNDETERMINED_PERMISSION],
  ['postponing notifications', ['Not now', 'Fix', 'Back'], UNDETERMINED_PERMISSION],
  [
    'resetting unreadable data',
    ['Try again', 'Reset', 'Reset'],
    { prepareDevice: ({ storage }) => storage.unreadableKeys.add('sounds') },
  ],
  [
    'acknowledging corrupt data',
    ['Got it'],
    { prepareDevice: ({ storage }) => storage.values.set('settings', '{') },
  ],
  [
    'acknowledging the background limits',
    ['Got it'],
    { prepareDevice: ({ capabilities }) => (capabilities.backgroundMode = 'audioSession') },
  ],
  ['installing a voice', ['Install'], { prepareDevice: ({ speaker }) => (speaker.voices = []) }],
  [
    'retrying a failed engine',
    ['Speak the time', 'Try again'],
    { prepareDevice: ({ speaker }) => (speaker.state = 'failing') },
  ],
];

/** Generated IDs differ between two runs of a flow. */
function normalizeIds(value: unknown): unknown {
  return JSON.parse(JSON.stringify(value).replace(/id-\d+/g, 'id'));
}

function captureState({ device, services }: RenderedApp) {
  const { schedules, runs, alarms, sounds, settings, history, prompts } = services.stores;
  return {
    data: normalizeIds(
      [schedules, runs, alarms, sounds, settings, history, prompts].map((store) => store.getValue()),
    ),
    audio: normalizeIds(device.log.listAudio()),
    texts: screen.getAllByText(/\w/).map((text) => text.props.children),
    fileCount: device.files.contents.size,
    openedPages: [...device.systemSettings.openedPages],
    installerOpenCount: device.speaker.installerOpenCount,
  };
}

/** Returns the state after each step. */
async function runFlow(steps: Step[], activateControl: typeof pressControl, options?: LaunchOptions) {
  const app = await renderApp({
    schedules: [buildEveningSchedule(), buildManualSchedule('Laps', [{}, {}, {}])],
    sounds: [buildSound('Bell')],
    ...options,
  });
  const { fileDialogs } = app.device;
  const states = [];
  for (const step of steps) {
    // The picker returns the exported backup if there is one, and otherwise a sound.
    fileDialogs.selection = { name: 'Gong.mp3', bytes: fileDialogs.sharedBytes ?? createSoundBytes(500) };
    await performStep(app, step, activateControl);
    await app.advanceTime(STEP_INTERVAL_MS);
    states.push({ step, ...captureState(app) });
  }
  screen.unmount();
  return states;
}

describe('tapping twice has the result of tapping once', () => {
  it.each(Object.entries(FLOWS))('at each step of %s', async (_name, steps) => {
    const expectedStates = await runFlow(steps, pressControl);

    expect(await runFlow(steps, pressControlTwice)).toEqual(expectedStates);
  });

  it.each(CONDITIONAL_FLOWS)('at each step of %s', async (_name, steps, options) => {
    const expectedStates = await runFlow(steps, pressControl, options);

    expect(await runFlow(steps, pressControlTwice, options)).toEqual(expectedStates);
  });
});

it('starts one timer when the picker of "Until a time" is confirmed twice', async () => {
  const { services } = await renderApp();
  await openManualTab();
  await pressControl('Until a time');
  const picker = screen.getByLabelText('Until a time picker');

  await applyChange(() => {
    fireEvent.changeText(picker, '12:30');
    fireEvent.changeText(picker, '12:30');
  });

  expect(services.stores.runs.getValue().runs).toHaveLength(1);
});

it('opens the system settings once from the Recorder', async () => {
  const { device } = await renderApp({ prepareDevice: ({ recorder }) => (recorder.isPermitted = false) });
  await pressButtons('Open menu', 'Recordings and sounds', 'Record', 'Record');

  await pressControlTwice('Open settings');

  expect(device.systemSettings.openedPages).toEqual(['app']);
});

it('opens the system settings once from the auto-start hint', async () => {
  const { device } = await renderApp({ schedules: [buildEveningSchedule()] });
  device.clock.bootCount = 2;
  await applyChange(() => device.lifecycle.setForeground(true));

  await pressControlTwice('Open settings');

  expect(device.systemSettings.openedPages).toEqual(['app']);
});
