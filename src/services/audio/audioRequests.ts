import { getPreSoundLimitMs, type Period } from '@/models/period';
import { getPhraseBook } from '@/phrases';
import { listActiveRuns } from '@/scheduling/activeRuns';
import { SECOND_MS } from '@/scheduling/localTime';

import type { AudioDependencies } from './audioDependencies';
import type { Playback } from './playback';
import { isUserRequest, type QueueItem, type QueueOutcome } from './queueItem';
import { getAnnouncementText, getStatusText, getTimeText } from './spokenText';

/** Audio that the user asks for. A new request replaces the previous one. Each promise resolves when its audio ends. */
export class AudioRequests {
  constructor(private readonly dependencies: AudioDependencies) {}

  async speakTime(): Promise<void> {
    const { device, stores } = this.dependencies;
    await this.speakText(() => getTimeText(device.clock.getNow(), stores.settings.getValue(), device.clock));
  }

  async repeatText(text: string): Promise<void> {
    await this.speakText(() => text);
  }

  /** Speaks the status of one run, or of every run. Each is its own item, so due events can come between. */
  async speakStatus(scheduleId?: string): Promise<void> {
    const { stores } = this.dependencies;
    const scheduleIds = scheduleId ? [scheduleId] : stores.runs.getValue().runs.map((run) => run.scheduleId);
    if (scheduleIds.length === 0) await this.speakText(() => this.getIdleStatusText());
    for (const id of scheduleIds) {
      const { status } = await this.speakText(() => this.getRunStatusText(id));
      if (status !== 'played') return;
    }
  }

  async testVoice(): Promise<void> {
    const { stores, transcript } = this.dependencies;
    const getText = (): string | null =>
      transcript.storeText(getPhraseBook(stores.settings.getValue().language).voiceSample);
    await this.enqueueRequest('preview', (playback) => playback.speak(getText));
  }

  /** Returns a typical announcement of `period`: the second one in elapsed mode, otherwise the first. */
  getPreviewText(period: Period, scheduleName: string): string | null {
    const { device, stores } = this.dependencies;
    const now = device.clock.getNow();
    const startedAt = period.mode === 'elapsed' ? now - period.frequencySec * SECOND_MS : now;
    const span = { period, startedAt, endAt: startedAt + period.durationSec * SECOND_MS, isCountdown: false };
    return getAnnouncementText(
      { dueAt: now, span, schedule: { name: scheduleName, periods: [period] }, isFirstInPeriod: false },
      { settings: stores.settings.getValue(), now, zone: device.clock, isAmbiguous: false },
    );
  }

  async previewPeriod(period: Period, scheduleName: string): Promise<void> {
    await this.enqueueRequest('preview', async (playback) => {
      await playback.playSound(period.preSoundId, getPreSoundLimitMs(period.frequencySec));
      if (period.mode === 'record' && (await playback.playSound(period.recordId))) return;
      await playback.speak(() => this.getPreviewText(period, scheduleName));
    });
  }

  /** Resolves to false if the sound is missing or cannot be decoded. */
  previewSound(soundId: string): Promise<boolean> {
    return this.previewAudio((playback) => playback.playSound(soundId));
  }

  /** As `previewSound`, for a recording that is not saved yet. */
  previewFile(uri: string, durationMs: number): Promise<boolean> {
    return this.previewAudio((playback) => playback.playFile(uri, durationMs));
  }

  stopPreview(): void {
    this.dependencies.queue.removeItems((item) => item.kind === 'preview');
  }

  private async previewAudio(play: (playback: Playback) => Promise<boolean>): Promise<boolean> {
    let isPlayable = true;
    await this.enqueueRequest('preview', async (playback) => {
      isPlayable = await play(playback);
    });
    return isPlayable;
  }

  private getIdleStatusText(): string {
    const { device, stores } = this.dependencies;
    const settings = stores.settings.getValue();
    const phrases = getPhraseBook(settings.language);
    return phrases.joinParts([getTimeText(device.clock.getNow(), settings, device.clock), phrases.noRuns]);
  }

  private getRunStatusText(scheduleId: string): string | null {
    const { device, stores } = this.dependencies;
    const active = listActiveRuns(stores.runs.getValue().runs, stores.schedules.getValue()).find(
      ({ schedule }) => schedule.id === scheduleId,
    );
    return active
      ? getStatusText(active.run, active.schedule, stores.settings.getValue(), device.clock.getNow())
      : null;
  }

  private speakText(getText: () => string | null): Promise<QueueOutcome> {
    return this.enqueueRequest('request', (playback) =>
      playback.speak(() => this.dependencies.transcript.storeText(getText())),
    );
  }

  private enqueueRequest(kind: 'request' | 'preview', play: QueueItem['play']): Promise<QueueOutcome> {
    const { queue, device } = this.dependencies;
    queue.removeItems(isUserRequest);
    return new Promise((resolve) =>
      queue.enqueueItem({ kind, dueAt: device.clock.getNow(), play, onSettled: resolve }),
    );
  }
}
