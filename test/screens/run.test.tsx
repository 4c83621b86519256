import { screen } from '@testing-library/react-native';
import { buildEveningSchedule, buildManualSchedule, parseBerlinTime } from '@test/builders';
import {
  applyChange,
  getControl,
  openManualTab,
  pressControl,
  queryControl,
  renderApp,
} from '@test/renderApp';

async function openPastaRun() {
  const periods = [
    { label: 'Boil', durationSec: 540 },
    { label: 'Drain', durationSec: 120, finishEvent: 'alarm' as const },
  ];
  const app = await renderApp({ schedules: [buildManualSchedule('Pasta', periods)] });
  await openManualTab();
  await pressControl('Pasta', 'switch');
  await pressControl('Show progress of Pasta');
  await app.advanceTime(168_000);
  return app;
}

it.each([
  ['the progress', 'Boil, 6 minutes 12 seconds left, 2 minutes 48 seconds elapsed'],
  ['the last and next announcements', '“7 minutes remaining”, Next announcement in 12 seconds'],
  ['the next period', 'Then: Drain, 2 minutes, Ends with an alarm'],
])('shows %s', async (_subject, expectedLabel) => {
  await openPastaRun();

  expect(screen.getByLabelText(expectedLabel)).toBeVisible();
});

it.each([
  ['Speak status', 'Pasta, Boil, 6 minutes 12 seconds remaining'],
  ['Repeat the last announcement', '7 minutes remaining'],
  ['Skip', 'Drain, 2 minutes remaining'],
])('"%s" speaks "%s"', async (button, expectedText) => {
  const { speaker, log } = await openPastaRun();
  log.events = [];

  await pressControl(button);

  expect(speaker.spokenTexts).toEqual([expectedText]);
});

it('moves the end when a minute is added', async () => {
  await openPastaRun();

  await pressControl('Add 1 minute');

  expect(screen.getByText('Ends at 12:12')).toBeVisible();
});

it('pauses the run', async () => {
  const { device } = await openPastaRun();

  await pressControl('Pause');

  expect(device.notifier.status?.title).toBe('1 schedule paused');
});

it('stops the run and returns to the list', async () => {
  await openPastaRun();

  await pressControl('Stop');

  expect(getControl('Pasta', 'switch')).not.toBeChecked();
});

it('opens Clock Display, which shows the period with its elapsed and remaining time', async () => {
  await openPastaRun();

  await pressControl('Clock display');

  expect(screen.getByLabelText(/^Pasta, Boil/)).toHaveTextContent('Pasta · Boil2:48 elapsed · 6:12 left');
});

describe('a planned run opened from its notification', () => {
  async function tapNotification() {
    const evening = buildEveningSchedule();
    const app = await renderApp({ now: parseBerlinTime('16:59'), schedules: [evening] });
    await applyChange(() => app.device.notifier.tapListeners.emitEvent(evening.id));
    return app;
  }

  it('shows the run', async () => {
    await tapNotification();

    expect(screen.getByRole('header', { name: 'Evening' })).toBeVisible();
  });

  it.each(['Pause', 'Skip', 'Add 1 minute'])('has no "%s"', async (button) => {
    await tapNotification();

    expect(queryControl(button)).toBeNull();
  });

  it('says so when the run ends', async () => {
    const { advanceTime } = await tapNotification();

    await advanceTime(60_000);

    expect(screen.getByText('This run has ended')).toBeVisible();
  });
});

describe('time updates', () => {
  it('renders nothing while another screen covers the run', async () => {
    const { onCommit, advanceTime } = await openPastaRun();
    await pressControl('Back');
    await pressControl('Settings');
    onCommit.mockClear();

    await advanceTime(10_000);

    expect(onCommit).not.toHaveBeenCalled();
  });

  it('renders nothing in the background', async () => {
    const { device, onCommit, advanceTime } = await openPastaRun();
    await applyChange(() => device.lifecycle.setForeground(false));
    onCommit.mockClear();

    await advanceTime(10_000);

    expect(onCommit).not.toHaveBeenCalled();
  });

  it('shows the current time on return to the foreground', async () => {
    const { device, advanceTime } = await openPastaRun();
    await applyChange(() => device.lifecycle.setForeground(false));
    await advanceTime(10_000);

    await applyChange(() => device.lifecycle.setForeground(true));

    expect(screen.getByText('6:02')).toBeVisible();
  });
});
