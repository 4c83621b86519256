import { Asset } from 'expo-asset';

import { getSoundAssetUri } from './soundAssets';

const LOCAL_URI = 'file:///cache/ExponentAsset-1a2b.wav';

it('extracts a sound again after the cache directory was cleared', async () => {
  const cachedUris = new Set<string>();
  const sharedAsset = new Asset({
    name: 'rising_alarm',
    type: 'wav',
    hash: '1a2b',
    uri: 'assets_rising_alarm',
  });
  jest.spyOn(Asset, 'fromModule').mockReturnValue(sharedAsset);
  jest.spyOn(Asset.prototype, 'downloadAsync').mockImplementation(async function (this: Asset) {
    if (!this.downloaded) cachedUris.add(LOCAL_URI);
    return Object.assign(this, { downloaded: true, localUri: LOCAL_URI });
  });
  await getSoundAssetUri('rising_alarm');

  cachedUris.clear();
  const uri = await getSoundAssetUri('rising_alarm');

  expect([...cachedUris]).toEqual([uri]);
});
