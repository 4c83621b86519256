import { french } from './french';

it.each([
  [french.formatTime(0, 5, false), 'Il est minuit 5'],
  [french.formatTime(7, 0, false), 'Il est 7 heures du matin'],
  [french.formatTime(12, 0, false), 'Il est midi'],
  [french.formatTime(13, 5, false), "Il est une heure 5 de l'après-midi"],
  [french.formatTime(21, 31, false), 'Il est 9 heures trente et une du soir'],
  [french.formatTime(0, 0, true), 'Il est minuit'],
  [french.formatTime(21, 21, true), 'Il est vingt et une heures vingt et une'],
  [french.formatRemaining(60), 'Il reste une minute'],
  [french.formatRemaining(21), 'Il reste vingt et une secondes'],
  [french.formatRemaining(71 * 60), 'Il reste 71 minutes'],
  [french.formatRemaining(81 * 60), 'Il reste quatre-vingt-une minutes'],
  [french.formatRemaining(101 * 60), 'Il reste cent une minutes'],
  [french.formatElapsed(60), 'Une minute écoulée'],
  [french.formatElapsed(2 * 60), '2 minutes écoulées'],
  [french.formatElapsed(3 * 3600 + 60), '3 heures et une minute écoulées'],
  [french.formatRound(3, 8), 'Tour 3 sur 8'],
  [french.formatStarted('Tea'), "Tea, c'est parti"],
  [french.formatFinished('Tea'), "Tea, c'est terminé"],
  [french.formatCount(2), '2'],
  [french.formatTimerName(2), 'Minuteur 2'],
  [french.joinParts(['Pasta', '', 'Work']), 'Pasta, Work'],
  [french.paused, 'en pause'],
  [french.noRuns, "Aucun programme n'est en cours"],
  [french.voiceSample, 'Voici la voix de vos annonces.'],
  [french.timingTest, "Ceci est l'annonce de test avec l'écran éteint."],
])('French phrase "%s" equals "%s"', (actual, expected) => {
  expect(actual).toBe(expected);
});
