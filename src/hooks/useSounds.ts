import { useMemo } from 'react';
import { useStore } from 'zustand';

import { useServices } from '@/contexts/appContext';
import { BUILT_IN_SOUNDS, type BuiltInSound } from '@/models/builtInSounds';
import type { Sound } from '@/models/sound';

import { useLocalizer } from './useLocalizer';

export interface ListedSound {
  id: string;
  kind: Sound['kind'] | BuiltInSound['category'];
  name: string;
  durationMs: number;
}

/** Returns the user's sounds, followed by the built-in ones. */
export function useSounds(): ListedSound[] {
  const { t } = useLocalizer();
  const sounds = useStore(useServices().stores.sounds.state);
  return useMemo(
    () => [
      ...sounds,
      ...BUILT_IN_SOUNDS.map(({ id, category, durationMs }) => ({
        id,
        kind: category,
        name: t(`sounds.names.${id}`),
        durationMs,
      })),
    ],
    [sounds, t],
  );
}
