import { buildManualSchedule } from '@test/builders';

import { createRun, pauseRun } from './runTransitions';
import { getPeriodProgress, getRunEndAt } from './timeline';

const TABATA = buildManualSchedule('Tabata', [{ durationSec: 20 }, { durationSec: 10 }], { roundCount: 8 });
const RUN = createRun('run', TABATA, 0);

describe('getPeriodProgress', () => {
  it('rounds elapsed time down and remaining time up', () => {
    expect(getPeriodProgress(RUN, TABATA, 5500)).toEqual({
      elapsedSec: 5,
      remainingSec: 15,
      fraction: 0.275,
    });
  });

  it('is constant during a pause', () => {
    expect(getPeriodProgress(pauseRun(RUN, 5000), TABATA, 90_000).remainingSec).toBe(15);
  });

  it('stays at the period end until the wake-up arrives', () => {
    expect(getPeriodProgress(RUN, TABATA, 21_000)).toEqual({ elapsedSec: 20, remainingSec: 0, fraction: 1 });
  });
});

it('includes the extension and all later periods and rounds in the end of a run', () => {
  expect(getRunEndAt({ ...RUN, extensionSec: 60 }, TABATA)).toBe(300_000);
});
