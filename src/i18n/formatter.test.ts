import { type Locale, LOCALES } from '@/models/locale';
import { createDefaultPeriod } from '@/models/period';
import { EVERY_WEEKDAY } from '@test/builders';

import { formatStopwatch, type Formatter, joinDetails } from './formatter';
import { createLocalizer } from './localizer';

const MONDAY = '2027-01-11';
const MONDAY_TO_FRIDAY = [1, 2, 3, 4, 5];
const UTC_PLUS_ONE = { getUtcOffsetMinutes: () => 60 };

function createFormatter(locale: Locale, { hour24 = true } = {}): Formatter {
  return createLocalizer({ locale, hour24 }, UTC_PLUS_ONE).formatter;
}

describe('dates', () => {
  describe.each<[Locale, string, string, string]>([
    ['en-US', 'Jan 11', 'Monday, January 11', 'Monday, January 11, 2027'],
    ['en-GB', '11 Jan', 'Monday 11 January', 'Monday 11 January 2027'],
    ['de-DE', '11. Jan.', 'Montag, 11. Januar', 'Montag, 11. Januar 2027'],
    ['fr-FR', '11 janv.', 'lundi 11 janvier', 'lundi 11 janvier 2027'],
    ['ja-JP', '1月11日', '1月11日 月曜日', '2027年1月11日 月曜日'],
    ['es-ES', '11 ene', 'lunes, 11 de enero', 'lunes, 11 de enero de 2027'],
    ['it-IT', '11 gen', 'lunedì 11 gennaio', 'lunedì 11 gennaio 2027'],
    ['pt-PT', '11 jan', 'segunda-feira, 11 de janeiro', 'segunda-feira, 11 de janeiro de 2027'],
    ['pt-BR', '11 de jan', 'segunda-feira, 11 de janeiro', 'segunda-feira, 11 de janeiro de 2027'],
    ['sv-SE', '11 jan.', 'måndag 11 januari', 'måndag 11 januari 2027'],
    ['nl-NL', '11 jan.', 'maandag 11 januari', 'maandag 11 januari 2027'],
    ['ru-RU', '11 янв.', 'понедельник, 11 января', 'понедельник, 11 января 2027\u00a0г.'],
    ['pl-PL', '11 sty', 'poniedziałek, 11 stycznia', 'poniedziałek, 11 stycznia 2027'],
    ['zh-CN', '1月11日', '1月11日 星期一', '2027年1月11日 星期一'],
    ['ko-KR', '1월 11일', '1월 11일 월요일', '2027년 1월 11일 월요일'],
    ['tr-TR', '11 Oca', '11 Ocak Pazartesi', '11 Ocak 2027 Pazartesi'],
  ])('a date in %s', (locale, shortDate, longDate, fullDate) => {
    const formatter = createFormatter(locale);

    it('has a short format', () => {
      expect(formatter.formatDate(MONDAY, 'shortDate')).toBe(shortDate);
    });

    it('has a long format', () => {
      expect(formatter.formatDate(MONDAY, 'longDate')).toBe(longDate);
    });

    it('has a full format', () => {
      expect(formatter.formatDate(MONDAY, 'fullDate')).toBe(fullDate);
    });
  });

  it.each([
    ['2027-01-11', 'Today'],
    ['2027-01-12', 'Tomorrow'],
    ['2027-01-17', 'Sun'],
    ['2027-01-18', 'Jan 18'],
  ])('formats the upcoming day %s as "%s"', (date, expected) => {
    expect(createFormatter('en-US').formatUpcomingDay(date, MONDAY)).toBe(expected);
  });

  it('does not abbreviate an upcoming day for the screen reader', () => {
    expect(createFormatter('en-US').formatUpcomingDay('2027-01-17', MONDAY, 'words')).toBe(
      'Sunday, January 17',
    );
  });

  it.each([
    ['2027-01-11', 'Today'],
    ['2027-01-10', 'Yesterday'],
    ['2027-01-09', 'Saturday, January 9'],
  ])('formats the past day %s as "%s"', (date, expected) => {
    expect(createFormatter('en-US').formatPastDay(date, MONDAY)).toBe(expected);
  });
});

