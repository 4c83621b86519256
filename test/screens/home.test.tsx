import { screen } from '@testing-library/react-native';
import { buildEveningSchedule, buildManualSchedule, parseBerlinTime } from '@test/builders';
import {
  applyChange,
  getControl,
  getLabel,
  openManualTab,
  pressButtons,
  pressControl,
  queryControl,
  renderApp,
} from '@test/renderApp';

describe('the summary card', () => {
  it('speaks the time with one tap from a fresh install', async () => {
    const { speaker } = await renderApp();

    await pressControl('Speak the time');

    expect(speaker.spokenTexts).toEqual(['It is 12 hundred']);
  });

  it('shows the last announcement as text', async () => {
    await renderApp();

    await pressControl('Speak the time');

    expect(screen.getByText('“It is 12 hundred”')).toBeVisible();
  });

  it('counts down to the next start', async () => {
    const { advanceTime } = await renderApp({ schedules: [buildEveningSchedule()] });

    await advanceTime(24 * 60_000);

    expect(screen.getByLabelText('Next: Evening, in 2 hours 36 minutes')).toBeVisible();
  });

  it('follows a time zone change', async () => {
    const { clock } = await renderApp();

    await applyChange(() => clock.setTimeZone('Asia/Kolkata'));

    expect(screen.getByText('16:30')).toBeVisible();
  });
});

describe('a planned card', () => {
  it('disarms the schedule when it is switched off', async () => {
    const { device } = await renderApp({ schedules: [buildEveningSchedule()] });

    await pressControl('Evening', 'switch');

    expect(device.wakeUpTimer.armedAt).toBeNull();
  });

  it('keeps the next start when the current run is stopped', async () => {
    await renderApp({ now: parseBerlinTime('15:30'), schedules: [buildEveningSchedule()] });

    await pressControl('Stop Evening');

    expect(getLabel('Evening')).toContain('Next start: Tomorrow');
  });

  it('says why an ended once-only schedule cannot be switched on', async () => {
    await renderApp({
      schedules: [buildEveningSchedule({ repeat: 'once', onceDate: '2027-01-08', active: false })],
    });

    await pressControl('Evening', 'switch');

    expect(screen.getByText('That date and time have already passed. Choose a later one.')).toBeOnTheScreen();
  });

  it('shows a skipped start', async () => {
    await renderApp({ schedules: [buildEveningSchedule()] });

    await pressButtons('Options for Evening', 'Skip next');

    expect(getLabel('Evening')).toBe(
      'Evening, 15:00, Monday to Friday, Next start: Tomorrow, 1 period, 2 hours, Skipped: Today',
    );
  });

  it('arms the start again when the skip is undone', async () => {
    const { device } = await renderApp({ schedules: [buildEveningSchedule({ skippedDate: '2027-01-11' })] });

    await pressButtons('Options for Evening', 'Undo skip');

    expect(device.wakeUpTimer.armedAt).toBe(parseBerlinTime('15:00'));
  });
});

describe('a running manual card', () => {
  async function startLunch() {
    const app = await renderApp({ schedules: [buildManualSchedule('Lunch', [{ durationSec: 420 }])] });
    await openManualTab();
    await pressControl('Lunch', 'switch');
    await app.advanceTime(48_000);
    return app;
  }

  it('shows the remaining and elapsed time', async () => {
    await startLunch();

    expect(getControl('Show progress of Lunch')).toHaveTextContent('6:12left · 0:48 elapsed');
  });

  it('keeps its time during a pause', async () => {
    const { advanceTime } = await startLunch();

    await pressControl('Pause Lunch');
    await advanceTime(90_000);
    await pressControl('Resume Lunch');

    expect(getLabel('Show progress of Lunch')).toBe(
      'Show progress of Lunch, 6 minutes 12 seconds left, 48 seconds elapsed',
    );
  });

  it('stops when it is switched off', async () => {
    await startLunch();

    await pressControl('Lunch', 'switch');

    expect(queryControl('Show progress of Lunch')).toBeNull();
  });
});

describe('mute', () => {
  it.each([
    ['Mute for 30 minutes', '12:30'],
    ['Mute for 1 hour', '13:00'],
    ['Mute for 2 hours', '14:00'],
  ])('"%s" shows that sound returns at %s', async (option, expectedTime) => {
    await renderApp();

    await pressButtons('Mute announcements', option);

    expect(screen.getByText(`Muted. Sound returns at ${expectedTime}`)).toBeVisible();
  });

  it('removes the banner when sound returns', async () => {
    const { advanceTime } = await renderApp();
    await pressButtons('Mute announcements', 'Mute for 30 minutes');

    await advanceTime(30 * 60_000);

    expect(queryControl('Unmute')).toBeNull();
  });

  it('speaks again after Unmute', async () => {
    const { speaker } = await renderApp();
    await pressButtons('Mute announcements', 'Mute for 1 hour', 'Unmute');

    await openManualTab();
    await pressControl('Start timer: 5 minutes');

    expect(speaker.spokenTexts).toEqual(['5 minutes remaining']);
  });
});

describe('templates', () => {
  it('arms the hourly time with two taps from a fresh install', async () => {
    const { device } = await renderApp({ now: parseBerlinTime('07:24') });

    await pressButtons('Hourly time', 'Save');

    expect(device.wakeUpTimer.armedAt).toBe(parseBerlinTime('08:00'));
  });

  async function startTabata() {
    const app = await renderApp();
    await openManualTab();
    await pressButtons('Tabata', 'Save');
    await pressControl('Tabata', 'switch');
    return app;
  }

  it('starts a Tabata with four taps from a fresh install', async () => {
    const { speaker, advanceTime } = await startTabata();

    await advanceTime(2000);

    expect(speaker.spokenTexts).toEqual(['Round 1 of 8', 'Work, 20 seconds remaining']);
  });

  it('ends eight rounds of 20 and 10 seconds at exactly 4:00', async () => {
    const { services, advanceTime } = await startTabata();

    await advanceTime(250_000);

    expect(services.stores.history.getValue()).toMatchObject([
      { outcome: 'finished', roundNumber: 8, endedAt: parseBerlinTime('12:04') },
    ]);
  });
});
