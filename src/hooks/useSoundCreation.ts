import { useServices } from '@/contexts/appContext';
import type { Sound } from '@/models/sound';
import type { RecordingTarget } from '@/navigation/routes';

import { useExclusiveAction } from './useAction';
import { useAppNavigation } from './useAppNavigation';

export interface SoundCreation {
  openRecorder(): void;
  importSound(): void;
  isPending: boolean;
}

export function useSoundCreation(
  target: RecordingTarget | undefined,
  onImported: (sound: Sound) => void,
): SoundCreation {
  const { sounds } = useServices();
  const navigation = useAppNavigation();
  const [runAction, isPending] = useExclusiveAction();

  return {
    isPending,
    openRecorder: () =>
      void runAction(() => {
        sounds.assertBelowLimit();
        navigation.navigate('Recorder', { target });
      }),
    importSound: () =>
      void runAction(async () => {
        const sound = await sounds.importSound();
        if (sound) onImported(sound);
      }),
  };
}
