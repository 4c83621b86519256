import { screen } from '@testing-library/react-native';
import { buildEveningSchedule, buildManualSchedule } from '@test/builders';
import { listTimedSpeech } from '@test/launchApp';
import { getControl, openManualTab, press, pressButtons, renderApp } from '@test/renderApp';

describe('an engine that hangs for 45 seconds, with announcements every 10', () => {
  async function hangEngine() {
    const app = await renderApp({
      schedules: [buildManualSchedule('Plank', [{ mode: 'elapsed', frequencySec: 10 }])],
    });
    app.speaker.state = 'hanging';
    await openManualTab();
    await press('Plank', 'switch');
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

  it('then speaks only the current value', async () => {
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
  async function failRead() {
    const evening = buildEveningSchedule();
    const key = `schedule:${evening.id}`;
    const app = await renderApp({
      schedules: [evening],
      prepareDevice: ({ storage }) => storage.unreadableKeys.add(key),
    });
    return { ...app, key };
  }

  it('shows the banner', async () => {
    await failRead();

    expect(screen.getByText(/^Some saved data could not be read/)).toBeVisible();
  });

  it('brings the schedule back when a retry succeeds', async () => {
    const { device } = await failRead();
    device.storage.unreadableKeys.clear();

    await press('Try again');

    expect(getControl('Evening', 'switch')).toBeChecked();
  });

  it.each([
    ['Cancel', true],
    ['Reset', false],
  ])('after Reset and "%s", keeps the value: %s', async (answer, isExpectedToRemain) => {
    const { device, key } = await failRead();

    await pressButtons('Reset', answer);

    expect(device.storage.values.has(key)).toBe(isExpectedToRemain);
  });
});

it('reports a failed write of a run, which still speaks', async () => {
  const { device, speaker } = await renderApp();
  device.storage.isWriteFailing = true;

  await openManualTab();
  await press('Start timer: 5 minutes');

  expect(screen.getByText(/^Progress could not be saved/)).toBeVisible();
  expect(speaker.spokenTexts).toEqual(['5 minutes remaining']);
});
