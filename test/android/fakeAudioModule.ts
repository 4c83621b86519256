import { EventEmitter } from 'node:events';

import type { AudioStream } from '@/models/settings';

import type { AndroidAudioModule, NativeVoice, RequestStateEvent } from '../../modules/android-audio';
import type { FakeProcess } from './fakeProcess';

const ENGINE_INITIALIZATION_MS = 1500;
const UTTERANCE_DURATION_MS = 2500;
const SOUND_DURATION_MS = 1000;

export function buildNativeVoice(overrides: Partial<NativeVoice> = {}): NativeVoice {
  return {
    name: 'en-us-local',
    language: 'en-US',
    quality: 400,
    isDefault: false,
    isInstalled: true,
    requiresNetwork: false,
    ...overrides,
  };
}

/** The phone's audio conditions, and a record of what was audible, across processes. */
export class AudioState {
  engineFault: 'initializationFails' | 'initializationHangs' | 'refuses' | 'fails' | 'hangs' | null = null;
  playbackFault: 'missingFile' | 'undecodableFile' | 'hangs' | null = null;
  /** How many of the next utterances a screen reader flushes before they start. */
  pendingFlushCount = 0;
  voices = [buildNativeVoice()];
  hasVoiceInstaller = true;
  isFocusRefused = false;
  isCallActive = false;
  volumes: Record<AudioStream, number> = { alarm: 1, media: 0.5 };

  readonly utterances: {
    text: string;
    startedAt: number;
    enginePackage: string | null;
    voiceName: string;
    rate: number;
    stream: AudioStream;
  }[] = [];
  readonly sounds: { uri: string; startedAt: number; stream: AudioStream; isLooping: boolean }[] = [];
  readonly vibrations: number[][] = [];
  readonly openedInstallers: (string | null)[] = [];
  connectionCount = 0;
  speechStopCount = 0;
  isPlaying = false;
  hasFocus = false;
  isVibrationRepeating = false;

  getSpokenTexts(): string[] {
    return this.utterances.map(({ text }) => text);
  }
}

/** Mirrors the Kotlin of modules/android-audio within one process. */
export class FakeAudioModule implements AndroidAudioModule {
  private readonly emitter = new EventEmitter();
  private connection: { enginePackage: string | null } | null = null;
  private utteranceRequestId = '';
  private cancelInitialization?: () => void;
  private cancelUtterance?: () => void;
  private cancelSound?: () => void;

  constructor(
    private readonly state: AudioState,
    private readonly process: FakeProcess,
  ) {}

  /** The client is not told, and a current utterance reports no final state. */
  killEngineProcess(): void {
    this.connection = null;
    this.cancelUtterance?.();
  }

  /** Another client of the engine stops the audible utterance. */
  interruptUtterance(): void {
    this.cancelUtterance?.();
    this.emitState(this.utteranceRequestId, 'stopped');
  }

  addListener(eventName: 'onRequestState', listener: (event: RequestStateEvent) => void): { remove(): void } {
    this.emitter.on(eventName, listener);
    return { remove: () => this.emitter.off(eventName, listener) };
  }

  async getEngines(): Promise<{ id: string; name: string }[]> {
    return [{ id: 'org.example.speech', name: 'Example Speech' }];
  }

  async openVoiceInstaller(enginePackage: string | null): Promise<void> {
    if (!this.state.hasVoiceInstaller) throw new Error('ActivityNotFoundException');
    this.state.openedInstallers.push(enginePackage);
  }

  connectEngine(enginePackage: string | null): Promise<boolean> {
    this.state.connectionCount += 1;
    this.connection = null;
    this.cancelInitialization?.();
    this.cancelUtterance?.();
    return new Promise((resolve) => {
      if (this.state.engineFault === 'initializationHangs') return;
      this.cancelInitialization = this.process.postTask(() => {
        if (this.state.engineFault !== 'initializationFails') this.connection = { enginePackage };
        resolve(this.connection !== null);
      }, ENGINE_INITIALIZATION_MS);
    });
  }

  getVoices(): Promise<NativeVoice[]> {
    return this.process.callAsync(() => {
      if (this.connection === null) throw new Error('The speech engine returned no voice list');
      return [...this.state.voices];
    });
  }

  startSpeech(
    requestId: string,
    text: string,
    voiceName: string,
    rate: number,
    stream: AudioStream,
  ): Promise<void> {
    return this.process.callAsync(() => {
      const { engineFault, voices } = this.state;
      if (this.connection === null) throw new Error('The speech engine returned no voice list');
      if (!voices.some(({ name }) => name === voiceName)) throw new Error(`Cannot set voice ${voiceName}`);
      if (engineFault === 'refuses') throw new Error('TextToSpeech.speak returned -1');
      if (engineFault === 'fails') this.emitState(requestId, 'failed');
      if (engineFault === 'fails' || engineFault === 'hangs') return;
      if (this.state.pendingFlushCount > 0) {
        this.state.pendingFlushCount -= 1;
        this.emitState(requestId, 'stopped');
        return;
      }

      this.cancelUtterance?.();
      this.utteranceRequestId = requestId;
      this.state.utterances.push({
        text,
        startedAt: Date.now(),
        ...this.connection,
        voiceName,
        rate,
        stream,
      });
      this.cancelUtterance = this.process.postTask(
        () => this.emitState(requestId, 'finished'),
        UTTERANCE_DURATION_MS,
      );
      this.emitState(requestId, 'started');
    });
  }

  stopSpeech(): Promise<void> {
    this.state.speechStopCount += 1;
    return this.process.callAsync(() => this.cancelUtterance?.());
  }

  async startPlayback(
    requestId: string,
    uri: string,
    stream: AudioStream,
    isLooping: boolean,
  ): Promise<void> {
    this.releasePlayer();
    const { playbackFault } = this.state;
    if (playbackFault === 'missingFile') throw new Error('IOException: setDataSource failed');
    if (playbackFault === 'hangs') return;

    this.cancelSound = this.process.postTask(() => {
      if (playbackFault === 'undecodableFile') return this.emitState(requestId, 'failed');
      this.state.sounds.push({ uri, startedAt: Date.now(), stream, isLooping });
      this.state.isPlaying = true;
      if (!isLooping) {
        this.cancelSound = this.process.postTask(() => this.finishSound(requestId), SOUND_DURATION_MS);
      }
      this.emitState(requestId, 'started');
    });
  }

  async stopPlayback(): Promise<void> {
    this.releasePlayer();
  }

  requestFocus(): boolean {
    this.state.hasFocus = !this.state.isFocusRefused && !this.state.isCallActive;
    return this.state.hasFocus;
  }

  abandonFocus(): void {
    this.state.hasFocus = false;
  }

  isCallActive(): boolean {
    return this.state.isCallActive;
  }

  getVolume(stream: AudioStream): number {
    return this.state.volumes[stream];
  }

  startVibration(timingsMs: number[], isRepeating: boolean): void {
    this.state.vibrations.push(timingsMs);
    this.state.isVibrationRepeating = isRepeating;
  }

  stopVibration(): void {
    this.state.isVibrationRepeating = false;
  }

  private finishSound(requestId: string): void {
    this.releasePlayer();
    this.emitState(requestId, 'finished');
  }

  private releasePlayer(): void {
    this.cancelSound?.();
    this.state.isPlaying = false;
  }

  private emitState(requestId: string, state: RequestStateEvent['state']): void {
    this.emitter.emit('onRequestState', { requestId, state });
  }
}
