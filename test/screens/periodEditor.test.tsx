import { fireEvent, screen } from '@testing-library/react-native';
import { buildPlannedSchedule, buildSound } from '@test/builders';
import { createSoundBytes } from '@test/fakes/fakeFiles';
import {
  applyChange,
  enterText,
  getLabel,
  pressButtons,
  pressControl,
  renderApp,
  selectOption,
} from '@test/renderApp';

async function openPeriodEditor() {
  const app = await renderApp({
    schedules: [buildPlannedSchedule('Morning', '07:00', [{}])],
    sounds: [buildSound('Long gong', { durationMs: 12_000 })],
  });
  await pressButtons('Morning', 'Period 1');
  const savePeriod = async () => {
    await pressButtons('Save', 'Save');
    return app.services.stores.schedules.getValue()[0]?.periods[0];
  };
  return { ...app, savePeriod };
}

it.each([
  ['Hours', '14', 51_000],
  ['Minutes', ' １５ ', 900],
  ['Seconds', '90', 690],
  ['Seconds', '', 600],
])('reads %s "%s" of a 10-minute period as a total of %d seconds', async (field, text, expectedSec) => {
  const { savePeriod } = await openPeriodEditor();

  await enterText(field, text);

  expect((await savePeriod())?.durationSec).toBe(expectedSec);
});

it('shows 90 seconds as 1:30 when the field loses focus', async () => {
  await openPeriodEditor();
  await enterText('Minutes', '');
  await enterText('Seconds', '90');

  await applyChange(() => fireEvent(screen.getByLabelText('Seconds'), 'blur'));

  expect(screen.getByLabelText('Minutes')).toHaveDisplayValue('1');
  expect(screen.getByLabelText('Seconds')).toHaveDisplayValue('30');
});

it.each([
  ['Minutes', '2.5', 'Enter a whole number, using digits only'],
  ['Minutes', '-5', 'Enter a whole number, using digits only'],
  ['Hours', '24', 'Duration must be between 5 seconds and 24 hours'],
  ['Hours', '9'.repeat(30), 'Duration must be between 5 seconds and 24 hours'],
  ['Every', 'ten', 'Enter a whole number, using digits only'],
  ['Every', '0', 'Announcements must be at least 10 seconds apart'],
  ['Label', '🍝'.repeat(41), 'A label can have at most 40 characters'],
  ['Finish message', 'x'.repeat(201), 'A message can have at most 200 characters'],
])('refuses invalid text in %s (case %#)', async (field, text, expectedMessage) => {
  await openPeriodEditor();

  await enterText(field, text);
  await pressControl('Save');

  expect(screen.getByRole('alert')).toHaveTextContent(expectedMessage);
});

it.each([
  ['Message', 'Enter the message to speak'],
  ['Own record', 'Choose or make a recording'],
])('requires content in the mode "%s"', async (mode, expectedMessage) => {
  await openPeriodEditor();

  await pressControl(mode, 'radio');
  await pressControl('Save');

  expect(screen.getByRole('alert')).toHaveTextContent(expectedMessage);
});

it('clears the frequency error when the duration is corrected', async () => {
  await openPeriodEditor();
  await enterText('Every', '20');
  await pressControl('Save');

  await enterText('Minutes', '30');

  expect(screen.queryByRole('alert')).toBeNull();
});

it('is not blocked by an invalid field that is no longer shown', async () => {
  const { savePeriod } = await openPeriodEditor();
  await selectOption('Finish event', 'Alarm');
  await enterText('Snooze delay', '99');

  await selectOption('Finish event', 'None');

  expect((await savePeriod())?.finishEvent).toBe('none');
});

it('saves the finish options', async () => {
  const { savePeriod } = await openPeriodEditor();

  await selectOption('Finish event', 'Alarm');
  await selectOption('Alarm sound', 'Classic alarm');
  await enterText('Snooze delay', '45');
  await selectOption('Snooze unit', 'seconds');
  await enterText('Finish message', ' Go now ');
  await pressControl('Count 3, 2, 1', 'switch');

  expect(await savePeriod()).toMatchObject({
    alarmSoundId: 'classic_alarm',
    alarmRepeatSec: 45,
    finishMessage: 'Go now',
    hasFinalCount: true,
  });
});

it('previews the unsaved values', async () => {
  const { speaker } = await openPeriodEditor();

  await enterText('Minutes', '25');
  await pressControl('Preview');

  expect(speaker.spokenTexts).toEqual(['25 minutes remaining']);
});

it('says when a pre-sound will be cut', async () => {
  await openPeriodEditor();

  await selectOption('Sound before each announcement', 'Long gong');

  expect(
    screen.getByText('This sound is cut after 10 seconds to leave time for the announcement'),
  ).toBeVisible();
});

describe('on return from the Recorder', () => {
  async function recordWithUnsavedLabel() {
    const { advanceTime } = await openPeriodEditor();
    await enterText('Label', 'Stretch');
    await selectOption('Finish event', 'Own record');
    await pressButtons('Record', 'Record');
    await advanceTime(2000);
    await pressControl('Save');
  }

  it('selects the recording', async () => {
    await recordWithUnsavedLabel();

    expect(getLabel('Recording at the end')).toBe('Recording at the end, Recording 1');
  });

  it('keeps the draft', async () => {
    await recordWithUnsavedLabel();

    expect(screen.getByLabelText('Label')).toHaveDisplayValue('Stretch');
  });
});

describe('on return from the file picker', () => {
  async function pickSoundWithUnsavedLabel() {
    const { device } = await openPeriodEditor();
    device.fileDialogs.selection = { name: '鐘 #1 100%.OGG', bytes: createSoundBytes(900) };
    await enterText('Label', 'Stretch');
    await pressButtons('Sound before each announcement', 'Pick sound');
  }

  it('selects the sound', async () => {
    await pickSoundWithUnsavedLabel();

    expect(getLabel('Sound before each announcement')).toBe('Sound before each announcement, 鐘 #1 100%');
  });

  it('keeps the draft', async () => {
    await pickSoundWithUnsavedLabel();

    expect(screen.getByLabelText('Label')).toHaveDisplayValue('Stretch');
  });
});

it('adds no period when a new one is cancelled', async () => {
  await openPeriodEditor();

  await pressButtons('Cancel', 'Add period', 'Cancel');

  expect(screen.getByLabelText('10 minutes in all')).toBeVisible();
});

it('appends a new period when it is saved', async () => {
  await openPeriodEditor();

  await pressButtons('Cancel', 'Add period', 'Save');

  expect(screen.getByLabelText('20 minutes in all')).toBeVisible();
});
