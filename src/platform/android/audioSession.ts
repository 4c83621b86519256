import type { AudioSession } from '@/services/device';

import type { AndroidAudioModule } from '../../../modules/android-audio';

export function createAndroidAudioSession(nativeModule: AndroidAudioModule): AudioSession {
  return {
    async acquireFocus(stream) {
      // Android 15 can refuse focus to a background service. Audio then plays without ducking.
      nativeModule.requestFocus(stream);
    },
    releaseFocus: () => nativeModule.abandonFocus(),
    isCallActive: () => nativeModule.isCallActive(),
    getVolume: (stream) => nativeModule.getVolume(stream),
  };
}
