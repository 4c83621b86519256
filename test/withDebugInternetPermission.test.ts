import { mkdirSync, mkdtempSync, readFileSync, rmSync, writeFileSync } from 'node:fs';
import { tmpdir } from 'node:os';
import path from 'node:path';

import { compileModsAsync } from 'expo/config-plugins';

import withDebugInternetPermission from '../plugins/withDebugInternetPermission';

describe('Android debug builds', () => {
  const BUILD_TYPES = ['debug', 'debugOptimized'];
  let projectRoot: string;
  const getManifestPath = (buildType: string) =>
    path.join(projectRoot, 'android/app/src', buildType, 'AndroidManifest.xml');

  beforeAll(async () => {
    projectRoot = mkdtempSync(path.join(tmpdir(), 'hourcall-'));
    for (const manifestPath of BUILD_TYPES.map(getManifestPath)) {
      mkdirSync(path.dirname(manifestPath), { recursive: true });
      writeFileSync(manifestPath, '<manifest><application /></manifest>');
    }
    await compileModsAsync(withDebugInternetPermission({ name: 'Hourcall', slug: 'hourcall' }), {
      projectRoot,
      platforms: ['android'],
    });
  });

  afterAll(() => rmSync(projectRoot, { recursive: true }));

  it.each(BUILD_TYPES)('adds the INTERNET permission to the %s manifest', (buildType) => {
    expect(readFileSync(getManifestPath(buildType), 'utf8')).toContain(
      '<uses-permission android:name="android.permission.INTERNET"/>',
    );
  });
});
