import type { DeviceServices } from '../device';
import type { Stores } from '../storage/stores';
import type { AnnouncementQueue } from './announcementQueue';
import type { Transcript } from './transcript';

/** What every producer of queue items needs. */
export interface AudioDependencies {
  device: DeviceServices;
  stores: Stores;
  queue: AnnouncementQueue;
  transcript: Transcript;
}
