import { screen } from '@testing-library/react-native';
import { buildEveningSchedule, buildManualSchedule, buildSound } from '@test/builders';
import { createSoundBytes } from '@test/fakes/fakeFiles';
import { press, pressTwice, renderApp } from '@test/renderApp';

type Step = string | Parameters<typeof press>;

const MANUAL_TAB: Step = ['Manual', 'tab'];
const RUN_SCREEN: Step[] = [MANUAL_TAB, ['Laps', 'switch'], 'Show progress of Laps'];
const LIBRARY = ['Open menu', 'Recordings and sounds'];

/** Between them, these flows press every action. Steppers and "Add 1 minute" are meant to be repeated. */
const FLOWS: Record<string, Step[]> = {
  'speaking the time': ['Speak the time', 'Repeat the last announcement'],
  muting: ['Mute announcements', 'Mute for 1 hour', 'Unmute'],
  'switching off': [['Evening', 'switch']],
  'skipping a start': ['Options for Evening', 'Skip next'],
  'undoing a skip': ['Options for Evening', 'Skip next', 'Options for Evening', 'Undo skip'],
  'creating a schedule': ['New schedule', 'Start from a template', 'Morning routine', 'Save'],
  'duplicating a schedule': ['Options for Evening', 'Duplicate', 'Save'],
  'deleting a schedule': ['Evening', 'Delete schedule', 'Delete'],
  'adding a period': ['Evening', 'Add period', 'Preview', 'Save'],
  'editing the period list': [
    'Evening',
    'Options for Period 1',
    'Duplicate',
    'Options for Period 1',
    'Move down',
    'Options for Period 2',
    'Delete',
  ],
  'cancelling a period': ['Evening', 'Period 1', 'Cancel'],
  'discarding a period': ['Evening', 'Period 1', ['Elapsed', 'radio'], 'Back', 'Discard'],
  'starting quick timers': [
    MANUAL_TAB,
    'Start timer: 5 minutes',
    'Other duration',
    'Start',
    'Since a time',
    'Start',
  ],
  'controlling a run': [...RUN_SCREEN, 'Pause', 'Resume', 'Skip', 'Speak status'],
  'stopping a run': [...RUN_SCREEN, 'Stop'],
  'closing Clock Display': [...RUN_SCREEN, 'Clock display', 'Change theme', 'Close'],
  recording: [...LIBRARY, 'Record', 'Record', 'Stop', 'Play', 'Redo', 'Stop', 'Save'],
  'importing a sound': [...LIBRARY, 'Pick sound', 'Play Gong'],
  'renaming and deleting a sound': [
    ...LIBRARY,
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
  ],
  'a backup': ['Settings', 'Export a backup', 'Restore a backup', 'Restore'],
  'clearing History': [...RUN_SCREEN, 'Stop', 'Open menu', 'History', 'Clear history', 'Clear history'],
};

async function runFlow(steps: Step[], pressControl: typeof press) {
  const { device, services, advanceTime } = await renderApp({
    schedules: [buildEveningSchedule(), buildManualSchedule('Laps', [{}, {}, {}])],
    sounds: [buildSound('Bell')],
  });
  for (const step of steps) {
    device.fileDialogs.selection = {
      name: 'Gong.mp3',
      bytes: device.fileDialogs.sharedBytes ?? createSoundBytes(500),
    };
    await (typeof step === 'string' ? pressControl(step) : pressControl(...step));
    await advanceTime(3000);
  }
  const { schedules, runs, sounds, settings, history } = services.stores;
  const result = {
    data: JSON.stringify(
      [schedules, runs, sounds, settings, history].map((store) => store.getValue()),
    ).replace(/id-\d+/g, 'id'),
    texts: screen.getAllByText(/\w/).map((text) => text.props.children),
    fileCount: device.files.contents.size,
    openedPages: device.systemSettings.openedPages,
  };
  screen.unmount();
  return result;
}

it.each(Object.entries(FLOWS))(
  'tapping twice at each step of %s has the result of tapping once',
  async (_name, steps) => {
    const expectedResult = await runFlow(steps, press);

    expect(await runFlow(steps, pressTwice)).toEqual(expectedResult);
  },
);
