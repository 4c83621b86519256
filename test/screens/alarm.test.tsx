import { screen } from '@testing-library/react-native';
import { buildManualSchedule, parseBerlinTime } from '@test/builders';
import { enterText, openManualTab, pressControl, queryControl, renderApp } from '@test/renderApp';

/** Starts two-minute schedules that end with an alarm at 12:02. */
async function startAlarmSchedules(...names: string[]) {
  const schedules = names.map((name) =>
    buildManualSchedule(name, [{ durationSec: 120, finishEvent: 'alarm' }]),
  );
  const app = await renderApp({ schedules });
  await openManualTab();
  for (const name of names) await pressControl(name, 'switch');
  return app;
}

it('shows the name of its schedule', async () => {
  const { advanceTime } = await startAlarmSchedules('Pasta');

  await advanceTime(120_000);

  expect(screen.getByRole('heading', { name: 'Pasta' })).toBeVisible();
});

it('appears above an open dialog and leaves its text intact', async () => {
  const { advanceTime } = await startAlarmSchedules('Pasta');
  await pressControl('Other duration');
  await enterText('Minutes', '42');

  await advanceTime(120_000);
  await pressControl('Dismiss');

  expect(screen.getByLabelText('Minutes')).toHaveDisplayValue('42');
});

it('closes by itself after 60 seconds', async () => {
  const { advanceTime } = await startAlarmSchedules('Pasta');
  await advanceTime(120_000);

  await advanceTime(60_000);

  expect(queryControl('Dismiss')).toBeNull();
});

describe('Snooze', () => {
  async function snoozePasta() {
    const app = await startAlarmSchedules('Pasta');
    await app.advanceTime(120_000);
    await pressControl('Snooze');
    return app;
  }

  it('shows when the alarm rings again', async () => {
    await snoozePasta();

    expect(screen.getByText('Pasta rings again at 12:07')).toBeVisible();
  });

  it('rings again after the delay', async () => {
    const { log, advanceTime } = await snoozePasta();

    await advanceTime(300_000);

    expect(log.listEvents('alarmStart').at(-1)?.epochMs).toBe(parseBerlinTime('12:07'));
  });

  it('can be dismissed from Home', async () => {
    const { device } = await snoozePasta();

    await pressControl('Dismiss');

    expect(device.wakeUpTimer.armedAt).toBeNull();
  });
});

describe('three simultaneous runs', () => {
  it('are named in their announcements', async () => {
    const { speaker, advanceTime } = await startAlarmSchedules('Pasta', 'Sauce', 'Bread');

    await advanceTime(70_000);

    expect(speaker.spokenTexts.slice(3)).toEqual([
      'Pasta, 1 minute remaining',
      'Sauce, 1 minute remaining',
      'Bread, 1 minute remaining',
    ]);
  });

  it('are named before their alarms, which ring in turn', async () => {
    const { log, advanceTime } = await startAlarmSchedules('Pasta', 'Sauce', 'Bread');
    await advanceTime(119_000);
    log.events = [];

    for (let alarmIndex = 0; alarmIndex < 3; alarmIndex += 1) {
      await advanceTime(5000);
      await pressControl('Dismiss');
    }

    const alarmEvents = ['alarmStart: rising_alarm.wav', 'alarmStop: rising_alarm.wav'];
    expect(log.listAudio()).toEqual([
      'Pasta finished',
      ...alarmEvents,
      'Sauce finished',
      ...alarmEvents,
      'Bread finished',
      ...alarmEvents,
    ]);
  });

  it('lose only one alarm to a double tap on Dismiss', async () => {
    const { advanceTime } = await startAlarmSchedules('Pasta', 'Sauce', 'Bread');
    await advanceTime(120_000);

    await pressControl('Dismiss');
    await advanceTime(150);
    await pressControl('Dismiss');

    expect(screen.getByRole('heading', { name: 'Sauce' })).toBeVisible();
  });
});
