import { getSoundIds } from '@/models/period';
import { LocalizedError } from '@/services/localizedError';

import { buildManualSchedule } from '../builders';
import { createSoundBytes } from '../fakes/fakeFiles';
import { createArchive, restoreArchive } from '../fixtures/backups';
import {
  assertEachTrial,
  captureUserData,
  type PrepareAction,
  runTrials,
  type Trial,
  type UserData,
} from './trials';

const saveNewSchedule: PrepareAction = async ({ services }) => {
  return () => services.schedules.saveSchedule(buildManualSchedule('Pasta', [{}, {}]));
};

/** Removes the period that the run is in. */
const saveRunningSchedule: PrepareAction = async ({ services, clock }) => {
  services.controls.startRun('workout');
  await clock.advanceTime(90_000);
  return () =>
    services.schedules.saveSchedule(buildManualSchedule('Sprint', [{ label: 'Run' }], { id: 'workout' }));
};

const deleteRunningSchedule: PrepareAction = async ({ services, clock }) => {
  services.controls.startRun('workout');
  await clock.advanceTime(90_000);
  return () => services.schedules.deleteSchedule('workout');
};

const importSound: PrepareAction = async ({ services, device }) => {
  device.fileDialogs.selection = { name: 'Bell.mp3', bytes: createSoundBytes(1000) };
  return () => services.sounds.importSound();
};

const saveRecording: PrepareAction = async ({ services, clock }) => {
  const session = services.sounds.createRecordingSession();
  await session.start();
  await clock.advanceTime(5000);
  await session.stop();
  return () => session.save('Greeting');
};

const deleteSound: PrepareAction = async ({ services }) => {
  return () => services.sounds.deleteSound('spare');
};

const restoreBackup: PrepareAction = async ({ services, device }) => {
  device.fileDialogs.selection = { name: 'backup.zip', bytes: await createArchive() };
  return async () => {
    const backup = await services.backup.openBackup();
    await backup?.restore({ withSettings: true }).finally(backup.close);
  };
};

function listNames({ schedules, sounds }: UserData): string[] {
  return [...schedules, ...sounds].map(({ name }) => name).sort();
}

function isRejected({ outcome }: Trial): boolean {
  return outcome.status === 'rejected';
}

const RESTORED_NAMES = ['Evening', 'Tea', 'Stretch', 'Gong'];

describe.each<[string, PrepareAction, { addedNames?: string[]; removedName?: string }]>([
  ['saving a new schedule', saveNewSchedule, { addedNames: ['Pasta'] }],
  ['saving a running schedule', saveRunningSchedule, { addedNames: ['Sprint'], removedName: 'Workout' }],
  ['deleting a running schedule', deleteRunningSchedule, { removedName: 'Workout' }],
  ['importing a sound', importSound, { addedNames: ['Bell'] }],
  ['saving a recording', saveRecording, { addedNames: ['Greeting'] }],
  ['deleting a sound', deleteSound, { removedName: 'Spare' }],
  ['restoring a backup', restoreBackup, { addedNames: RESTORED_NAMES }],
])('a fault while %s', (_description, prepareAction, { addedNames = [], removedName }) => {
  let trials: Trial[];
  beforeAll(async () => {
    trials = await runTrials(prepareAction);
  });

  it('leaves every other schedule and sound unchanged', () =>
    assertEachTrial(trials, ({ before, after }) => {
      const changedNames = [...addedNames, removedName];
      const listOtherRecords = ({ schedules, sounds }: UserData) =>
        [...schedules, ...sounds].filter(({ name }) => !changedNames.includes(name));
      expect(listOtherRecords(after)).toEqual(listOtherRecords(before));
    }));

  it('leaves no corrupt value', () =>
    assertEachTrial(trials, ({ app }) => {
      expect(app.services.stores.database.status.getState().hasCorruptData).toBe(false);
    }));

  it('leaves one complete file for each sound, and no other', () =>
    assertEachTrial(trials, ({ app, after }) => {
      const documentUris = app.device.files.listUris().filter((uri) => uri.startsWith('file:///documents/'));
      expect(documentUris).toHaveLength(after.sounds.length);
      for (const { content, sizeBytes } of after.sounds) expect(content).toHaveLength(sizeBytes);
    }));

  it('loses no change that was reported as saved', () =>
    assertEachTrial(
      trials.filter(({ outcome }) => outcome.status === 'fulfilled'),
      ({ before, after }) => {
        const expectedNames = [...listNames(before).filter((name) => name !== removedName), ...addedNames];
        expect(listNames(after)).toEqual(expectedNames.sort());
      },
    ));

  it('is reported with a message for the user', () =>
    assertEachTrial(trials.filter(isRejected), ({ outcome }) => {
      expect(outcome).toMatchObject({ reason: expect.any(LocalizedError) });
    }));
});

it('keeps either the previous or the edited periods of a schedule whose save had a fault', async () => {
  await assertEachTrial(await runTrials(saveRunningSchedule), ({ after }) => {
    const labels = after.schedules.find(({ id }) => id === 'workout')?.periods.map(({ label }) => label);
    expect([['', ''], ['Run']]).toContainEqual(labels);
  });
});

describe('a restore with a fault', () => {
  let trials: Trial[];
  beforeAll(async () => {
    trials = await runTrials(restoreBackup);
  });

  it('changes nothing when one step fails', () =>
    assertEachTrial(
      trials.filter((trial) => trial.kind === 'one failure' && isRejected(trial)),
      ({ before, after }) => expect(after).toEqual(before),
    ));

  it('never leaves a schedule without its sounds', () =>
    assertEachTrial(trials, ({ after }) => {
      const usedIds = after.schedules.flatMap(({ periods }) => periods.flatMap(getSoundIds));
      expect(after.sounds.map(({ id }) => id)).toEqual(expect.arrayContaining(usedIds));
    }));

  it('is completed by restoring again', async () => {
    const archive = await createArchive();

    await assertEachTrial(trials, async ({ app, before }) => {
      await restoreArchive(app, archive);
      expect(listNames(captureUserData(app))).toEqual([...listNames(before), ...RESTORED_NAMES].sort());
    });
  });
});
