import { Platform, Vibration } from 'react-native';

import type { VibrationPattern, Vibrator } from '@/services/device';

/** Android alternates pause and vibration. iOS reads every value as a pause before a 400 ms vibration. */
export const VIBRATION_PATTERNS_MS: Record<VibrationPattern, { android: number[]; ios: number[] }> = {
  announcement: { android: [0, 200], ios: [0] },
  finish: { android: [0, 400, 200, 400], ios: [0, 600] },
  alarm: { android: [0, 800, 400], ios: [0, 1000] },
};

export const vibrator: Vibrator = {
  vibrate(pattern) {
    // On iOS, React Native ignores a pattern while another is in progress.
    Vibration.cancel();
    const { android, ios } = VIBRATION_PATTERNS_MS[pattern];
    Vibration.vibrate(Platform.OS === 'ios' ? ios : android, pattern === 'alarm');
  },

  stop: () => Vibration.cancel(),
};
