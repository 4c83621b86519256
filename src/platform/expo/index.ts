import AsyncStorage from '@react-native-async-storage/async-storage';
import { randomUUID } from 'expo-crypto';
import { Platform } from 'react-native';

import type { DeviceServices } from '@/services/device';

import { ExpoAudioSession } from './audioSession';
import { JavaScriptClock } from './clock';
import { ExpoDisplay } from './display';
import { fileDialogs } from './fileDialogs';
import { fileStore } from './fileStore';
import { lifecycle } from './lifecycle';
import { ExpoNotifier } from './notifier';
import { ExpoPlayer } from './player';
import { getPreferences } from './preferences';
import { ExpoRecorder } from './recorder';
import { soundProbe } from './soundProbe';
import { ExpoSpeaker } from './speaker';
import { createSystemSettings } from './systemSettings';
import { vibrator } from './vibrator';
import { JavaScriptWakeUpTimer } from './wakeUpTimer';

/** Returns services that need only Expo's own packages, and so announce only while the app is open. */
export function createExpoServices(): DeviceServices {
  const clock = new JavaScriptClock(lifecycle);
  const audioSession = new ExpoAudioSession();

  return {
    capabilities: {
      backgroundMode: 'foregroundOnly',
      hasAudioStreams: false,
      hasVoiceInstaller: Platform.OS === 'android',
    },
    clock,
    wakeUpTimer: new JavaScriptWakeUpTimer(clock),
    // An open app keeps running without a lock.
    wakeLock: { acquire: () => () => {} },
    speaker: new ExpoSpeaker(),
    player: new ExpoPlayer(),
    audioSession,
    soundProbe,
    recorder: new ExpoRecorder(audioSession),
    vibrator,
    storage: AsyncStorage,
    files: fileStore,
    fileDialogs,
    notifier: new ExpoNotifier(),
    systemSettings: createSystemSettings(),
    lifecycle,
    display: new ExpoDisplay(lifecycle),
    getPreferences,
    createId: randomUUID,
  };
}
