import { loadIdleAdapters } from '@test/android/androidDevice';

it.each([
  { isBackgroundRestricted: false, isIgnoringBatteryOptimizations: false, expected: 'optimized' },
  { isBackgroundRestricted: false, isIgnoringBatteryOptimizations: true, expected: 'unrestricted' },
  { isBackgroundRestricted: true, isIgnoringBatteryOptimizations: false, expected: 'restricted' },
])('reports the battery usage "$expected"', async ({ expected, ...state }) => {
  const { phone, device } = await loadIdleAdapters();

  Object.assign(phone.background, state);

  expect(device.systemSettings.getBatteryUsage()).toBe(expected);
});

it('reports that exact alarms are denied', async () => {
  const { phone, device } = await loadIdleAdapters();

  phone.background.canScheduleExactAlarms = false;

  expect(device.systemSettings.canScheduleExactAlarms()).toBe(false);
});
