import { formatStopwatch, joinDetails, type TextStyle } from '@/i18n/formatter';
import type { Localizer } from '@/i18n/localizer';
import { getPeriod } from '@/models/schedule';
import type { ActiveRun } from '@/scheduling/activeRuns';
import { getPeriodProgress, getRunEndAt } from '@/scheduling/timeline';

/** "Round 2 of 8 · Period 1 of 2", without the parts that a schedule does not have. */
export function describePosition({ run, schedule }: ActiveRun, { t }: Localizer, style?: TextStyle): string {
  const { roundCount, periods } = schedule;
  const parts = [
    roundCount > 1 ? t('run.roundOf', { number: run.roundIndex + 1, total: roundCount }) : '',
    periods.length > 1 ? t('run.periodOf', { number: run.periodIndex + 1, total: periods.length }) : '',
  ];
  // No-break spaces keep each part on one line.
  return joinDetails(
    parts.map((part) => part.replaceAll(' ', '\u00A0')),
    style,
  );
}

/** "Ends at 18:42", "Since 9:00" or "Paused" */
export function describeEnd({ run, schedule }: ActiveRun, { t, formatter }: Localizer): string {
  if (run.state === 'paused') return t('card.paused');
  if (schedule.quickTimerType === 'since') {
    return t('run.since', { time: formatter.formatInstant(run.startedAt) });
  }
  return t('run.endsAt', { time: formatter.formatInstant(getRunEndAt(run, schedule)) });
}

/** The line below the name of a running card. */
export function describeRun(activeRun: ActiveRun, localizer: Localizer, style?: TextStyle): string {
  const { run, schedule } = activeRun;
  const details = joinDetails(
    [getPeriod(schedule, run.periodIndex).label, describePosition(activeRun, localizer, style)],
    style,
  );
  return run.state === 'paused' || !details
    ? joinDetails([describeEnd(activeRun, localizer), details], style)
    : details;
}

interface ProgressText {
  /** The dominant value: the time left, or the elapsed time of a timer that counts up. */
  digits: string;
  digitsCaption: string;
  /** The other value; empty for a timer that counts up. */
  detail: string;
  /** Both values in words. */
  label: string;
}

export function describeProgress(
  { run, schedule }: ActiveRun,
  now: number,
  { t, formatter }: Localizer,
): ProgressText {
  const { elapsedSec, remainingSec } = getPeriodProgress(run, schedule, now);
  const elapsedLabel = t('run.elapsed', { duration: formatter.formatDuration(elapsedSec, 'words') });
  if (schedule.quickTimerType === 'since') {
    return {
      digits: formatStopwatch(elapsedSec),
      digitsCaption: t('run.elapsedCaption'),
      detail: '',
      label: elapsedLabel,
    };
  }
  return {
    digits: formatStopwatch(remainingSec),
    digitsCaption: t('run.leftCaption'),
    detail: t('run.elapsed', { duration: formatStopwatch(elapsedSec) }),
    label: joinDetails(
      [t('run.left', { duration: formatter.formatDuration(remainingSec, 'words') }), elapsedLabel],
      'words',
    ),
  };
}
