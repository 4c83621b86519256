import { isHiddenFromAccessibility, screen } from '@testing-library/react-native';
import { buildEveningSchedule, buildManualSchedule, buildSound } from '@test/builders';
import { renderApp } from '@test/renderApp';

import { OPEN_LIBRARY, OPEN_MANUAL_TAB, OPEN_PERIOD_EDITOR, performStep, type Step } from './steps';

type Element = typeof screen.root;

const START_RUN: Step[] = [OPEN_MANUAL_TAB, ['Tea', 'switch']];
const SETTING_DIALOGS = [
  'Spoken language',
  'Voice engine',
  'Voice',
  'Volume follows',
  'App language',
  'Appearance',
  'Clock theme',
];

/** The screen after each step is checked, so these flows cover every screen and dialog. */
const FLOWS: Record<string, Step[]> = {
  mute: ['Speak the time', 'Mute announcements', 'Mute for 1 hour'],
  'card menu and deletion': ['Options for Evening', 'Delete', 'Delete'],
  'new schedule': ['New schedule', 'Start from a template', 'Cancel', ['Once', 'radio'], 'Save', 'Back'],
  'period menu': ['Evening', 'Options for Period 1'],
  'period modes': [
    ...OPEN_PERIOD_EDITOR,
    ['Message', 'radio'],
    ['Own record', 'radio'],
    'Recording to play',
    'Cancel',
    'Unit',
  ],
  'period finish': [...OPEN_PERIOD_EDITOR, 'Finish event', ['Alarm', 'radio'], 'Alarm sound'],
  'quick start': [OPEN_MANUAL_TAB, 'Other duration', 'Start', 'Since a time', ['Earlier', 'radio']],
  restart: [...START_RUN, 'Tea', 'Increase: Rounds', 'Save'],
  'run and Clock Display': [...START_RUN, 'Show progress of Tea', 'Clock display', 'Close', 'Skip'],
  alarm: [...START_RUN, 60_000, 'Snooze'],
  history: [...START_RUN, 130_000, 'Open menu', 'History', 'Clear history', 'Clear history'],
  library: [...OPEN_LIBRARY, 'Options for Bell', 'Rename', 'Cancel', 'Options for Bell', 'Delete'],
  recorder: [...OPEN_LIBRARY, 'Record', 'Record', 2000, 'Stop'],
  settings: ['Settings', ...SETTING_DIALOGS.flatMap((name) => [name, 'Cancel'])],
  reliability: ['Settings', 'Will it speak on time?', 'Test with the screen off'],
  backup: ['Settings', 'Export a backup', 0, 'Restore a backup', 0, 'Cancel'],
};

function isControl({ type, props }: Element) {
  return (
    typeof type === 'string' &&
    props.accessible !== false &&
    Boolean(props.onClick ?? props.onChangeText ?? props.onAccessibilityAction)
  );
}

function isInsideControl({ parent }: Element): boolean {
  return parent !== null && (isControl(parent) || isInsideControl(parent));
}

function findAccessibilityFaults() {
  const controls = screen.root.findAll(isControl).filter((control) => !isHiddenFromAccessibility(control));
  const faults = controls.flatMap((control) => {
    const {
      role,
      accessibilityRole,
      accessibilityLabel,
      onChangeText,
      'aria-label': label = accessibilityLabel,
    } = control.props;
    if (!label) return [`A control with role ${role} has no label`];
    if (!role && !accessibilityRole && !onChangeText) return [`"${label}" has no role`];
    return isInsideControl(control) ? [`"${label}" is inside another control`] : [];
  });
  if (controls.length === 0) faults.push('No control is reachable');
  if (screen.queryAllByRole(/^head(er|ing)$/).length === 0) faults.push('No heading is reachable');
  return faults;
}

it.each(Object.entries(FLOWS))('every control has a role and a label: %s', async (_name, steps) => {
  const app = await renderApp({
    schedules: [
      buildEveningSchedule(),
      buildManualSchedule('Tea', [{ durationSec: 60, finishEvent: 'alarm' }]),
    ],
    sounds: [buildSound('Bell')],
  });
  const faults = findAccessibilityFaults();

  for (const step of steps) {
    app.device.fileDialogs.selection = {
      name: 'backup.zip',
      bytes: app.device.fileDialogs.sharedBytes ?? new Uint8Array(),
    };
    await performStep(app, step);
    faults.push(...findAccessibilityFaults());
  }

  expect(faults).toEqual([]);
});
