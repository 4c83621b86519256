import { screen } from '@testing-library/react-native';
import { buildEveningSchedule, buildManualSchedule, parseBerlinTime } from '@test/builders';
import { listTimedSpeech } from '@test/audioLog';
import {
  enterText,
  getControl,
  getLabel,
  openManualTab,
  pickDateTime,
  pressButtons,
  pressControl,
  renderApp,
} from '@test/renderApp';

describe('check 1: create the first schedule', () => {
  it('shows the empty state with a create button on a fresh install', async () => {
    await renderApp();

    expect(screen.getByText('No planned schedules yet')).toBeVisible();
    expect(getControl('Create a schedule')).toBeVisible();
  });

  it('lists a saved schedule as active', async () => {
    await renderApp();

    await pressControl('Create a schedule');
    await enterText('Name', 'Evening');
    await pickDateTime('Start time', '15:00');
    await pressControl('Period 1');
    await enterText('Minutes', '120');
    await pressControl('Remaining', 'radio');
    await enterText('Every', '10');
    await pressButtons('Save', 'Save');

    expect(getLabel('Evening')).toBe(
      'Evening, 15:00, Monday to Friday, Next start: Today, 1 period, 2 hours',
    );
    expect(getControl('Evening', 'switch')).toBeChecked();
  });
});

describe('check 2: planned auto-start', () => {
  it('speaks at the start time and at each interval', async () => {
    const { device, advanceTime } = await renderApp({
      now: parseBerlinTime('14:59:50'),
      schedules: [buildEveningSchedule()],
    });

    await advanceTime(610_000);

    expect(listTimedSpeech(device)).toEqual([
      '15:00:00 120 minutes remaining',
      '15:10:00 110 minutes remaining',
    ]);
  });
});

describe('check 3: manual countdown', () => {
  async function runLunch() {
    const app = await renderApp({ schedules: [buildManualSchedule('Lunch', [{ durationSec: 420 }])] });
    await openManualTab();
    await pressControl('Lunch', 'switch');
    await app.advanceTime(425_000);
    return app;
  }

  it('speaks once a minute and then the finish event', async () => {
    const { device } = await runLunch();

    expect(listTimedSpeech(device)).toEqual([
      '12:00:00 7 minutes remaining',
      '12:01:00 6 minutes remaining',
      '12:02:00 5 minutes remaining',
      '12:03:00 4 minutes remaining',
      '12:04:00 3 minutes remaining',
      '12:05:00 2 minutes remaining',
      '12:06:00 1 minute remaining',
      '12:07:00 Lunch finished',
    ]);
  });

  it('ends in the finished state', async () => {
    await runLunch();

    await pressButtons('Open menu', 'History');

    expect(screen.getByLabelText('Lunch, 12:00 to 12:07, Finished, 8 of 8 on time')).toBeVisible();
  });
});

describe('check 7: simultaneous runs', () => {
  async function startBothRuns() {
    const app = await renderApp({
      schedules: [buildManualSchedule('Pasta', [{}]), buildManualSchedule('Sauce', [{ durationSec: 300 }])],
    });
    await openManualTab();
    await pressControl('Pasta', 'switch');
    await pressControl('Sauce', 'switch');
    return app;
  }

  it('counts both runs in the notification', async () => {
    const { device } = await startBothRuns();

    expect(device.notifier.status?.title).toBe('2 schedules running');
  });

  it('announces both runs, one after the other', async () => {
    const { log, advanceTime } = await startBothRuns();

    await advanceTime(65_000);

    expect(log.listEvents('speech').slice(2)).toMatchObject([
      { epochMs: parseBerlinTime('12:01:00'), text: 'Pasta, 9 minutes remaining' },
      { epochMs: parseBerlinTime('12:01:01.500'), text: 'Sauce, 4 minutes remaining' },
    ]);
  });
});

describe('check 8: validation', () => {
  it('blocks a frequency above the duration', async () => {
    await renderApp();
    await pressButtons('Create a schedule', 'Period 1');

    await enterText('Minutes', '5');
    await enterText('Every', '10');
    await pressControl('Save');

    expect(screen.getByRole('alert')).toHaveTextContent('Frequency must not exceed duration');
  });
});
