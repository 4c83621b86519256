import { AnnouncementQueue } from './audio/announcementQueue';
import { AudioRequests } from './audio/audioRequests';
import { Transcript } from './audio/transcript';
import { VoiceCatalog } from './audio/voices';
import type { DeviceServices } from './device';
import { Localization } from './localization';
import { NotificationUpdater } from './notifications/notificationUpdater';
import { ReliabilityMonitor } from './reliability';
import { RunControls } from './scheduler/runControls';
import { Scheduler } from './scheduler/scheduler';
import { ScheduleService } from './scheduleService';
import { Stores } from './storage/stores';

export interface AppServices {
  device: DeviceServices;
  stores: Stores;
  localization: Localization;
  voices: VoiceCatalog;
  queue: AnnouncementQueue;
  transcript: Transcript;
  audio: AudioRequests;
  scheduler: Scheduler;
  controls: RunControls;
  schedules: ScheduleService;
  reliability: ReliabilityMonitor;
  /** Resolves once storage is loaded and the scheduler is running. Never rejects. */
  ready: Promise<void>;
}

type Services = Omit<AppServices, 'ready'>;

function subscribeToChanges({
  device,
  stores,
  localization,
  voices,
  scheduler,
  controls,
  reliability,
}: Services): void {
  device.wakeUpTimer.subscribe({
    onDue: () => scheduler.reconcileRuns(),
    onImminent: () => void voices.refresh(),
  });
  device.clock.subscribeToChanges(() => scheduler.refresh());
  device.lifecycle.subscribe((isForeground) => {
    if (!isForeground) return;
    localization.refresh();
    scheduler.refresh();
    void reliability.refresh();
  });
  stores.settings.state.subscribe((settings, previous) => {
    const hasVoiceListChanged =
      settings.language !== previous.language || settings.engineId !== previous.engineId;
    if (hasVoiceListChanged) voices.invalidate();
    if (hasVoiceListChanged || settings.stream !== previous.stream) void reliability.refresh();
    localization.refresh();
    scheduler.reconcileRuns();
  });
  reliability.state.subscribe(({ notificationPermission }, previous) => {
    // The system discarded whatever was posted without the permission.
    if (
      previous.notificationPermission !== null &&
      notificationPermission !== previous.notificationPermission
    )
      scheduler.refresh();
  });
  device.notifier.subscribeToActions((actionId) => controls.handleNotificationAction(actionId));
}

async function startServices(services: Services): Promise<void> {
  const { device, stores, localization, scheduler, reliability } = services;
  const releaseWakeLock = device.wakeLock.acquire();
  try {
    await stores.load();
    localization.refresh();
    subscribeToChanges(services);
    scheduler.reconcileRuns();
    if (device.lifecycle.isForeground()) void reliability.refresh();
  } finally {
    releaseWakeLock();
  }
}

/** Creates the services and starts them. No screen needs to be mounted. */
export function createAppServices(device: DeviceServices): AppServices {
  const stores = new Stores(device);
  const localization = new Localization(device, stores);
  const voices = new VoiceCatalog(device, () => stores.settings.getValue());
  const queue = new AnnouncementQueue({ device, stores, voices });
  const audioDependencies = { device, stores, queue, transcript: new Transcript(stores) };
  const scheduler = new Scheduler(audioDependencies, new NotificationUpdater(device, stores, localization));
  const services: Services = {
    ...audioDependencies,
    localization,
    voices,
    audio: new AudioRequests(audioDependencies),
    scheduler,
    controls: new RunControls(audioDependencies, scheduler),
    schedules: new ScheduleService(device, stores, scheduler),
    reliability: new ReliabilityMonitor(device, stores, voices),
  };
  return { ...services, ready: startServices(services) };
}
