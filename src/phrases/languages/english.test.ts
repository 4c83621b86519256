import { americanEnglish, britishEnglish } from './english';

it.each([
  [americanEnglish.formatTime(0, 0, false), 'It is midnight'],
  [americanEnglish.formatTime(0, 5, false), 'It is 12 oh 5 AM'],
  [americanEnglish.formatTime(1, 0, false), 'It is 1 AM'],
  [americanEnglish.formatTime(11, 59, false), 'It is 11 59 AM'],
  [americanEnglish.formatTime(12, 0, false), 'It is noon'],
  [americanEnglish.formatTime(12, 30, false), 'It is 12 30 PM'],
  [americanEnglish.formatTime(13, 5, false), 'It is 1 oh 5 PM'],
  [americanEnglish.formatTime(0, 0, true), 'It is midnight'],
  [americanEnglish.formatTime(0, 5, true), 'It is 0 oh 5'],
  [americanEnglish.formatTime(9, 0, true), 'It is oh 9 hundred'],
  [americanEnglish.formatTime(13, 0, true), 'It is 13 hundred'],
  [americanEnglish.formatTime(20, 1, true), 'It is 20 oh 1'],
  [americanEnglish.formatTime(21, 21, true), 'It is 21 21'],
  [americanEnglish.formatRemaining(1), '1 second remaining'],
  [americanEnglish.formatRemaining(60), '1 minute remaining'],
  [americanEnglish.formatRemaining(120 * 60), '120 minutes remaining'],
  [americanEnglish.formatRemaining(2 * 3600 + 60), '2 hours 1 minute remaining'],
  [americanEnglish.formatElapsed(60 + 30), '1 minute 30 seconds elapsed'],
  [americanEnglish.formatElapsed(21 * 60), '21 minutes elapsed'],
  [americanEnglish.formatElapsed(24 * 3600), '24 hours elapsed'],
  [americanEnglish.formatRound(3, 8), 'Round 3 of 8'],
  [americanEnglish.formatStarted('Tea'), 'Tea started'],
  [americanEnglish.formatFinished('Tea'), 'Tea finished'],
  [americanEnglish.formatCount(2), '2'],
  [americanEnglish.formatTimerName(2), 'Timer 2'],
  [americanEnglish.joinParts(['Pasta', '', 'Work']), 'Pasta, Work'],
  [americanEnglish.paused, 'paused'],
  [americanEnglish.noRuns, 'No schedule is running'],
  [americanEnglish.voiceSample, 'This is how your announcements will sound.'],
  [americanEnglish.timingTest, 'This is the test announcement with the screen off.'],
])('American English phrase "%s" equals "%s"', (actual, expected) => {
  expect(actual).toBe(expected);
});

it.each([
  [britishEnglish.formatTime(0, 0, false), 'It is midnight'],
  [britishEnglish.formatTime(1, 0, false), "It is 1 o'clock in the morning"],
  [britishEnglish.formatTime(9, 5, false), 'It is 9 oh 5 am'],
  [britishEnglish.formatTime(12, 0, false), 'It is noon'],
  [britishEnglish.formatTime(17, 0, false), "It is 5 o'clock in the afternoon"],
  [britishEnglish.formatTime(18, 0, false), "It is 6 o'clock in the evening"],
  [britishEnglish.formatTime(21, 21, false), 'It is 9 21 pm'],
  [britishEnglish.formatTime(13, 5, true), 'It is 13 oh 5'],
  [britishEnglish.formatRemaining(2 * 60), '2 minutes remaining'],
  [britishEnglish.formatRemaining(3 * 3600 + 2 * 60 + 1), '3 hours, 2 minutes and 1 second remaining'],
  [britishEnglish.formatElapsed(60), '1 minute elapsed'],
  [britishEnglish.formatElapsed(3 * 3600 + 60), '3 hours and 1 minute elapsed'],
])('British English phrase "%s" equals "%s"', (actual, expected) => {
  expect(actual).toBe(expected);
});