describe('times', () => {
  it.each<[Locale, string, string]>([
    ['en-US', '00:05', '12:05\u00a0AM'],
    ['en-US', '12:00', '12:00\u00a0PM'],
    ['en-US', '15:30', '3:30\u00a0PM'],
    ['en-GB', '15:30', '3:30\u00a0pm'],
    ['es-ES', '01:30', '1:30\u00a0a.\u00a0m.'],
    ['sv-SE', '15:30', '3:30\u00a0em'],
    ['ja-JP', '12:05', '午後0:05'],
    ['zh-CN', '15:30', '下午3:30'],
    ['ko-KR', '09:30', '오전\u00a09:30'],
    ['tr-TR', '15:30', 'ÖS\u00a03:30'],
  ])('formats a 12-hour time in %s: %s is "%s"', (locale, time, expected) => {
    expect(createFormatter(locale, { hour24: false }).formatTime(time)).toBe(expected);
  });

  it.each(LOCALES)('formats a 24-hour time without a day period in %s', (locale) => {
    expect(createFormatter(locale).formatTime('15:30')).toBe('15:30');
  });

  it('formats an instant in the given time zone', () => {
    expect(createFormatter('de-DE').formatInstant(Date.parse('2027-01-11T23:30:00Z'))).toBe('00:30');
  });
});

describe('weekdays', () => {
  const SUNDAY_FIRST_LOCALES: Locale[] = ['en-US', 'ja-JP', 'pt-PT', 'pt-BR', 'ko-KR'];
  const MONDAY_FIRST_LOCALES = LOCALES.filter((locale) => !SUNDAY_FIRST_LOCALES.includes(locale));

  it.each(SUNDAY_FIRST_LOCALES)('starts the week on Sunday in %s', (locale) => {
    expect(createFormatter(locale).weekdays).toEqual([0, 1, 2, 3, 4, 5, 6]);
  });

  it.each(MONDAY_FIRST_LOCALES)('starts the week on Monday in %s', (locale) => {
    expect(createFormatter(locale).weekdays).toEqual([1, 2, 3, 4, 5, 6, 0]);
  });

  describe.each(LOCALES)('the short labels in %s', (locale) => {
    const formatter = createFormatter(locale);
    const labels = EVERY_WEEKDAY.map((weekday) => formatter.formatWeekday(weekday, 'short'));

    it('are distinct', () => {
      expect(new Set(labels).size).toBe(7);
    });

    it('have at most 3 characters', () => {
      expect(labels.filter((label) => label.length > 3)).toEqual([]);
    });
  });

  it.each<[Locale, string]>([
    ['en-US', 'Mon–Fri'],
    ['de-DE', 'Mo.–Fr.'],
    ['ja-JP', '月～金'],
    ['pt-BR', 'seg–sex'],
    ['nl-NL', 'ma–vr'],
    ['ru-RU', 'Пн–Пт'],
    ['pl-PL', 'Pn–Pt'],
    ['zh-CN', '周一至周五'],
  ])('abbreviates a range in %s as "%s"', (locale, expected) => {
    expect(createFormatter(locale).formatWeekdays(MONDAY_TO_FRIDAY)).toBe(expected);
  });

  it.each<[Locale, string]>([
    ['en-US', 'Monday to Friday'],
    ['de-DE', 'Montag bis Freitag'],
    ['es-ES', 'de lunes a viernes'],
    ['ko-KR', '월요일부터 금요일까지'],
    ['tr-TR', 'Pazartesi ile Cuma arası'],
  ])('formats a range for the screen reader in %s as "%s"', (locale, expected) => {
    expect(createFormatter(locale).formatWeekdays(MONDAY_TO_FRIDAY, 'words')).toBe(expected);
  });

  it.each<[Locale, string]>([
    ['ru-RU', 'понедельник, вторник, среда'],
    ['pl-PL', 'poniedziałek, wtorek, środa'],
  ])(
    'lists each day for the screen reader in %s, where a range needs inflected names',
    (locale, expected) => {
      expect(createFormatter(locale).formatWeekdays([1, 2, 3], 'words')).toBe(expected);
    },
  );

  it.each<[Locale, string]>([
    ['en-GB', 'Fri–Sun'],
    ['en-US', 'Sun, Fri, Sat'],
  ])('forms a range only within the week of %s', (locale, expected) => {
    expect(createFormatter(locale).formatWeekdays([0, 5, 6])).toBe(expected);
  });

  it('lists two consecutive days', () => {
    expect(createFormatter('en-GB').formatWeekdays([0, 6])).toBe('Sat, Sun');
  });

  it('formats all seven days as "Every day"', () => {
    expect(createFormatter('en-US').formatWeekdays(EVERY_WEEKDAY)).toBe('Every day');
  });
});

