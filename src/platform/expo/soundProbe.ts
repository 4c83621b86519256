import type { AudioStatus } from 'expo-audio';

import type { SoundProbe } from '@/services/device';

import { estimateAdtsDurationMs } from './adtsDuration';
import { fileStore } from './fileStore';
import { openPlayer, type PlayerHandle } from './playerHandle';

const LOAD_TIMEOUT_MS = 10_000;

export const soundProbe: SoundProbe = {
  async getDurationMs(uri) {
    // Android plays a raw AAC file, but knows its duration only after buffering all of it.
    const reader = await fileStore.openReader(uri);
    const estimatedDurationMs = await estimateAdtsDurationMs(reader).finally(() => reader.close());
    return loadDurationMs(uri, estimatedDurationMs);
  },
};

/** Resolves to `estimatedDurationMs`, unless it is null, if the sound loads without a duration. */
async function loadDurationMs(uri: string, estimatedDurationMs: number | null): Promise<number> {
  let handle: PlayerHandle | undefined;
  let timeoutId: ReturnType<typeof setTimeout> | undefined;
  try {
    return await new Promise<number>((resolve, reject) => {
      const handleStatus = ({ error, isLoaded, duration }: AudioStatus): void => {
        const durationMs = duration > 0 ? Math.round(duration * 1000) : estimatedDurationMs;
        if (error) reject(new Error(`Cannot decode ${uri}: ${error}`));
        else if (isLoaded && durationMs !== null) resolve(durationMs);
      };
      const handleTimeout = (): void => reject(new Error(`${uri} did not load within ${LOAD_TIMEOUT_MS} ms`));
      handle = openPlayer({ uri }, handleStatus);
      timeoutId = setTimeout(handleTimeout, LOAD_TIMEOUT_MS);
    });
  } finally {
    clearTimeout(timeoutId);
    handle?.close();
  }
}
