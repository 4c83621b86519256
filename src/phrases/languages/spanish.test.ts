import { spanish } from './spanish';

it.each([
  [spanish.formatTime(0, 0, true), 'Es medianoche'],
  [spanish.formatTime(0, 5, true), 'Son las 0 horas y 5 minutos'],
  [spanish.formatTime(1, 1, true), 'Es la una y un minuto'],
  [spanish.formatTime(2, 0, true), 'Son las 2 en punto'],
  [spanish.formatTime(21, 21, true), 'Son las veintiuna horas y veintiún minutos'],
  [spanish.formatTime(0, 5, false), 'Son las 12 y 5 de la noche'],
  [spanish.formatTime(2, 0, false), 'Son las 2 de la madrugada'],
  [spanish.formatTime(7, 1, false), 'Son las 7 y un minuto de la mañana'],
  [spanish.formatTime(12, 0, false), 'Es mediodía'],
  [spanish.formatTime(13, 5, false), 'Es la una y 5 de la tarde'],
  [spanish.formatRemaining(60), 'Queda un minuto'],
  [spanish.formatRemaining(21 * 60), 'Quedan veintiún minutos'],
  [spanish.formatRemaining(101 * 60), 'Quedan ciento un minutos'],
  [spanish.formatRemaining(21 * 3600 + 31 * 60), 'Quedan veintiuna horas y treinta y un minutos'],
  [spanish.formatElapsed(1), 'Ha pasado un segundo'],
  [spanish.formatElapsed(2 * 60), 'Han pasado 2 minutos'],
  [spanish.formatRound(3, 8), 'Ronda 3 de 8'],
  [spanish.formatStarted('Tea'), 'Tea, en marcha'],
  [spanish.formatFinished('Tea'), 'Tea, se acabó el tiempo'],
  [spanish.formatCount(2), '2'],
  [spanish.formatTimerName(2), 'Temporizador 2'],
  [spanish.joinParts(['Pasta', '', 'Work']), 'Pasta, Work'],
  [spanish.paused, 'en pausa'],
  [spanish.noRuns, 'No hay ningún programa en marcha'],
  [spanish.voiceSample, 'Así sonarán los avisos.'],
  [spanish.timingTest, 'Este es el aviso de prueba con la pantalla apagada.'],
])('Spanish phrase "%s" equals "%s"', (actual, expected) => {
  expect(actual).toBe(expected);
});
