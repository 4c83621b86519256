import * as fc from 'fast-check';

import { FINISH_EVENTS, SPOKEN_MODES } from '@/models/period';
import type { Schedule } from '@/models/schedule';

import { startManualRuns } from '../launchApp';
import {
  createPeriodArbitrary,
  createSchedulesArbitrary,
  PROPERTY_OPTIONS,
  SETTLING_TIME_MS,
} from './arbitraries';

const schedulesArbitrary = createSchedulesArbitrary(createPeriodArbitrary(SPOKEN_MODES, FINISH_EVENTS));
const killsArbitrary = fc.array(fc.record({ delayMs: fc.nat(60_000), isRelaunched: fc.boolean() }), {
  minLength: 1,
});

async function listAudioEvents(schedules: Schedule[], kills: { delayMs: number; isRelaunched: boolean }[]) {
  const { appProcess, clock, device, log } = await startManualRuns(schedules);
  for (const { delayMs, isRelaunched } of kills) {
    await clock.advanceTime(delayMs);
    // The queue holds audio focus unless it is empty.
    if (!device.audioSession.hasFocus) appProcess.killProcess();
    if (isRelaunched) await appProcess.launchProcess();
  }
  await clock.advanceTime(SETTLING_TIME_MS);
  return log.listAudibleEvents();
}

it('plays the same audio at the same instants if the process is killed while the queue is empty', async () => {
  await fc.assert(
    fc.asyncProperty(schedulesArbitrary, killsArbitrary, async (schedules, kills) => {
      expect(await listAudioEvents(schedules, kills)).toEqual(await listAudioEvents(schedules, []));
    }),
    PROPERTY_OPTIONS,
  );
});
