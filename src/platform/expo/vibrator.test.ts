import { Vibration } from 'react-native';

import { vibrator } from './vibrator';

const vibrate = jest.spyOn(Vibration, 'vibrate');
const cancel = jest.spyOn(Vibration, 'cancel');

it.each([
  ['announcement', false],
  ['finish', false],
  ['alarm', true],
] as const)('starts the %s pattern with repeat %s', (pattern, expectedRepeat) => {
  vibrator.vibrate(pattern);

  expect(vibrate).toHaveBeenLastCalledWith(expect.any(Array), expectedRepeat);
});

it('cancels the current pattern before it starts another', () => {
  const calls: string[] = [];
  cancel.mockImplementation(() => calls.push('cancel'));
  vibrate.mockImplementation(() => calls.push('vibrate'));

  vibrator.vibrate('alarm');

  expect(calls).toEqual(['cancel', 'vibrate']);
});
