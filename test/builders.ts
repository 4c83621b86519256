import { createDefaultPeriod, type Period } from '@/models/period';
import { createDefaultSchedule, type Schedule } from '@/models/schedule';
import type { Sound } from '@/models/sound';
import type { NotificationLabels, StatusNotification } from '@/services/device';

import { createSequentialId } from './fakes/fakeDevice';

export const EVERY_WEEKDAY = [0, 1, 2, 3, 4, 5, 6];

export const NOTIFICATION_LABELS: NotificationLabels = {
  statusChannelName: 'Running schedules',
  alarmChannelName: 'Alarms',
  reminderChannelName: 'Reminders',
  imminentStartTitle: 'Starting soon',
};

/** Parses a winter time in Berlin, the fake device's default zone. The default date is a Monday. */
export function parseBerlinTime(time: string, date = '2027-01-11'): number {
  return Date.parse(`${date}T${time}+01:00`);
}

export function buildPeriod(overrides: Partial<Period> = {}): Period {
  return { ...createDefaultPeriod(createSequentialId()), ...overrides };
}

export function buildManualSchedule(
  name: string,
  periods: Partial<Period>[],
  overrides: Partial<Schedule> = {},
): Schedule {
  return {
    ...createDefaultSchedule(createSequentialId(), 'manual', periods.map(buildPeriod)),
    name,
    ...overrides,
  };
}

export function buildManualSchedules(scheduleCount: number): Schedule[] {
  return Array.from({ length: scheduleCount }, (_, index) => buildManualSchedule(`Schedule ${index}`, [{}]));
}

/** Returns an active schedule that starts on Monday to Friday. */
export function buildPlannedSchedule(
  name: string,
  startTime: string,
  periods: Partial<Period>[],
  overrides: Partial<Schedule> = {},
): Schedule {
  return {
    ...createDefaultSchedule(createSequentialId(), 'planned', periods.map(buildPeriod)),
    name,
    startTime,
    ...overrides,
  };
}

/** Monday to Friday at 15:00: 120 minutes in remaining mode, every 10 minutes. */
export function buildEveningSchedule(overrides: Partial<Schedule> = {}): Schedule {
  return buildPlannedSchedule('Evening', '15:00', [{ durationSec: 7200, frequencySec: 600 }], overrides);
}

/** Returns a sound whose ID and file name derive from `name`. */
export function buildSound(name: string, overrides: Partial<Sound> = {}): Sound {
  const id = name.toLowerCase().replace(/\W/g, '-');
  return {
    id,
    kind: 'imported',
    name,
    filePath: `sounds/${id}.mp3`,
    durationMs: 2000,
    sizeBytes: 64,
    createdAt: 0,
    ...overrides,
  };
}

export function buildSounds(soundCount: number, overrides: Partial<Sound> = {}): Sound[] {
  return Array.from({ length: soundCount }, (_, index) => buildSound(`Sound ${index}`, overrides));
}

export function buildStatusNotification(overrides: Partial<StatusNotification> = {}): StatusNotification {
  return {
    title: '1 schedule running',
    body: 'Lunch until 12:07',
    scheduleId: 'lunch',
    actions: [{ id: 'stop', label: 'Stop' }],
    isAlarmRinging: false,
    hasPendingEvents: true,
    ...overrides,
  };
}
