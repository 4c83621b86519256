import { screen } from '@testing-library/react-native';
import {
  buildEveningSchedule,
  buildManualSchedule,
  buildPlannedSchedule,
  parseBerlinTime,
} from '@test/builders';
import {
  enterText,
  getControl,
  getLabel,
  openManualTab,
  pickDateTime,
  press,
  pressButtons,
  queryControl,
  renderApp,
} from '@test/renderApp';

async function openMorning() {
  const app = await renderApp({
    schedules: [
      buildPlannedSchedule('Morning', '07:00', [{ label: 'Shower' }, { label: 'Breakfast' }], {
        weekdays: [1],
      }),
    ],
  });
  await press('Morning');
  const listSavedLabels = () =>
    app.services.stores.schedules.getValue().flatMap(({ periods }) => periods.map(({ label }) => label));
  return { ...app, listSavedLabels };
}

it('makes a working schedule from a name alone', async () => {
  const { device } = await renderApp();

  await press('Create a schedule');
  await enterText('Name', 'Pills');
  await press('Save');

  expect(device.wakeUpTimer.armedAt).toBe(parseBerlinTime('08:00', '2027-01-12'));
});

it('fills a new schedule from a template', async () => {
  await renderApp();

  await pressButtons('Create a schedule', 'Start from a template', 'Morning routine', 'Save');

  expect(getLabel('Morning routine')).toContain('3 periods, 45 minutes');
});

it('saves the number of rounds', async () => {
  await renderApp({ schedules: [buildManualSchedule('Laps', [{}])] });
  await openManualTab();

  await pressButtons('Laps', 'Increase: Rounds', 'Increase: Rounds', 'Save');

  expect(screen.getByText('3 rounds')).toBeVisible();
});

describe('validation', () => {
  it.each([
    ['  ', 'Enter a name'],
    ['x'.repeat(41), 'A name can have at most 40 characters'],
  ])('refuses the name "%s"', async (name, expectedMessage) => {
    await openMorning();

    await enterText('Name', name);
    await press('Save');

    expect(screen.getByRole('alert')).toHaveTextContent(expectedMessage);
  });

  it('needs a weekday', async () => {
    await openMorning();

    await press('Monday', 'checkbox');
    await press('Save');

    expect(screen.getByRole('alert')).toHaveTextContent('Choose at least one day');
  });

  it('needs a period', async () => {
    await openMorning();

    await pressButtons('Options for Shower', 'Delete', 'Options for Breakfast', 'Delete', 'Save');

    expect(screen.getByRole('alert')).toHaveTextContent('Add at least one period');
  });

  it('refuses a date that has passed', async () => {
    await openMorning();

    await press('Once', 'radio');
    await pickDateTime('Date', '2027-01-11');
    await press('Save');

    expect(screen.getByRole('alert')).toHaveTextContent(
      'That date and time have already passed. Choose a later one.',
    );
  });
});

describe('once', () => {
  it('proposes the next date on which the start time is still ahead', async () => {
    await openMorning();

    await press('Once', 'radio');

    expect(getLabel('Date')).toBe('Date, Tuesday, January 12, 2027');
  });

  it('switches an ended schedule back on when it gets a new date', async () => {
    await renderApp({
      schedules: [buildEveningSchedule({ repeat: 'once', onceDate: '2027-01-08', active: false })],
    });

    await press('Evening');
    await pickDateTime('Date', '2027-02-01');
    await press('Save');

    expect(getControl('Evening', 'switch')).toBeChecked();
  });
});

describe('the end time', () => {
  it.each([
    ['07:00', '2027-01-12', 'ends at 09:00'],
    ['23:30', '2027-01-12', 'ends at 01:30 the next day'],
    ['01:30', '2027-03-28', 'ends at 04:30'],
  ])('of two hours from %s on %s is "%s"', async (startTime, onceDate, expectedText) => {
    await renderApp({ schedules: [buildEveningSchedule({ repeat: 'once', startTime, onceDate })] });

    await press('Evening');

    expect(screen.getByText(expectedText)).toBeVisible();
  });
});

