import * as fc from 'fast-check';

import { buildPlannedSchedule, parseBerlinTime } from '../builders';
import { launchApp } from '../launchApp';
import { applyDeviceDelays, deviceDelaysArbitrary, PROPERTY_OPTIONS, SETTLING_TIME_MS } from './arbitraries';

/** Each period speaks its own index, so that an utterance identifies its event. */
const periodsArbitrary = fc
  .array(fc.tuple(fc.integer({ min: 5, max: 200 }), fc.integer({ min: 10, max: 90 })), {
    minLength: 1,
    maxLength: 6,
  })
  .map((periods) =>
    periods.map(([durationSec, frequencySec], index) => ({
      durationSec,
      frequencySec: Math.min(frequencySec, durationSec),
      mode: 'message' as const,
      message: `announcement ${index}`,
      finishMessage: `finish ${index}`,
    })),
  );

function listExpectedEvents(periods: { durationSec: number; frequencySec: number }[]) {
  const events: { dueAt: number; text: string }[] = [];
  let periodStartedAt = parseBerlinTime('12:01');
  for (const [index, { durationSec, frequencySec }] of periods.entries()) {
    for (let elapsedSec = 0; elapsedSec < durationSec; elapsedSec += frequencySec) {
      events.push({ dueAt: periodStartedAt + elapsedSec * 1000, text: `announcement ${index}` });
    }
    periodStartedAt += durationSec * 1000;
    events.push({ dueAt: periodStartedAt, text: `finish ${index}` });
  }
  return events;
}

it('speaks each event once and within the second of its dueAt, however often the app reconciles', async () => {
  const reconcileDelaysArbitrary = fc.array(fc.nat(60_000), { maxLength: 20 });

  await fc.assert(
    fc.asyncProperty(
      periodsArbitrary,
      deviceDelaysArbitrary,
      reconcileDelaysArbitrary,
      async (periods, deviceDelays, reconcileDelaysMs) => {
        const { clock, device, log } = await launchApp({
          schedules: [buildPlannedSchedule('Plan', '12:01', periods)],
          prepareDevice: (fakeDevice) => applyDeviceDelays(fakeDevice, deviceDelays),
        });
        device.speaker.speechDurationMs = 100;

        for (const delayMs of reconcileDelaysMs) {
          await clock.advanceTime(delayMs);
          device.lifecycle.setForeground(true);
        }
        await clock.advanceTime(SETTLING_TIME_MS);

        const events = log
          .listEvents('speech')
          .map(({ epochMs, text }) => ({ dueAt: epochMs - (epochMs % 1000), text }));
        expect(events).toEqual(listExpectedEvents(periods));
      },
    ),
    PROPERTY_OPTIONS,
  );
});
