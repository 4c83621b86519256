import { screen } from '@testing-library/react-native';
import { buildManualSchedule, buildSound, parseBerlinTime } from '@test/builders';
import { createSoundBytes } from '@test/fakes/fakeFiles';
import {
  enterText,
  openManualTab,
  pressButtons,
  pressControl,
  renderApp,
  selectOption,
} from '@test/renderApp';

async function openPeriodOfTea() {
  const app = await renderApp({ schedules: [buildManualSchedule('Tea', [{ durationSec: 120 }])] });
  await openManualTab();
  await pressButtons('Tea', 'Period 1');
  return app;
}

async function saveAndStartTea() {
  await pressButtons('Save', 'Save');
  await pressControl('Tea', 'switch');
}

describe('check 4: alarm finish', () => {
  async function ringImportedAlarm() {
    const app = await openPeriodOfTea();
    app.device.fileDialogs.selection = { name: 'Bell.mp3', bytes: createSoundBytes(2000) };
    await selectOption('Finish event', 'Alarm');
    await pressButtons('Alarm sound', 'Pick sound');
    await saveAndStartTea();
    await app.advanceTime(130_000);
    return app;
  }

  it('loops the imported sound when the period ends', async () => {
    const { log } = await ringImportedAlarm();

    expect(log.listEvents('alarmStart')).toMatchObject([
      { epochMs: parseBerlinTime('12:02'), text: expect.stringMatching(/\.mp3$/) },
    ]);
  });

  it('stops when it is dismissed', async () => {
    const { log } = await ringImportedAlarm();

    await pressControl('Dismiss');

    expect(log.listEvents('alarmStop')).toMatchObject([{ epochMs: parseBerlinTime('12:02:10') }]);
  });

  it('stops by itself after 60 seconds', async () => {
    const { log, advanceTime } = await ringImportedAlarm();

    await advanceTime(120_000);

    expect(log.listEvents('alarmStop')).toMatchObject([{ epochMs: parseBerlinTime('12:03') }]);
  });
});

describe('check 5: pre-sound and custom message', () => {
  it('plays the sound and then speaks the message at each announcement', async () => {
    const { log, advanceTime } = await openPeriodOfTea();
    await pressControl('Message', 'radio');
    await enterText('Message to speak', 'Stretch now');
    await selectOption('Sound before each announcement', 'Soft chime');
    log.events = [];

    await saveAndStartTea();
    await advanceTime(65_000);

    expect(log.listAudio()).toEqual([
      'sound: soft_chime.wav',
      'Stretch now',
      'sound: soft_chime.wav',
      'Stretch now',
    ]);
  });
});

describe('check 6: own record', () => {
  it('plays a new recording at each interval', async () => {
    const { log, advanceTime } = await openPeriodOfTea();
    await pressControl('Own record', 'radio');
    await pressButtons('Record', 'Record');
    await advanceTime(5000);
    await pressButtons('Stop', 'Save');

    await saveAndStartTea();
    await advanceTime(70_000);

    expect(log.listEvents('sound')).toMatchObject([
      { epochMs: parseBerlinTime('12:00:05'), text: expect.stringMatching(/\.m4a$/) },
      { epochMs: parseBerlinTime('12:01:05'), text: expect.stringMatching(/\.m4a$/) },
    ]);
  });
});

describe('check 12: deletion', () => {
  it('refuses to delete a recording that a period uses', async () => {
    const { services } = await renderApp({
      sounds: [buildSound('Go', { kind: 'record' })],
      schedules: [buildManualSchedule('Morning', [{ mode: 'record', recordId: 'go' }])],
    });

    await pressButtons('Open menu', 'Recordings and sounds', 'Options for Go', 'Delete');

    expect(screen.getByText('Used by Morning')).toBeVisible();
    expect(services.stores.sounds.getValue()).toHaveLength(1);
  });
});
