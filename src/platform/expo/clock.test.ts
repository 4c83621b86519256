import { mockAppState, setDeviceTimeZone } from '@test/expo/deviceState';

import { JavaScriptClock } from './clock';
import { lifecycle } from './lifecycle';

function createClock() {
  jest.useFakeTimers({ now: Date.parse('2027-01-11T12:00:00Z') });
  setDeviceTimeZone('Europe/Berlin');
  const setAppState = mockAppState();
  const clock = new JavaScriptClock(lifecycle);
  const getOffsetMinutes = () => clock.getUtcOffsetMinutes(clock.getNow());
  getOffsetMinutes();
  const reportedOffsetsMinutes: number[] = [];
  clock.subscribeToChanges(() => reportedOffsetsMinutes.push(getOffsetMinutes()));
  return { clock, setAppState, reportedOffsetsMinutes };
}

it('reports the new zone on return to the foreground', () => {
  const { setAppState, reportedOffsetsMinutes } = createClock();

  setAppState('background');
  setDeviceTimeZone('Asia/Tokyo');
  setAppState('active');

  expect(reportedOffsetsMinutes).toEqual([540]);
});

it('detects a zone change', () => {
  const { clock, reportedOffsetsMinutes } = createClock();

  setDeviceTimeZone('Europe/London');
  clock.detectChanges();

  expect(reportedOffsetsMinutes).toEqual([0]);
});

it('detects once that the wall clock was set', () => {
  const { clock, reportedOffsetsMinutes } = createClock();

  jest.setSystemTime(Date.parse('2027-01-11T11:00:00Z'));
  clock.detectChanges();
  clock.detectChanges();

  expect(reportedOffsetsMinutes).toHaveLength(1);
});

it('detects no change when time only passes', () => {
  const { clock, reportedOffsetsMinutes } = createClock();

  jest.advanceTimersByTime(3_600_000);
  clock.detectChanges();

  expect(reportedOffsetsMinutes).toEqual([]);
});

it('does not call a cancelled timeout', () => {
  const { clock } = createClock();
  const callback = jest.fn();

  const cancelTimeout = clock.startTimeout(callback, 1000);
  cancelTimeout();
  jest.advanceTimersByTime(1000);

  expect(callback).not.toHaveBeenCalled();
});
