import { createStore } from 'zustand/vanilla';

import type { Prompts } from '@/models/prompts';

import type { VoiceCatalog, VoiceState } from './audio/voices';
import type { DeviceServices, PermissionStatus, SystemSettings } from './device';
import type { Stores } from './storage/stores';

/** A field is null where it does not apply or is not known yet. */
export interface SystemState {
  notificationPermission: PermissionStatus | null;
  canScheduleExactAlarms: boolean | null;
  batteryUsage: ReturnType<SystemSettings['getBatteryUsage']>;
  volume: number | null;
  bootCount: number | null;
}

export type CheckId = 'notifications' | 'exactAlarms' | 'battery' | 'voice' | 'volume';

export interface ReliabilityCheck {
  id: CheckId;
  status: 'ok' | 'problem' | 'unknown';
}

function createCheck(id: CheckId, isOk: boolean | null): ReliabilityCheck {
  if (isOk === null) return { id, status: 'unknown' };
  return { id, status: isOk ? 'ok' : 'problem' };
}

/** Returns the checks that apply on this device. */
export function listChecks(
  system: SystemState,
  { usableVoices, hasEngineFailed }: VoiceState,
): ReliabilityCheck[] {
  const { notificationPermission, canScheduleExactAlarms, batteryUsage, volume } = system;
  return [
    createCheck('notifications', notificationPermission && notificationPermission === 'granted'),
    ...(canScheduleExactAlarms === null ? [] : [createCheck('exactAlarms', canScheduleExactAlarms)]),
    ...(batteryUsage === null ? [] : [createCheck('battery', batteryUsage !== 'restricted')]),
    createCheck('voice', !hasEngineFailed && usableVoices && usableVoices.length > 0),
    createCheck('volume', volume === null ? null : volume > 0),
  ];
}

/** The system settings that can silence an announcement, read on demand and on return to the app. */
export class ReliabilityMonitor {
  readonly state = createStore<SystemState>(() => ({
    notificationPermission: null,
    canScheduleExactAlarms: null,
    batteryUsage: null,
    volume: null,
    bootCount: null,
  }));

  constructor(
    private readonly device: DeviceServices,
    private readonly stores: Stores,
    private readonly voices: VoiceCatalog,
  ) {}

  async refreshChecks(): Promise<void> {
    const { systemSettings, audioSession, clock } = this.device;
    const bootCount = clock.getBootReference()?.bootCount ?? null;
    if (bootCount !== null && this.stores.prompts.getValue().acknowledgedBootCount === null) {
      this.updatePrompts({ acknowledgedBootCount: bootCount });
    }
    void this.voices.refreshList();
    this.state.setState({
      notificationPermission: await systemSettings.getNotificationPermission().catch(() => null),
      canScheduleExactAlarms: systemSettings.canScheduleExactAlarms(),
      batteryUsage: systemSettings.getBatteryUsage(),
      volume: audioSession.getVolume(this.stores.settings.getValue().stream),
      bootCount,
    });
  }

  /** Asks for the permission, or opens the system screen that changes the checked setting. */
  async resolveCheck(checkId: CheckId): Promise<void> {
    const { systemSettings, speaker } = this.device;
    if (checkId === 'voice') await speaker.openVoiceInstaller(this.stores.settings.getValue().engineId);
    else if (checkId === 'volume') await systemSettings.openPage('sound');
    else if (checkId === 'notifications' && this.state.getState().notificationPermission === 'undetermined') {
      await systemSettings.requestNotificationPermission();
    } else await systemSettings.openPage(checkId);
    await this.refreshChecks();
  }

  updatePrompts(changes: Partial<Prompts>): void {
    this.stores.prompts.publish({ ...this.stores.prompts.getValue(), ...changes });
  }
}
