import { buildManualSchedule } from '@test/builders';

import { canExtendPeriod, createRun } from './runTransitions';

it.each([
  [86_340, true],
  [86_341, false],
])('reports that a period of %i s can be extended: %s', (durationSec, expected) => {
  const schedule = buildManualSchedule('Day', [{ durationSec }]);

  expect(canExtendPeriod(createRun('run', schedule, 0), schedule)).toBe(expected);
});
