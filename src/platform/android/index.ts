import type { DeviceServices } from '@/services/device';

import { loadAndroidAudioModule } from '../../../modules/android-audio';
import { loadAndroidBackgroundModule } from '../../../modules/android-background';
import { createAndroidAudioSession } from './audioSession';
import { BackgroundEvents } from './backgroundEvents';
import { CallMonitor } from './callMonitor';
import { AndroidClock } from './clock';
import { ForegroundService } from './foregroundService';
import { NativeTimers } from './nativeTimers';
import { createAndroidNotifier } from './notifier';
import { AndroidPlayer } from './player';
import { AndroidSpeaker } from './speaker';
import { createAndroidSystemSettings } from './systemSettings';
import { createAndroidVibrator } from './vibrator';
import { AndroidWakeLock } from './wakeLock';
import { AndroidWakeUpTimer } from './wakeUpTimer';

/** Replaces the services that modules/ implements. Returns `expoServices` on iOS and in Expo Go. */
export function addAndroidServices(expoServices: DeviceServices): DeviceServices {
  const backgroundModule = loadAndroidBackgroundModule();
  const audioModule = loadAndroidAudioModule();
  if (backgroundModule === null || audioModule === null) return expoServices;

  const timers = new NativeTimers(backgroundModule);
  const clock = new AndroidClock(backgroundModule, timers);
  const wakeLock = new AndroidWakeLock(backgroundModule, timers);
  const service = new ForegroundService(backgroundModule, wakeLock);
  const wakeUpTimer = new AndroidWakeUpTimer(backgroundModule, clock, wakeLock, service);
  const callMonitor = new CallMonitor(audioModule, timers);

  const events = new BackgroundEvents(backgroundModule, wakeLock);
  events.subscribe('alarm', () => wakeUpTimer.refreshDeadline());
  events.subscribe('systemChange', () => clock.reportChange());
  // A battery-restricted app can miss the broadcast. The Expo clock reports each return to the foreground.
  expoServices.clock.subscribeToChanges(() => clock.reportChange());

  return {
    ...expoServices,
    capabilities: { backgroundMode: 'service', hasAudioStreams: true, hasVoiceInstaller: true },
    clock,
    wakeUpTimer,
    wakeLock,
    notifier: createAndroidNotifier(expoServices.notifier, service, events),
    systemSettings: createAndroidSystemSettings(expoServices.systemSettings, backgroundModule),
    speaker: new AndroidSpeaker(audioModule, callMonitor),
    player: new AndroidPlayer(audioModule, callMonitor),
    audioSession: createAndroidAudioSession(audioModule),
    vibrator: createAndroidVibrator(audioModule),
  };
}
