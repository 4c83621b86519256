import { buildManualSchedule } from '@test/builders';

import { findSchedulesUsingSound } from './soundUsage';

describe('findSchedulesUsingSound', () => {
  it.each(['recordId', 'preSoundId', 'finishRecordId', 'alarmSoundId'])(
    'finds a reference in %s',
    (field) => {
      const tea = buildManualSchedule('Tea', [{}, { [field]: 'gong' }]);
      const pasta = buildManualSchedule('Pasta', [{ [field]: 'bell' }]);

      expect(findSchedulesUsingSound('gong', [tea, pasta])).toEqual([tea]);
    },
  );

  it('lists a schedule once when several periods use the sound', () => {
    const tea = buildManualSchedule('Tea', [{ preSoundId: 'gong' }, { preSoundId: 'gong' }]);

    expect(findSchedulesUsingSound('gong', [tea])).toEqual([tea]);
  });
});
