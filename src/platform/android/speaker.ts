import { Linking } from 'react-native';

import type { Speaker, SpeakOptions, SpeechEngine, Voice } from '@/services/device';

import type { AndroidAudioModule, NativeVoice } from '../../../modules/android-audio';
import { type AudioOutcome, type AudioRequest, createAudioRequest } from './audioRequest';
import type { CallMonitor } from './callMonitor';

const SPEECH_SETTINGS_ACTION = 'com.android.settings.TTS_SETTINGS';
const MAX_SUBMISSION_COUNT = 10;

interface EngineConnection {
  engineId: string;
  isConnected: Promise<boolean>;
}

export class AndroidSpeaker implements Speaker {
  private connection: EngineConnection | null = null;
  private request: AudioRequest | null = null;

  constructor(
    private readonly nativeModule: AndroidAudioModule,
    private readonly callMonitor: CallMonitor,
  ) {}

  /** A screen reader that shares the engine flushes its queue, so an unheard utterance is submitted again. */
  async speak(text: string, options: SpeakOptions): Promise<void> {
    for (let submissionCount = 0; submissionCount < MAX_SUBMISSION_COUNT; submissionCount += 1) {
      if ((await this.submitUtterance(text, options)) === 'ended') return;
    }
    throw new Error(`The speech engine flushed the utterance ${MAX_SUBMISSION_COUNT} times`);
  }

  stop(): void {
    this.request?.resolve();
    this.nativeModule.stopSpeech().catch((error) => console.warn('stopSpeech failed', error));
  }

  async getVoices(engineId: string): Promise<Voice[]> {
    const voices = await this.callEngineWithRetry(engineId, () => this.nativeModule.getVoices());
    return voices.sort(compareByPreference).map(({ name, language, isInstalled, requiresNetwork }) => ({
      id: name,
      name,
      language,
      isInstalled,
      requiresNetwork,
    }));
  }

  getEngines(): Promise<SpeechEngine[]> {
    return this.nativeModule.getEngines();
  }

  resetEngine(): void {
    this.connection = null;
  }

  async openVoiceInstaller(engineId: string): Promise<void> {
    try {
      await this.nativeModule.openVoiceInstaller(engineId || null);
    } catch {
      // Not every engine has a voice data screen. The system's speech settings link to the engine's own.
      await Linking.sendIntent(SPEECH_SETTINGS_ACTION);
    }
  }

  private submitUtterance(
    text: string,
    { engineId, voiceId, rate, stream, onStart }: SpeakOptions,
  ): Promise<AudioOutcome> {
    this.request?.resolve();
    const request = createAudioRequest(this.nativeModule, onStart);
    this.request = request;
    this.callMonitor.watchRequest(request, () => this.stop());

    this.callEngineWithRetry(engineId, async () => {
      // `stop` can be called while the engine initializes.
      if (!request.isSettled()) await this.nativeModule.startSpeech(request.id, text, voiceId, rate, stream);
    }).catch(request.reject);
    return request.result;
  }

  /** Android can end an idle engine's process, which shows only when the next call fails. */
  private callEngineWithRetry<Result>(engineId: string, call: () => Promise<Result>): Promise<Result> {
    return this.callEngine(engineId, call).catch(() => this.callEngine(engineId, call));
  }

  private async callEngine<Result>(engineId: string, call: () => Promise<Result>): Promise<Result> {
    const connection = this.getConnection(engineId);
    try {
      if (!(await connection.isConnected)) throw new Error(`Speech engine "${engineId}" did not initialize`);
      if (this.connection !== connection) throw new Error(`Speech engine "${engineId}" was disconnected`);
      return await call();
    } catch (error) {
      if (this.connection === connection) this.resetEngine();
      throw error;
    }
  }

  private getConnection(engineId: string): EngineConnection {
    if (this.connection?.engineId !== engineId) {
      this.connection = { engineId, isConnected: this.nativeModule.connectEngine(engineId || null) };
    }
    return this.connection;
  }
}

/** Engines return an unordered set, so the name breaks ties to keep the automatic choice stable. */
function compareByPreference(first: NativeVoice, second: NativeVoice): number {
  if (first.isDefault !== second.isDefault) return first.isDefault ? -1 : 1;
  if (first.quality !== second.quality) return second.quality - first.quality;
  return first.name < second.name ? -1 : 1;
}
