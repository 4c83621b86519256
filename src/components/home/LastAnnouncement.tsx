import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { useStore } from 'zustand';

import { useServices } from '@/contexts/appContext';
import { useLocalizer } from '@/hooks/useLocalizer';
import { GUTTER, usePalette } from '@/theme/theme';

import { Icon } from '../controls/Icon';
import { Text } from '../controls/Text';
import { Touchable } from '../controls/Touchable';

/** The last spoken text. A tap repeats it in full. */
export function LastAnnouncement(): ReactElement | null {
  const { transcript, audio } = useServices();
  const { t } = useLocalizer();
  const palette = usePalette();
  const text = useStore(transcript.state, (state) => state.lastText);
  if (text === null) return null;

  return (
    <Touchable
      label={t('home.lastAnnouncement', { text })}
      accessibilityHint={t('run.repeat')}
      onPress={() => audio.repeatText(text)}
      style={[styles.bar, { backgroundColor: palette.activeSurface, borderColor: palette.outlineVariant }]}
    >
      <Icon name="message-text-outline" size={20} color={palette.primary} />
      <Text variant="titleSmall" numberOfLines={3} style={styles.text}>
        {t('formats.quote', { text })}
      </Text>
      <Icon name="replay" size={20} color={palette.onSurfaceVariant} />
    </Touchable>
  );
}

const styles = StyleSheet.create({
  bar: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 12,
    paddingHorizontal: GUTTER,
    paddingVertical: 4,
    borderTopWidth: 1,
  },
  text: { flex: 1 },
});
