import { pressControl, type RenderedApp } from '@test/renderApp';

/** The name of a button, the name and role of another control, or a duration to wait in milliseconds. */
export type Step = string | Parameters<typeof pressControl> | number;

export const OPEN_MANUAL_TAB: Step = ['Manual', 'tab'];
export const OPEN_LIBRARY: Step[] = ['Open menu', 'Recordings and sounds'];
/** Requires the schedule of `buildEveningSchedule`. */
export const OPEN_PERIOD_EDITOR: Step[] = ['Evening', 'Period 1'];

export function performStep({ advanceTime }: RenderedApp, step: Step, activateControl = pressControl) {
  if (typeof step === 'number') return advanceTime(step);
  return typeof step === 'string' ? activateControl(step) : activateControl(...step);
}
