import { screen } from '@testing-library/react-native';
import { buildEveningSchedule, buildManualSchedule, parseBerlinTime } from '@test/builders';
import {
  enterText,
  getControl,
  getLabel,
  openManualTab,
  pressButtons,
  pressControl,
  renderApp,
} from '@test/renderApp';

import { openMorningEditor } from './morningEditor';

it('arms a new schedule that has only a name', async () => {
  const { device } = await renderApp();

  await pressControl('Create a schedule');
  await enterText('Name', 'Pills');
  await pressControl('Save');

  expect(device.wakeUpTimer.armedAt).toBe(parseBerlinTime('08:00', '2027-01-12'));
});

it('fills a new schedule from a template', async () => {
  await renderApp();

  await pressButtons('Create a schedule', 'Start from a template', 'Morning routine', 'Save');

  expect(getLabel('Morning routine')).toContain('3 periods, 45 minutes');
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

describe('deleting', () => {
  it.each([
    ['Cancel', 1],
    ['Delete', 0],
  ])('after "%s" leaves %d schedules', async (answer, expectedCount) => {
    const { services } = await openMorningEditor();

    await pressButtons('Delete schedule', answer);

    expect(services.stores.schedules.getValue()).toHaveLength(expectedCount);
  });
});

describe('an unsaved edit', () => {
  it('stays on screen after "Keep editing"', async () => {
    await openMorningEditor();
    await enterText('Name', 'Early');

    await pressButtons('Back', 'Keep editing');

    expect(screen.getByLabelText('Name')).toHaveDisplayValue('Early');
  });

  it('is not saved after "Discard"', async () => {
    await openMorningEditor();
    await enterText('Name', 'Early');

    await pressButtons('Cancel', 'Discard');

    expect(getControl('Morning', 'switch')).toBeVisible();
  });
});

describe('a failed write', () => {
  async function saveWithFailingWrites() {
    const { device } = await openMorningEditor();
    device.storage.isWriteFailing = true;
    await enterText('Name', 'Early');
    await pressControl('Save');
  }

  it('keeps the edit on screen', async () => {
    await saveWithFailingWrites();

    expect(screen.getByLabelText('Name')).toHaveDisplayValue('Early');
  });

  it('shows an error', async () => {
    await saveWithFailingWrites();

    expect(
      screen.getByText('Could not save. Check that the phone has free space and try again.'),
    ).toBeOnTheScreen();
  });
});

describe('a running manual schedule', () => {
  async function editRunningLunch() {
    const app = await renderApp({ schedules: [buildManualSchedule('Lunch', [{ durationSec: 420 }])] });
    await openManualTab();
    await pressControl('Lunch', 'switch');
    await app.advanceTime(30_000);
    await pressControl('Lunch');
    return app;
  }

  it('restarts with changed periods after a confirmation', async () => {
    const { speaker } = await editRunningLunch();

    await pressControl('Period 1');
    await enterText('Minutes', '9');
    await pressButtons('Save', 'Save', 'Save and restart');

    expect(speaker.spokenTexts).toEqual(['7 minutes remaining', '9 minutes remaining']);
  });

  it('continues after a rename', async () => {
    await editRunningLunch();

    await enterText('Name', 'Soup');
    await pressControl('Save');

    expect(getLabel('Show progress of Soup')).toContain('30 seconds elapsed');
  });
});
