import { createStore, type StoreApi } from 'zustand/vanilla';

import { MAX_RECORDING_MS } from '@/models/limits';
import type { Sound } from '@/models/sound';

import type { AnnouncementQueue } from '../audio/announcementQueue';
import type { DeviceServices } from '../device';
import { LocalizedError } from '../localizedError';
import { Mutex } from '../mutex';
import { discardFile } from './fileOperations';
import { Microphone, type Recording } from './microphone';

interface RecordingState {
  status: 'idle' | 'denied' | 'starting' | 'recording' | 'stopping' | 'recorded' | 'failed';
  /** Set exactly while `status` is "recording" or "stopping". */
  startedAt: number | null;
  /** The unsaved recording. Redo discards it only once the recorder has started again. */
  recording: Recording | null;
}

interface RecordingLibrary {
  assertBelowLimit(): void;
  addRecording(recording: Recording, name: string): Promise<Sound>;
}

const IDLE_STATE: RecordingState = { status: 'idle', startedAt: null, recording: null };

/**
 * One visit to the Recorder. Calls run one at a time, in call order.
 *
 *   idle ── start ──▶ starting ──▶ recording ── stop ──▶ stopping ──▶ recorded ── save ──▶ idle
 *                        │                                  │
 *                        └──▶ denied, failed                └──▶ failed
 *
 * `start` is also valid in "recorded", "denied" and "failed". The time limit, an alarm and leaving the
 * foreground each call `stop`.
 */
export class RecordingSession {
  readonly state: StoreApi<RecordingState> = createStore(() => IDLE_STATE);
  private readonly mutex = new Mutex();
  private readonly microphone: Microphone;
  /** Resume the queue and remove the stop triggers of the current capture. */
  private captureCleanups: (() => void)[] = [];
  private isDisposing = false;
  /** The result of a repeated `save`. */
  private savedSound: Sound | null = null;

  constructor(
    private readonly device: DeviceServices,
    private readonly queue: AnnouncementQueue,
    private readonly library: RecordingLibrary,
  ) {
    this.microphone = new Microphone(device);
  }

  /** Rejects only at the sound limit. `state` reports a denied permission or a recorder failure. */
  start(): Promise<void> {
    return this.mutex.runExclusive(async () => {
      if (this.state.getState().status === 'recording') return;
      this.library.assertBelowLimit();
      this.state.setState({ status: 'starting' });
      const isPermitted = await this.microphone.requestPermission();
      if (!isPermitted) this.state.setState({ status: 'denied' });
      else if (!this.isDisposing) await this.startCapture();
    });
  }

  /** Never rejects. */
  stop(): Promise<void> {
    return this.mutex.runExclusive(() => this.stopCapture());
  }

  /** Leaves "denied" if the user has granted access in the system settings. Shows no prompt. */
  async recheckPermission(): Promise<void> {
    const isPermitted = await this.microphone.hasPermission();
    const { status, recording } = this.state.getState();
    if (isPermitted && status === 'denied') this.state.setState({ status: recording ? 'recorded' : 'idle' });
  }

  /** Stops if needed and adds the recording to the library. A failed save keeps the recording. */
  save(name: string): Promise<Sound> {
    return this.mutex.runExclusive(async () => {
      await this.stopCapture();
      if (this.savedSound) return this.savedSound;
      const { recording } = this.state.getState();
      if (!recording) throw new LocalizedError('recorder.nothingRecorded');
      const sound = await this.library.addRecording(recording, name);
      await this.discardRecording(IDLE_STATE);
      this.savedSound = sound;
      return sound;
    });
  }

  /** Stops, deletes the unsaved recording and returns to "idle". Never rejects. */
  dispose(): Promise<void> {
    this.isDisposing = true;
    return this.mutex.runExclusive(async () => {
      await this.stopCapture();
      await this.discardRecording(IDLE_STATE);
      this.isDisposing = false;
    });
  }

  private async startCapture(): Promise<void> {
    const { clock, lifecycle } = this.device;
    this.captureCleanups = [
      this.queue.suspendPlayback(() => this.stop()),
      lifecycle.subscribe((isForeground) => {
        if (!isForeground) void this.stop();
      }),
    ];
    if (await this.microphone.startCapture()) {
      this.captureCleanups.push(clock.startTimeout(() => void this.stop(), MAX_RECORDING_MS));
      await this.discardRecording({ status: 'recording', startedAt: clock.getNow() });
    } else {
      this.runCaptureCleanups();
      this.state.setState({ status: 'failed' });
    }
  }

  private async stopCapture(): Promise<void> {
    const { startedAt } = this.state.getState();
    if (startedAt === null) return;
    this.state.setState({ status: 'stopping' });
    const recording = await this.microphone.stopCapture(startedAt);
    this.runCaptureCleanups();
    this.state.setState({ status: recording ? 'recorded' : 'failed', startedAt: null, recording });
  }

  private runCaptureCleanups(): void {
    for (const cleanup of this.captureCleanups) cleanup();
    this.captureCleanups = [];
  }

  private async discardRecording(nextState: Omit<RecordingState, 'recording'>): Promise<void> {
    const { recording } = this.state.getState();
    this.savedSound = null;
    this.state.setState({ ...nextState, recording: null });
    if (recording) await discardFile(this.device.files, recording.uri);
  }
}
