import { Vibration } from 'react-native';

import { vibrator } from './vibrator';

const vibrateSpy = jest.spyOn(Vibration, 'vibrate');
const cancelSpy = jest.spyOn(Vibration, 'cancel');

it.each([
  ['announcement', false],
  ['finish', false],
  ['alarm', true],
] as const)('starts the %s pattern with repeat %s', (pattern, expectedRepeat) => {
  vibrator.vibrate(pattern);

  expect(vibrateSpy).toHaveBeenLastCalledWith(expect.any(Array), expectedRepeat);
});

it('cancels the current pattern before it starts another', () => {
  const calls: string[] = [];
  cancelSpy.mockImplementation(() => calls.push('cancel'));
  vibrateSpy.mockImplementation(() => calls.push('vibrate'));

  vibrator.vibrate('alarm');

  expect(calls).toEqual(['cancel', 'vibrate']);
});
