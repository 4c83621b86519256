import { use } from 'react';

import { LocalizerContext } from '@/contexts/LocalizerProvider';
import type { Localizer } from '@/i18n/localizer';

export function useLocalizer(): Localizer {
  const localizer = use(LocalizerContext);
  if (!localizer) throw new Error('useLocalizer was called outside LocalizerProvider');
  return localizer;
}
