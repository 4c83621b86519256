import { MAX_RECORDING_MS } from '@/models/limits';

import type { DeviceServices, RecordedFile } from '../device';
import { waitForResult } from '../waitForResult';
import { discardFile } from './fileOperations';

const RECORDER_TIMEOUT_MS = 5000;
const PROBE_TIMEOUT_MS = 2000;

export interface Recording extends RecordedFile {
  durationMs: number;
}

/** Wraps the device's recorder, whose calls can fail or stay pending. No method rejects. */
export class Microphone {
  private isCaptureRequested = false;

  constructor(private readonly device: Pick<DeviceServices, 'recorder' | 'soundProbe' | 'files' | 'clock'>) {}

  hasPermission(): Promise<boolean> {
    return this.device.recorder.hasPermission().catch(() => false);
  }

  async requestPermission(): Promise<boolean> {
    return (await this.hasPermission()) || this.device.recorder.requestPermission().catch(() => false);
  }

  /** Returns whether the recorder has started. */
  async startCapture(): Promise<boolean> {
    const { recorder, clock } = this.device;
    this.isCaptureRequested = true;
    const { status } = await waitForResult(
      async () => {
        await recorder.start(MAX_RECORDING_MS);
        // A start that completes after its timeout must not leave the microphone on.
        if (!this.isCaptureRequested) await this.discardCapture();
      },
      { clock, timeoutMs: RECORDER_TIMEOUT_MS },
    );
    this.isCaptureRequested = status === 'completed';
    if (status === 'timedOut') void this.discardCapture();
    return this.isCaptureRequested;
  }

  /** Returns null if the recorder produced no playable file. */
  async stopCapture(startedAt: number): Promise<Recording | null> {
    const { soundProbe, files, clock } = this.device;
    const elapsedMs = Math.min(Math.max(clock.getNow() - startedAt, 0), MAX_RECORDING_MS);
    this.isCaptureRequested = false;
    const file = await this.stopRecorder();
    if (!file) return null;

    const probe = await waitForResult(() => soundProbe.getDurationMs(file.uri), {
      clock,
      timeoutMs: PROBE_TIMEOUT_MS,
    });
    if (probe.status === 'failed') {
      await discardFile(files, file.uri);
      return null;
    }
    return { ...file, durationMs: probe.status === 'completed' ? probe.value : elapsedMs };
  }

  private async stopRecorder(): Promise<RecordedFile | null> {
    const { recorder, clock } = this.device;
    const result = await waitForResult(() => recorder.stop(), { clock, timeoutMs: RECORDER_TIMEOUT_MS });
    return result.status === 'completed' ? result.value : null;
  }

  private async discardCapture(): Promise<void> {
    const file = await this.stopRecorder();
    if (file) await discardFile(this.device.files, file.uri);
  }
}
