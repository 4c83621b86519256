import type { ParseKeys } from 'i18next';

import type { Formatter } from '@/i18n/formatter';
import type { Localizer } from '@/i18n/localizer';

const MAX_CACHED_TEXT_COUNT = 200;

export interface CachedLocalizer {
  source: Localizer;
  formatter: Formatter;
  t(key: ParseKeys, values?: Record<string, string | number>): string;
}

/** Translation is the largest cost of a reconciliation, and consecutive notifications share most of their text. */
export function createCachedLocalizer(source: Localizer): CachedLocalizer {
  const texts = new Map<string, string>();
  return {
    source,
    formatter: source.formatter,
    t(key, values = {}) {
      if (texts.size >= MAX_CACHED_TEXT_COUNT) texts.clear();
      const cacheKey = key + JSON.stringify(values);
      const text = texts.get(cacheKey) ?? source.t(key, values);
      texts.set(cacheKey, text);
      return text;
    },
  };
}
