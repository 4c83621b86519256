import type { WakeLock } from '@/services/device';

import { ExpoAudioSession } from '../expo/audioSession';
import type { JavaScriptClock } from '../expo/clock';
import { SilentLoop } from './silentLoop';

/** An audio session that also serves as the wake lock: it plays silence while any hold exists. */
export class BackgroundAudioSession extends ExpoAudioSession implements WakeLock {
  private readonly holds = new Set<symbol>();
  private readonly silentLoop: SilentLoop;

  constructor(clock: JavaScriptClock) {
    super();
    this.silentLoop = new SilentLoop({
      onProgress: () => clock.detectChanges(),
      onInterruption: () => this.restartLoop(),
    });
    // React Native's iOS timers follow the wall clock, so setting it back delays the loop's watchdog.
    clock.subscribeToChanges(() => this.restartLoop());
  }

  acquire(): () => void {
    const hold = Symbol('wakeLockHold');
    this.holds.add(hold);
    if (this.holds.size === 1) void this.enqueueUpdate();

    return () => {
      if (this.holds.delete(hold) && this.holds.size === 0) void this.enqueueUpdate();
    };
  }

  /** The only sign of a call is that iOS refuses the session. Asking each time keeps the answer current. */
  override isCallActive(): boolean {
    return this.silentLoop.isStarted && !this.silentLoop.play();
  }

  protected override async applyState(): Promise<void> {
    if (this.holds.size === 0) this.silentLoop.stop();
    // Ending the ducking deactivates the session, which pauses the loop even if the call rejects.
    await super.applyState().finally(() => this.playLoopIfHeld());
  }

  /** Never deactivates the session, so that iOS still reports the end of an interruption. */
  private restartLoop(): void {
    if (this.holds.size === 0) return;
    void this.enqueueTask(() => this.applyMode().finally(() => this.playLoopIfHeld()));
  }

  private playLoopIfHeld(): void {
    if (this.holds.size > 0) this.silentLoop.play();
  }
}
