import { german } from './german';

it.each([
  [german.formatTime(0, 0, true), 'Es ist null Uhr'],
  [german.formatTime(1, 0, true), 'Es ist ein Uhr'],
  [german.formatTime(1, 1, true), 'Es ist ein Uhr eins'],
  [german.formatTime(13, 5, true), 'Es ist 13 Uhr 5'],
  [german.formatTime(0, 5, false), 'Es ist 12 Uhr 5 nachts'],
  [german.formatTime(7, 0, false), 'Es ist 7 Uhr morgens'],
  [german.formatTime(11, 30, false), 'Es ist 11 Uhr 30 vormittags'],
  [german.formatTime(12, 0, false), 'Es ist 12 Uhr mittags'],
  [german.formatTime(13, 5, false), 'Es ist ein Uhr 5 nachmittags'],
  [german.formatTime(21, 21, false), 'Es ist 9 Uhr 21 abends'],
  [german.formatRemaining(60), 'Noch eine Minute'],
  [german.formatRemaining(21 * 60), 'Noch 21 Minuten'],
  [german.formatRemaining(101 * 60), 'Noch hundertundein Minuten'],
  [german.formatRemaining(3 * 3600 + 1), 'Noch 3 Stunden und eine Sekunde'],
  [german.formatElapsed(60), 'Eine Minute ist vergangen'],
  [german.formatElapsed(60 + 30), 'Eine Minute und 30 Sekunden sind vergangen'],
  [german.formatRound(3, 8), 'Runde 3 von 8'],
  [german.formatStarted('Tea'), 'Tea, gestartet'],
  [german.formatFinished('Tea'), 'Tea, beendet'],
  [german.formatCount(2), '2'],
  [german.formatTimerName(2), 'Timer 2'],
  [german.joinParts(['Pasta', '', 'Work']), 'Pasta, Work'],
  [german.paused, 'pausiert'],
  [german.noRuns, 'Es läuft kein Zeitplan'],
  [german.voiceSample, 'So werden die Ansagen klingen.'],
  [german.timingTest, 'Dies ist die Testansage bei ausgeschaltetem Bildschirm.'],
])('German phrase "%s" equals "%s"', (actual, expected) => {
  expect(actual).toBe(expected);
});
