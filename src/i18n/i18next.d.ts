import 'i18next';

import type { Catalog } from './localeData';

declare module 'i18next' {
  interface CustomTypeOptions {
    resources: { translation: Catalog };
  }
}
