import * as fc from 'fast-check';

import type { Period, SpokenMode } from '@/models/period';
import type { Schedule } from '@/models/schedule';

import { buildManualSchedule, buildPlannedSchedule } from '../builders';
import type { FakeDevice } from '../fakes/fakeDevice';

export const PROPERTY_OPTIONS = { seed: 20_270_111, numRuns: 100 };

/** From the launch at 12:00, every generated schedule and all its alarms have ended after this time. */
export const SETTLING_TIME_MS = 3_600_000;

export function createPeriodArbitrary(
  modes: readonly SpokenMode[],
  finishEvents: readonly Period['finishEvent'][],
) {
  return fc
    .record({
      durationSec: fc.integer({ min: 5, max: 120 }),
      frequencySec: fc.integer({ min: 10, max: 60 }),
      mode: fc.constantFrom(...modes),
      finishEvent: fc.constantFrom(...finishEvents),
      label: fc.constantFrom('', 'Work'),
      preSoundId: fc.constantFrom(null, 'soft_chime'),
      hasFinalCount: fc.boolean(),
    })
    .map((period) => ({
      ...period,
      frequencySec: Math.min(period.frequencySec, period.durationSec),
      message: 'Stretch now',
      recordId: 'two_bells',
      finishRecordId: 'wood_block',
    }));
}

/** One to three schedules, each manual or planned for 12:00 to 12:03. */
export function createSchedulesArbitrary(period: fc.Arbitrary<Partial<Period>>): fc.Arbitrary<Schedule[]> {
  const fields = fc.record({
    periods: fc.array(period, { minLength: 1, maxLength: 3 }),
    roundCount: fc.integer({ min: 1, max: 2 }),
    startTime: fc.constantFrom(null, null, '12:00', '12:01', '12:03'),
  });
  return fc
    .array(fields, { minLength: 1, maxLength: 3 })
    .map((schedules) =>
      schedules.map(({ periods, roundCount, startTime }, index) =>
        startTime === null
          ? buildManualSchedule(`Run ${index}`, periods, { roundCount })
          : buildPlannedSchedule(`Run ${index}`, startTime, periods),
      ),
    );
}

interface DeviceDelays {
  timerLatencyMs: number;
  writeDurationMs: number;
  clockReadDurationMs: number;
}

export const deviceDelaysArbitrary: fc.Arbitrary<DeviceDelays> = fc.record({
  timerLatencyMs: fc.nat(400),
  writeDurationMs: fc.nat(300),
  clockReadDurationMs: fc.nat(1),
});

export function applyDeviceDelays(device: FakeDevice, delays: DeviceDelays): void {
  device.wakeUpTimer.latencyMs = delays.timerLatencyMs;
  device.storage.writeDurationMs = delays.writeDurationMs;
  device.clock.readDurationMs = delays.clockReadDurationMs;
}
