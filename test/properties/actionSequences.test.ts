import * as fc from 'fast-check';

import { FINISH_EVENTS, SPOKEN_MODES } from '@/models/period';
import type { Schedule } from '@/models/schedule';

import { launchApp, type LaunchedApp, pressNotificationAction } from '../launchApp';
import {
  applyDeviceDelays,
  createPeriodArbitrary,
  createSchedulesArbitrary,
  deviceDelaysArbitrary,
  PROPERTY_OPTIONS,
  SETTLING_TIME_MS,
} from './arbitraries';

const ACTIONS = {
  startRun: ({ services }, { id }) => services.controls.startRun(id),
  stopRun: ({ services }, { id }) => services.controls.stopRun(id),
  pauseRun: ({ services }, { id }) => services.controls.pauseRun(id),
  resumeRun: ({ services }, { id }) => services.controls.resumeRun(id),
  skipPeriod: ({ services }, { id }) => services.controls.skipPeriod(id),
  extendPeriod: ({ services }, { id }) => services.controls.extendPeriod(id),
  activateSchedule: ({ services }, { id, kind }) => services.schedules.setActive(id, kind === 'planned'),
  deactivateSchedule: ({ services }, { id }) => services.schedules.setActive(id, false),
  editSchedule: ({ services }, schedule) =>
    services.schedules.saveSchedule({ ...schedule, periods: schedule.periods.slice(-1) }),
  deleteSchedule: ({ services }, { id }) => services.schedules.deleteSchedule(id),
  startQuickTimer: ({ services }) =>
    services.schedules.startQuickTimer({ type: 'duration', durationSec: 20 }),
  stopAllRuns: ({ device }) => pressNotificationAction(device, 'stop'),
  dismissAlarm: ({ device }) => pressNotificationAction(device, 'dismiss'),
  snoozeAlarm: ({ device }) => pressNotificationAction(device, 'snooze'),
  muteAnnouncements: ({ services }) => services.controls.muteAnnouncements(30_000),
  speakStatus: ({ services }) => services.audio.speakStatus(),
  previewSound: ({ services }) => services.audio.previewSound('rising_alarm'),
  toggleCall: ({ device }) => (device.audioSession.hasCall = !device.audioSession.hasCall),
  hangSpeaker: ({ speaker }) => (speaker.state = 'hanging'),
  failSpeaker: ({ speaker }) => (speaker.state = 'failing'),
  hangPlayer: ({ device }) => (device.player.state = 'hanging'),
  setClockForward: ({ clock }) => clock.setTime(clock.getNow() + 90_000),
} satisfies Record<string, (app: LaunchedApp, schedule: Schedule) => unknown>;

const scenarioArbitrary = fc.record({
  schedules: createSchedulesArbitrary(createPeriodArbitrary(SPOKEN_MODES, FINISH_EVENTS)),
  deviceDelays: deviceDelaysArbitrary,
  steps: fc.array(
    fc.record({
      // A short delay puts the action inside the previous one's write or speech.
      delayMs: fc.oneof(fc.nat(200), fc.nat(30_000)),
      action: fc.constantFrom(...(Object.keys(ACTIONS) as (keyof typeof ACTIONS)[])),
      scheduleIndex: fc.nat(2),
    }),
    { maxLength: 30, size: 'max' },
  ),
});

/** Applies random actions, lets every run and alarm end, and then calls `assertOutcome`. */
function checkActionSequences(assertOutcome: (app: LaunchedApp, runIds: string[]) => void): Promise<void> {
  return fc.assert(
    fc.asyncProperty(scenarioArbitrary, async ({ schedules, deviceDelays, steps }) => {
      const app = await launchApp({ schedules });
      const { controls, stores } = app.services;
      const runIds = new Set(stores.runs.getValue().runs.map(({ id }) => id));
      stores.runs.state.subscribe(({ runs }) => runs.forEach(({ id }) => runIds.add(id)));
      applyDeviceDelays(app.device, deviceDelays);

      for (const { id } of schedules) controls.startRun(id);
      for (const { delayMs, action, scheduleIndex } of steps) {
        await app.clock.advanceTime(delayMs);
        void ACTIONS[action](app, schedules[scheduleIndex % schedules.length]!);
      }
      for (const { id } of schedules) controls.resumeRun(id);
      await app.clock.advanceTime(SETTLING_TIME_MS);

      assertOutcome(app, [...runIds]);
    }),
    PROPERTY_OPTIONS,
  );
}

describe('after any sequence of actions', () => {
  it('each run has ended exactly once', () =>
    checkActionSequences(({ services }, runIds) => {
      const entries = services.stores.history.getValue().filter(({ outcome }) => outcome !== 'missedAlarm');

      const endCounts = runIds.map((runId) => entries.filter(({ id }) => id === runId).length);
      expect(endCounts.filter((endCount) => endCount !== 1)).toEqual([]);
    }));

  it('the wake lock, audio focus and the vibrator are released', () =>
    checkActionSequences(({ device: { wakeLock, audioSession, vibrator } }) => {
      expect([wakeLock.holds.size, audioSession.hasFocus, vibrator.isRepeating]).toEqual([0, false, false]);
    }));

  it('a wake-up is armed exactly if a schedule is active', () =>
    checkActionSequences(({ device, services }) => {
      const hasActiveSchedule = services.stores.schedules.getValue().some(({ active }) => active);

      expect(device.wakeUpTimer.armedAt !== null).toBe(hasActiveSchedule);
    }));
});
