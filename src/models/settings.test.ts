import { createDefaultSettings, settingsSchema } from './settings';

const DEFAULTS = createDefaultSettings({ languageTags: ['en-US'], hour24: false });

it('defaults to rate 1, the media stream, rounded minutes and the system appearance', () => {
  expect(DEFAULTS).toMatchObject({ rate: 1, stream: 'media', speakSeconds: false, appearance: 'system' });
});

it.each([true, false])('takes hour24 = %s from the device', (hour24) => {
  expect(createDefaultSettings({ languageTags: [], hour24 }).hour24).toBe(hour24);
});

it.each([
  ['pt-BR', ['pt-BR']],
  ['pt-BR', ['pt_br']],
  ['en-GB', ['en-GB']],
  ['de-DE', ['de-AT']],
  ['es-ES', ['es-419']],
  ['zh-CN', ['zh-Hans-CN']],
  ['sv-SE', ['fi-FI', 'sv-FI']],
  ['en-US', ['fi-FI']],
  ['en-US', []],
])('speaks %s on a device with the languages %j', (expectedLanguage, languageTags) => {
  expect(createDefaultSettings({ languageTags, hour24: true }).language).toBe(expectedLanguage);
});

it.each([
  [0.49, false],
  [0.5, true],
  [2, true],
  [2.01, false],
])('validates the rate %d as %s', (rate, isValid) => {
  expect(settingsSchema.safeParse({ ...DEFAULTS, rate }).success).toBe(isValid);
});
