import type { Schedule } from '@/models/schedule';
import type { Settings } from '@/models/settings';
import type { Sound } from '@/models/sound';
import { type AppServices, createAppServices } from '@/services/appServices';
import type { DeviceServices } from '@/services/device';
import { Stores } from '@/services/storage/stores';

import { flushPromises } from './fakeClock';
import type { FakeDevice } from './fakeDevice';
import { createSoundBytes } from './fakeFiles';

export interface StoredData {
  schedules?: Schedule[];
  sounds?: Sound[];
  settings?: Partial<Settings>;
}

/** Writes `data` through the production stores, as if the user had saved it at the current time. */
export async function storeData(
  device: FakeDevice,
  { schedules = [], sounds = [], settings }: StoredData,
): Promise<void> {
  const stores = new Stores(device);
  const now = device.clock.getNow();
  await stores.schedules.save(() =>
    schedules.map((schedule) => ({ ...schedule, createdAt: now, updatedAt: now })),
  );
  if (settings) await stores.settings.save((defaults) => ({ ...defaults, ...settings }));
  if (sounds.length > 0) await stores.sounds.save(() => sounds);
  for (const { filePath, durationMs, sizeBytes } of sounds) {
    device.files.contents.set(device.files.getDocumentUri(filePath), createSoundBytes(durationMs, sizeBytes));
  }
}

/** One process's access to a device. Closing it cancels its timeouts, subscriptions and wake locks. */
class DeviceConnection {
  readonly services: DeviceServices;
  private isOpen = true;
  private readonly cleanups = new Set<() => void>();

  constructor(device: FakeDevice) {
    const entries = Object.entries(device).map(([name, member]) => [
      name,
      typeof member === 'object' ? this.createProxy(member) : member,
    ]);
    this.services = Object.fromEntries(entries);
  }

  close(): void {
    this.isOpen = false;
    for (const cleanup of this.cleanups) cleanup();
  }

  /** After `close`, a call on the proxy has no effect and never settles, which halts the dead process's code. */
  private createProxy(service: object): object {
    return new Proxy(service, {
      get: (target, property) => {
        const member = Reflect.get(target, property);
        if (typeof member !== 'function') return member;
        return (...parameters: unknown[]) => {
          if (!this.isOpen) return new Promise(() => undefined);
          const result = member.apply(target, parameters);
          return typeof result === 'function' ? this.registerCleanup(result) : result;
        };
      },
    });
  }

  private registerCleanup(cleanup: () => void): () => void {
    this.cleanups.add(cleanup);
    return () => {
      this.cleanups.delete(cleanup);
      cleanup();
    };
  }
}

/** The app's process on a fake device. As on Android, a wake-up or a clock change restarts it after a kill. */
export class AppProcess {
  private instance: { services: AppServices; connection: DeviceConnection } | null = null;
  private isForceStopped = false;

  constructor(private readonly device: FakeDevice) {
    const restartProcess = (): void => {
      if (!this.instance && !this.isForceStopped) void this.launchProcess();
    };
    device.wakeUpTimer.subscribe({ onDue: restartProcess });
    device.clock.subscribeToChanges(restartProcess);
  }

  /** Starts the app from storage, unless it is already running. */
  async launchProcess(): Promise<AppServices> {
    if (this.instance) return this.instance.services;
    const connection = new DeviceConnection(this.device);
    const services = createAppServices(connection.services);
    this.instance = { services, connection };
    this.isForceStopped = false;
    await flushPromises();
    return services;
  }

  /** Loses memory and audio. Storage and the armed wake-up remain. */
  killProcess(): void {
    this.instance?.connection.close();
    this.instance = null;
    this.device.speaker.stopWithoutCallback();
    this.device.player.stopWithoutCallback();
    this.device.vibrator.stop();
    this.device.audioSession.releaseFocus();
  }

  forceStop(): void {
    this.killProcess();
    this.isForceStopped = true;
    this.device.wakeUpTimer.arm(null);
    this.device.notifier.status = null;
  }
}
