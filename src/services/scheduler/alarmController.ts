import type { Alarm } from '@/models/alarm';
import { DEFAULT_ALARM_SOUND_ID } from '@/models/builtInSounds';
import type { RunEvent } from '@/scheduling/advanceRun';
import { advanceAlarms, createAlarm, findRingingAlarm, shiftAlarm, snoozeAlarm } from '@/scheduling/alarms';

import type { AudioDependencies } from '../audio/audioDependencies';
import type { Playback } from '../audio/playback';
import { yieldsToDueEvents } from '../audio/queueItem';
import { getFinishText } from '../audio/spokenText';

/** Keeps the stored alarms, the looping sound and the vibration in step. The scheduler drives it. */
export class AlarmController {
  private audibleAlarm: Alarm | undefined;

  constructor(private readonly dependencies: AudioDependencies) {}

  /** Adds an alarm for each of `finishEvents`, advances all alarms to `now`, and returns the missed ones. */
  reconcileAlarms(finishEvents: readonly RunEvent[], runningCount: number, now: number): Alarm[] {
    const { stores, device } = this.dependencies;
    const storedAlarms = stores.alarms.getValue();
    const speaksPhrase = runningCount + storedAlarms.length > 1;
    const newAlarms = finishEvents.map((event) => createAlarm(device.createId(), event, speaksPhrase));
    const { alarms, missedAlarms } = advanceAlarms([...storedAlarms, ...newAlarms], now);
    if (
      alarms.length !== storedAlarms.length ||
      alarms.some((alarm, index) => alarm !== storedAlarms[index])
    ) {
      stores.alarms.publish(alarms);
    }
    this.setAudibleAlarm(findRingingAlarm(alarms));
    return missedAlarms;
  }

  removeAlarms(predicate: (alarm: Alarm) => boolean): void {
    const { alarms } = this.dependencies.stores;
    alarms.publish(alarms.getValue().filter((alarm) => !predicate(alarm)));
  }

  snoozeAlarm(alarmId: string, now: number): void {
    const { alarms } = this.dependencies.stores;
    alarms.publish(
      alarms
        .getValue()
        .map((alarm) =>
          alarm.id === alarmId && alarm.state === 'ringing' ? snoozeAlarm(alarm, now) : alarm,
        ),
    );
  }

  /** Keeps the remaining ringing and snooze times after the wall clock was set by `shiftMs`. */
  applyClockShift(shiftMs: number): void {
    const { alarms } = this.dependencies.stores;
    if (shiftMs !== 0) alarms.publish(alarms.getValue().map((alarm) => shiftAlarm(alarm, shiftMs)));
  }

  private setAudibleAlarm(alarm: Alarm | undefined): void {
    if (alarm === this.audibleAlarm) return;
    const { queue, device } = this.dependencies;
    this.audibleAlarm = alarm;
    queue.removeItems((item) => item.kind === 'alarm');
    if (!alarm) return device.vibrator.stop();

    device.vibrator.vibrate('alarm');
    queue.removeItems(
      (item) => yieldsToDueEvents(item) || (item.kind === 'value' && item.dueAt < alarm.dueAt),
    );
    queue.enqueueItem({
      kind: 'alarm',
      dueAt: alarm.dueAt,
      play: (playback) => this.ringAlarm(alarm, playback),
    });
  }

  /** Settles only when the item is removed, so that nothing else plays while the alarm is ringing. */
  private async ringAlarm(alarm: Alarm, playback: Playback): Promise<void> {
    if (!this.dependencies.device.audioSession.isCallActive()) await this.playAlarm(alarm, playback);
    await playback.waitForAbort();
  }

  private async playAlarm(alarm: Alarm, playback: Playback): Promise<void> {
    const { device, stores, transcript } = this.dependencies;
    const speakPhrase = (): Promise<void> =>
      playback.speak(() => transcript.storeText(getFinishText(alarm, stores.settings.getValue(), true)));
    const startsWithPhrase = alarm.speaksPhrase || this.hasOtherActivity(alarm);
    const endAt = alarm.timeoutAt ?? 0;

    if (device.audioSession.getVolume(playback.stream) === 0) playback.stream = 'alarm';
    if (startsWithPhrase) await speakPhrase();
    if (await playback.loopSound(alarm.soundId, endAt)) return;
    if (await playback.loopSound(DEFAULT_ALARM_SOUND_ID, endAt)) return;
    // The player has failed, so speech is the only way left to be heard.
    if (!startsWithPhrase) await speakPhrase();
  }

  private hasOtherActivity(alarm: Alarm): boolean {
    const { alarms, runs } = this.dependencies.stores;
    return (
      alarms.getValue().length > 1 || runs.getValue().runs.some((run) => run.scheduleId !== alarm.scheduleId)
    );
  }
}
