import { swedish } from './swedish';

it.each([
  [swedish.formatTime(1, 0, false), 'Klockan är ett på natten'],
  [swedish.formatTime(12, 0, false), 'Klockan är 12 på dagen'],
  [swedish.formatTime(13, 5, false), 'Klockan är ett noll 5 på eftermiddagen'],
  [swedish.formatTime(21, 21, false), 'Klockan är 9 21 på kvällen'],
  [swedish.formatTime(0, 0, true), 'Det är midnatt'],
  [swedish.formatTime(13, 5, true), 'Klockan är 13 noll 5'],
  [swedish.formatRemaining(60), 'En minut kvar'],
  [swedish.formatRemaining(21 * 60), 'Tjugoen minuter kvar'],
  [swedish.formatElapsed(5 * 60), '5 minuter har gått'],
  [swedish.formatElapsed(3 * 3600 + 1), '3 timmar och en sekund har gått'],
  [swedish.formatRound(3, 8), 'Runda 3 av 8'],
  [swedish.formatStarted('Tea'), 'Tea, start'],
  [swedish.formatFinished('Tea'), 'Tea, tiden är ute'],
  [swedish.formatCount(2), '2'],
  [swedish.formatTimerName(2), 'Timer 2'],
  [swedish.joinParts(['Pasta', '', 'Work']), 'Pasta, Work'],
  [swedish.paused, 'på paus'],
  [swedish.noRuns, 'Inget schema är igång'],
  [swedish.voiceSample, 'Så här kommer dina meddelanden att låta.'],
  [swedish.timingTest, 'Det här är testmeddelandet med släckt skärm.'],
])('Swedish phrase "%s" equals "%s"', (actual, expected) => {
  expect(actual).toBe(expected);
});
