import { screen } from '@testing-library/react-native';
import { buildEveningSchedule } from '@test/builders';
import { getControl, getLabel, pickDateTime, pressControl, renderApp } from '@test/renderApp';

import { openMorningEditor } from './morningEditor';

describe('a once-only schedule', () => {
  it('proposes the next date on which the start time is in the future', async () => {
    await openMorningEditor();

    await pressControl('Once', 'radio');

    expect(getLabel('Date')).toBe('Date, Tuesday, January 12, 2027');
  });

  it('is reactivated by a new date after it has ended', async () => {
    await renderApp({
      schedules: [buildEveningSchedule({ repeat: 'once', onceDate: '2027-01-08', active: false })],
    });

    await pressControl('Evening');
    await pickDateTime('Date', '2027-02-01');
    await pressControl('Save');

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

    await pressControl('Evening');

    expect(screen.getByText(expectedText)).toBeVisible();
  });
});
