import { memo, type ReactElement } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';
import { useStore } from 'zustand';

import { useServices } from '@/contexts/appContext';
import { useLayout } from '@/hooks/useLayout';
import { useLocalizer } from '@/hooks/useLocalizer';
import { GUTTER, usePalette } from '@/theme/theme';

import { IconButton } from '../controls/Button';
import { Icon } from '../controls/Icon';
import { Text } from '../controls/Text';

export const LastAnnouncement = memo(function LastAnnouncement(): ReactElement | null {
  const { transcript, audio } = useServices();
  const { t } = useLocalizer();
  const palette = usePalette();
  const { isStacked } = useLayout();
  const text = useStore(transcript.state, (state) => state.lastText);
  if (text === null) return null;

  return (
    <View
      style={[styles.bar, { backgroundColor: palette.activeSurface, borderColor: palette.outlineVariant }]}
    >
      {!isStacked && <Icon name="message-text-outline" size={20} color={palette.primary} />}
      <ScrollView tabIndex={0} style={styles.scroll}>
        <View accessible role="group" aria-label={t('home.lastAnnouncement', { text })} style={styles.text}>
          <Text variant="titleSmall">{t('formats.quote', { text })}</Text>
        </View>
      </ScrollView>
      <IconButton icon="replay" label={t('run.repeat')} onPress={() => audio.repeatText(text)} />
    </View>
  );
});

const styles = StyleSheet.create({
  bar: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 12,
    paddingLeft: GUTTER,
    paddingRight: 4,
    borderTopWidth: 1,
  },
  scroll: { flex: 1, maxHeight: 96 },
  text: { paddingVertical: 4 },
});
