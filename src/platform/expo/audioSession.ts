import { setAudioModeAsync, setIsAudioActiveAsync } from 'expo-audio';

import type { AudioSession } from '@/services/device';
import { Mutex } from '@/services/mutex';

/** Owns expo-audio's global audio mode, which playback and recording share. */
export class ExpoAudioSession implements AudioSession {
  private readonly mutex = new Mutex();
  private hasFocus = false;
  private isRecording = false;

  acquireFocus(): Promise<void> {
    this.hasFocus = true;
    return this.enqueueUpdate();
  }

  releaseFocus(): void {
    this.hasFocus = false;
    void this.enqueueUpdate();
  }

  /** expo-audio does not report calls. */
  isCallActive(): boolean {
    return false;
  }

  getVolume(): null {
    return null;
  }

  setRecording(isRecording: boolean): Promise<void> {
    this.isRecording = isRecording;
    return this.enqueueUpdate();
  }

  protected enqueueUpdate(): Promise<void> {
    return this.enqueueTask(() => this.applyState());
  }

  /** Never rejects: the system refuses changes during a call, and the app continues without them. */
  protected enqueueTask(task: () => Promise<void>): Promise<void> {
    return this.mutex
      .runExclusive(task)
      .catch((error: unknown) => console.warn('Audio session change failed', error));
  }

  protected async applyState(): Promise<void> {
    await this.applyMode();
    // iOS restores the volume of other apps only when the session is deactivated.
    await setIsAudioActiveAsync(this.hasFocus || this.isRecording);
  }

  /** `setAudioModeAsync` resets every omitted field to its default. */
  protected applyMode(): Promise<void> {
    return setAudioModeAsync({
      playsInSilentMode: true,
      shouldPlayInBackground: true,
      allowsRecording: this.isRecording,
      interruptionMode: this.hasFocus ? 'duckOthers' : 'mixWithOthers',
    });
  }
}
