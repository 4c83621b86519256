import { type AudioPlayer, type AudioSource, type AudioStatus, createAudioPlayer } from 'expo-audio';

export interface PlayerHandle {
  player: AudioPlayer;
  /** Stops playback and status events, and frees the native player. */
  close(): void;
}

/** Starts loading `source`. A missing or undecodable file is reported only as the `error` of one status. */
export function openPlayer(
  source: AudioSource,
  onStatus: (status: AudioStatus) => void,
  updateIntervalMs = 250,
): PlayerHandle {
  // By default iOS deactivates the session 100 ms after a sound, which cuts off the speech that follows it.
  const player = createAudioPlayer(source, {
    keepAudioSessionActive: true,
    updateInterval: updateIntervalMs,
  });
  const subscription = player.addListener('playbackStatusUpdate', onStatus);

  return {
    player,
    close() {
      subscription.remove();
      player.remove();
      player.release();
    },
  };
}
