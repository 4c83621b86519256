import type { DeviceServices } from '../device';
import type { Scheduler } from '../scheduler/scheduler';
import type { SoundDirectory } from '../sounds/soundDirectory';
import type { Stores } from '../storage/stores';

export interface BackupDependencies {
  device: DeviceServices;
  stores: Stores;
  scheduler: Scheduler;
  soundDirectory: SoundDirectory;
}
