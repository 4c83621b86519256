import type { ReactElement } from 'react';
import { View } from 'react-native';

import { useLocalizer } from '@/hooks/useLocalizer';
import type { SoundCreation } from '@/hooks/useSoundCreation';

import { Button } from '../controls/Button';
import { layoutStyles } from '../layouts/layoutStyles';

interface SoundCreationButtonsProps extends SoundCreation {
  isPrimary?: boolean;
  onBeforePress?(): void;
}

export function SoundCreationButtons({
  openRecorder,
  importSound,
  isPending,
  isPrimary,
  onBeforePress,
}: SoundCreationButtonsProps): ReactElement {
  const { t } = useLocalizer();
  const handlePress = (action: () => void): void => {
    onBeforePress?.();
    action();
  };
  return (
    <View style={layoutStyles.buttonRow}>
      <Button
        mode={isPrimary ? 'filled' : 'tonal'}
        icon="microphone"
        label={t('sounds.record')}
        disabled={isPending}
        onPress={() => handlePress(openRecorder)}
        style={layoutStyles.grow}
      />
      <Button
        mode="tonal"
        icon="file-music-outline"
        label={t('sounds.pick')}
        disabled={isPending}
        onPress={() => handlePress(importSound)}
        style={layoutStyles.grow}
      />
    </View>
  );
}
