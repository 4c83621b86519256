import type { Run } from '@/models/run';
import type { Schedule } from '@/models/schedule';
import type { Settings } from '@/models/settings';
import { getPhraseBook } from '@/phrases';
import type { RunEvent } from '@/scheduling/advanceRun';
import { SECOND_MS, type TimeZone, toLocalTime } from '@/scheduling/localTime';
import { getPeriodProgress, getPeriodSpan, type PeriodSpan } from '@/scheduling/timeline';

/** Speech that begins later than this after `dueAt` states the current value instead. */
const MAX_VALUE_AGE_MS = 30_000;
const MAX_SECONDS_VALUE_AGE_MS = 5000;

export interface SpeechContext {
  settings: Settings;
  now: number;
  zone: TimeZone;
  /** Whether the schedule must be named, because another run or alarm is active. */
  isAmbiguous: boolean;
}

export interface FinishSource {
  scheduleName: string;
  label: string;
  finishMessage: string;
}

type Announcement = Pick<RunEvent, 'dueAt' | 'span' | 'isFirstInPeriod'> & {
  schedule: Pick<Schedule, 'name' | 'periods'>;
};

export function getTimeText(epochMs: number, { language, hour24 }: Settings, zone: TimeZone): string {
  const { hour, minute } = toLocalTime(epochMs, zone);
  return getPhraseBook(language).formatTime(hour, minute, hour24);
}

/** Returns the elapsed or remaining seconds that are spoken for `epochMs`. */
function getSpokenSec(span: PeriodSpan, epochMs: number, { speakSeconds }: Settings): number {
  if (span.period.mode === 'elapsed') return Math.floor((epochMs - span.startedAt) / SECOND_MS);
  const remainingSec = Math.floor((span.endAt - epochMs) / SECOND_MS);
  return speakSeconds || remainingSec < 60 ? remainingSec : remainingSec - (remainingSec % 60);
}

/** Returns the text of a periodic announcement, or null if no remaining time is left to state. */
export function getAnnouncementText(
  { dueAt, span, schedule, isFirstInPeriod }: Announcement,
  context: SpeechContext,
): string | null {
  const { settings, now, zone, isAmbiguous } = context;
  const { mode, label, message } = span.period;
  if (mode === 'message') return message;
  // A recording has a text only when it cannot be played.
  if (mode === 'record') return label || schedule.name;

  const phrases = getPhraseBook(settings.language);
  const name = isAmbiguous ? schedule.name : '';
  const prefixes = [name, isFirstInPeriod && schedule.periods.length > 1 ? label : ''];
  const includesSeconds = mode !== 'time' && getSpokenSec(span, dueAt, settings) % 60 !== 0;
  const valueAt = now - dueAt > (includesSeconds ? MAX_SECONDS_VALUE_AGE_MS : MAX_VALUE_AGE_MS) ? now : dueAt;
  if (mode === 'time') return phrases.joinParts([...prefixes, getTimeText(valueAt, settings, zone)]);

  const spokenSec = getSpokenSec(span, valueAt, settings);
  if (mode === 'remaining') {
    return spokenSec > 0 ? phrases.joinParts([...prefixes, phrases.formatRemaining(spokenSec)]) : null;
  }
  if (spokenSec > 0) return phrases.joinParts([...prefixes, phrases.formatElapsed(spokenSec)]);
  return phrases.joinParts([label ? name : '', phrases.formatStarted(label || schedule.name)]);
}

export function getRoundText(
  { schedule, roundIndex }: RunEvent,
  { settings, isAmbiguous }: SpeechContext,
): string {
  const phrases = getPhraseBook(settings.language);
  return phrases.joinParts([
    isAmbiguous ? schedule.name : '',
    phrases.formatRound(roundIndex + 1, schedule.roundCount),
  ]);
}

export function getFinishText(
  { scheduleName, label, finishMessage }: FinishSource,
  settings: Settings,
  isAmbiguous: boolean,
): string {
  if (finishMessage) return finishMessage;
  const phrases = getPhraseBook(settings.language);
  return phrases.joinParts([
    label && isAmbiguous ? scheduleName : '',
    phrases.formatFinished(label || scheduleName),
  ]);
}

/** "Tabata, Round 3 of 8, Work, paused, 12 seconds remaining" */
export function getStatusText(run: Run, schedule: Schedule, settings: Settings, now: number): string {
  const phrases = getPhraseBook(settings.language);
  const { period } = getPeriodSpan(run, schedule);
  const { elapsedSec, remainingSec } = getPeriodProgress(run, schedule, now);
  return phrases.joinParts([
    schedule.name,
    schedule.roundCount > 1 ? phrases.formatRound(run.roundIndex + 1, schedule.roundCount) : '',
    period.label,
    run.state === 'paused' ? phrases.paused : '',
    period.mode === 'elapsed' && elapsedSec > 0 ? phrases.formatElapsed(elapsedSec) : '',
    schedule.quickTimerType !== 'since' && remainingSec > 0 ? phrases.formatRemaining(remainingSec) : '',
  ]);
}
