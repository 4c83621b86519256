import * as fc from 'fast-check';
import { strFromU8 } from 'fflate';

import { buildManualSchedule, buildPlannedSchedule, buildSound } from '../builders';
import type { StoredData } from '../fakes/appProcess';
import { launchApp, type LaunchedApp } from '../launchApp';
import { FAULT_KINDS, FaultInjector, type FaultKind } from './faultInjector';

const SEED = 20_270_111;
const DATA_SET_COUNT = 3;

/** Brings the app to the moment before an action, and returns that action. */
export type PrepareAction = (app: LaunchedApp) => Promise<() => Promise<unknown>>;

export type UserData = ReturnType<typeof captureUserData>;

export interface Trial {
  kind: FaultKind;
  /** Null for the trial without a fault. */
  faultedStep: string | null;
  /** The relaunched app. */
  app: LaunchedApp;
  outcome: PromiseSettledResult<unknown> | { status: 'interrupted' };
  before: UserData;
  after: UserData;
}

/** Each data set has the manual schedule "workout" and the unused sound "spare", beside random records. */
const storedDataArbitrary = fc
  .array(
    fc.record({ periodCount: fc.integer({ min: 1, max: 30 }), sizeBytes: fc.integer({ min: 64, max: 999 }) }),
    { minLength: 1, maxLength: 4 },
  )
  .map((items): StoredData => ({
    schedules: [
      buildManualSchedule('Workout', [{ durationSec: 60 }, {}], { id: 'workout' }),
      ...items.map(({ periodCount }, index) =>
        buildPlannedSchedule(
          `Routine ${index}`,
          '18:00',
          Array(periodCount).fill({ preSoundId: `sound-${index}` }),
        ),
      ),
    ],
    sounds: [
      buildSound('Spare'),
      ...items.map(({ sizeBytes }, index) => buildSound(`Sound ${index}`, { sizeBytes })),
    ],
    settings: { rate: 0.75 },
  }));

export function captureUserData({ device, services: { stores } }: LaunchedApp) {
  const readFile = (filePath: string) =>
    strFromU8(device.files.contents.get(device.files.getDocumentUri(filePath)) ?? new Uint8Array(), true);
  return {
    schedules: stores.schedules.getValue(),
    sounds: stores.sounds.getValue().map((sound) => ({ ...sound, content: readFile(sound.filePath) })),
    settings: stores.settings.getValue(),
  };
}

async function runTrial(
  data: StoredData,
  prepareAction: PrepareAction,
  kind: FaultKind,
  stepIndex: number,
): Promise<Trial> {
  const app = await launchApp(data);
  const runAction = await prepareAction(app);
  const before = captureUserData(app);

  const injector = new FaultInjector(app.device, app.appProcess, { kind, stepIndex });
  let outcome: Trial['outcome'] = { status: 'interrupted' };
  void Promise.allSettled([runAction()]).then(([result]) => (outcome = result));
  await app.clock.advanceTime(1000);
  app.appProcess.killProcess();
  injector.restoreOperations();

  const relaunchedApp = { ...app, services: await app.appProcess.launchProcess() };
  await app.clock.advanceTime(10_000);
  const { faultedStep } = injector;
  return { kind, faultedStep, app: relaunchedApp, outcome, before, after: captureUserData(relaunchedApp) };
}

/** Runs the action with a fault at each of its steps in turn and then with none, and relaunches the app each time. */
export async function runTrials(prepareAction: PrepareAction): Promise<Trial[]> {
  const trials: Trial[] = [];
  for (const data of fc.sample(storedDataArbitrary, { seed: SEED, numRuns: DATA_SET_COUNT })) {
    for (const kind of FAULT_KINDS) {
      for (let stepIndex = 0; ; stepIndex += 1) {
        const trial = await runTrial(data, prepareAction, kind, stepIndex);
        trials.push(trial);
        if (trial.faultedStep === null) break;
      }
    }
  }
  return trials;
}

/** Names the fault of the first trial for which `assertTrial` throws. */
export async function assertEachTrial(
  trials: Trial[],
  assertTrial: (trial: Trial) => Promise<void> | void,
): Promise<void> {
  if (trials.length === 0) throw new Error('trials is empty, so the assertion would check nothing');
  for (const trial of trials) {
    try {
      await assertTrial(trial);
    } catch (error) {
      throw new Error(`Assertion failed after ${trial.kind} at ${trial.faultedStep ?? 'no step'}`, {
        cause: error,
      });
    }
  }
}
