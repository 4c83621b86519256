import { italian } from './italian';

it.each([
  [italian.formatTime(0, 0, true), 'È mezzanotte'],
  [italian.formatTime(1, 1, true), "È l'una e un minuto"],
  [italian.formatTime(21, 21, true), 'Sono le 21 e 21'],
  [italian.formatTime(2, 0, false), 'Sono le 2 di notte'],
  [italian.formatTime(7, 0, false), 'Sono le 7 del mattino'],
  [italian.formatTime(12, 5, false), 'È mezzogiorno e 5'],
  [italian.formatTime(13, 5, false), "È l'una e 5 del pomeriggio"],
  [italian.formatTime(21, 0, false), 'Sono le 9 di sera'],
  [italian.formatRemaining(60), 'Manca un minuto'],
  [italian.formatRemaining(21 * 60), 'Mancano 21 minuti'],
  [italian.formatElapsed(1), 'È passato un secondo'],
  [italian.formatElapsed(2 * 60), 'Sono passati 2 minuti'],
  [italian.formatElapsed(3 * 3600), 'Sono passate 3 ore'],
  [italian.formatElapsed(3 * 3600 + 60), 'Sono passate 3 ore e un minuto'],
  [italian.formatRound(3, 8), 'Round 3 di 8'],
  [italian.formatStarted('Tea'), 'Tea, si comincia'],
  [italian.formatFinished('Tea'), 'Tea, tempo scaduto'],
  [italian.formatCount(2), '2'],
  [italian.formatTimerName(2), 'Timer 2'],
  [italian.joinParts(['Pasta', '', 'Work']), 'Pasta, Work'],
  [italian.paused, 'in pausa'],
  [italian.noRuns, 'Nessun programma è in corso'],
  [italian.voiceSample, 'Questa è la voce degli annunci.'],
  [italian.timingTest, "Questo è l'annuncio di prova a schermo spento."],
])('Italian phrase "%s" equals "%s"', (actual, expected) => {
  expect(actual).toBe(expected);
});
