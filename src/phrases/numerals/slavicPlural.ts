type PluralCategory = 'one' | 'few' | 'many';

export type PluralForms = Record<PluralCategory, string>;

export function getRussianPluralCategory(count: number): PluralCategory {
  const lastTwoDigits = count % 100;
  if (lastTwoDigits >= 11 && lastTwoDigits <= 14) return 'many';
  const lastDigit = count % 10;
  if (lastDigit === 1) return 'one';
  return lastDigit >= 2 && lastDigit <= 4 ? 'few' : 'many';
}

/** As in Russian, except that 21, 31 and so on are "many". */
export function getPolishPluralCategory(count: number): PluralCategory {
  if (count === 1) return 'one';
  return getRussianPluralCategory(count) === 'few' ? 'few' : 'many';
}
