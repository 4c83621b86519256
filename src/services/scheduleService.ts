import {
  MAX_DURATION_SEC,
  MAX_QUICK_TIMER_COUNT,
  MAX_SCHEDULE_COUNT,
  MIN_DURATION_SEC,
} from '@/models/limits';
import { clearUnusedSoundIds, createDefaultPeriod } from '@/models/period';
import {
  createDefaultSchedule,
  excludeQuickTimers,
  hasTimetableChanged,
  isQuickTimer,
  type Schedule,
  scheduleSchema,
} from '@/models/schedule';
import { getPhraseBook } from '@/phrases';
import { listActiveRuns } from '@/scheduling/activeRuns';
import { SECOND_MS, toLocalTime } from '@/scheduling/localTime';
import { planQuickTimer, type QuickTimerRequest } from '@/scheduling/quickTimers';
import { hasExpired } from '@/scheduling/recurrence';

import type { DeviceServices } from './device';
import { LocalizedError } from './localizedError';
import type { Scheduler } from './scheduler/scheduler';
import type { Stores } from './storage/stores';

/** Changes to schedules. A refusal or a failed write is a `LocalizedError`, and changes nothing. */
export class ScheduleService {
  constructor(
    private readonly device: DeviceServices,
    private readonly stores: Stores,
    private readonly scheduler: Scheduler,
  ) {}

  /** Throws if no further schedule can be saved. */
  assertBelowLimit(): void {
    const savedCount = excludeQuickTimers(this.stores.schedules.getValue()).length;
    if (savedCount >= MAX_SCHEDULE_COUNT) {
      throw new LocalizedError('errors.scheduleLimit', { limit: MAX_SCHEDULE_COUNT });
    }
  }

  async saveSchedule(draft: Schedule): Promise<void> {
    const edited = scheduleSchema.parse({ ...draft, periods: draft.periods.map(clearUnusedSoundIds) });
    await this.writeSchedule(edited.id, (saved, now) => {
      if (!saved) {
        this.assertBelowLimit();
        return { ...edited, createdAt: now };
      }
      const timetableVersion = saved.timetableVersion + (hasTimetableChanged(saved, edited) ? 1 : 0);
      return { ...edited, createdAt: saved.createdAt, timetableVersion };
    });
  }

  /** Switches a planned schedule on or off. Either also withdraws "Skip next". */
  setActive(scheduleId: string, active: boolean): Promise<void> {
    return this.writeSchedule(scheduleId, (saved) => saved && { ...saved, active, skippedDate: null });
  }

  /** Skips the start at `startAt`. Null withdraws the skip. */
  setSkippedStart(scheduleId: string, startAt: number | null): Promise<void> {
    const skippedDate = startAt === null ? null : toLocalTime(startAt, this.device.clock).date;
    return this.writeSchedule(scheduleId, (saved) => saved && { ...saved, skippedDate });
  }

  async deleteSchedule(scheduleId: string): Promise<void> {
    const schedule = this.stores.schedules.findSchedule(scheduleId);
    if (!schedule) return;
    this.scheduler.reconcileRuns((transaction) => transaction.stopRun(schedule));
    await this.stores.schedules.remove([scheduleId]);
    // Another run can have started during the write.
    this.scheduler.reconcileRuns((transaction) => transaction.stopRun(schedule));
  }

  /** Starts a temporary manual schedule and returns it. It runs even if it cannot be stored. */
  startQuickTimer(request: QuickTimerRequest): Schedule {
    this.assertBelowQuickTimerLimit();
    const now = this.device.clock.getNow();
    const { startedAt, period } = planQuickTimer(request, now, this.device.clock);
    // A day with a daylight saving change has 25 hours.
    const isTooLong =
      period.durationSec > MAX_DURATION_SEC || now - startedAt >= MAX_DURATION_SEC * SECOND_MS;
    if (isTooLong || period.durationSec < MIN_DURATION_SEC) {
      throw new LocalizedError('validation.durationOutOfRange');
    }
    const schedule = scheduleSchema.parse({
      ...createDefaultSchedule(this.device.createId(), 'manual', [
        { ...createDefaultPeriod(this.device.createId()), ...period },
      ]),
      name: this.getUnusedTimerName(),
      quickTimerType: request.type,
      createdAt: now,
      updatedAt: now,
    });
    const startsNow = request.type === 'duration' || request.time === null;
    this.scheduler.reconcileRuns((transaction) => {
      // The write of the run reports a storage failure in its banner.
      this.stores.schedules.publish(schedule).catch(() => undefined);
      transaction.startManualRun(schedule, startsNow ? transaction.now : startedAt);
    });
    return schedule;
  }

  private async writeSchedule(
    scheduleId: string,
    getSchedule: (saved: Schedule | undefined, now: number) => Schedule | undefined,
  ): Promise<void> {
    // Whatever is due belongs to the schedule as it was.
    this.scheduler.reconcileRuns();
    await this.stores.schedules.save(() => {
      const now = this.device.clock.getNow();
      const schedule = getSchedule(this.stores.schedules.findSchedule(scheduleId), now);
      if (!schedule) return [];
      if (schedule.active && hasExpired(schedule, now, this.device.clock)) {
        throw new LocalizedError('validation.onceDatePassed');
      }
      return [{ ...schedule, updatedAt: now }];
    });
    this.scheduler.reconcileRuns();
  }

  private listSchedulesWithRun(): Schedule[] {
    const { runs, schedules } = this.stores;
    return listActiveRuns(runs.getValue().runs, schedules.getValue()).map(({ schedule }) => schedule);
  }

  private assertBelowQuickTimerLimit(): void {
    if (this.listSchedulesWithRun().filter(isQuickTimer).length >= MAX_QUICK_TIMER_COUNT) {
      throw new LocalizedError('errors.quickTimerLimit', { limit: MAX_QUICK_TIMER_COUNT });
    }
  }

  private getUnusedTimerName(): string {
    const { alarms, settings } = this.stores;
    const usedNames = [
      ...this.listSchedulesWithRun().map(({ name }) => name),
      ...alarms.getValue().map(({ scheduleName }) => scheduleName),
    ];
    const phrases = getPhraseBook(settings.getValue().language);
    let timerNumber = 1;
    while (usedNames.includes(phrases.formatTimerName(timerNumber))) timerNumber += 1;
    return phrases.formatTimerName(timerNumber);
  }
}
