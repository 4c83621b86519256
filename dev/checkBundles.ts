import { readFileSync, statSync } from 'node:fs';
import { join } from 'node:path';

import { BYTES_PER_MEGABYTE } from '@/models/limits';

import { type BenchmarkRow, printRows } from './benchmark/report';

const BUNDLE_DIRECTORY = 'output/bundles';

interface PlatformFiles {
  bundle: string;
  assets: { path: string }[];
}

function readJson<Content>(relativePath: string): Content {
  return JSON.parse(readFileSync(join(BUNDLE_DIRECTORY, relativePath), 'utf8'));
}

function createSizeRow(measure: string, relativePaths: string[], limitMegabytes: number): BenchmarkRow {
  const sizeBytes = [...new Set(relativePaths)].reduce(
    (total, path) => total + statSync(join(BUNDLE_DIRECTORY, path)).size,
    0,
  );
  const megabytes = sizeBytes / BYTES_PER_MEGABYTE;
  return {
    measure,
    result: `${megabytes.toFixed(2)} MB`,
    target: { description: `at most ${limitMegabytes} MB`, isMet: megabytes <= limitMegabytes },
  };
}

function createSourceRow(platform: string, { bundle }: PlatformFiles): BenchmarkRow {
  const { sources } = readJson<{ sources: string[] }>(`${bundle}.map`);
  if (!sources.includes('/src/App.tsx')) {
    throw new Error(`The source map of ${bundle} does not list /src/App.tsx`);
  }
  const developmentSources = sources.filter((source) =>
    /^\/(dev|test|e2e)\/|^\/src\/.*\.test\./.test(source),
  );
  return {
    measure: `Development files in the ${platform} bundle`,
    result: developmentSources.join(', ') || 'none',
    target: { description: 'none', isMet: developmentSources.length === 0 },
  };
}

const { android, ios } = readJson<{ fileMetadata: Record<'android' | 'ios', PlatformFiles> }>(
  'metadata.json',
).fileMetadata;
const rows = [
  createSourceRow('Android', android),
  createSourceRow('iOS', ios),
  createSizeRow(
    android.bundle.endsWith('.hbc') ? 'Android bytecode' : 'Android JavaScript',
    [android.bundle],
    5.5,
  ),
  createSizeRow(
    'Android assets',
    android.assets.map(({ path }) => path),
    2.5,
  ),
];
printRows(rows);
if (rows.some(({ target }) => !target?.isMet)) process.exitCode = 1;
