import { addAndroidServices } from '@/platform/android';
import type { DeviceServices } from '@/services/device';
import { NOTIFICATION_LABELS, parseBerlinTime } from '@test/builders';
import { FakeDevice } from '@test/fakes/fakeDevice';

import { loadAndroidAudioModule } from '../../modules/android-audio';
import { loadAndroidBackgroundModule } from '../../modules/android-background';
import { type AppInstance, FakePhone } from './fakePhone';

jest.mock('../../modules/android-audio');
jest.mock('../../modules/android-background');

/** Returns the real adapters over the fake modules of `instance`. */
export function createAndroidDevice(instance: AppInstance, expoServices: DeviceServices): DeviceServices {
  jest.mocked(loadAndroidBackgroundModule).mockReturnValue(instance.backgroundModule);
  jest.mocked(loadAndroidAudioModule).mockReturnValue(instance.audioModule);
  return addAndroidServices(expoServices);
}

interface AdapterFixture {
  phone: FakePhone;
  device: DeviceServices;
  expoDevice: FakeDevice;
}

/** Returns adapters that no scheduler has used yet, on a phone whose screen is off. */
export async function loadAdapters(): Promise<AdapterFixture> {
  const now = parseBerlinTime('12:00:00');
  const expoDevice = new FakeDevice(now);
  let device: DeviceServices | undefined;
  const phone = new FakePhone(now, (instance) => {
    device = createAndroidDevice(instance, expoDevice);
  });
  await phone.openApp();
  phone.turnScreenOff();
  if (device === undefined) throw new Error('JavaScript did not load');
  return { phone, device, expoDevice };
}

/** Returns adapters after a first reconciliation that found nothing to do. */
export async function loadIdleAdapters(): Promise<AdapterFixture> {
  const fixture = await loadAdapters();
  await fixture.device.notifier.setLabels(NOTIFICATION_LABELS);
  await fixture.device.notifier.showStatus(null);
  fixture.device.wakeUpTimer.arm(null);
  return fixture;
}
