import { loadIdleAdapters } from '@test/android/androidDevice';

it('releases the native lock with the last hold', async () => {
  const { phone, device } = await loadIdleAdapters();
  const releaseFirstHold = device.wakeLock.acquire();
  const releaseSecondHold = device.wakeLock.acquire();

  releaseFirstHold();
  await phone.advanceTime(1000);
  releaseSecondHold();
  await phone.advanceTime(1000);

  expect(phone.wakeLockHeldMs).toBe(1000);
});

it('ignores a second release of the same hold', async () => {
  const { phone, device } = await loadIdleAdapters();
  device.wakeLock.acquire();
  const releaseHold = device.wakeLock.acquire();

  releaseHold();
  releaseHold();

  expect(phone.isWakeLockHeld()).toBe(true);
});

it('does not expire during a hold that exceeds the native timeout', async () => {
  const { phone, device } = await loadIdleAdapters();

  device.wakeLock.acquire();
  await phone.advanceTime(600_000);

  expect(phone.wakeLockHeldMs).toBe(600_000);
});

it('is not renewed after its release', async () => {
  const { phone, device } = await loadIdleAdapters();
  await phone.openApp();
  const releaseHold = device.wakeLock.acquire();

  releaseHold();
  await phone.advanceTime(600_000);

  expect(phone.wakeLockHeldMs).toBe(0);
});
