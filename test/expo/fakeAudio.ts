import type { AudioMode, AudioPlayerOptions } from 'expo-audio';

import { FakeAudioPlayer, type FakeSound } from './fakeAudioPlayer';

const DEFAULT_MODE: Partial<AudioMode> = {
  playsInSilentMode: false,
  shouldPlayInBackground: false,
  allowsRecording: false,
  interruptionMode: 'mixWithOthers',
};
const BUNDLED_SOUND: FakeSound = { durationMs: 4000 };

class FakeAudioRecorder {
  readonly uri = 'file:///mock/cache/Audio/recording-1.m4a';
  isRecording = false;
  isReleased = false;
  private isPrepared = false;

  constructor(readonly options: { isMeteringEnabled?: boolean }) {
    fakeAudio.recorders.push(this);
  }

  async prepareToRecordAsync(): Promise<void> {
    if (!fakeAudio.isMicrophoneGranted) throw new Error('RECORD_AUDIO permission has not been granted');
    fakeAudio.activateSession();
    this.isPrepared = true;
  }

  record({ forDuration }: { forDuration: number }): void {
    this.isRecording = this.isPrepared;
    setTimeout(() => this.stop(), forDuration * 1000);
  }

  async stop(): Promise<void> {
    this.isRecording = false;
  }

  getStatus(): { metering?: number } {
    return this.isRecording && this.options.isMeteringEnabled ? { metering: fakeAudio.inputDecibels } : {};
  }

  release(): void {
    this.isReleased = true;
  }
}

/** Stands in for expo-audio, with the audio session of AudioModule.swift. It needs fake timers. */
class FakeAudio {
  /** By URI. Any other URI is undecodable. */
  readonly sounds = new Map<string, FakeSound>();
  players: FakeAudioPlayer[] = [];
  recorders: FakeAudioRecorder[] = [];
  mode = DEFAULT_MODE;
  isSessionActive = false;
  isDuckingOthers = false;
  isMicrophoneGranted = true;
  inputDecibels = -160;
  private isCallActive = false;

  readonly module = {
    AudioModule: { AudioRecorder: FakeAudioRecorder },
    RecordingPresets: {
      HIGH_QUALITY: {
        sampleRate: 44_100,
        bitRate: 128_000,
        android: { outputFormat: 'mpeg4', audioEncoder: 'aac' },
        ios: { outputFormat: 'aac ', audioQuality: 127 },
      },
    },
    createAudioPlayer: (source: number | { uri: string }, options: AudioPlayerOptions) =>
      this.createPlayer(source, options),
    setAudioModeAsync: async (mode: Partial<AudioMode>) => this.setMode(mode),
    setIsAudioActiveAsync: async (isActive: boolean) =>
      isActive ? this.activateSession() : this.deactivateSession(),
    getRecordingPermissionsAsync: async () => ({ granted: this.isMicrophoneGranted }),
    requestRecordingPermissionsAsync: async () => ({ granted: this.isMicrophoneGranted }),
  };

  get isPlaying(): boolean {
    return this.players.some((player) => player.playing);
  }

  get openPlayerCount(): number {
    return this.players.filter((player) => !player.isReleased).length;
  }

  reset(): void {
    this.sounds.clear();
    this.players = [];
    this.recorders = [];
    this.mode = DEFAULT_MODE;
    this.isMicrophoneGranted = true;
    this.isCallActive = false;
    this.deactivateSession();
  }

  activateSession(): void {
    if (this.isCallActive) throw new Error('Session activation failed');
    this.isSessionActive = true;
    if (this.mode.interruptionMode === 'duckOthers') this.isDuckingOthers = true;
  }

  deactivateSessionIfIdle(): void {
    if (!this.isPlaying) this.deactivateSession();
  }

  startCall(): void {
    this.isCallActive = true;
    this.deactivateSession();
  }

  /** Ends the interruption without the `shouldResume` option, so the library resumes nothing. */
  endCall(): void {
    this.isCallActive = false;
  }

  disconnectHeadphones(): void {
    this.players.forEach((player) => player.pause());
  }

  private deactivateSession(): void {
    this.players.forEach((player) => player.pause());
    this.isSessionActive = false;
    this.isDuckingOthers = false;
  }

  private setMode(mode: Partial<AudioMode>): void {
    this.mode = { ...DEFAULT_MODE, ...mode };
    if (!this.mode.allowsRecording) this.recorders.forEach((recorder) => void recorder.stop());
  }

  private createPlayer(source: number | { uri: string }, options: AudioPlayerOptions): FakeAudioPlayer {
    const sound = typeof source === 'number' ? BUNDLED_SOUND : this.sounds.get(source.uri);
    const player = new FakeAudioPlayer(sound ?? 'undecodable', options, this);
    this.players.push(player);
    return player;
  }
}

export const fakeAudio = new FakeAudio();
