import { lifecycle } from '@/platform/expo/lifecycle';
import { JavaScriptWakeUpTimer } from '@/platform/expo/wakeUpTimer';
import type { Capabilities, DeviceServices } from '@/services/device';

import { PreviewClock } from './clock';
import type { Conditions } from './conditions';
import { fileDialogs } from './fileDialogs';
import { fileStore } from './fileStore';
import { notifier } from './notifier';
import { PreviewPlayer, soundProbe } from './player';
import { PreviewRecorder } from './recorder';
import { PreviewSpeaker } from './speaker';
import { createStorage } from './storage';
import { createSystemSettings } from './systemSettings';

const CAPABILITIES: Record<Conditions['device'], Capabilities> = {
  android: { backgroundMode: 'service', hasAudioStreams: true, hasVoiceInstaller: true },
  ios: { backgroundMode: 'audioSession', hasAudioStreams: false, hasVoiceInstaller: false },
  'expo-go': { backgroundMode: 'foregroundOnly', hasAudioStreams: false, hasVoiceInstaller: true },
};

/** Returns browser stand-ins for a phone in the given `conditions`. */
export function createPreviewServices(conditions: Conditions): DeviceServices {
  const clock = new PreviewClock(conditions);

  return {
    capabilities: CAPABILITIES[conditions.device],
    clock,
    wakeUpTimer: new JavaScriptWakeUpTimer(clock),
    wakeLock: { acquire: () => () => {} },
    speaker: new PreviewSpeaker(conditions),
    player: new PreviewPlayer(),
    audioSession: {
      async acquireFocus() {},
      releaseFocus() {},
      isCallActive: () => false,
      getVolume: () => (conditions.device === 'android' ? conditions.volume : null),
    },
    soundProbe,
    recorder: new PreviewRecorder(conditions),
    vibrator: { vibrate() {}, stop() {} },
    storage: createStorage(conditions),
    files: fileStore,
    fileDialogs,
    notifier,
    systemSettings: createSystemSettings(conditions),
    lifecycle,
    display: { enterClockMode: () => () => {} },
    getPreferences: () => ({
      languageTags: [...navigator.languages],
      hour24: !new Intl.DateTimeFormat(undefined, { hour: 'numeric' }).resolvedOptions().hour12,
    }),
    createId: () => crypto.randomUUID(),
  };
}
