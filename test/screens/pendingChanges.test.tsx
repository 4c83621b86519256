import { fireEvent, screen } from '@testing-library/react-native';
import { buildEveningSchedule, buildPlannedSchedule } from '@test/builders';
import {
  applyChange,
  getControl,
  pressButtons,
  pressControl,
  renderApp,
  selectOption,
} from '@test/renderApp';

const WRITE_DURATION_MS = 1000;

async function renderWithSlowStorage() {
  const app = await renderApp({ schedules: [buildEveningSchedule()] });
  app.device.storage.writeDurationMs = WRITE_DURATION_MS;
  return app;
}

describe('while a write is pending', () => {
  it('the switch of a card shows its new state', async () => {
    await renderWithSlowStorage();

    await pressControl('Evening', 'switch');

    expect(getControl('Evening', 'switch')).not.toBeChecked();
  });

  it('a second tap on the switch undoes the first', async () => {
    const { services, advanceTime } = await renderWithSlowStorage();
    await pressControl('Evening', 'switch');

    await pressControl('Evening', 'switch');
    await advanceTime(3 * WRITE_DURATION_MS);

    expect(services.stores.schedules.getValue()).toMatchObject([{ active: true }]);
  });

  it('a setting shows the selected option', async () => {
    await renderWithSlowStorage();
    await pressControl('Settings');

    await selectOption('App language', 'Deutsch');

    expect(getControl('App language, Deutsch')).toBeVisible();
  });

  it('each tap on a stepper counts', async () => {
    const { services, advanceTime } = await renderWithSlowStorage();

    await pressButtons('Settings', 'Increase: Speech rate', 'Increase: Speech rate');
    await advanceTime(3 * WRITE_DURATION_MS);

    expect(services.stores.settings.getValue().rate).toBe(1.2);
  });

  it('a card loses its highlight once its editor is open', async () => {
    await renderWithSlowStorage();
    await pressControl('Evening', 'switch');

    await pressButtons('Evening', 'Back');

    expect(screen.queryByTestId('opening-highlight')).toBeNull();
  });

  it('Save is busy', async () => {
    await renderWithSlowStorage();

    await pressButtons('Evening', 'Save');

    expect(getControl('Save')).toBeBusy();
  });
});

it('reverts the switch of a card when the write fails', async () => {
  const { device } = await renderApp({ schedules: [buildEveningSchedule()] });
  device.storage.isWriteFailing = true;

  await pressControl('Evening', 'switch');

  expect(getControl('Evening', 'switch')).toBeChecked();
});

it('highlights a card before its editor renders', async () => {
  await renderApp({ schedules: [buildEveningSchedule()] });

  fireEvent.press(getControl('Evening'));

  expect(screen.getByTestId('opening-highlight')).toBeVisible();
});

it('stays on Home when a card is tapped while its deletion is being written', async () => {
  const schedule = buildEveningSchedule();
  const { services } = await renderApp({ schedules: [schedule] });

  await applyChange(() => {
    void services.schedules.deleteSchedule(schedule.id);
    fireEvent.press(getControl('Evening'));
  });

  expect(getControl('Create a schedule')).toBeVisible();
});

it('edits the second schedule when two cards are tapped during the transition', async () => {
  await renderApp({ schedules: [buildEveningSchedule(), buildPlannedSchedule('Night', '22:00', [{}])] });
  const openSecondCard = screen.UNSAFE_getByProps({ title: 'Night', description: 'Mon–Fri' }).props.onPress;
  await pressControl('Evening');

  await applyChange(openSecondCard);

  expect(screen.getByLabelText('Name')).toHaveDisplayValue('Night');
});
