import type { AudioPlayerOptions, AudioStatus } from 'expo-audio';

const LOAD_DELAY_MS = 10;
const DEACTIVATION_DELAY_MS = 100;

/** A "stalled" sound never produces a status. A duration of zero is unknown to the player. */
export type FakeSound = { durationMs: number } | 'undecodable' | 'stalled';

interface Session {
  activateSession(): void;
  deactivateSessionIfIdle(): void;
}

type StatusListener = (status: Partial<AudioStatus>) => void;

/** Follows expo-audio's AudioPlayer.swift: `error` and `didJustFinish` each appear in one status only. */
export class FakeAudioPlayer {
  loop = false;
  playing = false;
  isReleased = false;
  private readonly listeners = new Set<StatusListener>();
  private timerIds: ReturnType<typeof setTimeout>[] = [];

  constructor(
    private readonly sound: FakeSound,
    private readonly options: AudioPlayerOptions,
    private readonly session: Session,
  ) {
    if (sound === 'stalled') return;
    const failure = { isLoaded: false, error: 'Cannot Open' };
    setTimeout(() => this.emitStatus(sound === 'undecodable' ? failure : {}), LOAD_DELAY_MS);
  }

  addListener(_eventName: 'playbackStatusUpdate', listener: StatusListener): { remove(): void } {
    this.listeners.add(listener);
    return { remove: () => this.listeners.delete(listener) };
  }

  play(): void {
    this.assertNotReleased();
    this.session.activateSession();
    if (typeof this.sound === 'string' || this.playing) return;

    this.playing = true;
    this.timerIds.push(setInterval(() => this.emitStatus(), this.options.updateInterval));
    if (!this.loop) this.timerIds.push(setTimeout(() => this.finishPlayback(), this.sound.durationMs));
  }

  /** Only unregisters the player: the sound continues. */
  remove(): void {
    this.assertNotReleased();
  }

  release(): void {
    this.stopPlayback();
    this.isReleased = true;
  }

  pause(): void {
    if (!this.playing) return;
    this.stopPlayback();
    setTimeout(() => this.emitStatus({ playing: false }));
  }

  /** Stops without a status. */
  stopPlayback(): void {
    this.playing = false;
    this.timerIds.splice(0).forEach(clearTimeout);
  }

  failPlayback(): void {
    this.stopPlayback();
    this.emitStatus({ error: 'Cannot Complete Action' });
  }

  private finishPlayback(): void {
    this.stopPlayback();
    this.emitStatus({ didJustFinish: true });
    if (!this.options.keepAudioSessionActive) {
      setTimeout(() => this.session.deactivateSessionIfIdle(), DEACTIVATION_DELAY_MS);
    }
  }

  private emitStatus(overrides: Partial<AudioStatus> = {}): void {
    const { loop, playing, sound } = this;
    const duration = typeof sound === 'string' ? 0 : sound.durationMs / 1000;
    const status = {
      loop,
      playing,
      duration,
      isLoaded: true,
      didJustFinish: false,
      error: null,
      ...overrides,
    };
    this.listeners.forEach((listener) => listener(status));
  }

  private assertNotReleased(): void {
    if (this.isReleased) throw new Error('The shared object was already released');
  }
}
