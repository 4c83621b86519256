import { parseBerlinTime } from '@test/builders';
import type { FakeDevice } from '@test/fakes/fakeDevice';
import { launchApp, relaunchAt, startManualRun } from '@test/launchApp';

import type { AppServices } from './appServices';
import { listChecks } from './reliability';

function listCurrentChecks({ reliability, voices }: AppServices) {
  return listChecks(reliability.state.getState(), voices.state.getState());
}

function denyNotifications({ systemSettings }: FakeDevice): void {
  systemSettings.notificationPermission = 'denied';
}

it.each<[string, (device: FakeDevice) => void]>([
  ['notifications', denyNotifications],
  ['exactAlarms', ({ systemSettings }) => (systemSettings.hasExactAlarms = false)],
  ['battery', ({ systemSettings }) => (systemSettings.batteryUsage = 'restricted')],
  ['voice', ({ speaker }) => (speaker.voices = [])],
  ['volume', ({ audioSession }) => (audioSession.volumes.media = 0)],
])('finds a problem with %s on return to the app', async (id, changeDevice) => {
  const { clock, device, services } = await launchApp();

  changeDevice(device);
  device.lifecycle.setForeground(true);
  await clock.advanceTime(0);

  expect(listCurrentChecks(services).filter(({ status }) => status !== 'ok')).toEqual([
    { id, status: 'problem' },
  ]);
});

it('omits the checks that the platform lacks', async () => {
  const { services } = await launchApp({
    prepareDevice: ({ systemSettings }) =>
      Object.assign(systemSettings, { hasExactAlarms: null, batteryUsage: null }),
  });

  expect(listCurrentChecks(services).map(({ id }) => id)).toEqual(['notifications', 'voice', 'volume']);
});

it.each([
  ['notifications', 'notifications'],
  ['exactAlarms', 'exactAlarms'],
  ['battery', 'battery'],
  ['volume', 'sound'],
] as const)('resolves %s on the system page "%s"', async (checkId, expectedPage) => {
  const { device, services } = await launchApp({ prepareDevice: denyNotifications });

  await services.reliability.resolveCheck(checkId);

  expect(device.systemSettings.openedPages).toEqual([expectedPage]);
});

it('resolves a missing voice on the install screen of the engine', async () => {
  const { services, speaker } = await launchApp();

  await services.reliability.resolveCheck('voice');

  expect(speaker.installerOpenCount).toBe(1);
});

it('posts the status again once the notification prompt is accepted', async () => {
  const { device, services } = await startManualRun([{}], {
    prepareDevice: ({ systemSettings }) => (systemSettings.notificationPermission = 'undetermined'),
  });
  device.notifier.status = null;

  await services.reliability.resolveCheck('notifications');

  expect(device.notifier.status).toMatchObject({ title: '1 schedule running' });
});

it('speaks although notifications are denied', async () => {
  const { speaker } = await startManualRun([{}], { prepareDevice: denyNotifications });

  expect(speaker.spokenTexts).toEqual(['10 minutes remaining']);
});

it('acknowledges only the first boot by itself, so that a reboot shows the auto-start hint', async () => {
  const app = await launchApp();
  app.clock.bootCount = 2;

  const { reliability, stores } = await relaunchAt(app, parseBerlinTime('13:00'));

  expect([stores.prompts.getValue().acknowledgedBootCount, reliability.state.getState().bootCount]).toEqual([
    1, 2,
  ]);
});
