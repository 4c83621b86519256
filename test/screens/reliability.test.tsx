import { screen } from '@testing-library/react-native';
import { buildEveningSchedule } from '@test/builders';
import type { FakeDevice } from '@test/fakes/fakeDevice';
import {
  applyChange,
  getControl,
  openManualTab,
  pressButtons,
  pressControl,
  queryControl,
  renderApp,
} from '@test/renderApp';

const NOTIFICATION_WARNING = 'Notifications are off, so the phone may stop running schedules.';

const PROBLEMS = [
  {
    title: 'Notifications',
    page: 'notifications',
    warning: NOTIFICATION_WARNING,
    causeProblem: (device: FakeDevice) => (device.systemSettings.notificationPermission = 'denied'),
  },
  {
    title: 'Exact alarms',
    page: 'exactAlarms',
    warning: /^Exact alarms are not allowed/,
    causeProblem: (device: FakeDevice) => (device.systemSettings.hasExactAlarms = false),
  },
  {
    title: 'Battery use',
    page: 'battery',
    warning: /^Battery use is restricted/,
    causeProblem: (device: FakeDevice) => (device.systemSettings.batteryUsage = 'restricted'),
  },
  {
    title: 'Volume',
    page: 'sound',
    warning: /^The volume is at zero/,
    causeProblem: (device: FakeDevice) => (device.audioSession.volumes.media = 0),
  },
];

function renderWithActiveSchedule(prepareDevice?: (device: FakeDevice) => void) {
  return renderApp({ schedules: [buildEveningSchedule()], prepareDevice });
}

describe.each(PROBLEMS)('a problem with "$title"', ({ title, page, warning, causeProblem }) => {
  it('is shown on Home while a schedule is active', async () => {
    await renderWithActiveSchedule(causeProblem);

    expect(screen.getByText(warning)).toBeVisible();
  });

  it('links to its system setting', async () => {
    const { device } = await renderWithActiveSchedule(causeProblem);

    await pressButtons('Fix', `Open settings, ${title}`);

    expect(device.systemSettings.openedPages).toEqual([page]);
  });
});

describe('several problems', () => {
  const causeAllProblems = (device: FakeDevice) =>
    PROBLEMS.forEach(({ causeProblem }) => causeProblem(device));

  it('share one banner', async () => {
    await renderWithActiveSchedule(causeAllProblems);

    expect(screen.getAllByRole('button', { name: 'Fix' })).toHaveLength(1);
  });

  it('have no banner while nothing is active', async () => {
    await renderApp({ prepareDevice: causeAllProblems });

    expect(queryControl('Fix')).toBeNull();
  });

  it('are counted in Settings', async () => {
    await renderApp({ prepareDevice: causeAllProblems });

    await pressControl('Settings');

    expect(screen.getByText('4 things need your attention')).toBeVisible();
  });
});

describe('the notification permission', () => {
  async function renderWithUndeterminedPermission() {
    const app = await renderApp({
      prepareDevice: ({ systemSettings }) => (systemSettings.notificationPermission = 'undetermined'),
    });
    await openManualTab();
    return app;
  }

  async function denyPermissionDuringRun() {
    const { device } = await renderWithUndeterminedPermission();
    device.systemSettings.promptResponse = 'denied';
    await pressButtons('Start timer: 5 minutes', 'Allow');
  }

  it('is not offered before it is needed', async () => {
    await renderWithUndeterminedPermission();

    expect(queryControl('Allow')).toBeNull();
  });

  it('is offered with a reason at the first run', async () => {
    await renderWithUndeterminedPermission();

    await pressControl('Start timer: 5 minutes');

    expect(screen.getByText(/^Allow notifications so that/)).toBeVisible();
  });

  it('is requested from the system on Allow', async () => {
    const { device } = await renderWithUndeterminedPermission();

    await pressButtons('Start timer: 5 minutes', 'Allow');

    expect(device.systemSettings.notificationPermission).toBe('granted');
  });

  it('does not stop the run when it is denied', async () => {
    await denyPermissionDuringRun();

    expect(getControl('Timer 1', 'switch')).toBeChecked();
  });

  it('causes a warning when it is denied', async () => {
    await denyPermissionDuringRun();

    expect(screen.getByText(NOTIFICATION_WARNING)).toBeVisible();
  });
});

describe('the auto-start hint', () => {
  async function rebootPhone() {
    const { device } = await renderWithActiveSchedule();
    device.clock.bootCount = 2;
    await applyChange(() => device.lifecycle.setForeground(true));
  }

  it('appears after a reboot', async () => {
    await rebootPhone();

    expect(screen.getByText(/^Your phone restarted/)).toBeVisible();
  });

  it('can be dismissed', async () => {
    await rebootPhone();

    await pressControl('Got it');

    expect(screen.queryByText(/^Your phone restarted/)).toBeNull();
  });
});

it.each([
  ['foregroundOnly', /speaks only while it is open/],
  ['audioSession', /tap it to start speaking/],
] as const)('states the limit of the background mode "%s"', async (backgroundMode, expectedText) => {
  await renderWithActiveSchedule(({ capabilities }) => (capabilities.backgroundMode = backgroundMode));

  expect(screen.getByText(expectedText)).toBeVisible();
});

describe('"Test with the screen off"', () => {
  async function runTimingTest(prepareDevice: (device: FakeDevice) => void) {
    const { advanceTime } = await renderApp({ prepareDevice });
    await pressButtons('Settings', 'Will it speak on time?', 'Test with the screen off');
    await advanceTime(90_000);
  }

  it.each([
    [200, 'The test was spoken on time, with a delay of 0.2 s.'],
    [12_500, 'The test was spoken 12.5 s late. Check the settings above.'],
  ])('reports a wake-up that is %d ms late', async (latencyMs, expectedText) => {
    await runTimingTest(({ wakeUpTimer }) => (wakeUpTimer.latencyMs = latencyMs));

    expect(screen.getByText(expectedText)).toBeVisible();
  });

  it('counts an engine failure as a problem', async () => {
    await runTimingTest(({ speaker }) => (speaker.state = 'failing'));

    expect(screen.getByText('1 thing needs your attention')).toBeVisible();
  });

  it('reports an engine failure', async () => {
    await runTimingTest(({ speaker }) => (speaker.state = 'failing'));

    expect(screen.getByText(/^The test was not spoken/)).toBeVisible();
  });
});
