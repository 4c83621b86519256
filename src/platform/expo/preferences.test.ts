import { getPreferences } from './preferences';

jest.mock('expo-localization', () => ({
  getLocales: () => [{ languageTag: 'de-AT' }, { languageTag: 'en-GB' }],
  getCalendars: () => [{ uses24hourClock: true }],
}));

it("returns the device's languages in order and its clock format", () => {
  expect(getPreferences()).toEqual({ languageTags: ['de-AT', 'en-GB'], hour24: true });
});
