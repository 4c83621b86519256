import { parseBerlinTime } from '@test/builders';
import type { FakeDevice } from '@test/fakes/fakeDevice';
import { launchWithFixture, STORAGE_FIXTURE } from '@test/fixtures/storageFixture';
import { relaunchAt } from '@test/launchApp';

const INVALID_JSON = '{"version":1,"data":[{"id":';

function launchWithText(key: string, text: string) {
  return launchWithFixture(({ storage }) => storage.values.set(key, text));
}

function launchWithReplacement(key: string, searchText: string, replacementText: string) {
  return launchWithText(key, JSON.stringify(STORAGE_FIXTURE[key]).replace(searchText, replacementText));
}

function listRecoveryCopies({ storage }: FakeDevice, key: string): string[] {
  return [...storage.values]
    .filter(([storedKey]) => storedKey.startsWith(`recovery:${key}:`))
    .map(([, text]) => text);
}

describe.each(Object.keys(STORAGE_FIXTURE))('corrupt key %s', (key) => {
  it.each([INVALID_JSON, '', 'null', '{"version":1,"data":7}'])(
    'copies %j to a recovery key',
    async (text) => {
      const { device } = await launchWithText(key, text);

      expect(listRecoveryCopies(device, key)).toEqual([text]);
    },
  );

  it('sets hasCorruptData at that launch only', async () => {
    const app = await launchWithText(key, INVALID_JSON);

    const launches = [app.services, await relaunchAt(app, parseBerlinTime('12:00'))];

    expect(launches.map(({ stores }) => stores.database.status.getState().hasCorruptData)).toEqual([
      true,
      false,
    ]);
  });

  it('does not silence a schedule that is intact', async () => {
    const { clock, speaker } = await launchWithText(key, INVALID_JSON);

    await clock.advanceTo(parseBerlinTime('15:01'));

    expect(speaker.spokenTexts).toContain(
      key.endsWith(':evening') ? 'Boil finished' : '120 minutes remaining',
    );
  });
});

describe('valid data beside invalid data', () => {
  it('keeps the other periods', async () => {
    const { services } = await launchWithReplacement('periods:tea', '"mode":"record"', '"mode":"unknown"');

    expect(services.stores.schedules.findSchedule('tea')?.periods).toMatchObject([{ label: 'Boil' }]);
  });

  it.each(['sounds', 'alarms', 'history'] as const)('keeps the other records of %s', async (key) => {
    const { services } = await launchWithReplacement(key, '"data":[', '"data":[{"id":7},');

    expect(services.stores[key].getValue()).toHaveLength(1);
  });

  it('keeps the other runs', async () => {
    const { services } = await launchWithReplacement('runs', '"runs":[', '"runs":[null,');

    expect(services.stores.runs.getValue().runs).toMatchObject([{ id: 'tea-run' }]);
  });

  it('keeps the other settings', async () => {
    const { services } = await launchWithReplacement('settings', '"rate":1.2', '"rate":9');

    expect(services.stores.settings.getValue()).toMatchObject({ rate: 1, language: 'en-GB' });
  });
});

it('drops a ringing alarm without a timeout, which would block the queue', async () => {
  const { clock, speaker } = await launchWithReplacement('alarms', 'snoozed', 'ringing');

  await clock.advanceTime(30_000);

  expect(speaker.spokenTexts).toEqual(['1 minute remaining']);
});

it('drops a paused run without a pause instant, which could not be resumed', async () => {
  const { services } = await launchWithReplacement('runs', 'running', 'paused');

  expect(services.stores.runs.getValue().runs).toEqual([]);
});

it('refuses to overwrite invalid JSON that it could not copy', async () => {
  const { device, services } = await launchWithFixture(({ storage }) => {
    storage.values.set('sounds', INVALID_JSON);
    storage.isWriteFailing = true;
  });
  device.storage.isWriteFailing = false;

  await expect(services.stores.sounds.save(() => [])).rejects.toThrow('errors.storageProtected');
});
