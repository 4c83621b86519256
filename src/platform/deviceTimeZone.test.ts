import { setDeviceTimeZone } from '@test/expo/deviceState';

import { DeviceTimeZone } from './deviceTimeZone';

const WINTER_NOON = Date.parse('2027-01-11T12:00:00Z');

afterEach(() => jest.restoreAllMocks());

it.each([
  ['UTC', '2027-01-11T00:00:00Z', 0],
  ['America/Los_Angeles', '2027-01-01T03:00:00Z', -480],
  ['Asia/Kathmandu', '2027-01-11T12:34:56.789Z', 345],
  ['Pacific/Kiritimati', '2026-12-31T23:00:00Z', 840],
  ['Europe/Berlin', '2027-03-28T00:59:59.999Z', 60],
  ['Europe/Berlin', '2027-03-28T01:00:00Z', 120],
  ['Europe/Berlin', '2027-10-31T00:59:59.999Z', 120],
  ['Europe/Berlin', '2027-10-31T01:00:00Z', 60],
  ['Australia/Lord_Howe', '2027-10-02T15:29:59.999Z', 630],
  ['Australia/Lord_Howe', '2027-10-02T15:30:00Z', 660],
])('returns the offset of %s at %s', (zoneName, instant, expectedOffsetMinutes) => {
  setDeviceTimeZone(zoneName);

  expect(new DeviceTimeZone().getUtcOffsetMinutes(Date.parse(instant))).toBe(expectedOffsetMinutes);
});

it('uses the new zone after a refresh', () => {
  setDeviceTimeZone('Europe/Berlin');
  const timeZone = new DeviceTimeZone();
  timeZone.getUtcOffsetMinutes(WINTER_NOON);

  setDeviceTimeZone('Asia/Kolkata');
  timeZone.clearCache();

  expect(timeZone.getUtcOffsetMinutes(WINTER_NOON)).toBe(330);
});

it('calls the formatter twice for an hour of one-second ticks', () => {
  const formatToParts = jest.spyOn(Intl.DateTimeFormat.prototype, 'formatToParts');
  const timeZone = new DeviceTimeZone();

  for (let second = 0; second < 3600; second += 1) timeZone.getUtcOffsetMinutes(WINTER_NOON + second * 1000);

  expect(formatToParts).toHaveBeenCalledTimes(2);
});
