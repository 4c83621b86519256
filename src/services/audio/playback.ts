import { FAILURE_BEEP, findBuiltInSound } from '@/models/builtInSounds';
import type { AudioStream } from '@/models/settings';

import type { DeviceServices } from '../device';
import type { Stores } from '../storage/stores';
import { waitForResult, type WaitResult } from '../waitForResult';
import type { VoiceCatalog } from './voices';

/** The timeout for an engine or a player to become audible. */
const START_TIMEOUT_MS = 5000;
/** UTF-8 length tracks spoken length across scripts: a CJK character is three bytes and a whole syllable. */
const SPEECH_TIMEOUT_PER_BYTE_MS = 150;

export interface PlaybackDependencies {
  device: DeviceServices;
  stores: Stores;
  voices: VoiceCatalog;
}

interface SoundSource {
  durationMs: number;
  getUri(): Promise<string>;
}

function getSpeechTimeoutMs(text: string, rate: number): number {
  const byteCount = new TextEncoder().encode(text).length;
  return START_TIMEOUT_MS + Math.round((byteCount * SPEECH_TIMEOUT_PER_BYTE_MS) / rate);
}

/** The audio of one queue item. Every method settles, and plays nothing once `signal` is aborted. */
export class Playback {
  /** When the first sound or word became audible. */
  startedAt: number | null = null;
  /** The cause of failed or omitted speech; otherwise null. */
  speechFault: 'failed' | 'expired' | 'dropped' | null = null;
  stream: AudioStream;

  constructor(
    private readonly dependencies: PlaybackDependencies,
    readonly signal: AbortSignal,
    private readonly expiresAt = Infinity,
  ) {
    this.stream = dependencies.stores.settings.getValue().stream;
  }

  /** Speaks the text, or beeps if it cannot be spoken. `getText` is called when the engine is ready. */
  async speak(getText: () => string | null): Promise<void> {
    const { device, stores, voices } = this.dependencies;
    const voice = await Promise.race([voices.resolveVoice(), this.waitForAbort()]);
    if (this.signal.aborted) return;
    // A pre-sound or a slow engine can take seconds, so what the queue checked may no longer hold.
    if (device.audioSession.isCallActive()) return this.omitSpeech('dropped');
    if (device.clock.getNow() >= this.expiresAt) return this.omitSpeech('expired');
    const text = getText();
    if (text === null) return;
    if (!voice) return this.signalFailure();

    const { language, engineId, rate } = stores.settings.getValue();
    const timeoutMs = getSpeechTimeoutMs(text, rate);
    const { status } = await this.waitForAudio(
      async (onStart) =>
        device.speaker.speak(text, {
          language,
          engineId,
          rate,
          stream: this.stream,
          voiceId: voice.id,
          onStart,
        }),
      // Speech that is audible gets twice the time, because digits and slow voices exceed the estimate.
      { startTimeoutMs: timeoutMs, limitMs: 2 * timeoutMs },
    );
    if (status === 'completed') return voices.reportSuccess();
    device.speaker.stop();
    if (status === 'aborted') return;
    voices.reportFailure();
    await this.signalFailure();
  }

  /** Plays the sound, cut at `limitMs`. Resolves to false if it is missing or was never audible. */
  playSound(soundId: string | null, limitMs = Infinity): Promise<boolean> {
    const source = this.findSource(soundId);
    if (!source) return Promise.resolve(false);
    return this.playSource('play', source, Math.min(limitMs, source.durationMs + START_TIMEOUT_MS));
  }

  /** As `playSound`, for a file that is not in the library. */
  playFile(uri: string, durationMs: number): Promise<boolean> {
    return this.playSource('play', { durationMs, getUri: async () => uri }, durationMs + START_TIMEOUT_MS);
  }

  /** Repeats the sound until `endAt`. Resolves to false if it is missing or was never audible. */
  loopSound(soundId: string | null, endAt: number): Promise<boolean> {
    const source = this.findSource(soundId);
    if (!source) return Promise.resolve(false);
    return this.playSource('loop', source, endAt - this.dependencies.device.clock.getNow());
  }

  waitForAbort(): Promise<undefined> {
    return new Promise((resolve) => {
      if (this.signal.aborted) resolve(undefined);
      else this.signal.addEventListener('abort', () => resolve(undefined));
    });
  }

  private async playSource(method: 'play' | 'loop', source: SoundSource, limitMs: number): Promise<boolean> {
    if (this.signal.aborted || limitMs <= 0) return true;
    const { player } = this.dependencies.device;
    let isCancelled = false;
    const { status, isAudible } = await this.waitForAudio(
      async (onStart) => {
        const uri = await source.getUri();
        if (!isCancelled) await player[method](uri, { stream: this.stream, onStart });
      },
      { startTimeoutMs: Math.min(limitMs, START_TIMEOUT_MS), limitMs },
    );
    isCancelled = true;
    if (status !== 'completed') player.stop();
    return status === 'timedOut' ? isAudible : status !== 'failed';
  }

  /** Waits up to `startTimeoutMs` for `play`, or up to `limitMs` in total if it is audible by then. */
  private async waitForAudio(
    play: (onStart: () => void) => Promise<void>,
    { startTimeoutMs, limitMs }: { startTimeoutMs: number; limitMs: number },
  ): Promise<{ status: WaitResult<void>['status']; isAudible: boolean }> {
    const { clock } = this.dependencies.device;
    let isAudible = false;
    const playing = play(() => {
      isAudible = true;
      this.startedAt ??= clock.getNow();
    });
    const waitForEnd = (timeoutMs: number): Promise<WaitResult<void>> =>
      waitForResult(() => playing, { clock, signal: this.signal, timeoutMs });

    let { status } = await waitForEnd(startTimeoutMs);
    if (status === 'timedOut' && isAudible && limitMs > startTimeoutMs) {
      ({ status } = await waitForEnd(limitMs - startTimeoutMs));
    }
    return { status, isAudible };
  }

  private findSource(soundId: string | null): SoundSource | undefined {
    const { device, stores } = this.dependencies;
    const asset = soundId === FAILURE_BEEP.id ? FAILURE_BEEP : findBuiltInSound(soundId ?? '');
    if (asset) return { durationMs: asset.durationMs, getUri: () => device.files.getSoundAssetUri(asset.id) };
    const sound = stores.sounds.getValue().find(({ id }) => id === soundId);
    return (
      sound && {
        durationMs: sound.durationMs,
        getUri: async () => device.files.getDocumentUri(sound.filePath),
      }
    );
  }

  private omitSpeech(cause: 'expired' | 'dropped'): void {
    this.speechFault = cause;
  }

  private async signalFailure(): Promise<void> {
    this.speechFault = 'failed';
    await this.playSound(FAILURE_BEEP.id);
  }
}
