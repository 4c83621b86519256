import { Asset } from 'expo-asset';

import type { SoundAssetId } from '@/models/builtInSounds';

const SOUND_MODULES: Record<SoundAssetId, number> = {
  soft_chime: require('../../../assets/sounds/soft_chime.wav'),
  wood_block: require('../../../assets/sounds/wood_block.wav'),
  two_bells: require('../../../assets/sounds/two_bells.wav'),
  rising_alarm: require('../../../assets/sounds/rising_alarm.wav'),
  classic_alarm: require('../../../assets/sounds/classic_alarm.wav'),
  failure_beep: require('../../../assets/sounds/failure_beep.wav'),
};

/** In a release build, `downloadAsync` reads the app's own package and uses no network. */
export async function getSoundAssetUri(assetId: SoundAssetId): Promise<string> {
  // Android extracts an asset into the cache directory, which can be cleared while the process runs.
  // The instance from `fromModule` would keep the stale path; a new one extracts the file again.
  const { name, type, hash, uri } = Asset.fromModule(SOUND_MODULES[assetId]);
  const { localUri } = await new Asset({ name, type, hash, uri }).downloadAsync();
  if (localUri === null) throw new Error(`Sound asset ${assetId} has no localUri`);
  return localUri;
}
