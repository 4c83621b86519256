import type { Day, Locale as DateLocale } from 'date-fns';
import { format } from 'date-fns/format';
import type { TFunction } from 'i18next';

import type { Locale } from '@/models/locale';
import type { Period } from '@/models/period';
import { countDaysBetween, getWeekday, type TimeZone, toLocalTime } from '@/scheduling/localTime';

import { LOCALE_DATA } from './localeData';

/** "short" is for the screen ("5 min", "Mon–Fri"); "words" is for the screen reader. */
export type TextStyle = 'short' | 'words';

export interface TimeParts {
  digits: string;
  /** Empty in the 24-hour format. */
  dayPeriod: string;
}

export function splitDuration(durationSec: number): { hours: number; minutes: number; seconds: number } {
  return {
    hours: Math.floor(durationSec / 3600),
    minutes: Math.floor(durationSec / 60) % 60,
    seconds: durationSec % 60,
  };
}

export function padTwoDigits(value: number): string {
  return String(value).padStart(2, '0');
}

/** "6:12" or "1:06:12" */
export function formatStopwatch(durationSec: number): string {
  const { hours, minutes, seconds } = splitDuration(durationSec);
  return `${hours > 0 ? `${hours}:${padTwoDigits(minutes)}` : minutes}:${padTwoDigits(seconds)}`;
}

/** Joins the non-empty parts with a middle dot, or with a comma, which a screen reader does not pronounce. */
export function joinDetails(
  parts: readonly (string | false | null | undefined)[],
  style: TextStyle = 'short',
): string {
  return parts.filter(Boolean).join(style === 'short' ? ' · ' : ', ');
}

/** Formats times, dates and durations for display. Times are "HH:mm" and dates "YYYY-MM-DD". */
export class Formatter {
  /** Weekday numbers, from the locale's first day of the week. */
  readonly weekdays: Day[];
  private readonly dateLocale: DateLocale;

  constructor(
    private readonly t: TFunction,
    private readonly locale: Locale,
    private readonly hour24: boolean,
    private readonly zone: TimeZone,
  ) {
    this.dateLocale = LOCALE_DATA[locale].loadDateLocale();
    const firstWeekday = this.dateLocale.options?.weekStartsOn ?? 0;
    this.weekdays = Array.from({ length: 7 }, (_, index) => ((firstWeekday + index) % 7) as Day);
  }

  getTimeParts(time: string): TimeParts {
    if (this.hour24) return { digits: time, dayPeriod: '' };
    const hour = Number(time.slice(0, 2));
    // Japanese counts the hours of each half day from 0 to 11.
    const displayHour = hour % 12 || (this.locale === 'ja-JP' ? 0 : 12);
    return {
      digits: `${displayHour}${time.slice(2)}`,
      dayPeriod: this.t(hour < 12 ? 'formats.am' : 'formats.pm'),
    };
  }

  formatTime(time: string): string {
    const { digits, dayPeriod } = this.getTimeParts(time);
    return dayPeriod ? this.t('formats.timeWithDayPeriod', { time: digits, dayPeriod }) : digits;
  }

  formatInstant(epochMs: number): string {
    return this.formatTime(toLocalTime(epochMs, this.zone).time);
  }

  formatRange(start: string, end: string, style: TextStyle = 'short'): string {
    return this.t(style === 'short' ? 'formats.range' : 'formats.rangeInWords', { start, end });
  }

  formatDate(date: string, pattern: 'longDate' | 'fullDate' | 'shortDate'): string {
    // Parsing and formatting both use Date's own zone, so the fields are right even if that zone is stale.
    return format(new Date(`${date}T12:00:00`), this.t(`formats.${pattern}`), { locale: this.dateLocale });
  }

  /** "Today", "Tomorrow", a weekday within a week, or else the date. */
  formatUpcomingDay(date: string, today: string, style: TextStyle = 'short'): string {
    const dayCount = countDaysBetween(today, date);
    if (dayCount === 0) return this.t('days.today');
    if (dayCount === 1) return this.t('days.tomorrow');
    if (style === 'words') return this.formatDate(date, 'longDate');
    return dayCount > 0 && dayCount < 7
      ? this.formatWeekday(getWeekday(date), 'abbreviated')
      : this.formatDate(date, 'shortDate');
  }

  formatPastDay(date: string, today: string): string {
    const dayCount = countDaysBetween(date, today);
    if (dayCount === 0) return this.t('days.today');
    return dayCount === 1 ? this.t('days.yesterday') : this.formatDate(date, 'longDate');
  }

  formatWeekday(weekday: number, width: 'short' | 'abbreviated' | 'wide'): string {
    const abbreviation = LOCALE_DATA[this.locale].weekdayAbbreviations?.[weekday];
    if (abbreviation && width !== 'wide') return abbreviation;
    return this.dateLocale.localize.day(weekday as Day, { width });
  }

  formatWeekdays(weekdays: readonly number[], style: TextStyle = 'short'): string {
    const selected = this.weekdays.filter((weekday) => weekdays.includes(weekday));
    if (selected.length === 7) return this.t('days.everyDay');
    const names = selected.map((weekday) =>
      this.formatWeekday(weekday, style === 'short' ? 'abbreviated' : 'wide'),
    );
    if (style === 'words' && LOCALE_DATA[this.locale].inflectsWeekdayRange) return this.formatList(names);
    const isRange = selected.length > 2 && this.weekdays.join('').includes(selected.join(''));
    return isRange ? this.formatRange(names[0] ?? '', names.at(-1) ?? '', style) : this.formatList(names);
  }

  formatList(items: readonly string[]): string {
    return items.join(this.t('formats.listSeparator'));
  }

  /** Lists the first three items, and an ellipsis for any others. */
  formatShortList(items: readonly string[]): string {
    return this.formatList(items.length > 3 ? [...items.slice(0, 3), '…'] : items);
  }

  /** Formats `value` with one fraction digit. */
  formatDecimal(value: number): string {
    return value.toLocaleString(this.locale, { minimumFractionDigits: 1, maximumFractionDigits: 1 });
  }

  formatQuantity(value: number | string, unit: 'hour' | 'minute' | 'second'): string {
    return this.t('units.valueWithSymbol', { value, symbol: this.t(`units.${unit}Symbol`) });
  }

  /** "1 h 30 min" or "1 hour 30 minutes" */
  formatDuration(durationSec: number, style: TextStyle = 'short'): string {
    const parts = splitDuration(durationSec);
    return (['hour', 'minute', 'second'] as const)
      .map((unit) => ({ unit, count: parts[`${unit}s`] }))
      .filter(({ unit, count }) => count > 0 || (unit === 'second' && durationSec === 0))
      .map(({ unit, count }) =>
        style === 'short' ? this.formatQuantity(count, unit) : this.t(`units.${unit}s`, { count }),
      )
      .join(LOCALE_DATA[this.locale].unitSeparator ?? ' ');
  }

  formatFrequency(frequencySec: number): string {
    if (frequencySec === 3600) return this.t('units.everyHour');
    if (frequencySec === 60) return this.t('units.everyMinute');
    if (frequencySec % 60 === 0) return this.t('units.everyMinutes', { count: frequencySec / 60 });
    return this.t('units.everySeconds', { count: frequencySec });
  }

  formatPeriodName(period: Period, periodIndex: number): string {
    return period.label || this.t('run.period', { number: periodIndex + 1 });
  }

  /** "Time left, every minute" */
  formatPeriodSummary({ mode, frequencySec }: Period): string {
    return this.formatList([
      this.t(`periodEditor.modeSummaries.${mode}`),
      this.formatFrequency(frequencySec),
    ]);
  }
}
