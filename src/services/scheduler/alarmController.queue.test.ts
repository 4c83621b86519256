import { buildManualSchedule } from '@test/builders';
import { listTimedAudio } from '@test/audioLog';
import { pressNotificationAction, startManualRun, startManualRuns } from '@test/launchApp';

import type { Period } from '@/models/period';

const ALARM_PERIOD: Partial<Period> = { durationSec: 60, finishEvent: 'alarm' };

/** Runs `periods` as "Rice" beside an alarm that rings from 60 s to 70 s. Returns the speech that follows Dismiss. */
async function listSpeechAfterAlarm(periods: Partial<Period>[]): Promise<string[]> {
  const { clock, device, log, speaker } = await startManualRuns([
    buildManualSchedule('Eggs', [ALARM_PERIOD]),
    buildManualSchedule('Rice', periods),
  ]);
  await clock.advanceTime(70_000);
  log.events = [];
  await pressNotificationAction(device, 'dismiss');
  await clock.advanceTime(5000);
  return speaker.spokenTexts;
}

it('rings on time during an utterance', async () => {
  const { clock, device } = await startManualRun([{ ...ALARM_PERIOD, mode: 'time', frequencySec: 59 }], {
    prepareDevice: ({ speaker }) => (speaker.speechDurationMs = 5000),
  });

  await clock.advanceTime(60_000);

  expect(listTimedAudio(device).slice(1)).toEqual(['12:00:59 It is 12 hundred', '12:01:00 alarmStart']);
});

it('stops the current utterance', async () => {
  const { clock, device } = await startManualRun([{ ...ALARM_PERIOD, mode: 'time', frequencySec: 59 }], {
    prepareDevice: ({ speaker }) => (speaker.speechDurationMs = 5000),
  });
  await clock.advanceTime(59_999);
  const stopSpeech = jest.spyOn(device.speaker, 'stop');

  await clock.advanceTime(1);

  expect(stopSpeech).toHaveBeenCalledTimes(1);
});

describe('after an alarm', () => {
  it('plays the interrupted finish event but not the value that was waiting behind it', async () => {
    expect(await listSpeechAfterAlarm([{ durationSec: 59, frequencySec: 59 }, {}])).toEqual([
      'Rice finished',
    ]);
  });

  it('plays the interrupted message', async () => {
    expect(await listSpeechAfterAlarm([{ mode: 'message', message: 'Stir', frequencySec: 59 }])).toEqual([
      'Stir',
    ]);
  });

  it('plays a value that fell due while it rang', async () => {
    expect(await listSpeechAfterAlarm([{ durationSec: 365, frequencySec: 65 }])).toEqual([
      '5 minutes remaining',
    ]);
  });
});

it('starts the next period on time', async () => {
  const { clock, device } = await startManualRun([ALARM_PERIOD, { durationSec: 120, frequencySec: 120 }]);

  await clock.advanceTime(180_000);

  expect(listTimedAudio(device).slice(1)).toEqual([
    '12:01:00 alarmStart',
    '12:02:00 alarmStop',
    '12:02:00 1 minute remaining',
    '12:03:00 Tea finished',
  ]);
});

it('rings three simultaneous alarms in turn, each named and for at most 60 s', async () => {
  const { clock, device } = await startManualRuns(
    ['Eggs', 'Rice', 'Pasta'].map((name) => buildManualSchedule(name, [ALARM_PERIOD])),
  );

  await clock.advanceTime(600_000);

  expect(listTimedAudio(device).slice(3)).toEqual([
    '12:01:00 Eggs finished',
    '12:01:01 alarmStart',
    '12:02:00 alarmStop',
    '12:02:00 Rice finished',
    '12:02:01 alarmStart',
    '12:03:00 alarmStop',
    '12:03:00 Pasta finished',
    '12:03:01 alarmStart',
    '12:04:00 alarmStop',
  ]);
});

it('does not dismiss the next alarm when Dismiss is tapped twice', async () => {
  const { clock, services } = await startManualRuns(
    ['Eggs', 'Rice'].map((name) => buildManualSchedule(name, [ALARM_PERIOD])),
  );
  await clock.advanceTime(65_000);
  const alarmId = services.stores.alarms.getValue()[0]!.id;

  services.controls.dismissAlarm(alarmId);
  services.controls.dismissAlarm(alarmId);

  expect(services.stores.alarms.getValue()).toMatchObject([{ scheduleName: 'Rice', state: 'ringing' }]);
});

it('keeps vibrating when a muted announcement falls due', async () => {
  const { clock, device, services } = await startManualRun([ALARM_PERIOD, {}], {
    settings: { vibrate: true },
  });
  services.controls.muteAnnouncements(1_800_000);

  await clock.advanceTime(65_000);

  expect(device.vibrator.isRepeating).toBe(true);
});
