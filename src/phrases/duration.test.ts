import { splitDuration } from './duration';

describe('splitDuration', () => {
  it('uses minutes for exactly 120 minutes', () => {
    expect(splitDuration(7200)).toEqual([{ count: 120, unit: 'minute' }]);
  });

  it('uses hours above 120 minutes', () => {
    expect(splitDuration(7260)).toEqual([
      { count: 2, unit: 'hour' },
      { count: 1, unit: 'minute' },
    ]);
  });

  it('omits a zero component between two others', () => {
    expect(splitDuration(7201)).toEqual([
      { count: 2, unit: 'hour' },
      { count: 1, unit: 'second' },
    ]);
  });

  it('returns 0 seconds for a zero duration', () => {
    expect(splitDuration(0)).toEqual([{ count: 0, unit: 'second' }]);
  });
});
