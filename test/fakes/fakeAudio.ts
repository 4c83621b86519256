import { FAILURE_BEEP } from '@/models/builtInSounds';
import { LOCALES } from '@/models/locale';
import type { AudioStream } from '@/models/settings';
import type {
  AudioSession,
  Clock,
  Player,
  PlayOptions,
  RecordedFile,
  Recorder,
  Speaker,
  SpeakOptions,
  SpeechEngine,
  VibrationPattern,
  Vibrator,
  Voice,
} from '@/services/device';

import type { EventLog } from './eventLog';
import { createSoundBytes, type FakeFileStore } from './fakeFiles';

/** "hanging" never calls back, as a stalled engine or a player without audio focus does. */
type FakeAudioState = 'ready' | 'failing' | 'hanging';

/** Audio that lasts for a duration on the virtual clock, or until it is stopped. */
class FakeOutput {
  state: FakeAudioState = 'ready';
  private currentOutput: { releaseOutput(): void; resolve(): void } | null = null;

  constructor(private readonly clock: Clock) {}

  stop(): void {
    this.currentOutput?.resolve();
    this.stopWithoutCallback();
  }

  /** Ends the audio without a callback, as the death of its process does. */
  stopWithoutCallback(): void {
    this.currentOutput?.releaseOutput();
    this.currentOutput = null;
  }

  protected startOutput(durationMs: number, onStart: () => void, onEnd?: () => void): Promise<void> {
    if (this.state === 'failing') return Promise.reject(new Error('The fake output is in state "failing"'));
    if (this.state === 'hanging') return new Promise(() => undefined);
    this.stop();
    onStart();
    return new Promise((resolve) => {
      const cancelTimeout = this.clock.startTimeout(() => this.stop(), durationMs);
      const releaseOutput = (): void => {
        cancelTimeout();
        onEnd?.();
      };
      this.currentOutput = { releaseOutput, resolve };
    });
  }
}

export function createVoice(language: string, overrides: Partial<Voice> = {}): Voice {
  return {
    id: `voice-${language}`,
    name: `Voice ${language}`,
    language,
    isInstalled: true,
    requiresNetwork: false,
    ...overrides,
  };
}

export class FakeSpeaker extends FakeOutput implements Speaker {
  speechDurationMs = 1500;
  voices = LOCALES.map((locale) => createVoice(locale));
  engines: SpeechEngine[] = [
    { id: 'engine.standard', name: 'Standard engine' },
    { id: 'engine.espeak', name: 'eSpeak' },
  ];
  lastOptions: SpeakOptions | null = null;
  installerOpenCount = 0;
  resetCount = 0;

  constructor(
    clock: Clock,
    private readonly log: EventLog,
  ) {
    super(clock);
  }

  get spokenTexts(): string[] {
    return this.log.listEvents('speech').map((event) => event.text);
  }

  speak(text: string, options: SpeakOptions): Promise<void> {
    this.lastOptions = options;
    return this.startOutput(this.speechDurationMs, () => {
      this.log.recordEvent('speech', text);
      options.onStart();
    });
  }

  async getVoices(): Promise<Voice[]> {
    return this.voices;
  }

  async getEngines(): Promise<SpeechEngine[]> {
    return this.engines;
  }

  resetEngine(): void {
    this.resetCount += 1;
  }

  async openVoiceInstaller(): Promise<void> {
    this.installerOpenCount += 1;
  }
}

export class FakePlayer extends FakeOutput implements Player {
  lastStream: AudioStream | null = null;

  constructor(
    clock: Clock,
    private readonly log: EventLog,
    private readonly files: FakeFileStore,
  ) {
    super(clock);
  }

  async play(uri: string, options: PlayOptions): Promise<void> {
    const type = uri.includes(FAILURE_BEEP.id) ? 'beep' : 'sound';
    return this.startOutput(this.files.decodeDurationMs(uri), () => this.recordStart(type, uri, options));
  }

  async loop(uri: string, options: PlayOptions): Promise<void> {
    this.files.decodeDurationMs(uri);
    return this.startOutput(
      Infinity,
      () => this.recordStart('alarmStart', uri, options),
      () => this.log.recordEvent('alarmStop', getFileName(uri)),
    );
  }

  private recordStart(type: 'beep' | 'sound' | 'alarmStart', uri: string, options: PlayOptions): void {
    this.lastStream = options.stream;
    this.log.recordEvent(type, getFileName(uri));
    options.onStart();
  }
}

function getFileName(uri: string): string {
  return uri.slice(uri.lastIndexOf('/') + 1);
}

export class FakeAudioSession implements AudioSession {
  hasFocus = false;
  hasCall = false;
  volumes: Record<AudioStream, number | null> = { media: 0.5, alarm: 0.5 };

  async acquireFocus(): Promise<void> {
    this.hasFocus = true;
  }

  releaseFocus(): void {
    this.hasFocus = false;
  }

  isCallActive(): boolean {
    return this.hasCall;
  }

  getVolume(stream: AudioStream): number | null {
    return this.volumes[stream];
  }
}

export class FakeVibrator implements Vibrator {
  patterns: VibrationPattern[] = [];
  isRepeating = false;

  vibrate(pattern: VibrationPattern): void {
    this.patterns.push(pattern);
    this.isRepeating = pattern === 'alarm';
  }

  stop(): void {
    this.isRepeating = false;
  }
}

export class FakeRecorder implements Recorder {
  isPermitted = true;
  private capture: { startedAt: number; maxDurationMs: number } | null = null;
  private fileCount = 0;

  constructor(
    private readonly clock: Clock,
    private readonly files: FakeFileStore,
  ) {}

  async hasPermission(): Promise<boolean> {
    return this.isPermitted;
  }

  async requestPermission(): Promise<boolean> {
    return this.isPermitted;
  }

  async start(maxDurationMs: number): Promise<void> {
    if (this.capture) throw new Error('start was called during a recording');
    this.capture = { startedAt: this.clock.getNow(), maxDurationMs };
  }

  async stop(): Promise<RecordedFile> {
    if (!this.capture) throw new Error('stop was called without a recording');
    const durationMs = Math.min(this.clock.getNow() - this.capture.startedAt, this.capture.maxDurationMs);
    const uri = this.files.getCacheUri(`recording-${++this.fileCount}.m4a`);
    this.files.contents.set(uri, createSoundBytes(durationMs));
    this.capture = null;
    return { uri, extension: 'm4a' };
  }

  getLevel(): number {
    return this.capture ? 0.5 : 0;
  }
}
