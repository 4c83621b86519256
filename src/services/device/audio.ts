import type { Locale } from '@/models/locale';
import type { AudioStream } from '@/models/settings';

// Speech and audio libraries sometimes never call back, so any promise in this file can stay pending.
// Callers apply the timeout.

export interface SpeechEngine {
  id: string;
  name: string;
}

export interface Voice {
  id: string;
  name: string;
  /** BCP 47 tag, as the engine reports it. */
  language: string;
  isInstalled: boolean;
  requiresNetwork: boolean;
}

export interface SpeakOptions {
  language: Locale;
  /** Empty for the device's default engine. */
  engineId: string;
  voiceId: string;
  rate: number;
  stream: AudioStream;
  /** Called when the utterance becomes audible. */
  onStart(): void;
}

export interface Speaker {
  /** Resolves when the utterance ends or `stop` is called. Rejects if the engine refuses or fails. */
  speak(text: string, options: SpeakOptions): Promise<void>;
  stop(): void;
  /** Initializes the engine if needed. Within a language, the preferred voice comes first. */
  getVoices(engineId: string): Promise<Voice[]>;
  /** Resolves to an empty list where engines cannot be selected. */
  getEngines(): Promise<SpeechEngine[]>;
  /** Called after a failure or a timeout, so that the next call uses a new engine connection. */
  resetEngine(): void;
  /** Opens the engine's voice data screen. Rejects unless `Capabilities.hasVoiceInstaller`. */
  openVoiceInstaller(engineId: string): Promise<void>;
}

export interface PlayOptions {
  stream: AudioStream;
  /** Called when the sound becomes audible. */
  onStart(): void;
}

/** Plays one sound at a time. */
export interface Player {
  /** Resolves when the sound ends or `stop` is called. Rejects if `uri` is missing or undecodable. */
  play(uri: string, options: PlayOptions): Promise<void>;
  /** As `play`, but repeats the sound until `stop` is called. */
  loop(uri: string, options: PlayOptions): Promise<void>;
  stop(): void;
}

export interface AudioSession {
  /** Ducks other apps. Resolves also when the system refuses focus. */
  acquireFocus(stream: AudioStream): Promise<void>;
  releaseFocus(): void;
  isCallActive(): boolean;
  /** Returns 0 to 1, or null where the volume cannot be read. */
  getVolume(stream: AudioStream): number | null;
}

export interface SoundProbe {
  /** Decodes `uri` without playing it. Always settles: rejects if it is undecodable or does not load. */
  getDurationMs(uri: string): Promise<number>;
}

export interface RecordedFile {
  /** A temporary file that `FileStore` can copy and delete. */
  uri: string;
  /** Lower case, without the dot. */
  extension: string;
}

export interface Recorder {
  /** Returns whether microphone access is granted, without a prompt. */
  hasPermission(): Promise<boolean>;
  /** Prompts if the system allows it, and returns whether microphone access is granted. */
  requestPermission(): Promise<boolean>;
  /** Resolves once recording. The device stops capturing by itself after `maxDurationMs`. */
  start(maxDurationMs: number): Promise<void>;
  /** Returns the recording, also if the device has already stopped capturing. */
  stop(): Promise<RecordedFile>;
  /** Returns the current input level, 0 to 1. */
  getLevel(): number;
}

export type VibrationPattern = 'announcement' | 'finish' | 'alarm';

export interface Vibrator {
  /** The "alarm" pattern repeats until `stop` is called. */
  vibrate(pattern: VibrationPattern): void;
  stop(): void;
}
