import type { Alarm } from '@/models/alarm';
import { MAX_RINGING_MS } from '@/models/limits';

import { MAX_FINISH_DELAY_MS, type RunEvent } from './advanceRun';
import { SECOND_MS } from './localTime';

//   waiting ──▶ ringing ── dismiss ──▶ (removed)
//      ▲         │  └───── 60 s ─────▶ (missed)
//      └ snoozed ┘

export function createAlarm(id: string, { schedule, span, dueAt }: RunEvent, speaksPhrase: boolean): Alarm {
  return {
    id,
    scheduleId: schedule.id,
    scheduleName: schedule.name,
    label: span.period.label,
    finishMessage: span.period.finishMessage,
    soundId: span.period.alarmSoundId,
    snoozeSec: span.period.alarmRepeatSec,
    state: 'waiting',
    dueAt,
    timeoutAt: null,
    speaksPhrase,
  };
}

export function findRingingAlarm(alarms: readonly Alarm[]): Alarm | undefined {
  return alarms.find((alarm) => alarm.state === 'ringing');
}

export function snoozeAlarm(alarm: Alarm, now: number): Alarm {
  return { ...alarm, state: 'snoozed', dueAt: now + alarm.snoozeSec * SECOND_MS, timeoutAt: null };
}

export function shiftAlarm(alarm: Alarm, shiftMs: number): Alarm {
  return {
    ...alarm,
    dueAt: alarm.dueAt + shiftMs,
    timeoutAt: alarm.timeoutAt === null ? null : alarm.timeoutAt + shiftMs,
  };
}

/** Returns the instant at which the alarm's state changes by itself. A waiting alarm has none. */
export function getAlarmDeadline(alarm: Alarm): number | null {
  return alarm.state === 'snoozed' ? alarm.dueAt : alarm.timeoutAt;
}

export interface AlarmAdvance {
  alarms: Alarm[];
  missedAlarms: Alarm[];
}

/** Applies timeouts and ended snoozes, then lets the earliest waiting alarm ring if none is ringing. */
export function advanceAlarms(initialAlarms: readonly Alarm[], now: number): AlarmAdvance {
  const ringingUntil = findRingingAlarm(initialAlarms)?.timeoutAt ?? Infinity;
  const isMissed = (alarm: Alarm): boolean => {
    if (alarm.state === 'ringing') return now >= ringingUntil;
    const expectedAt = alarm.state === 'snoozed' ? alarm.dueAt : Math.max(alarm.dueAt, ringingUntil);
    return now - expectedAt > MAX_FINISH_DELAY_MS;
  };
  const missedAlarms = initialAlarms.filter(isMissed);
  const alarms = initialAlarms
    .filter((alarm) => !isMissed(alarm))
    .map((alarm): Alarm =>
      alarm.state === 'snoozed' && alarm.dueAt <= now ? { ...alarm, state: 'waiting' } : alarm,
    )
    .sort((left, right) => left.dueAt - right.dueAt);

  const nextAlarm = findRingingAlarm(alarms) ? undefined : alarms.find((alarm) => alarm.state === 'waiting');
  return {
    alarms: alarms.map((alarm) =>
      alarm === nextAlarm ? { ...alarm, state: 'ringing', timeoutAt: now + MAX_RINGING_MS } : alarm,
    ),
    missedAlarms,
  };
}
