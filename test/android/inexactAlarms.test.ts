import { buildEveningSchedule } from '@test/builders';

import { createClosedApp, openAndroidApp } from './androidApp';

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
  });

  it('a run that was joined late releases its resources at its end', async () => {
    const app = await createClosedApp([buildEveningSchedule()]);

    app.phone.background.canScheduleExactAlarms = false;
    await app.advanceTo('17:01:00');

    expect(app.phone.getHeldResources()).toEqual([]);
  });
});
