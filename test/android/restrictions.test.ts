import { buildEveningSchedule } from '@test/builders';

import { COMPLETE_LUNCH_LOG, createClosedApp, openAndroidApp, startLunch } from './androidApp';

describe('without the notification permission', () => {
  it('a planned run starts on time', async () => {
    const app = await createClosedApp([buildEveningSchedule()]);

    app.expoDevice.systemSettings.notificationPermission = 'denied';
    await app.advanceTo('15:01:00');

    expect(app.getSpeechLog()).toEqual(['15:00:00 120 minutes remaining']);
    expect(app.phone.getHeldResources()).toEqual([]);
  });
});

describe('without exact alarms', () => {
  it('a run that starts while the app is open stays on time with the screen off', async () => {
    const app = await openAndroidApp([buildEveningSchedule()]);
    app.phone.background.canScheduleExactAlarms = false;
    await app.advanceTo('15:01:00');

    app.phone.turnScreenOff();
    await app.advanceTo('15:11:00');

    expect(app.getSpeechLog()).toEqual(['15:00:00 120 minutes remaining', '15:10:00 110 minutes remaining']);
  });

  it('a closed app joins the run when the late alarm fires', async () => {
    const app = await createClosedApp([buildEveningSchedule()]);

    app.phone.background.canScheduleExactAlarms = false;
    await app.advanceTo('17:01:00');

    expect(app.getSpeechLog()[0]).toBe('15:14:53 105 minutes remaining');
    expect(app.phone.getHeldResources()).toEqual([]);
  });
});

describe('when Android refuses the service', () => {
  it('each alarm still causes its announcement', async () => {
    const app = await createClosedApp([buildEveningSchedule()]);
    app.phone.background.isServiceStartRefused = true;
    await app.advanceTo('15:01:00');

    app.phone.killProcess();
    await app.advanceTo('15:11:00');

    expect(app.getSpeechLog()).toEqual(['15:00:00 120 minutes remaining', '15:10:00 110 minutes remaining']);
    expect(app.phone.getHeldResources()).toEqual([]);
  });
});

describe('when Android refuses audio focus', () => {
  it('every announcement is spoken', async () => {
    const app = await startLunch();

    app.phone.audio.isFocusRefused = true;
    await app.advanceTo('12:04:00');

    expect(app.getSpeechLog()).toEqual(COMPLETE_LUNCH_LOG);
    expect(app.phone.getHeldResources()).toEqual([]);
  });
});

describe('during a call', () => {
  it('nothing is spoken, and no backlog follows', async () => {
    const app = await startLunch();
    await app.advanceTo('12:00:30');

    app.phone.audio.isCallActive = true;
    await app.advanceTo('12:02:30');
    app.phone.audio.isCallActive = false;
    await app.advanceTo('12:04:00');

    expect(app.getSpeechLog()).toEqual(['12:00:00 3 minutes remaining', '12:03:00 Lunch finished']);
    expect(app.phone.getHeldResources()).toEqual([]);
  });

  it('a finish event vibrates', async () => {
    const app = await startLunch();

    app.phone.audio.isCallActive = true;
    await app.advanceTo('12:04:00');

    expect(app.phone.audio.vibrations).toEqual([[0, 400, 200, 400]]);
    expect(app.phone.getHeldResources()).toEqual([]);
  });
});

describe('a call that begins while an alarm rings', () => {
  it('stops the sound and leaves the vibration', async () => {
    const app = await startLunch({ finishEvent: 'alarm' });
    await app.advanceTo('12:03:10');

    app.phone.audio.isCallActive = true;
    await app.advanceTo('12:03:11');

    expect(app.phone.audio).toMatchObject({
      sounds: [{ isLooping: true }],
      isPlaying: false,
      isVibrationRepeating: true,
    });
  });
});

describe('the speech engine', () => {
  it('is connected again in time after its process has ended', async () => {
    const app = await startLunch();
    await app.advanceTo('12:00:30');

    app.phone.killSpeechEngine();
    await app.advanceTo('12:04:00');

    expect(app.getSpeechLog()).toEqual(COMPLETE_LUNCH_LOG);
  });

  it.each(['initializationFails', 'initializationHangs', 'refuses', 'fails', 'hangs'] as const)(
    'is replaced by a beep while it has the fault "%s"',
    async (engineFault) => {
      const app = await createClosedApp([buildEveningSchedule()]);

      app.phone.audio.engineFault = engineFault;
      await app.advanceTo('15:01:00');

      expect(app.phone.audio.sounds).toMatchObject([{ uri: 'asset:///failure_beep.wav' }]);
      expect(app.phone.getHeldResources()).toEqual([]);
    },
  );

  it('speaks again after an initialization that never called back', async () => {
    const app = await createClosedApp([buildEveningSchedule()]);
    app.phone.audio.engineFault = 'initializationHangs';
    await app.advanceTo('15:01:00');

    app.phone.audio.engineFault = null;
    await app.advanceTo('15:11:00');

    expect(app.getSpeechLog()).toEqual(['15:10:00 110 minutes remaining']);
  });
});
