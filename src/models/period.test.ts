import { buildPeriod } from '@test/builders';

import { clearUnusedSoundIds, getPreSoundLimitMs, getSoundIds, type Period, periodSchema } from './period';

const SOUND_REFERENCES = { recordId: 'a', preSoundId: 'b', finishRecordId: 'c', alarmSoundId: 'd' };

function listErrors(overrides: Partial<Period>): string[] {
  const issues = periodSchema.safeParse(buildPeriod(overrides)).error?.issues ?? [];
  return issues.map(({ path, message }) => `${path.join('.')}: ${message}`);
}

describe('periodSchema', () => {
  it.each<[string, Partial<Period>]>([
    ['the defaults', {}],
    ['a frequency equal to the duration', { durationSec: 300, frequencySec: 300 }],
    ['a 5 s period with a 5 s frequency', { durationSec: 5, frequencySec: 5 }],
    ['a 24 h period with a 1 h frequency', { durationSec: 86_400, frequencySec: 3600 }],
    ['a label of 40 emoji', { label: '🍵'.repeat(40) }],
    ['a message of 200 characters', { mode: 'message', message: 'a'.repeat(200) }],
    ['an alarm without a chosen sound', { finishEvent: 'alarm' }],
  ])('accepts %s', (_, overrides) => {
    expect(listErrors(overrides)).toEqual([]);
  });

  it.each<[string, Partial<Period>, string]>([
    [
      'a frequency above the duration',
      { durationSec: 300, frequencySec: 600 },
      'frequencySec: frequencyExceedsDuration',
    ],
    ['a frequency of 9 s', { frequencySec: 9 }, 'frequencySec: frequencyTooShort'],
    [
      'a frequency of 5 s in an 8 s period',
      { durationSec: 8, frequencySec: 5 },
      'frequencySec: frequencyTooShort',
    ],
    ['a frequency above 1 h', { durationSec: 7200, frequencySec: 3601 }, 'frequencySec: frequencyTooLong'],
    ['a fractional frequency', { frequencySec: 10.5 }, 'frequencySec: wholeNumberRequired'],
    ['a duration of 4 s', { durationSec: 4, frequencySec: 4 }, 'durationSec: durationOutOfRange'],
    ['a duration above 24 h', { durationSec: 86_401 }, 'durationSec: durationOutOfRange'],
    ['a label of 41 code points', { label: '🍵'.repeat(41) }, 'label: labelTooLong'],
    ['message mode with blank text', { mode: 'message', message: '  ' }, 'message: messageRequired'],
    ['a message of 201 characters', { message: 'a'.repeat(201) }, 'message: messageTooLong'],
    [
      'a finish message of 201 characters',
      { finishMessage: 'a'.repeat(201) },
      'finishMessage: messageTooLong',
    ],
    ['record mode without a recording', { mode: 'record' }, 'recordId: recordingRequired'],
    [
      'a record finish event without a recording',
      { finishEvent: 'record' },
      'finishRecordId: recordingRequired',
    ],
    ['a snooze delay of 4 s', { alarmRepeatSec: 4 }, 'alarmRepeatSec: snoozeOutOfRange'],
    ['a snooze delay of 301 s', { alarmRepeatSec: 301 }, 'alarmRepeatSec: snoozeOutOfRange'],
  ])('rejects %s at its field', (_, overrides, expectedError) => {
    expect(listErrors(overrides)).toEqual([expectedError]);
  });

  it('trims text', () => {
    expect(periodSchema.parse(buildPeriod({ label: '\u3000Work ' })).label).toBe('Work');
  });
});

describe('a default period', () => {
  it('ends with the finish phrase', () => {
    expect(buildPeriod().finishEvent).toBe('phrase');
  });

  it('snoozes for 300 s', () => {
    expect(buildPeriod().alarmRepeatSec).toBe(300);
  });
});

describe('sound references', () => {
  it('lists all four', () => {
    expect(getSoundIds(buildPeriod(SOUND_REFERENCES))).toEqual(['a', 'b', 'c', 'd']);
  });

  it.each([
    ['remaining', 'phrase', ['b']],
    ['record', 'record', ['a', 'b', 'c']],
    ['time', 'alarm', ['b', 'd']],
  ] as const)('keeps only those that mode %s and finish event %s use', (mode, finishEvent, expectedIds) => {
    const period = buildPeriod({ ...SOUND_REFERENCES, mode, finishEvent });

    expect(getSoundIds(clearUnusedSoundIds(period))).toEqual(expectedIds);
  });
});

it.each([
  [5000, 10],
  [7500, 15],
  [10_000, 600],
])('limits a pre-sound to %i ms at a frequency of %i s', (expectedMs, frequencySec) => {
  expect(getPreSoundLimitMs(frequencySec)).toBe(expectedMs);
});
