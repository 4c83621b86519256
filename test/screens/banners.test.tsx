import { screen } from '@testing-library/react-native';
import { buildEveningSchedule, buildManualSchedule } from '@test/builders';
import { listTimedSpeech } from '@test/audioLog';
import { getControl, openManualTab, pressButtons, pressControl, renderApp } from '@test/renderApp';

describe('an engine that hangs for 45 seconds, with announcements every 10 seconds', () => {
  async function hangEngine() {
    const app = await renderApp({
      schedules: [buildManualSchedule('Plank', [{ mode: 'elapsed', frequencySec: 10 }])],
    });
    app.speaker.state = 'hanging';
    await openManualTab();
    await pressControl('Plank', 'switch');
    await app.advanceTime(45_000);
    app.speaker.state = 'ready';
    return app;
  }

  it('beeps', async () => {
    const { log } = await hangEngine();

    expect(log.listAudio()).toContain('beep: failure_beep.wav');
  });

  it('shows the banner', async () => {
    await hangEngine();

    expect(screen.getByText(/^The voice engine is not responding/)).toBeVisible();
  });

  it('speaks only the current value after it recovers', async () => {
    const { device, advanceTime } = await hangEngine();

    await advanceTime(10_000);

    expect(listTimedSpeech(device)).toEqual(['12:00:50 50 seconds elapsed']);
  });

  it('clears the banner when speech works again', async () => {
    const { advanceTime } = await hangEngine();

    await advanceTime(10_000);

    expect(screen.queryByText(/^The voice engine is not responding/)).toBeNull();
  });
});

it.each([
  ['invalid JSON', '{', /^Some saved data was damaged/],
  ['a newer format', '{"version":2,"data":{}}', /^Some data was saved by a newer version/],
])('reports %s in storage', async (_cause, storedText, expectedText) => {
  await renderApp({ prepareDevice: ({ storage }) => storage.values.set('settings', storedText) });

  expect(screen.getByText(expectedText)).toBeVisible();
});

describe('a failed read', () => {
  async function renderWithUnreadableSchedule() {
    const evening = buildEveningSchedule();
    const key = `schedule:${evening.id}`;
    const app = await renderApp({
      schedules: [evening],
      prepareDevice: ({ storage }) => storage.unreadableKeys.add(key),
    });
    return { ...app, key };
  }

  it('shows the banner', async () => {
    await renderWithUnreadableSchedule();

    expect(screen.getByText(/^Some saved data could not be read/)).toBeVisible();
  });

  it('loads the schedule when a retry succeeds', async () => {
    const { device } = await renderWithUnreadableSchedule();
    device.storage.unreadableKeys.clear();

    await pressControl('Try again');

    expect(getControl('Evening', 'switch')).toBeChecked();
  });

  it('keeps the stored value when Reset is cancelled', async () => {
    const { device, key } = await renderWithUnreadableSchedule();

    await pressButtons('Reset', 'Cancel');

    expect(device.storage.values.has(key)).toBe(true);
  });

  it('deletes the stored value when Reset is confirmed', async () => {
    const { device, key } = await renderWithUnreadableSchedule();

    await pressButtons('Reset', 'Reset');

    expect(device.storage.values.has(key)).toBe(false);
  });
});

describe('a failed write of a run', () => {
  async function startTimerWithFailingWrites() {
    const app = await renderApp();
    app.device.storage.isWriteFailing = true;
    await openManualTab();
    await pressControl('Start timer: 5 minutes');
    return app;
  }

  it('shows the banner', async () => {
    await startTimerWithFailingWrites();

    expect(screen.getByText(/^Progress could not be saved/)).toBeVisible();
  });

  it('does not prevent speech', async () => {
    const { speaker } = await startTimerWithFailingWrites();

    expect(speaker.spokenTexts).toEqual(['5 minutes remaining']);
  });
});
