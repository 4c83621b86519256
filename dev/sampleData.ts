import { buildManualSchedule, buildPlannedSchedule, buildSound, EVERY_WEEKDAY } from '@test/builders';

export const SAMPLE_SOUNDS = [
  buildSound('Time to go', { kind: 'record', durationMs: 4000 }),
  buildSound('Drink some water', { kind: 'record', durationMs: 3000 }),
  buildSound('Kitchen bell', { durationMs: 12_000 }),
];

export const SAMPLE_SCHEDULES = {
  morning: buildPlannedSchedule('Morning', '07:00', [
    { label: 'Shower', durationSec: 900, mode: 'time', frequencySec: 300 },
    { label: 'Breakfast', durationSec: 1200, frequencySec: 300, preSoundId: 'soft_chime' },
    { label: 'Shoes and keys', durationSec: 600, finishEvent: 'record', finishRecordId: 'time-to-go' },
  ]),
  hourly: buildPlannedSchedule(
    'Hourly time',
    '08:00',
    [{ durationSec: 50_400, mode: 'time', frequencySec: 3600, finishEvent: 'none' }],
    { weekdays: EVERY_WEEKDAY },
  ),
  evening: buildPlannedSchedule('Evening', '15:00', [{ durationSec: 7200, frequencySec: 600 }], {
    active: false,
  }),
  pasta: buildManualSchedule('Pasta', [
    { label: 'Heat the water', durationSec: 300 },
    { label: 'Boil', durationSec: 540 },
    { label: 'Drain and serve', durationSec: 120, finishEvent: 'alarm', alarmSoundId: 'kitchen-bell' },
  ]),
  lunch: buildManualSchedule('Lunch', [
    { durationSec: 420, finishEvent: 'alarm', alarmSoundId: 'kitchen-bell' },
  ]),
  tabata: buildManualSchedule(
    'Tabata',
    [
      { label: 'Work', durationSec: 20, frequencySec: 10, finishEvent: 'none' },
      { label: 'Rest', durationSec: 10, frequencySec: 10, finishEvent: 'none' },
    ],
    { roundCount: 8 },
  ),
};

/** Names and labels of the maximum length, and a 120-minute countdown. */
export const LONG_TEXT_SCHEDULES = {
  planned: buildPlannedSchedule('Wednesday physiotherapy with Maximiliane', '07:00', [
    { label: 'Warm up slowly and mobilise the shoulder', durationSec: 86_400 },
  ]),
  manual: buildManualSchedule('Slow-cooked Sunday roast with vegetables', [
    {
      label: 'Roast on the middle shelf at 160 degrees',
      durationSec: 7200,
      frequencySec: 600,
      finishEvent: 'alarm',
    },
  ]),
};
