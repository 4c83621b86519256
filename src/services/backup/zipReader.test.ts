import { createHash } from 'node:crypto';

import { deflateSync, zipSync } from 'fflate';

import { FakeDevice } from '@test/fakes/fakeDevice';
import { runUntilSettled } from '@test/fixtures/backups';

import { readZipDirectory, type ZipEntry } from './zipDirectory';
import { ZipReader } from './zipReader';

/** Returns the same bytes for the same `sizeBytes`. */
function createIncompressibleBytes(sizeBytes: number): Uint8Array {
  return new Uint8Array(createHash('shake128', { outputLength: sizeBytes }).digest());
}

/** Zips `content` at `level` and reads it back, as an entry with `overrides`. */
async function readZippedContent(content: Uint8Array, level: 0 | 6, overrides: Partial<ZipEntry> = {}) {
  const device = new FakeDevice(0);
  device.files.contents.set('archive', zipSync({ sound: content }, { level }));
  const source = await device.files.openReader('archive');
  const [entry] = await readZipDirectory(source);
  if (!entry) throw new Error('The archive has no entry');

  const readSpy = jest.spyOn(source, 'read');
  const startTimeoutSpy = jest.spyOn(device.clock, 'startTimeout');
  const chunks: Uint8Array[] = [];
  const reading = new ZipReader(source, device.clock).readEntry(
    { ...entry, ...overrides },
    (chunk) => void chunks.push(chunk),
  );
  const error = await runUntilSettled(device, reading).catch((reason: unknown) => reason);
  return {
    error,
    chunks,
    readLengths: readSpy.mock.calls.map(([, length]) => length),
    yieldCount: startTimeoutSpy.mock.calls.length,
  };
}

describe.each([0, 6] as const)('an entry at compression level %d', (level) => {
  const content = createIncompressibleBytes(1_200_000);

  it('arrives unchanged', async () => {
    const { chunks } = await readZippedContent(content, level);

    expect(Buffer.concat(chunks).equals(content)).toBe(true);
  });

  it('is read at most 256 KiB at a time', async () => {
    const { readLengths } = await readZippedContent(content, level);

    expect(Math.max(...readLengths)).toBe(262_144);
  });

  it('lets timers run between chunks', async () => {
    const { yieldCount } = await readZippedContent(content, level);

    expect(yieldCount).toBe(4);
  });

  it('is refused when it is shorter than declared', async () => {
    const { error } = await readZippedContent(content, level, { sizeBytes: 1_200_001 });

    expect(error).toMatchObject({ messageKey: 'errors.backupDamaged' });
  });
});

describe('a deflate bomb', () => {
  const zeros = new Uint8Array(20_000_000);

  it('is inflated in chunks of about 1 MB', async () => {
    const { chunks } = await readZippedContent(zeros, 6);

    expect(Math.max(...chunks.map((chunk) => chunk.length))).toBeLessThan(1_100_000);
  });

  it('is refused before more than its declared size is delivered', async () => {
    expect(await readZippedContent(zeros, 6, { sizeBytes: 64 })).toMatchObject({
      error: { messageKey: 'errors.backupDamaged' },
      chunks: [],
    });
  });
});

it('refuses a long remainder after the end of a deflate stream without buffering it', async () => {
  const content = new Uint8Array(5_000_000);
  content.set(deflateSync(new Uint8Array(64)));

  expect(await readZippedContent(content, 0, { compressionMethod: 8, sizeBytes: 64 })).toMatchObject({
    error: { messageKey: 'errors.backupDamaged' },
    readLengths: [30, 262_144],
  });
});
