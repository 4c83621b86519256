import type { Vibrator } from '@/services/device';

import type { AndroidAudioModule } from '../../../modules/android-audio';
import { VIBRATION_PATTERNS_MS } from '../expo/vibrator';

export function createAndroidVibrator(nativeModule: AndroidAudioModule): Vibrator {
  return {
    vibrate: (pattern) =>
      nativeModule.startVibration(VIBRATION_PATTERNS_MS[pattern].android, pattern === 'alarm'),
    stop: () => nativeModule.stopVibration(),
  };
}
