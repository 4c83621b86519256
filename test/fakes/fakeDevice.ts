import type { DevicePreferences } from '@/models/settings';
import type { Capabilities, DeviceServices, SoundProbe } from '@/services/device';

import { EventLog } from './eventLog';
import { FakeAudioSession, FakePlayer, FakeRecorder, FakeSpeaker, FakeVibrator } from './fakeAudio';
import { FakeClock, FakeWakeLock, FakeWakeUpTimer } from './fakeClock';
import { FakeFileDialogs, FakeFileStore } from './fakeFiles';
import { FakeStorage } from './fakeStorage';
import { FakeDisplay, FakeLifecycle, FakeNotifier, FakeSystemSettings } from './fakeSystem';

let idCount = 0;

/** Returns an ID that is unique across fake devices and sorts in order of creation. */
export function createSequentialId(): string {
  return `id-${String(++idCount).padStart(9, '0')}`;
}

export class FakeDevice implements DeviceServices {
  capabilities: Capabilities = { backgroundMode: 'service', hasAudioStreams: true, hasVoiceInstaller: true };
  preferences: DevicePreferences = { languageTags: ['en-US'], hour24: true };
  readonly clock: FakeClock;
  readonly log: EventLog;
  readonly wakeUpTimer: FakeWakeUpTimer;
  readonly speaker: FakeSpeaker;
  readonly player: FakePlayer;
  readonly recorder: FakeRecorder;
  readonly notifier: FakeNotifier;
  readonly storage: FakeStorage;
  readonly wakeLock = new FakeWakeLock();
  readonly audioSession = new FakeAudioSession();
  readonly vibrator = new FakeVibrator();
  readonly files = new FakeFileStore();
  readonly fileDialogs = new FakeFileDialogs(this.files);
  readonly soundProbe: SoundProbe = { getDurationMs: async (uri) => this.files.decodeDurationMs(uri) };
  readonly systemSettings = new FakeSystemSettings();
  readonly lifecycle = new FakeLifecycle();
  readonly display = new FakeDisplay();
  readonly getPreferences = (): DevicePreferences => this.preferences;
  readonly createId = createSequentialId;

  constructor(now: number, timeZone?: string) {
    this.clock = new FakeClock(now, timeZone);
    this.log = new EventLog(this.clock);
    this.wakeUpTimer = new FakeWakeUpTimer(this.clock);
    this.speaker = new FakeSpeaker(this.clock, this.log);
    this.player = new FakePlayer(this.clock, this.log, this.files);
    this.recorder = new FakeRecorder(this.clock, this.files);
    this.notifier = new FakeNotifier(this.log);
    this.storage = new FakeStorage(this.clock);
  }
}
