import { isRunningInExpoGo } from 'expo';

import type { DeviceServices, Notifier, WakeLock } from '@/services/device';

import { JavaScriptClock } from '../expo/clock';
import { ExpoRecorder } from '../expo/recorder';
import { JavaScriptWakeUpTimer } from '../expo/wakeUpTimer';
import { BackgroundAudioSession } from './backgroundAudioSession';

/** Keeps current runs announcing with the screen off. Expo Go does not apply the app's background mode. */
export function addIosServices(expoServices: DeviceServices): DeviceServices {
  if (isRunningInExpoGo()) return expoServices;

  const clock = new JavaScriptClock(expoServices.lifecycle);
  const audioSession = new BackgroundAudioSession(clock);

  return {
    ...expoServices,
    capabilities: { ...expoServices.capabilities, backgroundMode: 'audioSession' },
    clock,
    wakeUpTimer: new JavaScriptWakeUpTimer(clock),
    wakeLock: audioSession,
    audioSession,
    recorder: new ExpoRecorder(audioSession),
    notifier: addStatusWakeLock(expoServices.notifier, audioSession),
  };
}

/** Returns a notifier that holds `wakeLock` while the status has pending events. */
function addStatusWakeLock(notifier: Notifier, wakeLock: WakeLock): Notifier {
  let releaseWakeLock: (() => void) | null = null;

  return {
    showStatus(status) {
      if (status?.hasPendingEvents) {
        releaseWakeLock ??= wakeLock.acquire();
      } else {
        releaseWakeLock?.();
        releaseWakeLock = null;
      }
      return notifier.showStatus(status);
    },
    setLabels: (labels) => notifier.setLabels(labels),
    setReminders: (reminders) => notifier.setReminders(reminders),
    showMissedAlarm: (content) => notifier.showMissedAlarm(content),
    subscribeToActions: (listener) => notifier.subscribeToActions(listener),
    subscribeToTaps: (listener) => notifier.subscribeToTaps(listener),
  };
}
