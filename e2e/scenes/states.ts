import { buildManualSchedule, buildPlannedSchedule, buildSound, parseBerlinTime } from '@test/builders';
import { launchApp, type LaunchOptions } from '@test/launchApp';

import { LONG_TEXT_SCHEDULES, SAMPLE_SCHEDULES, SAMPLE_SOUNDS } from '../../dev/sampleData';

// Each state is produced by the production services on a fake device, and then copied to the browser.

const { pasta, lunch, tabata, hourly } = SAMPLE_SCHEDULES;

/** The browser has another boot time, which the scheduler would take for a clock change. */
function launchWithoutBootTime(options: LaunchOptions) {
  return launchApp({ ...options, prepareDevice: ({ clock }) => (clock.bootCount = null) });
}

export function createEmptyState() {
  return launchWithoutBootTime({ now: parseBerlinTime('07:24') });
}

/** Monday at 06:40, after a Sunday with a missed alarm and some hours in which the app was force-stopped. */
export async function createPopulatedState() {
  const app = await launchWithoutBootTime({
    now: parseBerlinTime('07:30', '2027-01-10'),
    schedules: Object.values(SAMPLE_SCHEDULES),
    sounds: SAMPLE_SOUNDS,
  });
  app.appProcess.forceStop();
  await app.clock.advanceTo(parseBerlinTime('10:12', '2027-01-10'));
  const services = await app.appProcess.launchProcess();
  services.reliability.updatePrompts({ acknowledgedBootCount: 1 });
  await app.clock.advanceTo(parseBerlinTime('12:31', '2027-01-10'));
  services.controls.startRun(lunch.id);
  await app.clock.advanceTo(parseBerlinTime('06:10'));
  services.controls.startRun(tabata.id);
  await app.clock.advanceTo(parseBerlinTime('06:20'));
  services.controls.startRun(tabata.id);
  await app.clock.advanceTo(parseBerlinTime('06:22:45'));
  services.controls.stopRun(tabata.id);
  await app.clock.advanceTo(parseBerlinTime('06:40'));
  return { ...app, services };
}

/** Monday at 07:24:18, with "Morning" and "Pasta" in their second periods. */
export async function createRunningState() {
  const app = await createPopulatedState();
  await app.clock.advanceTo(parseBerlinTime('07:16:30'));
  app.services.controls.startRun(pasta.id);
  await app.clock.advanceTo(parseBerlinTime('07:24:18'));
  return app;
}

export async function createPausedState() {
  const app = await createRunningState();
  app.services.controls.pauseRun(pasta.id);
  app.services.schedules.startQuickTimer({ type: 'since', time: '06:05', frequencySec: 300 });
  await app.clock.advanceTime(5000);
  return app;
}

export async function createRingingState() {
  const app = await createRunningState();
  await app.clock.advanceTo(parseBerlinTime('07:25:35'));
  app.services.controls.startRun(lunch.id);
  await app.clock.advanceTo(parseBerlinTime('07:32:42'));
  return app;
}

export async function createMutedState() {
  const app = await createRingingState();
  app.services.controls.handleNotificationAction('snooze');
  app.services.controls.handleNotificationAction('dismiss');
  app.services.controls.muteAnnouncements(3_600_000);
  await app.services.schedules.setSkippedStart(hourly.id, parseBerlinTime('08:00'));
  await app.clock.advanceTo(parseBerlinTime('07:36'));
  return app;
}

export async function createLongTextState(elapsedMs = 0) {
  const app = await launchWithoutBootTime({ schedules: Object.values(LONG_TEXT_SCHEDULES) });
  app.services.controls.startRun(LONG_TEXT_SCHEDULES.manual.id);
  await app.clock.advanceTime(elapsedMs);
  return app;
}

export function createStateAtLimits() {
  const createList = <Item>(length: number, createItem: (number: number) => Item) =>
    Array.from({ length }, (_, index) => createItem(index + 1));
  return launchWithoutBootTime({
    schedules: [
      buildPlannedSchedule(
        'Circuit',
        '18:00',
        createList(30, () => ({ durationSec: 60 })),
      ),
      ...createList(49, (number) => buildManualSchedule(`Schedule ${number}`, [{}])),
    ],
    sounds: createList(100, (number) => buildSound(`Sound ${number}`)),
  });
}

/** Invalid history, settings of a newer format, and a missing sound file. */
export async function createDamagedState() {
  const app = await createPopulatedState();
  const { storage, files } = app.device;
  storage.values.set('history', '{');
  storage.values.set('settings', '{"version":2,"data":{}}');
  files.contents.delete(files.getDocumentUri('sounds/kitchen-bell.mp3'));
  return app;
}
