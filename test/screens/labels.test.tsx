import { isHiddenFromAccessibility, screen } from '@testing-library/react-native';
import { buildEveningSchedule, buildManualSchedule, buildSound } from '@test/builders';
import { press, renderApp } from '@test/renderApp';

type Element = typeof screen.root;
/** A button's name, the parameters of `press`, or milliseconds to wait. */
type Step = string | Parameters<typeof press> | number;

const MANUAL_TAB: Step = ['Manual', 'tab'];
const RUNNING: Step[] = [MANUAL_TAB, ['Tea', 'switch']];
const PERIOD = ['Evening', 'Period 1'];
const LIBRARY = ['Open menu', 'Recordings and sounds'];
const SETTING_DIALOGS = [
  'Spoken language',
  'Voice engine',
  'Voice',
  'Volume follows',
  'App language',
  'Appearance',
  'Clock theme',
];

/** The screen after each step is checked, so these paths cover every screen and dialog. */
const PATHS: Record<string, Step[]> = {
  mute: ['Speak the time', 'Mute announcements', 'Mute for 1 hour'],
  'card menu and deletion': ['Options for Evening', 'Delete', 'Delete'],
  'new schedule': ['New schedule', 'Start from a template', 'Cancel', ['Once', 'radio'], 'Save', 'Back'],
  'period menu': ['Evening', 'Options for Period 1'],
  'period modes': [
    ...PERIOD,
    ['Message', 'radio'],
    ['Own record', 'radio'],
    'Recording to play',
    'Cancel',
    'Unit',
  ],
  'period finish': [...PERIOD, 'Finish event', ['Alarm', 'radio'], 'Alarm sound'],
  'quick start': [MANUAL_TAB, 'Other duration', 'Start', 'Since a time', ['Earlier', 'radio']],
  restart: [...RUNNING, 'Tea', 'Increase: Rounds', 'Save'],
  'run and Clock Display': [...RUNNING, 'Show progress of Tea', 'Clock display', 'Close', 'Skip'],
  alarm: [...RUNNING, 60_000, 'Snooze'],
  history: [...RUNNING, 130_000, 'Open menu', 'History', 'Clear history', 'Clear history'],
  library: [...LIBRARY, 'Options for Bell', 'Rename', 'Cancel', 'Options for Bell', 'Delete'],
  recorder: [...LIBRARY, 'Record', 'Record', 2000, 'Stop'],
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

function findFaults() {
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

it.each(Object.entries(PATHS))('every control has a role and a label: %s', async (_name, steps) => {
  const { device, advanceTime } = await renderApp({
    schedules: [
      buildEveningSchedule(),
      buildManualSchedule('Tea', [{ durationSec: 60, finishEvent: 'alarm' }]),
    ],
    sounds: [buildSound('Bell')],
  });
  const faults = findFaults();

  for (const step of steps) {
    device.fileDialogs.selection = {
      name: 'backup.zip',
      bytes: device.fileDialogs.sharedBytes ?? new Uint8Array(),
    };
    if (typeof step === 'number') await advanceTime(step);
    else await (typeof step === 'string' ? press(step) : press(...step));
    faults.push(...findFaults());
  }

  expect(faults).toEqual([]);
});
