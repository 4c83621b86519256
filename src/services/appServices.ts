import { AnnouncementQueue } from './audio/announcementQueue';
import { AudioRequests } from './audio/audioRequests';
import { Transcript } from './audio/transcript';
import { VoiceCatalog } from './audio/voices';
import { BackupService } from './backup/backupService';
import type { DeviceServices } from './device';
import { Localization } from './localization';
import { NotificationUpdater } from './notifications/notificationUpdater';
import { ReliabilityMonitor } from './reliability';
import { RunControls } from './scheduler/runControls';
import { Scheduler } from './scheduler/scheduler';
import { ScheduleService } from './scheduleService';
import { SoundDirectory } from './sounds/soundDirectory';
import { SoundLibrary } from './sounds/soundLibrary';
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
  sounds: SoundLibrary;
  backup: BackupService;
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
    onImminent: () => void voices.refreshList(),
  });
  device.clock.subscribeToChanges(() => scheduler.reconcileWithoutCaches());
  device.lifecycle.subscribe((isForeground) => {
    if (!isForeground) return;
    localization.refreshOptions();
    scheduler.reconcileWithoutCaches();
    void reliability.refreshChecks();
  });
  stores.settings.state.subscribe((settings, previous) => {
    const hasVoiceListChanged =
      settings.language !== previous.language || settings.engineId !== previous.engineId;
    if (hasVoiceListChanged) voices.invalidateList();
    if (hasVoiceListChanged || settings.stream !== previous.stream) void reliability.refreshChecks();
    localization.refreshOptions();
    scheduler.reconcileRuns();
  });
  reliability.state.subscribe(({ notificationPermission }, previous) => {
    // The system discarded whatever was posted without the permission.
    if (
      previous.notificationPermission !== null &&
      notificationPermission !== previous.notificationPermission
    ) {
      scheduler.reconcileWithoutCaches();
    }
  });
  device.notifier.subscribeToActions((actionId) => controls.handleNotificationAction(actionId));
}

async function startServices(services: Services): Promise<void> {
  const { device, stores, localization, scheduler, reliability } = services;
  const releaseWakeLock = device.wakeLock.acquire();
  try {
    await stores.load();
    localization.refreshOptions();
    subscribeToChanges(services);
    scheduler.reconcileRuns();
    if (device.lifecycle.isForeground()) void reliability.refreshChecks();
  } finally {
    releaseWakeLock();
  }
}

/** Runs `task` once, as soon as the app is in the foreground with nothing to play. */
function runWhenIdle({ device, queue }: Services, task: () => void): void {
  const runIfIdle = (): void => {
    if (!device.lifecycle.isForeground() || queue.isBusy.getState()) return;
    for (const unsubscribe of subscriptions) unsubscribe();
    task();
  };
  const subscriptions = [device.lifecycle.subscribe(runIfIdle), queue.isBusy.subscribe(runIfIdle)];
  runIfIdle();
}

/** Creates the services and starts them. No screen needs to be mounted. */
export function createAppServices(device: DeviceServices): AppServices {
  const stores = new Stores(device);
  const localization = new Localization(device, stores);
  const voices = new VoiceCatalog(device, () => stores.settings.getValue());
  const queue = new AnnouncementQueue({ device, stores, voices });
  const audioDependencies = { device, stores, queue, transcript: new Transcript(stores) };
  const scheduler = new Scheduler(audioDependencies, new NotificationUpdater(device, stores, localization));
  const soundDirectory = new SoundDirectory(device, stores);
  const services: Services = {
    ...audioDependencies,
    localization,
    voices,
    audio: new AudioRequests(audioDependencies),
    scheduler,
    controls: new RunControls(audioDependencies, scheduler),
    schedules: new ScheduleService(device, stores, scheduler),
    sounds: new SoundLibrary({ device, stores, queue, localization, soundDirectory }),
    backup: new BackupService({ device, stores, scheduler, soundDirectory }),
    reliability: new ReliabilityMonitor(device, stores, voices),
  };
  // A failed cleanup is repeated at the next launch.
  const cleanUpFiles = (): void =>
    void Promise.allSettled([soundDirectory.deleteOrphanedFiles(), services.backup.deleteOldExports()]);
  const ready = startServices(services).then(() => runWhenIdle(services, cleanUpFiles));
  return { ...services, ready };
}
