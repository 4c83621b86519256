import { setDeviceTimeZone } from '@test/expo/deviceState';
import { flushPromises } from '@test/fakes/fakeClock';

import type { BackgroundEvent } from '../../modules/android-background';
import { AudioState, FakeAudioModule } from './fakeAudioModule';
import { BackgroundState, FakeBackgroundModule } from './fakeBackgroundModule';
import { FakeProcess } from './fakeProcess';

const JAVASCRIPT_LOAD_MS = 2000;
const INEXACT_ALARM_DELAY_MS = 15 * 60_000;

export interface AppInstance {
  process: FakeProcess;
  backgroundModule: FakeBackgroundModule;
  audioModule: FakeAudioModule;
}

/**
 * The conditions around the two native modules: time, the process's life and the user's actions.
 * The CPU runs only while the app is open or holds a wake lock, and JavaScript's timers never fire.
 */
export class FakePhone {
  readonly background = new BackgroundState();
  readonly audio = new AudioState();
  isAppOpen = false;
  wakeLockHeldMs = 0;
  private instance: AppInstance | null = null;

  /** `runJavaScript` is the app's entry point, which runs once in each new process. */
  constructor(
    now: number,
    private readonly runJavaScript: (instance: AppInstance) => void,
  ) {
    jest.useFakeTimers({ now, doNotFake: ['nextTick', 'queueMicrotask'] });
    setDeviceTimeZone('Europe/Berlin');
  }

  async openApp(): Promise<void> {
    const loadDurationMs = this.instance === null ? JAVASCRIPT_LOAD_MS : 0;
    this.isAppOpen = true;
    this.getOrStartInstance();
    await this.advanceTime(loadDurationMs);
  }

  turnScreenOff(): void {
    this.isAppOpen = false;
  }

  /** Destroys the activity. Only a foreground service keeps the process. */
  swipeAppAway(): void {
    this.isAppOpen = false;
    if (!this.isServiceRunning()) this.killProcess();
  }

  /** The alarm stays armed. Android may or may not restart the service: see `restartService`. */
  killProcess(): void {
    this.instance = null;
    this.isAppOpen = false;
    this.background.shownNotification = null;
    this.audio.isPlaying = false;
    this.audio.hasFocus = false;
    this.audio.isVibrationRepeating = false;
  }

  killSpeechEngine(): void {
    this.instance?.audioModule.killEngineProcess();
  }

  interruptUtterance(): void {
    this.instance?.audioModule.interruptUtterance();
  }

  restartService(): void {
    this.sendBroadcast('systemChange');
  }

  async rebootDevice(downtimeMs: number): Promise<void> {
    this.killProcess();
    this.background.alarmAt = null;
    await this.advanceTime(downtimeMs);
    this.background.bootCount += 1;
    this.background.elapsedRealtimeMs = 0;
    this.sendBroadcast('systemChange');
  }

  setWallClock(epochMs: number): void {
    jest.setSystemTime(epochMs);
    this.sendBroadcast('systemChange');
  }

  setTimeZone(timeZone: string): void {
    setDeviceTimeZone(timeZone);
    this.sendBroadcast('systemChange');
  }

  pressNotificationAction(label: string): void {
    const action = this.background.shownNotification?.actions.find((candidate) => candidate.label === label);
    if (action === undefined) throw new Error(`The notification has no action with label "${label}"`);
    this.sendBroadcast('action', action.id);
  }

  tapNotification(): void {
    const tapValue = this.background.shownNotification?.tapValue;
    this.isAppOpen = true;
    if (tapValue) this.getOrStartInstance().backgroundModule.publishEvent('tap', tapValue);
  }

  /** EventReceiver.onReceive. */
  sendBroadcast(type: BackgroundEvent['type'], value = ''): void {
    const { backgroundModule } = this.getOrStartInstance();
    backgroundModule.publishEvent(type, value);
    backgroundModule.requestServiceStart();
  }

  isServiceRunning(): boolean {
    return this.background.shownNotification !== null;
  }

  isWakeLockHeld(): boolean {
    return this.instance?.process.isWakeLockHeld() ?? false;
  }

  /** Returns the names of the resources that the app must release after each announcement. */
  getHeldResources(): string[] {
    return Object.entries({
      wakeLock: this.isWakeLockHeld(),
      audioFocus: this.audio.hasFocus,
      player: this.audio.isPlaying,
      vibrator: this.audio.isVibrationRepeating,
    })
      .filter(([, isHeld]) => isHeld)
      .map(([name]) => name);
  }

  advanceTime(durationMs: number): Promise<void> {
    return this.advanceTimeTo(Date.now() + durationMs);
  }

  async advanceTimeTo(epochMs: number): Promise<void> {
    if (epochMs < Date.now()) throw new RangeError(`epochMs ${epochMs} is before ${Date.now()}`);

    while (true) {
      await flushPromises();
      const alarmDelayMs = this.getAlarmDelayMs();
      const taskDelayMs = this.getRunningProcess()?.getNextTaskDelayMs() ?? Infinity;
      const stepMs = Math.min(alarmDelayMs, taskDelayMs, epochMs - Date.now());
      this.advanceClocks(stepMs);

      if (stepMs === alarmDelayMs) this.fireAlarm();
      else if (stepMs === taskDelayMs) this.instance?.process.runNextTask();
      else return;
    }
  }

  private advanceClocks(durationMs: number): void {
    jest.setSystemTime(Date.now() + durationMs);
    this.background.elapsedRealtimeMs += durationMs;
    this.getRunningProcess()?.advanceUptime(durationMs);
    if (this.isWakeLockHeld()) this.wakeLockHeldMs += durationMs;
  }

  private getRunningProcess(): FakeProcess | undefined {
    return this.isAppOpen || this.isWakeLockHeld() ? this.instance?.process : undefined;
  }

  private getAlarmDelayMs(): number {
    const { alarmAt, canScheduleExactAlarms } = this.background;
    if (alarmAt === null) return Infinity;
    return Math.max(0, alarmAt + (canScheduleExactAlarms ? 0 : INEXACT_ALARM_DELAY_MS) - Date.now());
  }

  private fireAlarm(): void {
    this.background.alarmAt = null;
    this.sendBroadcast('alarm');
  }

  private getOrStartInstance(): AppInstance {
    if (this.instance !== null) return this.instance;

    const process = new FakeProcess();
    const instance = {
      process,
      backgroundModule: new FakeBackgroundModule(this.background, process),
      audioModule: new FakeAudioModule(this.audio, process),
    };
    process.postTask(() => this.runJavaScript(instance), JAVASCRIPT_LOAD_MS);
    this.instance = instance;
    return instance;
  }
}
