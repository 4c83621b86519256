import { createStore } from 'zustand/vanilla';

import { waitForResult } from '../waitForResult';
import { Playback, type PlaybackDependencies } from './playback';
import { type QueueItem, type QueueOutcome, survivesInterruption } from './queueItem';
import { type WaitingEntry, WaitingList } from './waitingList';

const FOCUS_TIMEOUT_MS = 1000;
const RECORDER_STOP_TIMEOUT_MS = 3000;

interface CurrentItem {
  entry: WaitingEntry;
  controller: AbortController;
}

/** The one path to the speaker. It plays one item at a time, and holds the wake lock and audio focus meanwhile. */
export class AnnouncementQueue {
  readonly isBusy = createStore<boolean>(() => false);
  private readonly waiting = new WaitingList();
  private current: CurrentItem | null = null;
  /** Set during a recording. */
  private endRecording: (() => Promise<void>) | null = null;

  constructor(private readonly dependencies: PlaybackDependencies) {}

  enqueueItem(item: QueueItem): void {
    this.waiting.addItem(item)?.onSettled?.({ status: this.isRecordingOrRinging() ? 'dropped' : 'expired' });
    if (item.kind === 'alarm') this.interruptCurrent();
    this.startDraining();
  }

  /** Removes the matching items, whether waiting or playing. */
  removeItems(predicate: (item: QueueItem) => boolean): void {
    const removedItems = this.waiting.removeItems(predicate);
    if (this.current && predicate(this.current.entry.item)) {
      removedItems.push(this.current.entry.item);
      this.abortCurrent();
    }
    for (const item of removedItems) item.onSettled?.({ status: 'dropped' });
  }

  /**
   * Keeps the speaker silent for a recording, until the returned function is called. An alarm does not
   * wait: it calls `endRecording` and then rings.
   */
  suspendPlayback(endRecording: () => Promise<void>): () => void {
    this.endRecording = endRecording;
    this.interruptCurrent();
    return () => {
      if (this.endRecording === endRecording) this.endRecording = null;
      this.startDraining();
    };
  }

  private isRecordingOrRinging(): boolean {
    return this.endRecording !== null || this.current?.entry.item.kind === 'alarm';
  }

  private interruptCurrent(): void {
    const entry = this.current?.entry;
    if (!entry) return;
    this.abortCurrent();
    if (survivesInterruption(entry.item) && !this.waiting.hasReplacement(entry.item)) {
      this.waiting.insertEntry(entry);
    } else entry.item.onSettled?.({ status: 'dropped' });
  }

  private abortCurrent(): void {
    this.current?.controller.abort();
    this.current = null;
  }

  private canPlay(): boolean {
    const item = this.waiting.getFirstItem();
    return item !== undefined && (this.endRecording === null || item.kind === 'alarm');
  }

  private startDraining(): void {
    if (!this.isBusy.getState() && this.canPlay()) void this.drainQueue();
  }

  private async drainQueue(): Promise<void> {
    const { audioSession, wakeLock, clock } = this.dependencies.device;
    const releaseWakeLock = wakeLock.acquire();
    this.isBusy.setState(true);
    let hasFocus = false;
    try {
      // Lets the caller enqueue everything that is due at this instant before the order is decided.
      await Promise.resolve();
      while (this.canPlay()) {
        if (this.endRecording) {
          await waitForResult(this.endRecording, { clock, timeoutMs: RECORDER_STOP_TIMEOUT_MS });
          this.endRecording = null;
        }
        if (!hasFocus && !audioSession.isCallActive()) {
          hasFocus = true;
          const { stream } = this.dependencies.stores.settings.getValue();
          await waitForResult(() => audioSession.acquireFocus(stream), {
            clock,
            timeoutMs: FOCUS_TIMEOUT_MS,
          });
        }
        const entry = this.endRecording ? undefined : this.waiting.takeFirstEntry();
        if (entry) await this.playEntry(entry);
      }
    } finally {
      if (hasFocus) audioSession.releaseFocus();
      this.isBusy.setState(false);
      releaseWakeLock();
    }
  }

  private async playEntry(entry: WaitingEntry): Promise<void> {
    const { audioSession, vibrator, clock } = this.dependencies.device;
    const { item } = entry;
    const takenAt = clock.getNow();
    if (takenAt >= (item.expiresAt ?? Infinity)) return item.onSettled?.({ status: 'expired' });
    if (item.kind !== 'alarm' && audioSession.isCallActive()) {
      if (item.kind === 'finish') vibrator.vibrate('finish');
      return item.onSettled?.({ status: 'dropped' });
    }

    const controller = new AbortController();
    const playback = new Playback(this.dependencies, controller.signal, item.expiresAt);
    this.current = { entry, controller };
    const outcome = await item.play(playback).then(
      (): QueueOutcome =>
        playback.speechFault
          ? { status: playback.speechFault }
          : { status: 'played', startedAt: playback.startedAt ?? takenAt },
      // An item that throws must not silence the items behind it.
      (): QueueOutcome => ({ status: 'failed' }),
    );
    // `removeItems` or `interruptCurrent` has already settled or requeued an aborted item.
    if (controller.signal.aborted) return;
    this.current = null;
    item.onSettled?.(outcome);
  }
}
