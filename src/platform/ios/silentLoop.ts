import type { AudioStatus } from 'expo-audio';

import { openPlayer, type PlayerHandle } from '../expo/playerHandle';

/** Four seconds of zero samples: 8 kHz, 16 bits, mono. */
const SILENCE_MODULE: number = require('./silence.wav');
const STATUS_INTERVAL_MS = 2000;
/** An estimate of a delay that ends before iOS suspends an app whose audio has stopped. */
const WATCHDOG_INTERVAL_MS = 2000;

interface SilentLoopListener {
  /** Called every few seconds of playback, whatever happens to the wall clock. */
  onProgress(): void;
  /** Called when the system pauses the loop, and repeatedly until it plays again. */
  onInterruption(): void;
}

/** iOS does not suspend an app in the background while it plays audio. */
export class SilentLoop {
  private handle: PlayerHandle | null = null;
  private watchdogId: ReturnType<typeof setInterval> | undefined;
  private wasPlaying = false;

  constructor(private readonly listener: SilentLoopListener) {}

  get isStarted(): boolean {
    return this.handle !== null;
  }

  /** Starts or resumes the loop. Returns false if iOS refuses to activate the audio session. */
  play(): boolean {
    // expo-audio does not forward interruptions, and after one it resumes only if iOS suggests so.
    clearInterval(this.watchdogId);
    this.watchdogId = setInterval(() => {
      if (!this.handle?.player.playing) this.listener.onInterruption();
    }, WATCHDOG_INTERVAL_MS);

    this.handle ??= openPlayer(SILENCE_MODULE, (status) => this.handleStatus(status), STATUS_INTERVAL_MS);
    const { player } = this.handle;
    if (player.playing) return true;
    try {
      player.loop = true;
      player.play();
      return true;
    } catch {
      return false;
    }
  }

  stop(): void {
    clearInterval(this.watchdogId);
    this.closePlayer();
  }

  private handleStatus({ playing, error }: AudioStatus): void {
    if (error) {
      // A failed player cannot play again. The watchdog replaces it.
      this.closePlayer();
      return;
    }
    const wasInterrupted = this.wasPlaying && !playing;
    this.wasPlaying = playing;
    if (playing) this.listener.onProgress();
    if (wasInterrupted) this.listener.onInterruption();
  }

  private closePlayer(): void {
    this.handle?.close();
    this.handle = null;
    this.wasPlaying = false;
  }
}
