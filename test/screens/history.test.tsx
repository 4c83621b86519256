import { screen } from '@testing-library/react-native';
import { openManualTab, pressButtons, pressControl, renderApp } from '@test/renderApp';

/** Runs a five-minute timer, whose alarm nobody dismisses, and opens History. */
async function openHistoryAfterTimer(timerLatencyMs = 0) {
  const { advanceTime } = await renderApp({
    prepareDevice: ({ wakeUpTimer }) => (wakeUpTimer.latencyMs = timerLatencyMs),
  });
  await openManualTab();
  await pressControl('Start timer: 5 minutes');
  await advanceTime(400_000);
  await pressButtons('Open menu', 'History');
}

it.each([
  [900, '5 of 5 on time'],
  [1100, '1 of 5 on time'],
])('with wake-ups %d ms late shows "%s" for the week and the run', async (timerLatencyMs, expectedText) => {
  await openHistoryAfterTimer(timerLatencyMs);

  expect(screen.getAllByText(expectedText, { exact: false })).toHaveLength(2);
});

it('links a missed alarm to the reliability checks', async () => {
  await openHistoryAfterTimer();

  await pressControl('Timer 1, 12:05, Missed alarm, Why?');

  expect(screen.getByRole('header', { name: 'Will it speak on time?' })).toBeVisible();
});

it('is cleared after a confirmation', async () => {
  await openHistoryAfterTimer();

  await pressButtons('Clear history', 'Clear history');

  expect(screen.getByText('Nothing here yet')).toBeVisible();
});
