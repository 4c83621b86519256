import type { Run } from '@/models/run';
import type { Schedule } from '@/models/schedule';

import { SECOND_MS } from './localTime';
import {
  countAnnouncements,
  getAnnouncementAt,
  getNextEventAt,
  getNextPosition,
  getPeriodSpan,
  listFinalCountInstants,
  type PeriodSpan,
} from './timeline';

/** A finish event that is found later than this is missed. */
export const MAX_FINISH_DELAY_MS = 60_000;
/** A message or recording that is found later than this waits for its next announcement. */
const MAX_MESSAGE_DELAY_MS = 30_000;

export interface RunEvent {
  type: 'announcement' | 'count' | 'finish';
  dueAt: number;
  runId: string;
  schedule: Schedule;
  span: PeriodSpan;
  roundIndex: number;
  isFirstInPeriod: boolean;
  isFirstInRound: boolean;
  /** False if the user joined the run after `dueAt`, so that the delay says nothing about the device. */
  isMeasured: boolean;
}

export interface RunAdvance {
  run: Run;
  events: RunEvent[];
  /** The scheduled end of the last period, once it has passed. */
  finishedAt: number | null;
  /** The latest alarm that was found too late to ring. */
  missedAlarmEvent?: RunEvent;
}

export function isAlarmEvent({ type, span }: RunEvent): boolean {
  return type === 'finish' && span.period.finishEvent === 'alarm';
}

function createEvent(
  type: RunEvent['type'],
  dueAt: number,
  run: Run,
  schedule: Schedule,
  span: PeriodSpan,
): RunEvent {
  const isFirstInPeriod = run.nextAnnounceAt <= span.startedAt;
  return {
    type,
    dueAt,
    runId: run.id,
    schedule,
    span,
    roundIndex: run.roundIndex,
    isFirstInPeriod,
    isFirstInRound: isFirstInPeriod && run.periodIndex === 0,
    isMeasured: true,
  };
}

/** An 08:00–22:00 hourly schedule also speaks at 22:00, because nothing else claims that instant. */
function hasClosingAnnouncement(
  run: Run,
  schedule: Schedule,
  { period, startedAt, endAt }: PeriodSpan,
): boolean {
  return (
    period.mode === 'time' &&
    getNextPosition(run, schedule) === null &&
    (endAt - startedAt) % (period.frequencySec * SECOND_MS) === 0
  );
}

function collectEndedPeriod(advance: RunAdvance, schedule: Schedule, span: PeriodSpan, now: number): void {
  const { run, events } = advance;
  run.missedCount += countAnnouncements(span, span.endAt) - countAnnouncements(span, run.nextAnnounceAt - 1);
  const hasFinishEvent = span.period.finishEvent !== 'none';
  if (!hasFinishEvent && !hasClosingAnnouncement(run, schedule, span)) return;

  const event = createEvent(hasFinishEvent ? 'finish' : 'announcement', span.endAt, run, schedule, span);
  if (now - span.endAt <= MAX_FINISH_DELAY_MS) {
    events.push(event);
  } else {
    run.missedCount += 1;
    if (isAlarmEvent(event)) advance.missedAlarmEvent = event;
  }
}

/** Only the latest due announcement and final count are collected, so a delay never builds a backlog. */
function collectCurrentPeriod(
  { run, events }: RunAdvance,
  schedule: Schedule,
  span: PeriodSpan,
  now: number,
): void {
  const dueCount = countAnnouncements(span, now);
  const unhandledCount = dueCount - countAnnouncements(span, run.nextAnnounceAt - 1);
  const latestDueAt = getAnnouncementAt(span, dueCount - 1);
  const isFixedContent = span.period.mode === 'message' || span.period.mode === 'record';
  const isAnnounced = unhandledCount > 0 && (!isFixedContent || now - latestDueAt <= MAX_MESSAGE_DELAY_MS);
  if (isAnnounced) events.push(createEvent('announcement', latestDueAt, run, schedule, span));
  run.missedCount += isAnnounced ? unhandledCount - 1 : unhandledCount;

  const countAt = listFinalCountInstants(span).findLast((dueAt) => dueAt <= now);
  if (countAt !== undefined && countAt >= run.nextAnnounceAt) {
    events.push(createEvent('count', countAt, run, schedule, span));
  }
}

export function isRunDue(run: Run, now: number): boolean {
  return run.state === 'running' && run.nextAnnounceAt <= now;
}

/** Moves `initialRun` to `now`. Every instant derives from the period start, so delays do not accumulate. */
export function advanceRun(initialRun: Run, schedule: Schedule, now: number): RunAdvance {
  if (!isRunDue(initialRun, now)) return { run: initialRun, events: [], finishedAt: null };

  const run = { ...initialRun };
  const advance: RunAdvance = { run, events: [], finishedAt: null };
  let span = getPeriodSpan(run, schedule);
  while (span.endAt <= now) {
    collectEndedPeriod(advance, schedule, span, now);
    const nextPosition = getNextPosition(run, schedule);
    if (!nextPosition) return { ...advance, finishedAt: span.endAt };
    run.roundIndex = nextPosition.roundIndex;
    run.periodIndex = nextPosition.periodIndex;
    run.periodStartedAt = span.endAt;
    run.extensionSec = 0;
    span = getPeriodSpan(run, schedule);
  }
  collectCurrentPeriod(advance, schedule, span, now);
  run.nextAnnounceAt = getNextEventAt(span, now);
  return advance;
}
