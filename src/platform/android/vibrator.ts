import type { VibrationPattern, Vibrator } from '@/services/device';

import type { AndroidAudioModule } from '../../../modules/android-audio';

const TIMINGS_MS: Record<VibrationPattern, number[]> = {
  announcement: [0, 200],
  finish: [0, 400, 200, 400],
  alarm: [0, 800, 400],
};

export function createAndroidVibrator(nativeModule: AndroidAudioModule): Vibrator {
  return {
    vibrate: (pattern) => nativeModule.startVibration(TIMINGS_MS[pattern], pattern === 'alarm'),
    stop: () => nativeModule.stopVibration(),
  };
}
