import { turkish } from './turkish';

it.each([
  [turkish.formatTime(1, 0, false), 'Saat gece 1'],
  [turkish.formatTime(7, 30, false), 'Sabah saat 7 30'],
  [turkish.formatTime(12, 0, false), 'Saat öğlen 12'],
  [turkish.formatTime(13, 5, false), 'Öğleden sonra saat 1 sıfır 5'],
  [turkish.formatTime(21, 0, false), 'Saat akşam 9'],
  [turkish.formatTime(0, 0, true), 'Saat gece yarısı'],
  [turkish.formatTime(13, 5, true), 'Saat 13 sıfır 5'],
  [turkish.formatTime(20, 0, true), 'Saat 20'],
  [turkish.formatRemaining(2 * 60), '2 dakika kaldı'],
  [turkish.formatRemaining(3 * 3600 + 60), '3 saat 1 dakika kaldı'],
  [turkish.formatElapsed(22), '22 saniye geçti'],
  [turkish.formatRound(3, 8), 'Tur 3, toplam 8 tur'],
  [turkish.formatStarted('Tea'), 'Tea, başladı'],
  [turkish.formatFinished('Tea'), 'Tea, süre doldu'],
  [turkish.formatCount(2), '2'],
  [turkish.formatTimerName(2), 'Zamanlayıcı 2'],
  [turkish.joinParts(['Pasta', '', 'Work']), 'Pasta, Work'],
  [turkish.paused, 'duraklatıldı'],
  [turkish.noRuns, 'Çalışan program yok'],
  [turkish.voiceSample, 'Duyurularınız bu sesle okunacak.'],
  [turkish.timingTest, 'Bu, ekran kapalıyken yapılan test duyurusudur.'],
])('Turkish phrase "%s" equals "%s"', (actual, expected) => {
  expect(actual).toBe(expected);
});
