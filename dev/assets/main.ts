import path from 'node:path';

import { generateImages } from './generateImages';
import { generateSounds } from './generateSounds';

const ASSETS_DIRECTORY = path.join(__dirname, '../../assets');

async function generateAssets(): Promise<void> {
  generateSounds(path.join(ASSETS_DIRECTORY, 'sounds'));
  await generateImages(path.join(ASSETS_DIRECTORY, 'images'));
}

generateAssets().catch((error: unknown) => {
  console.error(error);
  process.exitCode = 1;
});
