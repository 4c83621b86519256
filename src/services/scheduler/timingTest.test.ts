import { parseBerlinTime } from '@test/builders';
import { listTimedSpeech } from '@test/audioLog';
import { launchApp, type LaunchOptions, relaunchAt } from '@test/launchApp';

async function startTimingTest(prepareDevice?: LaunchOptions['prepareDevice']) {
  const app = await launchApp({ prepareDevice });
  app.services.controls.startTimingTest();
  await app.clock.advanceTime(0);
  return app;
}

it('speaks one minute later, also from a dead process', async () => {
  const { appProcess, clock, device } = await startTimingTest();

  appProcess.killProcess();
  await clock.advanceTime(120_000);

  expect(listTimedSpeech(device)).toEqual(['12:01:00 This is the test announcement with the screen off.']);
});

it('reports how late the announcement was', async () => {
  const { clock, services } = await startTimingTest(({ wakeUpTimer }) => (wakeUpTimer.latencyMs = 340));

  await clock.advanceTime(120_000);

  expect(services.stores.runs.getValue().timingTest).toMatchObject({ status: 'spoken', delayMs: 340 });
});

it('fails if the engine refuses', async () => {
  const { clock, services } = await startTimingTest(({ speaker }) => (speaker.state = 'failing'));

  await clock.advanceTime(120_000);

  expect(services.stores.runs.getValue().timingTest?.status).toBe('failed');
});

it('fails if the app does not run until much later', async () => {
  const { stores } = await relaunchAt(await startTimingTest(), parseBerlinTime('13:00'));

  expect(stores.runs.getValue().timingTest?.status).toBe('failed');
});

it('fails if the process dies during the announcement', async () => {
  const app = await startTimingTest();
  await app.clock.advanceTime(60_000);

  const { stores } = await relaunchAt(app, parseBerlinTime('12:02'));

  expect(stores.runs.getValue().timingTest?.status).toBe('failed');
});

it('disarms its wake-up when cancelled', async () => {
  const { device, services } = await startTimingTest();

  services.controls.cancelTimingTest();

  expect(device.wakeUpTimer.armedAt).toBeNull();
});
