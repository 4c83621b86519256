import { useSyncExternalStore } from 'react';

import { useServices } from '@/contexts/appContext';
import type { Localizer } from '@/i18n/localizer';

/** Returns the same translator and formatter that the notifications use. */
export function useLocalizer(): Localizer {
  const { localization } = useServices();
  return useSyncExternalStore(localization.options.subscribe, () => localization.getLocalizer());
}
