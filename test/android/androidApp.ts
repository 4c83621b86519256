import type { Period } from '@/models/period';
import type { Schedule } from '@/models/schedule';
import { type AppServices, createAppServices } from '@/services/appServices';
import type { KeyValueStorage } from '@/services/device';
import { buildManualSchedule, parseBerlinTime } from '@test/builders';
import { storeData } from '@test/fakes/appProcess';
import { FakeDevice } from '@test/fakes/fakeDevice';

import { createAndroidDevice } from './androidDevice';
import { FakePhone } from './fakePhone';
import type { FakeProcess } from './fakeProcess';

const STORAGE_LATENCY_MS = 20;
const BERLIN_TIME_FORMAT = new Intl.DateTimeFormat('en-GB', {
  timeZone: 'Europe/Berlin',
  timeStyle: 'medium',
});

/** An operation completes only while the CPU runs, and a kill loses an unfinished write. */
function addStorageLatency(storage: KeyValueStorage, process: FakeProcess): KeyValueStorage {
  return {
    getAllKeys: () => process.callAsync(() => storage.getAllKeys(), STORAGE_LATENCY_MS),
    getItem: (key) => process.callAsync(() => storage.getItem(key), STORAGE_LATENCY_MS),
    multiSet: (entries) => process.callAsync(() => storage.multiSet(entries), STORAGE_LATENCY_MS),
    multiRemove: (keys) => process.callAsync(() => storage.multiRemove(keys), STORAGE_LATENCY_MS),
  };
}

/** The real services and Android adapters on a fake phone, with no component. Times are Berlin's. */
export class AndroidApp {
  readonly phone: FakePhone;
  /** Stands in for the Expo packages: storage, files, reminders and the notification permission. */
  readonly expoDevice: FakeDevice;
  private services: AppServices | null = null;

  constructor(now: number) {
    this.expoDevice = new FakeDevice(now);
    this.expoDevice.lifecycle.setForeground(false);
    this.phone = new FakePhone(now, (instance) => {
      const storage = addStorageLatency(this.expoDevice.storage, instance.process);
      this.services = createAppServices(createAndroidDevice(instance, { ...this.expoDevice, storage }));
    });
  }

  /** Returns the services of the latest process. */
  getServices(): AppServices {
    if (this.services === null) throw new Error('JavaScript did not load');
    return this.services;
  }

  advanceTo(time: string, date?: string): Promise<void> {
    return this.phone.advanceTimeTo(parseBerlinTime(time, date));
  }

  /** Returns each utterance as "HH:mm:ss text". */
  getSpeechLog(): string[] {
    return this.phone.audio.utterances.map(
      ({ startedAt, text }) => `${BERLIN_TIME_FORMAT.format(startedAt)} ${text}`,
    );
  }

  /** Returns each sound as "HH:mm:ss uri". */
  getSoundLog(): string[] {
    return this.phone.audio.sounds.map(
      ({ startedAt, uri }) => `${BERLIN_TIME_FORMAT.format(startedAt)} ${uri}`,
    );
  }

  getNotificationTitle(): string | null {
    return this.phone.background.shownNotification?.title ?? null;
  }
}

/** Returns an app with `schedules` that is open on Monday at 12:00:00. */
export async function openAndroidApp(schedules: Schedule[]): Promise<AndroidApp> {
  const app = new AndroidApp(parseBerlinTime('11:59:00'));
  await storeData(app.expoDevice, { schedules });
  await app.phone.openApp();
  await app.advanceTo('11:59:30');
  app.expoDevice.lifecycle.setForeground(true);
  await app.advanceTo('12:00:00');
  // Later processes start without an activity.
  app.expoDevice.lifecycle.setForeground(false);
  return app;
}

/** Returns an app with `schedules` whose process ended on Monday at 12:00:00. */
export async function createClosedApp(schedules: Schedule[]): Promise<AndroidApp> {
  const app = await openAndroidApp(schedules);
  app.phone.killProcess();
  return app;
}

/** Starts "Lunch" at 12:00:00 and turns the screen off: 3 minutes in remaining mode, every minute. */
export async function startLunchRun(period: Partial<Period> = {}): Promise<AndroidApp> {
  const schedule = buildManualSchedule('Lunch', [{ durationSec: 180, frequencySec: 60, ...period }]);
  const app = await openAndroidApp([schedule]);
  app.getServices().controls.startRun(schedule.id);
  app.phone.turnScreenOff();
  return app;
}

export const COMPLETE_LUNCH_LOG = [
  '12:00:00 3 minutes remaining',
  '12:01:00 2 minutes remaining',
  '12:02:00 1 minute remaining',
  '12:03:00 Lunch finished',
];
