import { use } from 'react';

import { type Layout, LayoutContext } from '@/contexts/LayoutProvider';

export function useLayout(): Layout {
  const layout = use(LayoutContext);
  if (!layout) throw new Error('useLayout was called outside LayoutProvider');
  return layout;
}
