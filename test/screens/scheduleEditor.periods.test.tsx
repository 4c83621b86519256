import { screen } from '@testing-library/react-native';
import { buildManualSchedule, buildPlannedSchedule } from '@test/builders';
import {
  getControl,
  openManualTab,
  pressButtons,
  pressControl,
  queryControl,
  renderApp,
} from '@test/renderApp';

import { openMorningEditor } from './morningEditor';

it.each([
  ['Shower', 'Move down', ['Breakfast', 'Shower']],
  ['Breakfast', 'Move up', ['Breakfast', 'Shower']],
  ['Shower', 'Duplicate', ['Shower', 'Shower', 'Breakfast']],
  ['Shower', 'Delete', ['Breakfast']],
])('saves the period list after %s: %s', async (label, command, expectedLabels) => {
  const { services } = await openMorningEditor();

  await pressButtons(`Options for ${label}`, command, 'Save');

  const savedPeriods = services.stores.schedules.getValue().flatMap(({ periods }) => periods);
  expect(savedPeriods.map((period) => period.label)).toEqual(expectedLabels);
});

it('saves the number of rounds', async () => {
  await renderApp({ schedules: [buildManualSchedule('Laps', [{}])] });
  await openManualTab();

  await pressButtons('Laps', 'Increase: Rounds', 'Increase: Rounds', 'Save');

  expect(screen.getByText('3 rounds')).toBeVisible();
});

describe('at the limit of 30 periods', () => {
  async function openFullSchedule() {
    await renderApp({ schedules: [buildPlannedSchedule('Circuit', '18:00', new Array(30).fill({}))] });
    await pressControl('Circuit');
  }

  it('disables "Add period"', async () => {
    await openFullSchedule();

    expect(getControl('Add period')).toBeDisabled();
  });

  it('omits "Duplicate" from the menu of a period', async () => {
    await openFullSchedule();

    await pressControl('Options for Period 1');

    expect(queryControl('Duplicate')).toBeNull();
  });
});