it.each([
  ['Shower', 'Move down', ['Breakfast', 'Shower']],
  ['Breakfast', 'Move up', ['Breakfast', 'Shower']],
  ['Shower', 'Duplicate', ['Shower', 'Shower', 'Breakfast']],
  ['Shower', 'Delete', ['Breakfast']],
])('saves the period list after %s: %s', async (label, command, expectedLabels) => {
  const { listSavedLabels } = await openMorning();

  await pressButtons(`Options for ${label}`, command, 'Save');

  expect(listSavedLabels()).toEqual(expectedLabels);
});

describe('a duplicate', () => {
  async function duplicateEvening() {
    await renderApp({ schedules: [buildEveningSchedule()] });
    await pressButtons('Options for Evening', 'Duplicate', 'Save');
  }

  it('is saved beside the original', async () => {
    await duplicateEvening();

    expect(screen.getAllByRole('switch').map(({ props }) => props.accessibilityLabel)).toEqual([
      'Evening',
      'Evening copy',
    ]);
  });

  it('warns of the overlap', async () => {
    await duplicateEvening();

    expect(screen.getByText('Overlaps with Evening')).toBeOnTheScreen();
  });
});

describe('limits', () => {
  it.each([[['New schedule']], [['Options for Plan 0', 'Duplicate']]])(
    'refuses a 51st schedule through %j',
    async (buttons) => {
      await renderApp({
        schedules: Array.from({ length: 50 }, (_, index) => buildEveningSchedule({ name: `Plan ${index}` })),
      });

      await pressButtons(...buttons);

      expect(
        screen.getByText('You can have at most 50 schedules. Delete one to make room.'),
      ).toBeOnTheScreen();
    },
  );

  it('offers no way to add a 31st period', async () => {
    await renderApp({ schedules: [buildPlannedSchedule('Circuit', '18:00', new Array(30).fill({}))] });

    await press('Circuit');
    expect(getControl('Add period')).toBeDisabled();

    await press('Options for Period 1');
    expect(queryControl('Duplicate')).toBeNull();
  });
});

describe('deleting', () => {
  it.each([
    ['Cancel', 1],
    ['Delete', 0],
  ])('after "%s" leaves %d schedules', async (answer, expectedCount) => {
    const { services } = await openMorning();

    await pressButtons('Delete schedule', answer);

    expect(services.stores.schedules.getValue()).toHaveLength(expectedCount);
  });
});

describe('an unsaved edit', () => {
  it('stays on screen after "Keep editing"', async () => {
    await openMorning();
    await enterText('Name', 'Early');

    await pressButtons('Back', 'Keep editing');

    expect(screen.getByLabelText('Name')).toHaveDisplayValue('Early');
  });

  it('is dropped after "Discard"', async () => {
    await openMorning();
    await enterText('Name', 'Early');

    await pressButtons('Cancel', 'Discard');

    expect(getControl('Morning', 'switch')).toBeVisible();
  });

  it('stays on screen with an error when the write fails', async () => {
    const { device } = await openMorning();
    device.storage.isWriteFailing = true;

    await enterText('Name', 'Early');
    await press('Save');

    expect(screen.getByLabelText('Name')).toHaveDisplayValue('Early');
    expect(
      screen.getByText('Could not save. Check that the phone has free space and try again.'),
    ).toBeOnTheScreen();
  });
});

describe('a running manual schedule', () => {
  async function editRunningLunch() {
    const app = await renderApp({ schedules: [buildManualSchedule('Lunch', [{ durationSec: 420 }])] });
    await openManualTab();
    await press('Lunch', 'switch');
    await app.advanceTime(30_000);
    await press('Lunch');
    return app;
  }

  it('restarts with changed periods after a confirmation', async () => {
    const { speaker } = await editRunningLunch();

    await press('Period 1');
    await enterText('Minutes', '9');
    await pressButtons('Save', 'Save', 'Save and restart');

    expect(speaker.spokenTexts).toEqual(['7 minutes remaining', '9 minutes remaining']);
  });

  it('continues after a rename', async () => {
    await editRunningLunch();

    await enterText('Name', 'Soup');
    await press('Save');

    expect(getLabel('Show progress of Soup')).toContain('30 seconds elapsed');
  });
});
