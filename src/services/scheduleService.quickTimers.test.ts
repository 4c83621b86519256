import { buildManualSchedules, parseBerlinTime } from '@test/builders';
import { listTimedAudio, listTimedSpeech } from '@test/audioLog';
import { launchApp, type LaunchOptions } from '@test/launchApp';

import type { QuickTimerRequest } from '@/scheduling/quickTimers';

const ONE_MINUTE: QuickTimerRequest = { type: 'duration', durationSec: 60 };

async function startQuickTimer(request: QuickTimerRequest, options?: LaunchOptions) {
  const app = await launchApp(options);
  app.services.schedules.startQuickTimer(request);
  await app.clock.advanceTime(0);
  return app;
}

describe('"Until a time"', () => {
  it('speaks at once, then at round values, and rings at that time', async () => {
    const { clock, device } = await startQuickTimer(
      { type: 'until', time: '17:42' },
      { now: parseBerlinTime('16:55:20.400') },
    );

    await clock.advanceTo(parseBerlinTime('17:42'));

    expect(listTimedAudio(device)).toEqual([
      '16:55:20 46 minutes remaining',
      '16:57:00 45 minutes remaining',
      '17:12:00 30 minutes remaining',
      '17:22:00 20 minutes remaining',
      '17:32:00 10 minutes remaining',
      '17:37:00 5 minutes remaining',
      '17:38:00 4 minutes remaining',
      '17:39:00 3 minutes remaining',
      '17:40:00 2 minutes remaining',
      '17:41:00 1 minute remaining',
      '17:42:00 alarmStart',
    ]);
  });

  it('speaks at whole hours until a time tomorrow', async () => {
    const { clock, device } = await startQuickTimer({ type: 'until', time: '11:30' });

    await clock.advanceTo(parseBerlinTime('13:30'));

    expect(listTimedSpeech(device)).toEqual([
      '12:00:00 23 hours 30 minutes remaining',
      '12:30:00 23 hours remaining',
      '13:30:00 22 hours remaining',
    ]);
  });

  it('ends exactly although the clock moves between readings', async () => {
    const { clock, device, services } = await launchApp({ now: parseBerlinTime('12:00:29.999') });
    clock.readDurationMs = 1;

    services.schedules.startQuickTimer({ type: 'until', time: '12:01' });

    expect(device.wakeUpTimer.armedAt).toBe(parseBerlinTime('12:01'));
  });

  it('follows the wall clock when the user sets it', async () => {
    const { clock, device } = await startQuickTimer({ type: 'until', time: '13:00' });

    clock.setTime(parseBerlinTime('12:58'));
    await clock.advanceTime(120_000);

    expect(listTimedAudio(device).at(-1)).toBe('13:00:00 alarmStart');
  });
});

describe('"Since a time"', () => {
  it.each([
    ['now', null, ['12:00:00 Timer 1 started', '12:05:00 5 minutes elapsed']],
    ['an earlier moment', '11:18', ['12:00:00 42 minutes elapsed', '12:03:00 45 minutes elapsed']],
  ])('counts up from %s', async (_, time, expectedSpeech) => {
    const { clock, device } = await startQuickTimer({ type: 'since', time, frequencySec: 300 });

    await clock.advanceTime(300_000);

    expect(listTimedSpeech(device)).toEqual(expectedSpeech);
  });

  it('ends 24 hours after that moment', async () => {
    const { clock, device } = await startQuickTimer({ type: 'since', time: '12:30', frequencySec: 3600 });

    await clock.advanceTime(7_200_000);

    expect(listTimedSpeech(device).at(-1)).toBe('12:30:00 Timer 1 finished');
  });
});

describe('a quick timer', () => {
  it('survives process death', async () => {
    const { appProcess, clock, device } = await startQuickTimer(ONE_MINUTE);

    appProcess.killProcess();
    await clock.advanceTime(60_000);

    expect(listTimedAudio(device)).toEqual(['12:00:00 1 minute remaining', '12:01:00 alarmStart']);
  });

  it('rings although it cannot be stored', async () => {
    const { clock, device } = await startQuickTimer(ONE_MINUTE, {
      prepareDevice: ({ storage }) => (storage.isWriteFailing = true),
    });

    await clock.advanceTime(60_000);

    expect(listTimedAudio(device).at(-1)).toBe('12:01:00 alarmStart');
  });

  it('is removed when it ends', async () => {
    const { clock, services } = await startQuickTimer(ONE_MINUTE);

    await clock.advanceTime(60_000);

    expect(services.stores.schedules.getValue()).toEqual([]);
  });

  it.each([
    ['Timer 2', 'is running', 30_000],
    ['Timer 2', 'is ringing', 70_000],
    ['Timer 1', 'has ended', 130_000],
  ])('is named "%s" when the first one %s', async (expectedName, _, elapsedMs) => {
    const { clock, services } = await startQuickTimer(ONE_MINUTE);

    await clock.advanceTime(elapsedMs);

    expect(services.schedules.startQuickTimer(ONE_MINUTE).name).toBe(expectedName);
  });

  it('starts beside 50 saved schedules', async () => {
    const { speaker } = await startQuickTimer(ONE_MINUTE, { schedules: buildManualSchedules(50) });

    expect(speaker.spokenTexts).toEqual(['1 minute remaining']);
  });

  it('is refused beside 20 others', async () => {
    const { services } = await launchApp();
    for (let index = 0; index < 20; index += 1) services.schedules.startQuickTimer(ONE_MINUTE);

    expect(() => services.schedules.startQuickTimer(ONE_MINUTE)).toThrow('errors.quickTimerLimit');
  });

  it.each([4, 86_401])('is refused with a message for a duration of %i s', async (durationSec) => {
    const { services } = await launchApp();

    expect(() => services.schedules.startQuickTimer({ type: 'duration', durationSec })).toThrow(
      'validation.durationOutOfRange',
    );
  });
});
