import { launchApp, startManualRun } from '@test/launchApp';

it('sets the interface language independently of the spoken language', async () => {
  const { services, speaker } = await startManualRun([{}], {
    settings: { interfaceLanguage: 'de-DE', language: 'sv-SE' },
  });

  expect([services.localization.getLocalizer().locale, speaker.lastOptions?.language]).toEqual([
    'de-DE',
    'sv-SE',
  ]);
});

it('follows the device language on return to the app', async () => {
  const { device, services } = await launchApp();

  device.preferences.languageTags = ['fr-CA'];
  device.lifecycle.setForeground(true);

  expect(services.localization.getLocalizer().locale).toBe('fr-FR');
});

it('applies a changed clock format to the current notification', async () => {
  const { device, services } = await startManualRun([{}]);

  await services.stores.settings.save((settings) => ({ ...settings, hour24: false }));

  expect(device.notifier.status?.body).toMatch(/^Tea, until 12:10\sPM$/);
});
