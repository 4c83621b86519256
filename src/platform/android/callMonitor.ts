import type { AndroidAudioModule } from '../../../modules/android-audio';
import type { AudioRequest } from './audioRequest';
import type { NativeTimers } from './nativeTimers';

const POLL_INTERVAL_MS = 500;

/** Polls, because Android has no audio mode listener before API 31 and reports no loss of a refused focus. */
export class CallMonitor {
  constructor(
    private readonly nativeModule: AndroidAudioModule,
    private readonly timers: NativeTimers,
  ) {}

  /** Calls `onCallActive` once if a phone or internet call is active before `request` settles. */
  watchRequest(request: AudioRequest, onCallActive: () => void): void {
    this.timers.startTimeout(() => {
      if (request.isSettled()) return;
      if (this.nativeModule.isCallActive()) onCallActive();
      else this.watchRequest(request, onCallActive);
    }, POLL_INTERVAL_MS);
  }
}
