import { buildPlannedSchedule } from '@test/builders';
import { pressControl, renderApp } from '@test/renderApp';

/** Opens the Schedule Editor on "Morning": Mondays at 07:00, with the periods "Shower" and "Breakfast". */
export async function openMorningEditor() {
  const periods = [{ label: 'Shower' }, { label: 'Breakfast' }];
  const app = await renderApp({
    schedules: [buildPlannedSchedule('Morning', '07:00', periods, { weekdays: [1] })],
  });
  await pressControl('Morning');
  return app;
}
