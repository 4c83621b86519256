import { FakeDevice } from '@test/fakes/fakeDevice';

import { addAndroidServices } from '.';

it('returns the Expo services unchanged when the native modules are absent', () => {
  const expoServices = new FakeDevice(0);

  expect(addAndroidServices(expoServices)).toBe(expoServices);
});
