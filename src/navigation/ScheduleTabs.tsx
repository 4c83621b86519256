import { type BottomTabBarProps, createBottomTabNavigator } from '@react-navigation/bottom-tabs';
import type { ReactElement } from 'react';
import { Platform, StyleSheet, View } from 'react-native';

import { Icon } from '@/components/controls/Icon';
import { Text } from '@/components/controls/Text';
import { Touchable } from '@/components/controls/Touchable';
import { HomeActions } from '@/components/home/HomeActions';
import { LastAnnouncement } from '@/components/home/LastAnnouncement';
import { NEW_BUTTON_CLEARANCE } from '@/components/home/ScheduleList';
import { AppBar } from '@/components/layouts/AppBar';
import { layoutStyles } from '@/components/layouts/layoutStyles';
import { SnackbarAnchor } from '@/components/layouts/SnackbarAnchor';
import { useLayout } from '@/hooks/useLayout';
import { useLocalizer } from '@/hooks/useLocalizer';
import { useOptimisticValue } from '@/hooks/useOptimisticValue';
import { ManualScreen } from '@/screens/ManualScreen';
import { PlannedScreen } from '@/screens/PlannedScreen';
import { usePalette } from '@/theme/theme';

import { getFocusedRouteName, type TabParamList } from './routes';

const Tabs = createBottomTabNavigator<TabParamList>();

/** React Native gives the role "tab" no trait on iOS. */
const TAB_ROLE = Platform.OS === 'ios' ? 'button' : 'tab';

const TABS = [
  { name: 'Planned', labelKey: 'navigation.planned', icon: 'calendar-clock', component: PlannedScreen },
  { name: 'Manual', labelKey: 'navigation.manual', icon: 'timer-play-outline', component: ManualScreen },
] as const;

function TabBar({ state, navigation, insets }: BottomTabBarProps): ReactElement {
  const { t } = useLocalizer();
  const palette = usePalette();
  const [selectedName, selectTab] = useOptimisticValue(getFocusedRouteName(state), (name) =>
    navigation.navigate(name),
  );
  return (
    <SnackbarAnchor clearance={NEW_BUTTON_CLEARANCE}>
      <LastAnnouncement />
      <View
        role="tablist"
        collapsable={false}
        style={[
          styles.bar,
          {
            backgroundColor: palette.surface,
            borderColor: palette.outlineVariant,
            paddingBottom: insets.bottom,
          },
        ]}
      >
        {TABS.map(({ name, labelKey, icon }) => {
          const isSelected = name === selectedName;
          return (
            <Touchable
              key={name}
              role={TAB_ROLE}
              label={t(labelKey)}
              aria-selected={isSelected}
              onPress={() => selectTab(name)}
              style={styles.tab}
            >
              <View
                style={[
                  styles.indicator,
                  { backgroundColor: isSelected ? palette.primaryContainer : palette.surface },
                ]}
              >
                <Icon
                  name={icon}
                  color={isSelected ? palette.onPrimaryContainer : palette.onSurfaceVariant}
                />
              </View>
              <Text variant="labelSmall" color={isSelected ? 'onSurface' : 'onSurfaceVariant'} isCentered>
                {t(labelKey)}
              </Text>
            </Touchable>
          );
        })}
      </View>
    </SnackbarAnchor>
  );
}

/** It replaces the splash screen, so unlike a `Screen` it has its content in the first frame. */
export function ScheduleTabs(): ReactElement {
  const { hasPermanentDrawer } = useLayout();
  const { t } = useLocalizer();
  return (
    <View style={layoutStyles.fill}>
      <AppBar
        title={t(hasPermanentDrawer ? 'navigation.schedules' : 'app.name')}
        leading="menu"
        actions={<HomeActions />}
      />
      <Tabs.Navigator screenOptions={{ headerShown: false }} tabBar={(props) => <TabBar {...props} />}>
        {TABS.map(({ name, component }) => (
          <Tabs.Screen key={name} name={name} component={component} />
        ))}
      </Tabs.Navigator>
    </View>
  );
}

const styles = StyleSheet.create({
  bar: { flexDirection: 'row', borderTopWidth: 1 },
  tab: { flex: 1, alignItems: 'center', gap: 2, paddingVertical: 8 },
  indicator: { width: 64, height: 32, alignItems: 'center', justifyContent: 'center', borderRadius: 16 },
});
