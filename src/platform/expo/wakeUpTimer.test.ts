import { mockAppState, setDeviceTimeZone } from '@test/expo/deviceState';

import { JavaScriptClock } from './clock';
import { lifecycle } from './lifecycle';
import { JavaScriptWakeUpTimer } from './wakeUpTimer';

const NOW = Date.parse('2027-01-11T12:00:00Z');

function createTimer() {
  jest.useFakeTimers({ now: NOW });
  setDeviceTimeZone('Europe/Berlin');
  mockAppState();
  const clock = new JavaScriptClock(lifecycle);
  const timer = new JavaScriptWakeUpTimer(clock);
  const firedAfterMs: number[] = [];
  timer.subscribe({ onDue: () => firedAfterMs.push(Date.now() - NOW), onImminent() {} });
  return { clock, timer, firedAfterMs };
}

it('fires only at the instant that was armed last', () => {
  const { timer, firedAfterMs } = createTimer();

  timer.arm(NOW + 1000);
  timer.arm(NOW + 5000);
  jest.runAllTimers();

  expect(firedAfterMs).toEqual([5000]);
});

it('does not fire after it is disarmed', () => {
  const { timer, firedAfterMs } = createTimer();

  timer.arm(NOW + 1000);
  timer.arm(null);
  jest.runAllTimers();

  expect(firedAfterMs).toEqual([]);
});

it('waits for an instant beyond the range of a 32-bit timer', () => {
  const { timer, firedAfterMs } = createTimer();

  timer.arm(NOW + 5_000_000_000);
  jest.runAllTimers();

  expect(firedAfterMs).toEqual([5_000_000_000]);
});

it('does not fire early after the clock is set back', () => {
  const { timer, firedAfterMs } = createTimer();

  timer.arm(NOW + 5000);
  jest.setSystemTime(NOW - 60_000);
  jest.runAllTimers();

  expect(firedAfterMs).toEqual([5000]);
});

it('applies a zone change before it fires', () => {
  const { clock, timer } = createTimer();
  const onDue = jest.fn(() => clock.getUtcOffsetMinutes(NOW));
  timer.subscribe({ onDue, onImminent() {} });
  clock.getUtcOffsetMinutes(NOW);

  timer.arm(NOW + 5000);
  setDeviceTimeZone('Europe/Helsinki');
  jest.runAllTimers();

  expect(onDue).toHaveReturnedWith(120);
});
