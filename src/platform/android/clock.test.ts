import { loadIdleAdapters } from '@test/android/androidDevice';

describe('startTimeout', () => {
  it('calls back under a wake lock with the screen off', async () => {
    const { phone, device } = await loadIdleAdapters();
    const callback = jest.fn();
    device.wakeLock.acquire();

    device.clock.startTimeout(callback, 5000);
    await phone.advanceTime(5000);

    expect(callback).toHaveBeenCalledTimes(1);
  });

  it('does not end a fractional delay early', async () => {
    const { phone, device } = await loadIdleAdapters();
    const callback = jest.fn();
    device.wakeLock.acquire();

    device.clock.startTimeout(callback, 10.5);
    await phone.advanceTime(10);

    expect(callback).not.toHaveBeenCalled();
  });

  it('does not call back after cancellation', async () => {
    const { phone, device } = await loadIdleAdapters();
    const callback = jest.fn();
    device.wakeLock.acquire();
    const cancelTimeout = device.clock.startTimeout(callback, 5000);

    cancelTimeout();
    await phone.advanceTime(5000);

    expect(callback).not.toHaveBeenCalled();
  });
});

describe('getBootReference', () => {
  it('subtracts elapsed real time from the wall time', async () => {
    const { phone, device } = await loadIdleAdapters();

    phone.background.elapsedRealtimeMs = 4000;
    phone.setWallClock(10_000);

    expect(device.clock.getBootReference()).toEqual({ bootCount: 1, bootedAt: 6000 });
  });

  it('returns null on a device that does not count boots', async () => {
    const { phone, device } = await loadIdleAdapters();

    phone.background.bootCount = -1;

    expect(device.clock.getBootReference()).toBeNull();
  });
});

describe('subscribeToChanges', () => {
  it('notifies when the new zone is already in effect', async () => {
    const { phone, device } = await loadIdleAdapters();
    const offsetsMinutes = [device.clock.getUtcOffsetMinutes(Date.now())];
    device.clock.subscribeToChanges(() => offsetsMinutes.push(device.clock.getUtcOffsetMinutes(Date.now())));

    phone.setTimeZone('Asia/Tokyo');
    await phone.advanceTime(0);

    expect(offsetsMinutes).toEqual([60, 540]);
  });

  it('forwards the changes that the Expo clock reports', async () => {
    const { device, expoDevice } = await loadIdleAdapters();
    const listener = jest.fn();
    device.clock.subscribeToChanges(listener);

    expoDevice.clock.setTime(0);

    expect(listener).toHaveBeenCalledTimes(1);
  });
});
