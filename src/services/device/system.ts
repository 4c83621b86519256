import type { Locale } from '@/models/locale';

import type { Unsubscribe } from './time';

export interface Capabilities {
  /**
   * - "service": announces with the app closed (Android with the native modules).
   * - "audioSession": a current run continues with the screen off, but a planned start needs a tap (iOS).
   * - "foregroundOnly": announces only while the app is open (Expo Go).
   */
  backgroundMode: 'service' | 'audioSession' | 'foregroundOnly';
  hasAudioStreams: boolean;
  hasVoiceInstaller: boolean;
}

export type PermissionStatus = 'granted' | 'denied' | 'undetermined';

export type SystemSettingsPage = 'app' | 'notifications' | 'exactAlarms' | 'battery' | 'sound';

export interface SystemSettings {
  getNotificationPermission(): Promise<PermissionStatus>;
  requestNotificationPermission(): Promise<PermissionStatus>;
  /** Returns null where the platform has no such permission. */
  canScheduleExactAlarms(): boolean | null;
  /** "optimized" is Android's default and permits alarms; "restricted" blocks them. Null where it does not apply. */
  getBatteryUsage(): 'unrestricted' | 'optimized' | 'restricted' | null;
  openPage(page: SystemSettingsPage): Promise<void>;
}

export interface Lifecycle {
  isForeground(): boolean;
  subscribe(listener: (isForeground: boolean) => void): Unsubscribe;
}

export interface Display {
  /** Locks landscape, hides the navigation bar and keeps the screen on. Returns a function that restores all three. */
  enterClockMode(): () => void;
}

/** A modal picker that is open while it is mounted. The entry point passes the component to `App`. */
export interface DateTimePickerProps {
  mode: 'date' | 'time';
  title: string;
  /** "YYYY-MM-DD" or "HH:mm", as is the argument of `onConfirm`. */
  value: string;
  locale: Locale;
  hour24: boolean;
  confirmLabel: string;
  cancelLabel: string;
  onConfirm(value: string): void;
  onCancel(): void;
}
