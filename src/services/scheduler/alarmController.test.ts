import { buildSound, parseBerlinTime } from '@test/builders';
import { listTimedAudio } from '@test/audioLog';
import { type LaunchOptions, pressNotificationAction, relaunchAt, startManualRun } from '@test/launchApp';

import type { Period } from '@/models/period';

/** Returns the app at 12:00:30 with an empty event log. The alarm is due at 12:01:00. */
async function startAlarmRun(period: Partial<Period> = {}, options: LaunchOptions = {}) {
  const app = await startManualRun([{ durationSec: 60, finishEvent: 'alarm', ...period }], options);
  await app.clock.advanceTime(30_000);
  app.log.events = [];
  return app;
}

/** Returns the app at 12:01:10, when the alarm has rung for 10 s. */
async function ringAlarm(period?: Partial<Period>, options?: LaunchOptions) {
  const app = await startAlarmRun(period, options);
  await app.clock.advanceTime(40_000);
  return app;
}

describe('the sound', () => {
  const sounds = [buildSound('Gong')];

  it('is the chosen one', async () => {
    const { log } = await ringAlarm({ alarmSoundId: 'gong' }, { sounds });

    expect(log.listAudio()).toEqual(['alarmStart: gong.mp3']);
  });

  it('is the built-in tone if none is chosen', async () => {
    const { log } = await ringAlarm();

    expect(log.listAudio()).toEqual(['alarmStart: rising_alarm.wav']);
  });

  it('is the built-in tone if the chosen file is missing', async () => {
    const { log } = await ringAlarm(
      { alarmSoundId: 'gong' },
      { sounds, prepareDevice: ({ files }) => files.contents.clear() },
    );

    expect(log.listAudio()).toEqual(['alarmStart: rising_alarm.wav']);
  });

  it('is replaced by the finish phrase if the player fails', async () => {
    const { log } = await ringAlarm({}, { prepareDevice: ({ player }) => (player.state = 'failing') });

    expect(log.listAudio()).toEqual(['Tea finished']);
  });

  it.each([
    ['media', 0.1],
    ['alarm', 0],
  ])('uses the %s stream at a media volume of %d', async (expectedStream, volume) => {
    const { device } = await ringAlarm(
      {},
      { prepareDevice: ({ audioSession }) => (audioSession.volumes.media = volume) },
    );

    expect(device.player.lastStream).toBe(expectedStream);
  });

  it('is omitted during a call, when the alarm only vibrates', async () => {
    const { device, log } = await ringAlarm(
      {},
      { prepareDevice: ({ audioSession }) => (audioSession.hasCall = true) },
    );

    expect([log.listAudio(), device.vibrator.isRepeating]).toEqual([[], true]);
  });
});

describe('Dismiss', () => {
  it('ends the sound, which does not ring again', async () => {
    const { clock, device } = await ringAlarm();

    await pressNotificationAction(device, 'dismiss');
    await clock.advanceTime(900_000);

    expect(listTimedAudio(device)).toEqual(['12:01:00 alarmStart', '12:01:10 alarmStop']);
  });

  it('ends the vibration', async () => {
    const { device } = await ringAlarm();

    await pressNotificationAction(device, 'dismiss');

    expect(device.vibrator).toMatchObject({ patterns: ['alarm'], isRepeating: false });
  });
});

describe('an alarm that is not dismissed', () => {
  it('stops after 60 s and does not ring again', async () => {
    const { clock, device } = await ringAlarm();

    await clock.advanceTime(900_000);

    expect(listTimedAudio(device)).toEqual(['12:01:00 alarmStart', '12:02:00 alarmStop']);
  });

  it('leaves a missed-alarm notification', async () => {
    const { clock, device } = await ringAlarm();

    await clock.advanceTime(50_000);

    expect(device.notifier.missedAlarms).toMatchObject([{ title: 'Missed alarm: Tea', body: '12:01' }]);
  });

  it('rings for the rest of its 60 s after a relaunch', async () => {
    const app = await ringAlarm();

    await relaunchAt(app, parseBerlinTime('12:01:30'));
    await app.clock.advanceTime(120_000);

    expect(listTimedAudio(app.device).slice(2)).toEqual(['12:01:30 alarmStart', '12:02:00 alarmStop']);
  });

  it('keeps ringing after its schedule is deleted', async () => {
    const { clock, device, schedule, services } = await ringAlarm();

    await services.schedules.deleteSchedule(schedule.id);
    await clock.advanceTime(10_000);

    expect(listTimedAudio(device)).toEqual(['12:01:00 alarmStart']);
  });
});

describe('Snooze', () => {
  it('rings again after alarmRepeatSec', async () => {
    const { clock, device } = await ringAlarm({ alarmRepeatSec: 90 });

    await pressNotificationAction(device, 'snooze');
    await clock.advanceTime(90_000);

    expect(listTimedAudio(device).slice(1)).toEqual(['12:01:10 alarmStop', '12:02:40 alarmStart']);
  });

  it('survives process death', async () => {
    const { appProcess, clock, device } = await ringAlarm();
    await pressNotificationAction(device, 'snooze');

    appProcess.killProcess();
    await clock.advanceTime(300_000);

    expect(listTimedAudio(device).at(-1)).toBe('12:06:10 alarmStart');
  });

  it('is cancelled by Dismiss', async () => {
    const { device } = await ringAlarm();
    await pressNotificationAction(device, 'snooze');

    await pressNotificationAction(device, 'dismiss');

    expect(device.wakeUpTimer.armedAt).toBeNull();
  });
});

describe('an alarm that is found more than 60 s late', () => {
  it('does not ring', async () => {
    const app = await startAlarmRun();

    await relaunchAt(app, parseBerlinTime('12:02:01'));

    expect(app.log.listAudio()).toEqual([]);
  });

  it('leaves a missed-alarm notification', async () => {
    const app = await startAlarmRun();

    await relaunchAt(app, parseBerlinTime('12:02:01'));

    expect(app.device.notifier.missedAlarms).toMatchObject([{ title: 'Missed alarm: Tea', body: '12:01' }]);
  });

  it('is notified only after the new process has set the channel labels', async () => {
    const app = await startAlarmRun();
    const calls: string[] = [];
    for (const method of ['setLabels', 'showMissedAlarm'] as const) {
      jest.spyOn(app.device.notifier, method).mockImplementation(async () => void calls.push(method));
    }

    await relaunchAt(app, parseBerlinTime('12:02:01'));

    expect(calls).toEqual(['setLabels', 'showMissedAlarm']);
  });
});

it('rings an alarm that fell due just before a pause, while its wake-up was late', async () => {
  const { clock, device, schedule, services } = await startManualRun(
    [{ durationSec: 60, finishEvent: 'alarm' }, {}],
    {
      prepareDevice: ({ wakeUpTimer }) => (wakeUpTimer.latencyMs = 250),
    },
  );
  await clock.advanceTime(60_100);

  services.controls.pauseRun(schedule.id);
  await clock.advanceTime(0);

  expect(listTimedAudio(device).at(-1)).toBe('12:01:00 alarmStart');
});
