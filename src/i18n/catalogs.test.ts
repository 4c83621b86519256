import { DEFAULT_LOCALE, type Locale, LOCALES } from '@/models/locale';

import { LOCALE_DATA } from './localeData';

type Messages = Record<string, string>;

const PLURAL_SUFFIX = /_(zero|one|two|few|many|other)$/;

/** The keys of controls that are shown together, which a screen reader tells apart only by label. */
const CONTROL_GROUPS = {
  alarm: ['actions.dismiss', 'actions.snooze', 'actions.stop', 'actions.pause', 'actions.resume'],
  run: ['run.addMinute', 'run.skip', 'run.speakStatus', 'run.repeat', 'actions.resume', 'actions.stop'],
  dialog: ['actions.cancel', 'actions.close', 'actions.delete', 'actions.discard', 'actions.ok'],
  recorder: ['sounds.record', 'recorder.redo', 'actions.play', 'actions.stop', 'actions.save'],
  card: ['actions.edit', 'actions.duplicate', 'actions.delete', 'card.skipNext', 'card.undoSkip'],
  home: ['navigation.planned', 'navigation.manual', 'navigation.clock', 'home.speakTime', 'mute.title'],
  period: [
    'fields.hours',
    'periodEditor.modes.time',
    'periodEditor.every',
    'periodEditor.unit',
    'periodEditor.snoozeDelay',
    'periodEditor.snoozeUnit',
    'periodEditor.message',
    'periodEditor.finishMessage',
    'periodEditor.recording',
    'periodEditor.finishRecording',
  ],
};

function flattenSection(section: object, keyPrefix = ''): [string, string][] {
  return Object.entries(section).flatMap(([key, value]) =>
    typeof value === 'string' ? [[keyPrefix + key, value]] : flattenSection(value, `${keyPrefix}${key}.`),
  );
}

function loadMessages(locale: Locale): Messages {
  return Object.fromEntries(flattenSection(LOCALE_DATA[locale].loadCatalog()));
}

function getNonPluralKeys(messages: Messages): string[] {
  return Object.keys(messages).filter((key) => !PLURAL_SUFFIX.test(key));
}

function getPluralKeys(messages: Messages): string[] {
  return Object.keys(messages).filter((key) => PLURAL_SUFFIX.test(key));
}

function getPlaceholders(message = ''): string[] {
  return (message.match(/{{.*?}}/g) ?? []).sort();
}

function findKeysByMessage(messages: Messages, pattern: RegExp): string[] {
  return Object.entries(messages)
    .filter(([, message]) => pattern.test(message))
    .map(([key]) => key);
}

const sourceMessages = loadMessages(DEFAULT_LOCALE);

describe.each(LOCALES)('the %s catalog', (locale) => {
  const messages = loadMessages(locale);

  it('has exactly the keys of the source catalog', () => {
    expect(getNonPluralKeys(messages).sort()).toEqual(getNonPluralKeys(sourceMessages).sort());
  });

  it('has each plural key in exactly the categories of its language', () => {
    const { pluralCategories } = new Intl.PluralRules(locale).resolvedOptions();
    const expectedKeys = getPluralKeys(sourceMessages)
      .filter((key) => key.endsWith('_other'))
      .flatMap((key) => pluralCategories.map((category) => key.replace(PLURAL_SUFFIX, `_${category}`)));

    expect(getPluralKeys(messages).sort()).toEqual(expectedKeys.sort());
  });

  it('has the placeholders of the source catalog', () => {
    const changedKeys = Object.keys(messages).filter((key) => {
      const sourceMessage = sourceMessages[key.replace(PLURAL_SUFFIX, '_other')];
      return getPlaceholders(messages[key]).join() !== getPlaceholders(sourceMessage).join();
    });

    expect(changedKeys).toEqual([]);
  });

  it('has no empty message', () => {
    expect(findKeysByMessage(messages, /^\s*$/)).toEqual([]);
  });

  it('has no U+202F, for which Nunito has no glyph', () => {
    expect(findKeysByMessage(messages, /\u202f/)).toEqual([]);
  });

  it('leaves the app name untranslated', () => {
    expect(messages['app.name']).toBe('Hourcall');
  });

  it.each(Object.entries(CONTROL_GROUPS))('has distinct labels for the %s controls', (_groupName, keys) => {
    const labels = keys.map((key) => messages[key]);

    expect(labels).not.toContain(undefined);
    expect(labels).toEqual([...new Set(labels)]);
  });
});
