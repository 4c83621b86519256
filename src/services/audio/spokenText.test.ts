import { buildPeriod, parseBerlinTime } from '@test/builders';
import { FakeClock } from '@test/fakes/fakeClock';

import type { SpokenMode } from '@/models/period';
import { createDefaultSettings, type Settings } from '@/models/settings';

import { getAnnouncementText, getFinishText } from './spokenText';

const SETTINGS = createDefaultSettings({ languageTags: ['en-US'], hour24: true });

/** Returns the text that is due `elapsedSec` into a period from 15:00, and is spoken `delayMs` later. */
function getText(
  mode: SpokenMode,
  { durationSec = 600, elapsedSec = 0, delayMs = 0 },
  settings: Partial<Settings> = {},
) {
  const period = buildPeriod({ mode, durationSec });
  const startedAt = parseBerlinTime('15:00');
  const dueAt = startedAt + elapsedSec * 1000;
  const span = { period, startedAt, endAt: startedAt + durationSec * 1000, isCountdown: false };
  return getAnnouncementText(
    { dueAt, span, schedule: { name: 'Tea', periods: [period] }, isFirstInPeriod: elapsedSec === 0 },
    {
      settings: { ...SETTINGS, ...settings },
      now: dueAt + delayMs,
      zone: new FakeClock(0),
      isAmbiguous: false,
    },
  );
}

it.each([
  [59, '59 seconds remaining'],
  [60, '1 minute remaining'],
  [119, '1 minute remaining'],
  [7259, '120 minutes remaining'],
  [7260, '2 hours 1 minute remaining'],
])('rounds %i remaining seconds down to "%s"', (durationSec, expectedText) => {
  expect(getText('remaining', { durationSec })).toBe(expectedText);
});

it('states remaining time exactly with "Speak seconds"', () => {
  expect(getText('remaining', { durationSec: 119 }, { speakSeconds: true })).toBe(
    '1 minute 59 seconds remaining',
  );
});

it('states elapsed time exactly', () => {
  expect(getText('elapsed', { elapsedSec: 90 })).toBe('1 minute 30 seconds elapsed');
});

it('states zero elapsed time as a start phrase', () => {
  expect(getText('elapsed', {})).toBe('Tea started');
});

it('states the time in the 12-hour format if that is selected', () => {
  expect(getText('time', {}, { hour24: false })).toBe('It is 3 PM');
});

it.each([
  ['remaining', 0, 30_000, '10 minutes remaining'],
  ['remaining', 570, 5000, '30 seconds remaining'],
  ['elapsed', 90, 5000, '1 minute 30 seconds elapsed'],
  ['time', 40, 30_000, 'It is 15 hundred'],
] as const)(
  'states the scheduled %s value of second %i when %i ms late',
  (mode, elapsedSec, delayMs, expected) => {
    expect(getText(mode, { elapsedSec, delayMs })).toBe(expected);
  },
);

it.each([
  ['remaining', 0, 30_001, '9 minutes remaining'],
  ['remaining', 570, 5001, '24 seconds remaining'],
  ['elapsed', 90, 5001, '1 minute 35 seconds elapsed'],
  ['time', 40, 30_001, 'It is 15 oh 1'],
] as const)(
  'states the current %s value for second %i when %i ms late',
  (mode, elapsedSec, delayMs, expected) => {
    expect(getText(mode, { elapsedSec, delayMs })).toBe(expected);
  },
);

describe('the finish phrase', () => {
  it.each([
    ['names the label', 'Boil', '', false, 'Boil finished'],
    ['names the schedule if there is no label', '', '', false, 'Pasta finished'],
    ['names the schedule and the label beside another run', 'Boil', '', true, 'Pasta, Boil finished'],
    ['names the schedule only once beside another run', '', '', true, 'Pasta finished'],
    ['is the finish message exactly as typed', 'Boil', 'Drain it', true, 'Drain it'],
  ])('%s', (_, label, finishMessage, isAmbiguous, expectedText) => {
    expect(getFinishText({ scheduleName: 'Pasta', label, finishMessage }, SETTINGS, isAmbiguous)).toBe(
      expectedText,
    );
  });
});
