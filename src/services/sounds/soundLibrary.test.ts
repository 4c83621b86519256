import { buildManualSchedule, buildSound } from '@test/builders';
import { launchApp } from '@test/launchApp';

const sounds = [buildSound('Gong'), buildSound('Bell')];

describe('renameSound', () => {
  it('stores the trimmed name', async () => {
    const { services } = await launchApp({ sounds });

    await services.sounds.renameSound('gong', '  Temple gong ');

    expect(services.stores.sounds.getValue()).toMatchObject([{ name: 'Temple gong' }, { name: 'Bell' }]);
  });

  it.each([
    [' ', 'validation.nameRequired'],
    ['x'.repeat(41), 'validation.nameTooLong'],
  ])('rejects %j with %s', async (name, messageKey) => {
    const { services } = await launchApp({ sounds });

    await expect(services.sounds.renameSound('gong', name)).rejects.toMatchObject({ messageKey });
  });
});

describe('deleteSound', () => {
  it('removes the record', async () => {
    const { services } = await launchApp({ sounds });

    await services.sounds.deleteSound('gong');

    expect(services.stores.sounds.getValue()).toMatchObject([{ id: 'bell' }]);
  });

  it('deletes the file', async () => {
    const { services, device } = await launchApp({ sounds });

    await services.sounds.deleteSound('gong');

    expect(device.files.listUris()).toEqual(['file:///documents/sounds/bell.mp3']);
  });

  it('refuses with the name of every schedule that uses the sound', async () => {
    const schedules = ['Tea', 'Yoga'].map((name) => buildManualSchedule(name, [{ preSoundId: 'gong' }]));
    const { services } = await launchApp({ sounds, schedules });

    await expect(services.sounds.deleteSound('gong')).rejects.toMatchObject({
      messageKey: 'sounds.usedBy',
      values: { names: 'Tea, Yoga' },
    });
  });

  it('refuses while a schedule that may use the sound is unreadable', async () => {
    const schedule = buildManualSchedule('Tea', [{ preSoundId: 'gong' }]);
    const { services } = await launchApp({
      sounds,
      schedules: [schedule],
      prepareDevice: ({ storage }) => storage.unreadableKeys.add(`periods:${schedule.id}`),
    });

    await expect(services.sounds.deleteSound('gong')).rejects.toMatchObject({
      messageKey: 'errors.storageProtected',
    });
  });

  it('keeps the file when the write fails', async () => {
    const { services, device } = await launchApp({ sounds });
    device.storage.isWriteFailing = true;

    await Promise.allSettled([services.sounds.deleteSound('gong')]);

    expect(device.files.listUris()).toContain('file:///documents/sounds/gong.mp3');
  });

  it('ignores a second call for the same sound', async () => {
    const { services } = await launchApp({ sounds });

    await Promise.all([services.sounds.deleteSound('gong'), services.sounds.deleteSound('gong')]);

    expect(services.stores.sounds.getValue()).toMatchObject([{ id: 'bell' }]);
  });
});

describe('findMissingSoundIds', () => {
  it('lists a sound whose file is absent', async () => {
    const { services, device } = await launchApp({ sounds });
    device.files.contents.delete('file:///documents/sounds/bell.mp3');

    expect(await services.sounds.findMissingSoundIds()).toEqual(['bell']);
  });

  it('lists nothing when the files cannot be examined', async () => {
    const { services, device } = await launchApp({ sounds });
    jest.spyOn(device.files, 'getSizeBytes').mockRejectedValue(new Error('EIO'));

    expect(await services.sounds.findMissingSoundIds()).toEqual([]);
  });
});
