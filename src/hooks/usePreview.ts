import { useFocusEffect } from '@react-navigation/native';
import { useCallback, useState } from 'react';

import { useAppContext } from '@/contexts/appContext';

import { useLocalizer } from './useLocalizer';

export interface Preview {
  playingId: string | null;
  /** Sets `playingId` to `id` until `play` settles. `play` resolves to false if the sound is unplayable. */
  startPreview(id: string, play: () => Promise<boolean | void>): Promise<void>;
}

/** Tracks the screen's preview, and stops it when the screen is left. */
export function usePreview(): Preview {
  const { services, overlays } = useAppContext();
  const { t } = useLocalizer();
  const [playingId, setPlayingId] = useState<string | null>(null);
  useFocusEffect(useCallback(() => () => services.audio.stopPreview(), [services]));

  const startPreview = useCallback<Preview['startPreview']>(
    async (id, play) => {
      setPlayingId(id);
      if ((await play()) === false) overlays.showMessage(t('errors.soundUnplayable'), 'warning');
      setPlayingId((currentId) => (currentId === id ? null : currentId));
    },
    [overlays, t],
  );
  return { playingId, startPreview };
}
