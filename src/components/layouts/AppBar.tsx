import { DrawerActions, useFocusEffect } from '@react-navigation/native';
import { type ReactElement, type ReactNode, useCallback, useRef } from 'react';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { useAppContext } from '@/contexts/appContext';
import { useAppNavigation, useGoBack } from '@/hooks/useAppNavigation';
import { useLayout } from '@/hooks/useLayout';
import { useLocalizer } from '@/hooks/useLocalizer';
import { usePalette } from '@/theme/theme';

import { IconButton } from '../controls/Button';
import type { Command } from '../controls/Touchable';
import { Title } from './Heading';

export interface AppBarProps {
  title: string;
  leading: 'menu' | 'back';
  actions?: ReactNode;
}

export function AppBarAction({ icon, label, onPress }: Command): ReactElement {
  return <IconButton icon={icon} label={label} iconColor={usePalette().onAppBar} onPress={onPress} />;
}

/** Unlike Paper's Appbar, its title wraps instead of being truncated. */
export function AppBar({ title, leading, actions }: AppBarProps): ReactElement {
  const { screenReader } = useAppContext();
  const { t } = useLocalizer();
  const { hasPermanentDrawer } = useLayout();
  const palette = usePalette();
  const insets = useSafeAreaInsets();
  const navigation = useAppNavigation();
  const goBack = useGoBack();
  const titleRef = useRef<View>(null);
  useFocusEffect(useCallback(() => screenReader.requestFocus(titleRef), [screenReader]));

  const hasMenuButton = leading === 'menu' && !hasPermanentDrawer;
  return (
    <View
      style={{
        backgroundColor: palette.appBar,
        borderBottomWidth: 1,
        borderColor: palette.appBarBorder,
        paddingTop: insets.top,
        paddingLeft: insets.left,
        paddingRight: insets.right,
      }}
    >
      <View style={[styles.bar, leading === 'menu' && hasPermanentDrawer && styles.barWithoutButton]}>
        {leading === 'back' && <AppBarAction icon="arrow-left" label={t('actions.back')} onPress={goBack} />}
        {hasMenuButton && (
          <AppBarAction
            icon="menu"
            label={t('navigation.openMenu')}
            onPress={() => navigation.dispatch(DrawerActions.openDrawer())}
          />
        )}
        <Title title={title} viewRef={titleRef} color="onAppBar" maxFontScale={1.25} style={styles.title} />
        {actions || <View style={styles.spacer} />}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  bar: { flexDirection: 'row', alignItems: 'center', minHeight: 64, padding: 4 },
  barWithoutButton: { paddingLeft: 12 },
  spacer: { width: 12 },
  title: { flex: 1, marginLeft: 4, paddingVertical: 4 },
});
