import { fireEvent, screen } from '@testing-library/react-native';
import { buildEveningSchedule, buildManualSchedule, parseBerlinTime } from '@test/builders';
import {
  applyChange,
  enterText,
  getControl,
  getLabel,
  openManualTab,
  performAccessibilityAction,
  pressButtons,
  pressControl,
  queryControl,
  renderApp,
} from '@test/renderApp';

async function startTea() {
  const app = await renderApp({
    schedules: [buildManualSchedule('Tea', [{ durationSec: 120, finishEvent: 'alarm' }])],
  });
  await openManualTab();
  await pressControl('Tea', 'switch');
  return app;
}

describe('focus', () => {
  it.each([
    ['the title after navigation', ['Create a schedule'], 'New schedule'],
    ['the title after going back', ['Create a schedule', 'Back'], 'Hourcall'],
    ['the title of a dialog', ['Settings', 'Appearance'], 'Appearance'],
    [
      'the control that opened a closed dialog',
      ['Settings', 'Appearance', 'Cancel'],
      'Appearance, Same as the phone',
    ],
  ])('moves to %s', async (_target, buttons, expectedLabel) => {
    const { focusedLabels, advanceTime } = await renderApp();

    await pressButtons(...buttons);
    await advanceTime(500);

    expect(focusedLabels).toEqual([expectedLabel]);
  });

  it('moves to the first invalid field', async () => {
    const { focusedLabels, advanceTime } = await renderApp();
    await pressButtons('Create a schedule', 'Period 1');
    await enterText('Every', '99');
    await pressControl('Message', 'radio');

    await pressControl('Save');
    await applyChange(() => jest.advanceTimersByTime(0));
    await advanceTime(500);

    expect(focusedLabels).toEqual(['Message to speak']);
  });

  it('moves to Dismiss when an alarm rings', async () => {
    const { focusedLabels, advanceTime } = await startTea();

    await advanceTime(120_000);
    await advanceTime(500);

    expect(focusedLabels.at(-1)).toBe('Dismiss');
  });

  it('returns to the menu button after a dialog that its menu opened', async () => {
    const { focusedLabels, advanceTime } = await renderApp({ schedules: [buildEveningSchedule()] });

    await pressButtons('Options for Evening', 'Delete', 'Cancel');
    await advanceTime(500);

    expect(focusedLabels).toEqual(['Options for Evening']);
  });

  it('cannot reach the screen below a dialog', async () => {
    await renderApp();

    await pressControl('Mute announcements');

    expect(queryControl('Speak the time')).toBeNull();
  });

  it('visits the parts of a running card separately, in reading order', async () => {
    await startTea();

    const labels = screen.getAllByLabelText(/Tea/).map(({ props }) => props.accessibilityLabel);

    expect(labels).toEqual([
      'Tea, Ends at 12:02',
      'Tea',
      'Show progress of Tea, 2 minutes left, 0 seconds elapsed',
      'Pause Tea',
    ]);
  });
});

describe('announcements', () => {
  it("wait for the app's own speech", async () => {
    const { announcements, advanceTime } = await startTea();

    await advanceTime(1499);

    expect(announcements).toEqual([]);
  });

  it('state each change of a run once', async () => {
    const { announcements, advanceTime } = await startTea();
    await advanceTime(70_000);

    await pressControl('Pause Tea');
    await advanceTime(500);
    await pressControl('Resume Tea');
    await advanceTime(500);
    await pressControl('Tea', 'switch');
    await advanceTime(500);

    expect(announcements).toEqual(['Tea started', 'Tea paused', 'Tea resumed', 'Tea stopped']);
  });

  it('state a validation error', async () => {
    const { announcements, advanceTime } = await renderApp();

    await pressButtons('Create a schedule', 'Save');
    await advanceTime(500);

    expect(announcements).toEqual(['Enter a name']);
  });
});

describe('actions', () => {
  it('skip the next start from a card', async () => {
    await renderApp({ schedules: [buildEveningSchedule()] });

    await performAccessibilityAction('Evening', 'Skip next');

    expect(getLabel('Evening')).toContain('Skipped: Today');
  });

  it('move a period from its row', async () => {
    const { announcements, advanceTime } = await renderApp();
    await pressControl('Morning routine');

    await performAccessibilityAction('Shower', 'Move down');
    await advanceTime(500);

    expect(announcements).toEqual(['Moved to position 2 of 3']);
  });

  it.each([
    ['increment', '1.1×'],
    ['decrement', '0.9×'],
  ])('%s a stepper', async (actionName, expectedText) => {
    await renderApp();
    await pressControl('Settings');

    await performAccessibilityAction('Speech rate', actionName, 'adjustable');

    expect(getControl('Speech rate', 'adjustable')).toHaveAccessibilityValue({ text: expectedText });
  });
});

describe('the magic tap', () => {
  it('speaks the status', async () => {
    const { speaker, advanceTime } = await startTea();
    await advanceTime(30_000);

    await applyChange(() => fireEvent(getControl('Pause Tea'), 'magicTap'));

    expect(speaker.spokenTexts.at(-1)).toBe('Tea, 1 minute 30 seconds remaining');
  });

  it('dismisses a ringing alarm', async () => {
    const { advanceTime } = await startTea();
    await advanceTime(125_000);

    await applyChange(() => fireEvent(getControl('Snooze'), 'magicTap'));

    expect(queryControl('Dismiss')).toBeNull();
  });
});

it('announces once that the progress of a run cannot be saved', async () => {
  const { device, announcements, advanceTime } = await renderApp({
    schedules: [buildEveningSchedule()],
    now: parseBerlinTime('15:05'),
  });
  device.storage.isWriteFailing = true;

  await advanceTime(20 * 60_000);

  expect(announcements).toEqual([
    'Progress could not be saved. Announcements continue while Hourcall stays running.',
  ]);
});
