import { screen } from '@testing-library/react-native';
import { buildEveningSchedule } from '@test/builders';
import { enterText, pickDateTime, pressButtons, pressControl, renderApp } from '@test/renderApp';

import { openMorningEditor } from './morningEditor';

it.each([
  ['  ', 'Enter a name'],
  ['x'.repeat(41), 'A name can have at most 40 characters'],
])('refuses the name "%s"', async (name, expectedMessage) => {
  await openMorningEditor();

  await enterText('Name', name);
  await pressControl('Save');

  expect(screen.getByRole('alert')).toHaveTextContent(expectedMessage);
});

it('requires a weekday', async () => {
  await openMorningEditor();

  await pressControl('Monday', 'checkbox');
  await pressControl('Save');

  expect(screen.getByRole('alert')).toHaveTextContent('Choose at least one day');
});

it('requires a period', async () => {
  await openMorningEditor();

  await pressButtons('Options for Shower', 'Delete', 'Options for Breakfast', 'Delete', 'Save');

  expect(screen.getByRole('alert')).toHaveTextContent('Add at least one period');
});

it('refuses a date that has passed', async () => {
  await openMorningEditor();

  await pressControl('Once', 'radio');
  await pickDateTime('Date', '2027-01-11');
  await pressControl('Save');

  expect(screen.getByRole('alert')).toHaveTextContent(
    'That date and time have already passed. Choose a later one.',
  );
});

it.each([[['New schedule']], [['Options for Plan 0', 'Duplicate']]])(
  'refuses a 51st schedule through %j',
  async (buttons) => {
    await renderApp({
      schedules: Array.from({ length: 50 }, (_, index) => buildEveningSchedule({ name: `Plan ${index}` })),
    });

    await pressButtons(...buttons);

    expect(screen.getByText('You can have at most 50 schedules. Delete one to make room.')).toBeOnTheScreen();
  },
);
