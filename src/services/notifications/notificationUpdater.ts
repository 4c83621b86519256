import { shallow } from 'zustand/vanilla/shallow';

import { joinDetails } from '@/i18n/formatter';
import type { Localizer } from '@/i18n/localizer';
import type { Alarm } from '@/models/alarm';
import { listActiveRuns } from '@/scheduling/activeRuns';

import type { DeviceServices } from '../device';
import type { Localization } from '../localization';
import type { Stores } from '../storage/stores';
import { createEventReminders, createFailureReminders } from './reminders';
import { createStatusNotification, createTestNotification } from './statusNotification';

/** Derives the notifications from the stores, and sends them to the device when their inputs change. */
export class NotificationUpdater {
  private localizer: Localizer | null = null;
  private statusInputs: unknown[] = [];
  private reminderInputs: unknown[] = [];

  constructor(
    private readonly device: DeviceServices,
    private readonly stores: Stores,
    private readonly localization: Localization,
  ) {}

  /** Makes the next update send everything: the time zone or a permission may have changed. */
  invalidateInputs(): void {
    this.statusInputs = [];
    this.reminderInputs = [];
  }

  sendChanges(nextStarts: ReadonlyMap<string, number>): void {
    // An announcement changes none of these fields, so it causes no notification work.
    const runPositions = this.stores.runs
      .getValue()
      .runs.map(
        (run) => `${run.id} ${run.state} ${run.periodIndex} ${run.periodStartedAt} ${run.extensionSec}`,
      )
      .join();
    const localizer = this.prepareLocalizer();
    this.updateStatus(localizer, runPositions);
    this.updateReminders(localizer, nextStarts, runPositions);
  }

  showMissedAlarm(alarm: Alarm): void {
    const { t, formatter } = this.prepareLocalizer();
    this.holdWakeLock(
      this.device.notifier.showMissedAlarm({
        title: t('notification.missedAlarm', { name: alarm.scheduleName }),
        body: joinDetails([formatter.formatInstant(alarm.dueAt), alarm.label]),
        scheduleId: null,
      }),
    );
  }

  /** Returns the localizer of the interface language, once the device has the labels in that language. */
  private prepareLocalizer(): Localizer {
    const localizer = this.localization.getLocalizer();
    if (this.localizer !== localizer) {
      this.localizer = localizer;
      this.sendLabels(localizer);
    }
    return localizer;
  }

  private sendLabels({ t }: Localizer): void {
    this.holdWakeLock(
      this.device.notifier.setLabels({
        statusChannelName: t('notification.statusChannel'),
        alarmChannelName: t('notification.alarmChannel'),
        reminderChannelName: t('notification.reminderChannel'),
        imminentStartTitle: t('notification.imminentStart'),
      }),
    );
  }

  private updateStatus(localizer: Localizer, runPositions: string): void {
    const schedules = this.stores.schedules.getValue();
    const alarms = this.stores.alarms.getValue();
    const { runs, timingTest } = this.stores.runs.getValue();
    const isTestArmed = timingTest?.status === 'armed';
    const inputs = [localizer, schedules, alarms, runPositions, isTestArmed];
    if (shallow(inputs, this.statusInputs)) return;
    this.statusInputs = inputs;

    const status = createStatusNotification(listActiveRuns(runs, schedules), alarms, localizer);
    // Without a service only a pending status keeps the process running, as it does for a run.
    const needsTestStatus = isTestArmed && this.device.capabilities.backgroundMode !== 'service';
    this.holdWakeLock(
      this.device.notifier.showStatus(
        needsTestStatus
          ? { ...(status ?? createTestNotification(localizer)), hasPendingEvents: true }
          : status,
      ),
    );
  }

  private updateReminders(
    localizer: Localizer,
    nextStarts: ReadonlyMap<string, number>,
    runPositions: string,
  ): void {
    const { capabilities, clock, notifier } = this.device;
    const schedules = this.stores.schedules.getValue();
    const hasService = capabilities.backgroundMode === 'service';
    const inputs = [localizer, schedules, nextStarts, hasService ? '' : runPositions];
    if (shallow(inputs, this.reminderInputs)) return;
    this.reminderInputs = inputs;

    const starts = schedules.flatMap((schedule) => {
      const dueAt = nextStarts.get(schedule.id);
      return dueAt === undefined ? [] : [{ schedule, dueAt }];
    });
    const reminders = hasService
      ? createFailureReminders(starts, localizer)
      : createEventReminders(
          starts,
          listActiveRuns(this.stores.runs.getValue().runs, schedules),
          clock,
          localizer,
        );
    this.holdWakeLock(notifier.setReminders(reminders));
  }

  private holdWakeLock(operation: Promise<void>): void {
    void operation.finally(this.device.wakeLock.acquire());
  }
}
