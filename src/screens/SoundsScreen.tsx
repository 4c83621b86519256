import { useFocusEffect } from '@react-navigation/native';
import { type ReactElement, useCallback, useState } from 'react';
import { View } from 'react-native';
import { shallow } from 'zustand/vanilla/shallow';

import { StorageBanners } from '@/components/banners/StorageBanners';
import { Caption } from '@/components/controls/Text';
import { EmptyState } from '@/components/layouts/EmptyState';
import { SectionHeading } from '@/components/layouts/Heading';
import { Screen } from '@/components/layouts/Screen';
import { layoutStyles } from '@/components/layouts/layoutStyles';
import { VirtualList } from '@/components/lists/VirtualList';
import { SoundCard } from '@/components/sounds/SoundCard';
import { SoundCreationButtons } from '@/components/sounds/SoundCreationButtons';
import { useAppContext, useServices } from '@/contexts/appContext';
import { useLocalizer } from '@/hooks/useLocalizer';
import { usePreview } from '@/hooks/usePreview';
import { useSoundCreation } from '@/hooks/useSoundCreation';
import { useSounds } from '@/hooks/useSounds';
import { BUILT_IN_SOUNDS } from '@/models/builtInSounds';
import { MAX_SOUND_COUNT } from '@/models/limits';

const SECTIONS = [
  { kinds: ['record'], titleKey: 'sounds.recordings' },
  { kinds: ['imported'], titleKey: 'sounds.imported' },
  { kinds: ['chime', 'alarm'], titleKey: 'sounds.builtIn' },
] as const;

/** Examines the files at each visit. An unchanged result does not render the list again. */
function useMissingSoundIds(): string[] {
  const { sounds } = useServices();
  const [missingIds, setMissingIds] = useState<string[]>([]);
  useFocusEffect(
    useCallback(() => {
      void sounds
        .findMissingSoundIds()
        .then((ids) => setMissingIds((previousIds) => (shallow(ids, previousIds) ? previousIds : ids)));
    }, [sounds]),
  );
  return missingIds;
}

export function SoundsScreen(): ReactElement {
  const { overlays } = useAppContext();
  const { t } = useLocalizer();
  const { playingId, startPreview } = usePreview();
  const creation = useSoundCreation(undefined, ({ name }) =>
    overlays.showMessage(t('status.saved', { name })),
  );
  const sounds = useSounds();
  const missingIds = useMissingSoundIds();

  const ownCount = sounds.length - BUILT_IN_SOUNDS.length;
  const rows = SECTIONS.flatMap(({ kinds, titleKey }) =>
    sounds
      .filter((sound) => kinds.some((kind) => kind === sound.kind))
      .map((sound, index) => ({ id: sound.id, sound, heading: index === 0 ? t(titleKey) : null })),
  );

  return (
    <Screen title={t('navigation.sounds')} leading="menu">
      <VirtualList
        items={rows}
        header={
          <>
            <StorageBanners />
            <SoundCreationButtons {...creation} isPrimary />
            {ownCount === 0 && (
              <EmptyState
                icon="microphone"
                title={t('sounds.emptyTitle')}
                message={t('sounds.emptyMessage')}
              />
            )}
          </>
        }
        renderItem={({ item: { id, sound, heading } }) => (
          <View style={layoutStyles.column}>
            {heading && <SectionHeading title={heading} />}
            <SoundCard
              sound={sound}
              isPlaying={id === playingId}
              isMissing={missingIds.includes(id)}
              startPreview={startPreview}
            />
          </View>
        )}
        footer={<Caption isCentered>{t('sounds.usage', { used: ownCount, limit: MAX_SOUND_COUNT })}</Caption>}
      />
    </Screen>
  );
}
