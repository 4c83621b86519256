export function joinNonEmpty(parts: readonly string[], separator: string): string {
  return parts.filter((part) => part !== '').join(separator);
}

export function joinWithCommas(parts: readonly string[]): string {
  return joinNonEmpty(parts, ', ');
}

/** Returns "A", "A and B" or "A, B and C" for the `conjunction` "and". */
export function joinWithConjunction(items: readonly string[], conjunction: string): string {
  const leadingItems = joinWithCommas(items.slice(0, -1));
  return joinNonEmpty([leadingItems, ...items.slice(-1)], ` ${conjunction} `);
}

export function capitalizeFirstLetter(text: string): string {
  return text.charAt(0).toUpperCase() + text.slice(1);
}
