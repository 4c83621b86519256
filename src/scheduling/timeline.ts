import { MIN_FREQUENCY_SEC } from '@/models/limits';
import type { Period } from '@/models/period';
import type { Run } from '@/models/run';
import { getPeriod, type Schedule, sumDurationSec } from '@/models/schedule';

import { MINUTE_MS, SECOND_MS } from './localTime';

/** The remaining minutes at which a quick countdown speaks. */
const COUNTDOWN_MINUTES = [
  ...Array.from({ length: 24 }, (_, index) => (24 - index) * 60),
  45,
  30,
  20,
  10,
  5,
  4,
  3,
  2,
  1,
];

const FINAL_COUNT_SECONDS = [3, 2, 1];

/** One period of one run, as the half-open interval [`startedAt`, `endAt`). */
export interface PeriodSpan {
  period: Period;
  startedAt: number;
  endAt: number;
  /** Whether announcements follow `COUNTDOWN_MINUTES` instead of the period's frequency. */
  isCountdown: boolean;
}

export interface RunPosition {
  roundIndex: number;
  periodIndex: number;
}

export function getPeriodSpan(run: Run, schedule: Schedule): PeriodSpan {
  const period = getPeriod(schedule, run.periodIndex);
  return {
    period,
    startedAt: run.periodStartedAt,
    endAt: run.periodStartedAt + (period.durationSec + run.extensionSec) * SECOND_MS,
    isCountdown: schedule.quickTimerType === 'duration' || schedule.quickTimerType === 'until',
  };
}

/** Returns null after the last period of the last round. */
export function getNextPosition(
  { roundIndex, periodIndex }: RunPosition,
  schedule: Schedule,
): RunPosition | null {
  if (periodIndex + 1 < schedule.periods.length) return { roundIndex, periodIndex: periodIndex + 1 };
  if (roundIndex + 1 < schedule.roundCount) return { roundIndex: roundIndex + 1, periodIndex: 0 };
  return null;
}

/** Returns the end of the last period, if the run is not paused or changed before then. */
export function getRunEndAt(run: Run, schedule: Schedule): number {
  const laterPeriodsSec = sumDurationSec(schedule.periods.slice(run.periodIndex + 1));
  const laterRoundsSec = sumDurationSec(schedule.periods) * (schedule.roundCount - run.roundIndex - 1);
  return getPeriodSpan(run, schedule).endAt + (laterPeriodsSec + laterRoundsSec) * SECOND_MS;
}

export interface PeriodProgress {
  elapsedSec: number;
  /** Rounded up, so that the display shows a value during the second in which it is spoken. */
  remainingSec: number;
  /** 0 to 1. */
  fraction: number;
}

export function getPeriodProgress(run: Run, schedule: Schedule, now: number): PeriodProgress {
  const { startedAt, endAt } = getPeriodSpan(run, schedule);
  const durationMs = endAt - startedAt;
  const elapsedMs = Math.min(Math.max((run.pausedAt ?? now) - startedAt, 0), durationMs);
  return {
    elapsedSec: Math.floor(elapsedMs / SECOND_MS),
    remainingSec: Math.ceil((durationMs - elapsedMs) / SECOND_MS),
    fraction: elapsedMs / durationMs,
  };
}

function listCountdownInstants({ startedAt, endAt }: PeriodSpan): number[] {
  const roundValueInstants = COUNTDOWN_MINUTES.map((minutes) => endAt - minutes * MINUTE_MS);
  return [
    startedAt,
    ...roundValueInstants.filter((dueAt) => dueAt >= startedAt + MIN_FREQUENCY_SEC * SECOND_MS),
  ];
}

/** Returns how many of the span's announcements are due at or before `epochMs`. */
export function countAnnouncements(span: PeriodSpan, epochMs: number): number {
  if (epochMs < span.startedAt) return 0;
  if (span.isCountdown) return listCountdownInstants(span).filter((dueAt) => dueAt <= epochMs).length;
  const elapsedMs = Math.min(epochMs, span.endAt - 1) - span.startedAt;
  return Math.floor(elapsedMs / (span.period.frequencySec * SECOND_MS)) + 1;
}

/** Returns the `dueAt` of the announcement with that index, or `span.endAt` if the period ends first. */
export function getAnnouncementAt(span: PeriodSpan, announcementIndex: number): number {
  if (span.isCountdown) return listCountdownInstants(span)[announcementIndex] ?? span.endAt;
  return Math.min(span.startedAt + announcementIndex * span.period.frequencySec * SECOND_MS, span.endAt);
}

export function listFinalCountInstants({ period, endAt }: PeriodSpan): number[] {
  return period.hasFinalCount ? FINAL_COUNT_SECONDS.map((seconds) => endAt - seconds * SECOND_MS) : [];
}

/** Returns the first announcement or final count later than `afterEpochMs`, or else the period end. */
export function getNextEventAt(span: PeriodSpan, afterEpochMs: number): number {
  const announcementAt = getAnnouncementAt(span, countAnnouncements(span, afterEpochMs));
  const countAt = listFinalCountInstants(span).find((dueAt) => dueAt > afterEpochMs);
  return Math.min(announcementAt, countAt ?? Infinity);
}
