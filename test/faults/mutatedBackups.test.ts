import * as fc from 'fast-check';
import { unzipSync, zipSync } from 'fflate';

import { captureDeviceData, createArchive, restoreArchive } from '../fixtures/backups';
import { buildEveningSchedule, buildSound } from '../builders';
import { launchApp } from '../launchApp';

const SEED = 20_270_111;
const RUN_COUNT = 1000;

const EXISTING_DATA = { schedules: [buildEveningSchedule()], sounds: [buildSound('Bell')] };

/** Generates copies of `archive` in which up to three ranges are overwritten, inserted, removed or truncated. */
function createMutationArbitrary(archive: Uint8Array): fc.Arbitrary<Uint8Array> {
  const mutationArbitrary = fc.record({
    type: fc.constantFrom('overwrite', 'overwrite', 'overwrite', 'insert', 'remove', 'truncate'),
    offset: fc.noBias(fc.nat(archive.length - 1)),
    bytes: fc.uint8Array({ minLength: 1, maxLength: 4 }),
  });
  return fc.array(mutationArbitrary, { minLength: 1, maxLength: 3 }).map((mutations) => {
    const result = [...archive];
    for (const { type, offset, bytes } of mutations) {
      if (type === 'overwrite') result.splice(offset, bytes.length, ...bytes);
      if (type === 'insert') result.splice(offset, 0, ...bytes);
      if (type === 'remove') result.splice(offset, bytes.length);
      if (type === 'truncate') result.splice(offset);
    }
    return Uint8Array.from(result);
  });
}

async function attemptRestore(archive: Uint8Array) {
  const app = await launchApp(EXISTING_DATA);
  const before = captureDeviceData(app.device);
  const [outcome] = await Promise.allSettled([restoreArchive(app, archive)]);
  return { outcome, before, after: captureDeviceData(app.device) };
}

it.each<[string, (archive: Uint8Array) => Uint8Array]>([
  ['an exported', (archive) => archive],
  ['a deflated', (archive) => zipSync(unzipSync(archive), { mtime: '2027-01-11T12:00' })],
])('restores either all or none of %s backup with random mutations', async (_description, convertArchive) => {
  const archive = convertArchive(await createArchive());
  const intact = await attemptRestore(archive);
  const statuses = new Set<string>();

  await fc.assert(
    fc.asyncProperty(createMutationArbitrary(archive), async (mutatedArchive) => {
      const { outcome, before, after } = await attemptRestore(mutatedArchive);
      statuses.add(outcome.status);
      if (outcome.status === 'rejected') expect(outcome.reason.messageKey).toMatch(/^errors\.backup/);
      expect(after).toEqual(outcome.status === 'fulfilled' ? intact.after : before);
    }),
    { seed: SEED, numRuns: RUN_COUNT },
  );

  expect(statuses).toEqual(new Set(['fulfilled', 'rejected']));
});
