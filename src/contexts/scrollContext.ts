import { createContext } from 'react';

import type { FocusableView } from './appContext';

/** Scrolls the enclosing screen to a view. */
export const ScrollContext = createContext<((view: FocusableView) => void) | null>(null);
