import { buildEveningSchedule } from '@test/builders';

import { type AndroidApp, COMPLETE_LUNCH_LOG, createClosedApp, startLunchRun } from './androidApp';

let app: AndroidApp;

// Every test ends with no audio playing, so a resource that is still held has leaked.
afterEach(() => expect(app.phone.getHeldResources()).toEqual([]));

describe('without the notification permission', () => {
  it('a planned run starts on time', async () => {
    app = await createClosedApp([buildEveningSchedule()]);

    app.expoDevice.systemSettings.notificationPermission = 'denied';
    await app.advanceTo('15:01:00');

    expect(app.getSpeechLog()).toEqual(['15:00:00 120 minutes remaining']);
  });
});

describe('when Android refuses the service', () => {
  it('each alarm still causes its announcement', async () => {
    app = await createClosedApp([buildEveningSchedule()]);
    app.phone.background.isServiceStartRefused = true;
    await app.advanceTo('15:01:00');

    app.phone.killProcess();
    await app.advanceTo('15:11:00');

    expect(app.getSpeechLog()).toEqual(['15:00:00 120 minutes remaining', '15:10:00 110 minutes remaining']);
  });
});

describe('when Android refuses audio focus', () => {
  it('every announcement is spoken', async () => {
    app = await startLunchRun();

    app.phone.audio.isFocusRefused = true;
    await app.advanceTo('12:04:00');

    expect(app.getSpeechLog()).toEqual(COMPLETE_LUNCH_LOG);
  });
});

describe('during a call', () => {
  it('nothing is spoken, and no backlog follows', async () => {
    app = await startLunchRun();
    await app.advanceTo('12:00:30');

    app.phone.audio.isCallActive = true;
    await app.advanceTo('12:02:30');
    app.phone.audio.isCallActive = false;
    await app.advanceTo('12:04:00');

    expect(app.getSpeechLog()).toEqual(['12:00:00 3 minutes remaining', '12:03:00 Lunch finished']);
  });

  it('a finish event vibrates', async () => {
    app = await startLunchRun();

    app.phone.audio.isCallActive = true;
    await app.advanceTo('12:04:00');

    expect(app.phone.audio.vibrations).toEqual([[0, 400, 200, 400]]);
  });
});

describe('the speech engine', () => {
  it('is connected again in time after its process has ended', async () => {
    app = await startLunchRun();
    await app.advanceTo('12:00:30');

    app.phone.killSpeechEngine();
    await app.advanceTo('12:04:00');

    expect(app.getSpeechLog()).toEqual(COMPLETE_LUNCH_LOG);
  });

  it.each(['initializationFails', 'initializationHangs', 'refuses', 'fails', 'hangs'] as const)(
    'is replaced by a beep while it has the fault "%s"',
    async (engineFault) => {
      app = await createClosedApp([buildEveningSchedule()]);

      app.phone.audio.engineFault = engineFault;
      await app.advanceTo('15:01:00');

      expect(app.phone.audio.sounds).toMatchObject([{ uri: 'asset:///failure_beep.wav' }]);
    },
  );

  it('speaks again after an initialization that never called back', async () => {
    app = await createClosedApp([buildEveningSchedule()]);
    app.phone.audio.engineFault = 'initializationHangs';
    await app.advanceTo('15:01:00');

    app.phone.audio.engineFault = null;
    await app.advanceTo('15:11:00');

    expect(app.getSpeechLog()).toEqual(['15:10:00 110 minutes remaining']);
  });
});
