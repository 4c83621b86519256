import { useFocusEffect } from '@react-navigation/native';
import { useCallback, useState } from 'react';

import { useAppContext } from '@/contexts/appContext';

import { useLocalizer } from './useLocalizer';

interface Preview {
  playingId: string | null;
  /** Starts `play`, or stops it if `id` is playing. `play` resolves to false if the sound is unplayable. */
  togglePreview(id: string, play: () => Promise<boolean | void>): Promise<void>;
}

/** Tracks the screen's preview, and stops it when the screen is left. */
export function usePreview(): Preview {
  const { services, overlays } = useAppContext();
  const { t } = useLocalizer();
  const [playingId, setPlayingId] = useState<string | null>(null);
  useFocusEffect(useCallback(() => () => services.audio.stopPreview(), [services]));

  const togglePreview: Preview['togglePreview'] = async (id, play) => {
    if (playingId === id) return services.audio.stopPreview();
    setPlayingId(id);
    if ((await play()) === false) overlays.showMessage(t('errors.soundUnplayable'), 'warning');
    setPlayingId((currentId) => (currentId === id ? null : currentId));
  };
  return { playingId, togglePreview };
}
