import path from 'node:path';

import { AndroidConfig, type ConfigPlugin, withDangerousMod } from 'expo/config-plugins';

const DEBUG_BUILD_TYPES = ['debug', 'debugOptimized'];

/**
 * Lets debug builds reach Metro. The main manifest blocks INTERNET, and a build type's manifest
 * takes priority over it. Expo has no dedicated mod for those manifests.
 */
const withDebugInternetPermission: ConfigPlugin = (config) =>
  withDangerousMod(config, [
    'android',
    async (modConfig) => {
      for (const buildType of DEBUG_BUILD_TYPES) {
        const { platformProjectRoot } = modConfig.modRequest;
        const manifestPath = path.join(platformProjectRoot, 'app/src', buildType, 'AndroidManifest.xml');
        const manifest = await AndroidConfig.Manifest.readAndroidManifestAsync(manifestPath);
        AndroidConfig.Permissions.ensurePermission(manifest, 'android.permission.INTERNET');
        await AndroidConfig.Manifest.writeAndroidManifestAsync(manifestPath, manifest);
      }
      return modConfig;
    },
  ]);

export default withDebugInternetPermission;
