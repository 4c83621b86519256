import type { Period } from '@/models/period';
import type { Schedule } from '@/models/schedule';
import type { NotificationActionId } from '@/services/device';

import { buildManualSchedule, parseBerlinTime } from './builders';
import { AppProcess, storeData, type StoredData } from './fakes/appProcess';
import { flushPromises } from './fakes/fakeClock';
import { FakeDevice } from './fakes/fakeDevice';

export interface LaunchOptions extends StoredData {
  /** Defaults to Monday 2027-01-11 at 12:00 in Berlin. */
  now?: number;
  timeZone?: string;
  /** Called after the data is stored and before the launch. */
  prepareDevice?(device: FakeDevice): void;
}

export type LaunchedApp = Awaited<ReturnType<typeof launchApp>>;

/** Starts the production services, without screens, on a fake device. */
export async function launchApp({
  now = parseBerlinTime('12:00'),
  timeZone,
  prepareDevice,
  ...data
}: LaunchOptions = {}) {
  const device = new FakeDevice(now, timeZone);
  await storeData(device, data);
  prepareDevice?.(device);
  const appProcess = new AppProcess(device);
  const services = await appProcess.launchProcess();
  return { device, appProcess, services, clock: device.clock, speaker: device.speaker, log: device.log };
}

/** Launches the app at 12:00 and starts a manual schedule, named "Tea" by default. */
export async function startManualRun(
  periods: Partial<Period>[],
  { schedule: overrides, ...options }: LaunchOptions & { schedule?: Partial<Schedule> } = {},
) {
  const schedule = buildManualSchedule('Tea', periods, overrides);
  const app = await launchApp({ ...options, schedules: [schedule, ...(options.schedules ?? [])] });
  app.services.controls.startRun(schedule.id);
  await flushPromises();
  return { ...app, schedule };
}

/** Launches the app at 12:00 and starts all of `schedules` at that instant. */
export async function startManualRuns(schedules: Schedule[], options: LaunchOptions = {}) {
  const app = await launchApp({ ...options, schedules });
  for (const schedule of schedules) app.services.controls.startRun(schedule.id);
  await flushPromises();
  return app;
}

/** Force-stops the app now, and launches it again at `epochMs`. */
export async function relaunchAt(
  { appProcess, clock }: Pick<LaunchedApp, 'appProcess' | 'clock'>,
  epochMs: number,
) {
  appProcess.forceStop();
  await clock.advanceTo(epochMs);
  return appProcess.launchProcess();
}

export async function pressNotificationAction({ notifier }: FakeDevice, actionId: NotificationActionId) {
  notifier.actionListeners.emitEvent(actionId);
  await flushPromises();
}
