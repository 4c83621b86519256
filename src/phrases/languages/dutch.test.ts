import { dutch } from './dutch';

it.each([
  [dutch.formatTime(0, 0, true), 'Het is middernacht'],
  [dutch.formatTime(1, 0, true), 'Het is één uur'],
  [dutch.formatTime(13, 5, true), 'Het is 13 uur 5'],
  [dutch.formatTime(0, 5, false), "Het is 12 uur 5 's nachts"],
  [dutch.formatTime(7, 0, false), "Het is 7 uur 's ochtends"],
  [dutch.formatTime(13, 0, false), "Het is één uur 's middags"],
  [dutch.formatTime(21, 21, false), "Het is 9 uur 21 's avonds"],
  [dutch.formatRemaining(21 * 60), 'Nog 21 minuten'],
  [dutch.formatRemaining(3 * 3600 + 60), 'Nog 3 uur en 1 minuut'],
  [dutch.formatElapsed(60), 'Er is 1 minuut verstreken'],
  [dutch.formatElapsed(30), 'Er zijn 30 seconden verstreken'],
  [dutch.formatRound(3, 8), 'Ronde 3 van 8'],
  [dutch.formatStarted('Tea'), 'Tea, gestart'],
  [dutch.formatFinished('Tea'), 'Tea, afgelopen'],
  [dutch.formatCount(2), '2'],
  [dutch.formatTimerName(2), 'Timer 2'],
  [dutch.joinParts(['Pasta', '', 'Work']), 'Pasta, Work'],
  [dutch.paused, 'gepauzeerd'],
  [dutch.noRuns, 'Er loopt geen schema'],
  [dutch.voiceSample, 'Zo zullen de aankondigingen klinken.'],
  [dutch.timingTest, 'Dit is de testaankondiging met het scherm uit.'],
])('Dutch phrase "%s" equals "%s"', (actual, expected) => {
  expect(actual).toBe(expected);
});
