import { type DrawerContentComponentProps, useDrawerStatus } from '@react-navigation/drawer';
import { memo, type ReactElement, useEffect, useRef } from 'react';
import { Image, ScrollView, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { Icon } from '@/components/controls/Icon';
import { Text } from '@/components/controls/Text';
import { Touchable } from '@/components/controls/Touchable';
import { Title } from '@/components/layouts/Heading';
import { useAppContext } from '@/contexts/appContext';
import { useLayout } from '@/hooks/useLayout';
import { useLocalizer } from '@/hooks/useLocalizer';
import { BRAND_COLOR } from '@/theme/colors';
import { usePalette } from '@/theme/theme';

const DESTINATIONS = [
  { name: 'Schedules', labelKey: 'navigation.schedules', icon: 'calendar-clock' },
  { name: 'Clock', labelKey: 'navigation.clock', icon: 'clock-digital' },
  { name: 'Sounds', labelKey: 'navigation.sounds', icon: 'music-note' },
  { name: 'History', labelKey: 'navigation.history', icon: 'history' },
  { name: 'Settings', labelKey: 'navigation.settings', icon: 'cog-outline' },
] as const;

interface DrawerContentProps extends Pick<DrawerContentComponentProps, 'navigation'> {
  selectedName: string;
}

export const DrawerContent = memo(function DrawerContent({
  selectedName,
  navigation,
}: DrawerContentProps): ReactElement {
  const { screenReader } = useAppContext();
  const { t } = useLocalizer();
  const { hasPermanentDrawer, isStacked } = useLayout();
  const palette = usePalette();
  const insets = useSafeAreaInsets();
  const isOpen = useDrawerStatus() === 'open';
  const isVisible = isOpen || hasPermanentDrawer;
  const titleRef = useRef<View>(null);

  useEffect(() => {
    if (isOpen) screenReader.requestFocus(titleRef);
  }, [isOpen, screenReader]);

  const openDestination = (name: string): void => {
    if (isOpen) navigation.closeDrawer();
    navigation.navigate(name);
  };

  return (
    <View
      role="navigation"
      collapsable={false}
      aria-hidden={!isVisible}
      onAccessibilityEscape={() => navigation.closeDrawer()}
      style={styles.fill}
    >
      <ScrollView
        contentContainerStyle={[styles.content, { paddingTop: insets.top, paddingBottom: insets.bottom }]}
      >
        <View style={styles.header}>
          {!isStacked && (
            <Image aria-hidden source={require('../../assets/images/splash-icon.png')} style={styles.logo} />
          )}
          <View style={styles.fill}>
            <Title title={t('app.name')} viewRef={titleRef} color="onAppBar" />
            <Text color="onAppBar">{t('app.tagline')}</Text>
          </View>
        </View>
        {DESTINATIONS.map(({ name, labelKey, icon }) => {
          const isSelected = name === selectedName;
          const color = isSelected ? 'onPrimaryContainer' : 'onAppBar';
          return (
            <Touchable
              key={name}
              label={t(labelKey)}
              accessibilityState={{ selected: isSelected }}
              tabIndex={isVisible ? 0 : -1}
              opensScreen
              onPress={() => openDestination(name)}
              style={[styles.item, isSelected && { backgroundColor: palette.primaryContainer }]}
            >
              <Icon name={icon} color={palette[color]} />
              <Text variant="labelLarge" color={color}>
                {t(labelKey)}
              </Text>
            </Touchable>
          );
        })}
      </ScrollView>
    </View>
  );
});

const styles = StyleSheet.create({
  fill: { flex: 1 },
  content: { gap: 4, paddingHorizontal: 12 },
  header: { flexDirection: 'row', alignItems: 'center', gap: 12, paddingHorizontal: 8, paddingVertical: 24 },
  logo: { width: 56, height: 56, borderRadius: 16, backgroundColor: BRAND_COLOR },
  item: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 16,
    minHeight: 56,
    paddingHorizontal: 16,
    paddingVertical: 10,
    borderRadius: 28,
  },
});