describe('durations', () => {
  it.each<[Locale, number, string]>([
    ['en-US', 0, '0\u00a0s'],
    ['en-US', 5400, '1\u00a0h 30\u00a0min'],
    ['de-DE', 3605, '1\u00a0Std. 5\u00a0Sek.'],
    ['ru-RU', 300, '5\u00a0мин'],
    ['ko-KR', 5400, '1시간 30분'],
  ])('abbreviates a duration in %s: %i s is "%s"', (locale, durationSec, expected) => {
    expect(createFormatter(locale).formatDuration(durationSec)).toBe(expected);
  });

  it.each<[Locale, number, string]>([
    ['en-US', 3721, '1 hour 2 minutes 1 second'],
    ['de-DE', 7260, '2 Stunden 1 Minute'],
    ['fr-FR', 0, '0 seconde'],
    ['pt-PT', 0, '0 segundos'],
    ['ru-RU', 660, '11 минут'],
    ['ru-RU', 1260, '21 минута'],
    ['ru-RU', 1320, '22 минуты'],
    ['pl-PL', 60, '1 minuta'],
    ['pl-PL', 1260, '21 minut'],
    ['pl-PL', 1320, '22 minuty'],
    ['ja-JP', 60, '1分'],
    ['tr-TR', 300, '5 dakika'],
  ])('selects the plural form in %s: %i s is "%s"', (locale, durationSec, expected) => {
    expect(createFormatter(locale).formatDuration(durationSec, 'words')).toBe(expected);
  });

  it.each<[Locale, number, string]>([
    ['en-US', 60, 'every minute'],
    ['en-US', 90, 'every 90 seconds'],
    ['en-US', 3600, 'every hour'],
    ['de-DE', 600, 'alle 10 Minuten'],
    ['ru-RU', 1260, 'раз в 21 минуту'],
    ['pl-PL', 120, 'co 2 minuty'],
  ])('formats a frequency in %s: %i s is "%s"', (locale, frequencySec, expected) => {
    expect(createFormatter(locale).formatFrequency(frequencySec)).toBe(expected);
  });

  it.each([
    [0, '0:00'],
    [372, '6:12'],
    [3972, '1:06:12'],
  ])('formats %i s as the stopwatch value "%s"', (durationSec, expected) => {
    expect(formatStopwatch(durationSec)).toBe(expected);
  });
});

describe('numbers and lists', () => {
  it('uses the decimal separator of the locale', () => {
    expect(createFormatter('de-DE').formatDecimal(1)).toBe('1,0');
  });

  it('uses the list separator of the locale', () => {
    expect(createFormatter('ja-JP').formatList(['朝', '夜'])).toBe('朝、夜');
  });

  it('truncates a short list after three items', () => {
    expect(createFormatter('en-US').formatShortList(['A', 'B', 'C', 'D'])).toBe('A, B, C, …');
  });

  it('omits empty details', () => {
    expect(joinDetails(['Tea', false, '', null, 'Alarm'], 'words')).toBe('Tea, Alarm');
  });
});

describe('periods', () => {
  const period = createDefaultPeriod('period-1');

  it('names a period without a label by its number', () => {
    expect(createFormatter('en-US').formatPeriodName(period, 1)).toBe('Period 2');
  });

  it('summarizes the mode and the frequency', () => {
    expect(createFormatter('de-DE').formatPeriodSummary(period)).toBe('Restzeit, jede Minute');
  });
});

it.each<[Locale, string]>([
  ['ja-JP', '9分53秒'],
  ['zh-CN', '9分钟53秒'],
])('joins the units of a duration without a space in %s', (locale, expected) => {
  expect(createFormatter(locale).formatDuration(593)).toBe(expected);
});
