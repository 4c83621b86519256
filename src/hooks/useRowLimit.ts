import { startTransition, useEffect, useState } from 'react';

/** Returns how many rows of a list to render: `initialRowCount` at first, and all after a background render. */
export function useRowLimit(initialRowCount: number): number {
  const [rowLimit, setRowLimit] = useState(initialRowCount);
  useEffect(() => startTransition(() => setRowLimit(Infinity)), []);
  return rowLimit;
}
