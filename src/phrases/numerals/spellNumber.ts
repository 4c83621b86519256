/**
 * Speech engines read digits in their counting form ("1 Minute" as "eins Minute"), so each language
 * spells out the numbers that inflect. The others stay digits, for the voice to read in its own dialect.
 */
export interface Numerals {
  words: Readonly<Record<number, string>>;
  /** The multiples of 10 that combine with an entry of `words` from 1 to 9. */
  tens?: Readonly<Record<number, string>>;
}

/** Returns `value` in words if `numerals` covers it, and otherwise in digits. */
export function spellNumber({ words, tens }: Numerals, value: number): string {
  const lastDigit = value % 10;
  const tensWord = tens?.[value - lastDigit];
  const lastDigitWord = words[lastDigit];
  if (tensWord && lastDigitWord) return `${tensWord} ${lastDigitWord}`;
  return words[value] ?? String(value);
}
