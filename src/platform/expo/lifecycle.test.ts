import { mockAppState } from '@test/expo/deviceState';

import { lifecycle } from './lifecycle';

it.each([
  ['active', true],
  ['inactive', true],
  ['background', false],
] as const)('maps the app state "%s" to isForeground %s', (state, expected) => {
  mockAppState(state);

  expect(lifecycle.isForeground()).toBe(expected);
});

it('does not report the inactive state between foreground and background', () => {
  const setAppState = mockAppState();
  const listener = jest.fn();
  lifecycle.subscribe(listener);

  (['inactive', 'background', 'inactive', 'active'] as const).forEach(setAppState);

  expect(listener.mock.calls).toEqual([[false], [true]]);
});
