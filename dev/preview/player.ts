import type { Player, PlayOptions, SoundProbe } from '@/services/device';

import { readSoundBlob } from './fileStore';

async function decodeSound(uri: string): Promise<AudioBuffer> {
  const blob = await readSoundBlob(uri);
  const context = new OfflineAudioContext({ length: 1, sampleRate: 44_100 });
  return context.decodeAudioData(await blob.arrayBuffer());
}

export const soundProbe: SoundProbe = {
  getDurationMs: async (uri) => Math.round((await decodeSound(uri)).duration * 1000),
};

/**
 * A browser keeps audio suspended until the user has interacted with the page, and then reports no end.
 * A timer ends each sound instead, so that it takes its real duration whether or not it is audible.
 */
export class PreviewPlayer implements Player {
  private context: AudioContext | null = null;
  private playback = new AbortController();

  play(uri: string, options: PlayOptions): Promise<void> {
    return this.startPlayback(uri, { ...options, loop: false });
  }

  loop(uri: string, options: PlayOptions): Promise<void> {
    return this.startPlayback(uri, { ...options, loop: true });
  }

  stop(): void {
    this.playback.abort();
  }

  private async startPlayback(
    uri: string,
    { loop, onStart }: PlayOptions & { loop: boolean },
  ): Promise<void> {
    this.stop();
    const playback = new AbortController();
    this.playback = playback;

    const buffer = await decodeSound(uri);
    if (playback.signal.aborted) return;

    if (navigator.userActivation.hasBeenActive) {
      this.context ??= new AudioContext();
      const source = new AudioBufferSourceNode(this.context, { buffer, loop });
      source.connect(this.context.destination);
      source.start();
      playback.signal.addEventListener('abort', () => source.stop());
    }
    onStart();

    await new Promise((resolve) => {
      playback.signal.addEventListener('abort', resolve);
      if (!loop) setTimeout(resolve, buffer.duration * 1000);
    });
  }
}
