import { AppProcess, storeData } from '@test/fakes/appProcess';
import type { DeviceEvent } from '@test/fakes/eventLog';
import { FakeDevice } from '@test/fakes/fakeDevice';

import type { Scenario, ScenarioAction } from './scenario';

interface ScenarioResult {
  events: { timestamp: string; type: DeviceEvent['type']; text: string }[];
  wakeUpCount: number;
}

async function applyAction(
  action: ScenarioAction,
  scenario: Scenario,
  device: FakeDevice,
  appProcess: AppProcess,
): Promise<void> {
  switch (action.type) {
    case 'killProcess':
      return appProcess.killProcess();
    case 'forceStopApp':
      return appProcess.forceStop();
    case 'setTimeZone':
      return device.clock.setTimeZone(action.timeZone);
    case 'setSpeakerState':
      device.speaker.state = action.state;
      return;
  }

  // A user's control needs a running app.
  const { controls } = await appProcess.launchProcess();
  switch (action.type) {
    case 'launchApp':
      return device.lifecycle.setForeground(true);
    case 'dismissAlarm':
      return controls.handleNotificationAction('dismiss');
    case 'snoozeAlarm':
      return controls.handleNotificationAction('snooze');
  }
  if ('scheduleName' in action) {
    const schedule = scenario.schedules.find(({ name }) => name === action.scheduleName.trim());
    if (schedule) controls[action.type](schedule.id);
  }
}

/** Replays `scenario` through the production services on a fake device. */
export async function runScenario(scenario: Scenario): Promise<ScenarioResult> {
  const device = new FakeDevice(scenario.startAt, scenario.timeZone);
  device.wakeUpTimer.latencyMs = scenario.timerLatencyMs;
  device.speaker.speechDurationMs = scenario.speechDurationMs;
  await storeData(device, scenario);
  const appProcess = new AppProcess(device);
  await appProcess.launchProcess();

  for (const action of [...scenario.actions].sort((left, right) => left.timestamp - right.timestamp)) {
    await device.clock.advanceTo(action.timestamp);
    await applyAction(action, scenario, device, appProcess);
  }
  await device.clock.advanceTo(scenario.endAt);

  return {
    events: device.log.events.map(({ epochMs, type, text }) => ({
      timestamp: new Date(epochMs).toISOString(),
      type,
      text,
    })),
    wakeUpCount: device.wakeUpTimer.wakeUpCount,
  };
}
