import { brazilianPortuguese, europeanPortuguese } from './portuguese';

it.each([
  [europeanPortuguese.formatTime(0, 0, true), 'É meia-noite'],
  [europeanPortuguese.formatTime(2, 0, true), 'São duas horas'],
  [europeanPortuguese.formatTime(12, 5, true), 'É meio-dia e 5 minutos'],
  [europeanPortuguese.formatTime(21, 21, true), 'São vinte e uma horas e 21 minutos'],
  [europeanPortuguese.formatTime(7, 0, false), 'São 7 horas da manhã'],
  [europeanPortuguese.formatTime(12, 0, false), 'É meio-dia'],
  [europeanPortuguese.formatTime(13, 5, false), 'É uma e 5 da tarde'],
  [europeanPortuguese.formatTime(21, 21, false), 'São 9 e 21 da noite'],
  [europeanPortuguese.formatRemaining(60), 'Falta 1 minuto'],
  [europeanPortuguese.formatRemaining(2 * 3600 + 2 * 60), 'Faltam duas horas e 2 minutos'],
  [europeanPortuguese.formatElapsed(1), 'Passou 1 segundo'],
  [europeanPortuguese.formatElapsed(5 * 60), 'Passaram 5 minutos'],
  [europeanPortuguese.formatRound(3, 8), 'Ronda 3 de 8'],
  [europeanPortuguese.formatStarted('Tea'), 'Tea, início'],
  [europeanPortuguese.formatFinished('Tea'), 'Tea, o tempo acabou'],
  [europeanPortuguese.formatCount(2), '2'],
  [europeanPortuguese.formatTimerName(2), 'Temporizador 2'],
  [europeanPortuguese.joinParts(['Pasta', '', 'Work']), 'Pasta, Work'],
  [europeanPortuguese.paused, 'em pausa'],
  [europeanPortuguese.noRuns, 'Nenhum programa está em curso'],
  [europeanPortuguese.voiceSample, 'É assim que os avisos vão soar.'],
  [europeanPortuguese.timingTest, 'Este é o aviso de teste com o ecrã desligado.'],
])('European Portuguese phrase "%s" equals "%s"', (actual, expected) => {
  expect(actual).toBe(expected);
});

it.each([
  [brazilianPortuguese.formatTime(0, 5, false), 'É meia-noite e 5'],
  [brazilianPortuguese.formatTime(2, 0, false), 'São duas horas da madrugada'],
  [brazilianPortuguese.formatTime(13, 5, false), 'É uma hora e 5 minutos da tarde'],
  [brazilianPortuguese.formatTime(22, 1, false), 'São 10 horas e 1 minuto da noite'],
  [brazilianPortuguese.formatTime(1, 1, true), 'É uma hora e 1 minuto'],
  [brazilianPortuguese.formatTime(20, 1, true), 'São 20 horas e 1 minuto'],
  [brazilianPortuguese.formatRemaining(2 * 60), 'Faltam 2 minutos'],
  [brazilianPortuguese.formatRemaining(22 * 3600), 'Faltam vinte e duas horas'],
  [brazilianPortuguese.formatElapsed(60), 'Passou 1 minuto'],
  [brazilianPortuguese.formatRound(3, 8), 'Rodada 3 de 8'],
  [brazilianPortuguese.noRuns, 'Nenhuma rotina está em andamento'],
  [brazilianPortuguese.timingTest, 'Este é o aviso de teste com a tela desligada.'],
])('Brazilian Portuguese phrase "%s" equals "%s"', (actual, expected) => {
  expect(actual).toBe(expected);
});
