import type { ParseKeys } from 'i18next';

/** A refusal that the user can act on. The interface shows the translation of `messageKey`. */
export class LocalizedError extends Error {
  constructor(
    readonly messageKey: ParseKeys,
    readonly values: Record<string, string | number> = {},
    options?: ErrorOptions,
  ) {
    super(`${messageKey} ${JSON.stringify(values)}`, options);
    this.name = 'LocalizedError';
  }
}
