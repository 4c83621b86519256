import { screen } from '@testing-library/react-native';
import { parseBerlinTime } from '@test/builders';
import { listTimedSpeech } from '@test/audioLog';
import {
  enterText,
  openManualTab,
  pickDateTime,
  pressButtons,
  pressControl,
  queryControl,
  renderApp,
  selectOption,
} from '@test/renderApp';

async function openQuickStart(time = '12:00') {
  const app = await renderApp({ now: parseBerlinTime(time) });
  await openManualTab();
  return app;
}

it('starts a spoken timer with two taps from a fresh install', async () => {
  const { speaker } = await openQuickStart();

  await pressControl('Start timer: 10 minutes');

  expect(speaker.spokenTexts).toEqual(['10 minutes remaining']);
});

it('numbers a second timer', async () => {
  await openQuickStart();

  await pressButtons('Start timer: 10 minutes', 'Start timer: 1 minute');

  expect(screen.getByText('Timer 2')).toBeVisible();
});

it('removes a timer when it ends', async () => {
  const { advanceTime } = await openQuickStart();
  await pressControl('Start timer: 1 minute');

  await advanceTime(61_000);
  await pressControl('Dismiss');

  expect(queryControl('Timer 1', 'switch')).toBeNull();
});

it('starts a timer of another duration', async () => {
  const { speaker } = await openQuickStart();

  await pressControl('Other duration');
  await enterText('Hours', '2');
  await pressControl('Start');

  expect(speaker.spokenTexts).toEqual(['2 hours 15 minutes remaining']);
});

it.each([
  ['25', 'Duration must be between 5 seconds and 24 hours'],
  ['1,5', 'Enter a whole number, using digits only'],
])('refuses "%s" hours', async (hours, expectedMessage) => {
  await openQuickStart();

  await pressControl('Other duration');
  await enterText('Hours', hours);
  await pressControl('Start');

  expect(screen.getByRole('alert')).toHaveTextContent(expectedMessage);
});

describe('"Until 17:42" at 16:55:20', () => {
  async function runCountdown() {
    const app = await openQuickStart('16:55:20');
    await pickDateTime('Until a time', '17:42');
    await app.advanceTime(47 * 60_000);
    return app;
  }

  it('rings at 17:42:00', async () => {
    const { log } = await runCountdown();

    expect(log.listEvents('alarmStart')).toMatchObject([{ epochMs: parseBerlinTime('17:42:00') }]);
  });

  it('says "5 minutes remaining" at 17:37:00', async () => {
    const { device } = await runCountdown();

    expect(listTimedSpeech(device)).toContain('17:37:00 5 minutes remaining');
  });
});

describe('"Since a time"', () => {
  it('counts up from now', async () => {
    const { speaker, advanceTime } = await openQuickStart();

    await pressButtons('Since a time', 'Start');
    await advanceTime(300_000);

    expect(speaker.spokenTexts).toEqual(['Timer 1 started', '5 minutes elapsed']);
  });

  it('counts up from an earlier moment', async () => {
    const { device, advanceTime } = await openQuickStart();

    await pressControl('Since a time');
    await pressControl('Earlier', 'radio');
    await pickDateTime('Count from', '11:23');
    await selectOption('Announcements', 'every 10 minutes');
    await pressControl('Start');
    await advanceTime(180_000);

    expect(listTimedSpeech(device)).toEqual(['12:00:00 37 minutes elapsed', '12:03:00 40 minutes elapsed']);
  });
});
