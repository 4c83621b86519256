import { type Locale, LOCALES } from '@/models/locale';

import { createTranslator } from './localizer';

describe('catalog loading', () => {
  afterEach(() => {
    for (const locale of LOCALES) jest.dontMock(`./catalogs/${locale}.json`);
  });

  it('evaluates only the catalog in use', () => {
    const evaluatedLocales: Locale[] = [];
    for (const locale of LOCALES) {
      jest.doMock(`./catalogs/${locale}.json`, () => {
        evaluatedLocales.push(locale);
        return {};
      });
    }

    jest.isolateModules(() => {
      jest.requireActual<typeof import('./localizer')>('./localizer').createTranslator('ko-KR');
    });

    expect(evaluatedLocales).toEqual(['ko-KR']);
  });
});

describe('translation', () => {
  it.each<[Locale, string]>([
    ['pt-PT', 'Guardar'],
    ['pt-BR', 'Salvar'],
  ])('uses the regional catalog of %s', (locale, expected) => {
    expect(createTranslator(locale)('actions.save')).toBe(expected);
  });

  it('keeps its locale after another translator is created', () => {
    const t = createTranslator('de-DE');

    createTranslator('fr-FR');

    expect(t('actions.cancel')).toBe('Abbrechen');
  });
});

describe.each(['{{count}}', '{{name}}', '{{time}}', '{{- time}}', '{{', '$t(app.name)', '$&', '$$', '<b>'])(
  'the name "%s"',
  (name) => {
    it('stays as typed in a message with one placeholder', () => {
      const t = createTranslator('en-US');

      expect(t('status.saved', { name })).toBe(`${name} saved`);
    });

    it('stays as typed in a message with two placeholders', () => {
      const t = createTranslator('en-US');

      expect(t('notification.runUntil', { name, time: '15:30' })).toBe(`${name}, until 15:30`);
    });
  },
);
