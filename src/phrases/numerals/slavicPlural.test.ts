import { getPolishPluralCategory, getRussianPluralCategory } from './slavicPlural';

const COUNTS = Array.from({ length: 121 }, (_, count) => count);

it.each([
  ['ru', getRussianPluralCategory],
  ['pl', getPolishPluralCategory],
])('matches the CLDR plural categories of %s from 0 to 120', (language, getPluralCategory) => {
  const pluralRules = new Intl.PluralRules(language);

  expect(COUNTS.map(getPluralCategory)).toEqual(COUNTS.map((count) => pluralRules.select(count)));
});
