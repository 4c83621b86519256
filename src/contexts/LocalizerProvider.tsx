import {
  createContext,
  type ReactElement,
  type ReactNode,
  useDeferredValue,
  useSyncExternalStore,
} from 'react';

import type { Localizer } from '@/i18n/localizer';

import { useServices } from './appContext';

export const LocalizerContext = createContext<Localizer | null>(null);

/** Provides the localizer that the notifications use too. Hidden content follows a change in a background render. */
export function LocalizerProvider({
  isHidden,
  children,
}: {
  isHidden?: boolean;
  children: ReactNode;
}): ReactElement {
  const { localization } = useServices();
  const localizer = useSyncExternalStore(localization.options.subscribe, () => localization.getLocalizer());
  const deferredLocalizer = useDeferredValue(localizer);
  return <LocalizerContext value={isHidden ? deferredLocalizer : localizer}>{children}</LocalizerContext>;
}
