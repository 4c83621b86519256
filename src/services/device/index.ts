import type { DevicePreferences } from '@/models/settings';

import type { AudioSession, Player, Recorder, SoundProbe, Speaker, Vibrator } from './audio';
import type { Notifier } from './notifications';
import type { FileDialogs, FileStore, KeyValueStorage } from './storage';
import type { Capabilities, Display, Lifecycle, SystemSettings } from './system';
import type { Clock, WakeLock, WakeUpTimer } from './time';

export type * from './audio';
export * from './notifications';
export type * from './storage';
export type * from './system';
export type * from './time';

/** Everything that the app needs from the device. An entry point supplies the implementations. */
export interface DeviceServices {
  capabilities: Capabilities;
  clock: Clock;
  wakeUpTimer: WakeUpTimer;
  wakeLock: WakeLock;
  speaker: Speaker;
  player: Player;
  audioSession: AudioSession;
  soundProbe: SoundProbe;
  recorder: Recorder;
  vibrator: Vibrator;
  storage: KeyValueStorage;
  files: FileStore;
  fileDialogs: FileDialogs;
  notifier: Notifier;
  systemSettings: SystemSettings;
  lifecycle: Lifecycle;
  display: Display;
  getPreferences(): DevicePreferences;
  /** Returns a UUID. */
  createId(): string;
}
