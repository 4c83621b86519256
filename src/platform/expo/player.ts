import type { AudioStatus } from 'expo-audio';

import type { Player, PlayOptions } from '@/services/device';

import { openPlayer, type PlayerHandle } from './playerHandle';

interface Playback {
  uri: string;
  handle: PlayerHandle;
  state: 'loading' | 'playing' | 'interrupted';
  onStart(): void;
  resolve(): void;
  reject(error: unknown): void;
}

/** Plays on the media stream: expo-audio cannot select another. */
export class ExpoPlayer implements Player {
  private playback: Playback | null = null;

  play(uri: string, { onStart }: PlayOptions): Promise<void> {
    return this.startPlayback(uri, { onStart, loop: false });
  }

  loop(uri: string, { onStart }: PlayOptions): Promise<void> {
    return this.startPlayback(uri, { onStart, loop: true });
  }

  stop(): void {
    const { playback } = this;
    this.playback = null;
    playback?.resolve();
    playback?.handle.close();
  }

  private startPlayback(uri: string, { onStart, loop }: { onStart(): void; loop: boolean }): Promise<void> {
    this.stop();
    return new Promise((resolve, reject) => {
      const handle = openPlayer({ uri }, (status) => this.handleStatus(playback, status));
      const playback: Playback = { uri, handle, state: 'loading', onStart, resolve, reject };
      this.playback = playback;
      handle.player.loop = loop;
      this.requestPlay(playback);
    });
  }

  private handleStatus(playback: Playback, status: AudioStatus): void {
    if (status.error) {
      this.failPlayback(playback, new Error(`Cannot play ${playback.uri}: ${status.error}`));
      return;
    }
    // A short sound can finish before any status says that it is playing.
    if (status.playing || status.didJustFinish) {
      const isFirstStart = playback.state === 'loading';
      playback.state = 'playing';
      if (isFirstStart) playback.onStart();
    }
    if (status.didJustFinish && !status.loop) {
      this.stop();
    } else if (status.loop && !status.playing && playback.state === 'playing') {
      // expo-audio pauses when headphones are disconnected, but an alarm must keep ringing.
      playback.state = 'interrupted';
      this.requestPlay(playback);
    }
  }

  /** On iOS, `play` throws if the audio session cannot be activated. */
  private requestPlay(playback: Playback): void {
    try {
      playback.handle.player.play();
    } catch (error) {
      this.failPlayback(playback, error);
    }
  }

  private failPlayback(playback: Playback, error: unknown): void {
    playback.reject(error);
    this.stop();
  }
}
