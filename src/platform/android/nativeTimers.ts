import type { AndroidBackgroundModule } from '../../../modules/android-background';

/** Timeouts that also elapse while the app has no visible activity, when JavaScript's own do not. */
export class NativeTimers {
  private readonly callbacksById = new Map<number, () => void>();
  private nextTimerId = 1;

  constructor(private readonly nativeModule: AndroidBackgroundModule) {
    nativeModule.addListener('onTimer', ({ timerId }) => {
      const callback = this.callbacksById.get(timerId);
      this.callbacksById.delete(timerId);
      callback?.();
    });
  }

  /** Returns a cancel function. */
  startTimeout(callback: () => void, delayMs: number): () => void {
    const timerId = this.nextTimerId++;
    this.callbacksById.set(timerId, callback);
    // The module truncates a fraction, which would end the timeout early.
    this.nativeModule.startTimer(timerId, Math.max(0, Math.ceil(delayMs)));
    return () => {
      if (this.callbacksById.delete(timerId)) this.nativeModule.cancelTimer(timerId);
    };
  }
}
