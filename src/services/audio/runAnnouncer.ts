import { getPreSoundLimitMs } from '@/models/period';
import { getPhraseBook } from '@/phrases';
import type { RunEvent } from '@/scheduling/advanceRun';
import { findRingingAlarm } from '@/scheduling/alarms';
import { SECOND_MS } from '@/scheduling/localTime';

import { recordDelivery } from '../scheduler/deliveryStatistics';
import type { AudioDependencies } from './audioDependencies';
import type { Playback } from './playback';
import { type QueueItem, type QueueOutcome, yieldsToDueEvents } from './queueItem';
import { getAnnouncementText, getFinishText, getRoundText, type SpeechContext } from './spokenText';

/** A final count that cannot begin this soon after `dueAt` is omitted. */
const MAX_COUNT_DELAY_MS = 500;

/** Turns the events of runs into queue items. */
export class RunAnnouncer {
  /** By run ID: the announcement that has not begun yet. Its replacement inherits its label and round. */
  private readonly waitingAnnouncements = new Map<string, RunEvent>();

  constructor(private readonly dependencies: AudioDependencies) {}

  /** `runningCount` includes the runs that these events have just ended. */
  announceEvents(events: readonly RunEvent[], runningCount: number): void {
    const { queue, stores, device } = this.dependencies;
    if (events.length === 0) return;
    if (device.clock.getNow() < (stores.runs.getValue().mutedUntil ?? 0)) {
      if (events.some((event) => event.type !== 'count')) this.vibrateIfEnabled('announcement');
      return;
    }
    queue.removeItems(yieldsToDueEvents);
    for (const event of events) {
      if (event.type === 'announcement') queue.enqueueItem(this.createAnnouncementItem(event));
      else if (event.type === 'count') queue.enqueueItem(this.createCountItem(event));
      else queue.enqueueItem(this.createFinishItem(event, runningCount > 1));
    }
  }

  private createAnnouncementItem(dueEvent: RunEvent): QueueItem {
    const replaced = this.waitingAnnouncements.get(dueEvent.runId);
    const event = { ...dueEvent };
    if (replaced?.span.startedAt === event.span.startedAt) event.isFirstInPeriod ||= replaced.isFirstInPeriod;
    if (replaced?.roundIndex === event.roundIndex) event.isFirstInRound ||= replaced.isFirstInRound;
    this.waitingAnnouncements.set(event.runId, event);
    const clearWaiting = (): void => {
      if (this.waitingAnnouncements.get(event.runId) === event) this.waitingAnnouncements.delete(event.runId);
    };

    const { mode } = event.span.period;
    return {
      kind: mode === 'message' || mode === 'record' ? 'message' : 'value',
      dueAt: event.dueAt,
      runId: event.runId,
      expiresAt: mode === 'elapsed' || mode === 'remaining' ? event.span.endAt : undefined,
      play: (playback) => {
        clearWaiting();
        return this.playAnnouncement(event, playback);
      },
      onSettled: (outcome) => {
        clearWaiting();
        this.recordOutcome(event, outcome);
      },
    };
  }

  private async playAnnouncement(event: RunEvent, playback: Playback): Promise<void> {
    const { period } = event.span;
    this.vibrateIfEnabled('announcement');
    await playback.playSound(period.preSoundId, getPreSoundLimitMs(period.frequencySec));
    if (event.isFirstInRound && event.schedule.roundCount > 1) {
      await playback.speak(() => getRoundText(event, this.getSpeechContext(event)));
    }
    if (period.mode === 'record' && (await playback.playSound(period.recordId))) return;
    await playback.speak(() =>
      this.dependencies.transcript.storeText(
        getAnnouncementText(event, this.getSpeechContext(event)),
        event.runId,
      ),
    );
  }

  private createFinishItem(event: RunEvent, wasAmbiguous: boolean): QueueItem {
    const { finishEvent, finishRecordId, label, finishMessage } = event.span.period;
    const scheduleName = event.schedule.name;
    const getText = (): string => {
      if (finishEvent === 'record') return label || scheduleName;
      const { settings, isAmbiguous } = this.getSpeechContext(event);
      return getFinishText({ scheduleName, label, finishMessage }, settings, wasAmbiguous || isAmbiguous);
    };
    return {
      kind: 'finish',
      dueAt: event.dueAt,
      runId: event.runId,
      play: async (playback) => {
        this.vibrateIfEnabled('finish');
        if (finishEvent === 'record' && (await playback.playSound(finishRecordId))) return;
        await playback.speak(() => this.dependencies.transcript.storeText(getText(), event.runId));
      },
      onSettled: (outcome) => this.recordOutcome(event, outcome),
    };
  }

  private createCountItem({ dueAt, runId, span }: RunEvent): QueueItem {
    const phrases = getPhraseBook(this.dependencies.stores.settings.getValue().language);
    return {
      kind: 'count',
      dueAt,
      runId,
      expiresAt: dueAt + MAX_COUNT_DELAY_MS,
      play: (playback) => playback.speak(() => phrases.formatCount((span.endAt - dueAt) / SECOND_MS)),
    };
  }

  private getSpeechContext({ schedule }: RunEvent): SpeechContext {
    const { stores, device } = this.dependencies;
    return {
      settings: stores.settings.getValue(),
      now: device.clock.getNow(),
      zone: device.clock,
      isAmbiguous: stores.runs
        .getValue()
        .runs.some((run) => run.state === 'running' && run.scheduleId !== schedule.id),
    };
  }

  private vibrateIfEnabled(pattern: 'announcement' | 'finish'): void {
    const { stores, device } = this.dependencies;
    // A new pattern would end the repeating vibration of an alarm.
    if (stores.settings.getValue().vibrate && !findRingingAlarm(stores.alarms.getValue())) {
      device.vibrator.vibrate(pattern);
    }
  }

  private recordOutcome(event: RunEvent, outcome: QueueOutcome): void {
    if (event.isMeasured) recordDelivery(this.dependencies.stores, event, outcome);
  }
}
