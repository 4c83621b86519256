import { createDrawerNavigator } from '@react-navigation/drawer';
import { useIsFocused } from '@react-navigation/native';
import { createNativeStackNavigator } from '@react-navigation/native-stack';
import { type ReactElement, useEffect } from 'react';
import { useWindowDimensions } from 'react-native';
import { useReducedMotion } from 'react-native-reanimated';

import { useServices } from '@/contexts/appContext';
import { LocalizerProvider } from '@/contexts/LocalizerProvider';
import { useLayout } from '@/hooks/useLayout';
import { useLocalizer } from '@/hooks/useLocalizer';
import { useSnackbarInset } from '@/hooks/useSnackbarInset';
import { ClockScreen } from '@/screens/ClockScreen';
import { HistoryScreen } from '@/screens/HistoryScreen';
import { PeriodEditorScreen } from '@/screens/PeriodEditorScreen';
import { RecorderScreen } from '@/screens/RecorderScreen';
import { ReliabilityScreen } from '@/screens/ReliabilityScreen';
import { RunScreen } from '@/screens/RunScreen';
import { ScheduleEditorScreen } from '@/screens/ScheduleEditorScreen';
import { SettingsScreen } from '@/screens/SettingsScreen';
import { SoundsScreen } from '@/screens/SoundsScreen';
import { DRAWER_WIDTH, MIN_TARGET_SIZE, usePalette } from '@/theme/theme';

import { DrawerContent } from './DrawerContent';
import {
  type DrawerParamList,
  getFocusedRouteName,
  type StackParamList,
  type StackScreenProps,
} from './routes';
import { ScheduleTabs } from './ScheduleTabs';

const Drawer = createDrawerNavigator<DrawerParamList>();
const Stack = createNativeStackNavigator<StackParamList>();

function DrawerScreenLayout({ children }: { children: ReactElement }): ReactElement {
  return <LocalizerProvider isHidden={!useIsFocused()}>{children}</LocalizerProvider>;
}

function MainDrawer({ navigation }: StackScreenProps<'Main'>): ReactElement {
  const { notifier } = useServices().device;
  const { t } = useLocalizer();
  const { hasPermanentDrawer } = useLayout();
  const { width } = useWindowDimensions();
  const palette = usePalette();
  useSnackbarInset('left', hasPermanentDrawer ? DRAWER_WIDTH : 0);

  // This route stays mounted below every other one.
  useEffect(
    () => notifier.subscribeToTaps((scheduleId) => navigation.navigate('Run', { scheduleId })),
    [notifier, navigation],
  );

  return (
    <Drawer.Navigator
      screenLayout={({ children }) => <DrawerScreenLayout>{children}</DrawerScreenLayout>}
      drawerContent={({ state, navigation: drawerNavigation }) => (
        <DrawerContent selectedName={getFocusedRouteName(state)} navigation={drawerNavigation} />
      )}
      screenOptions={{
        headerShown: false,
        drawerType: hasPermanentDrawer ? 'permanent' : 'front',
        drawerStyle: {
          width: Math.min(DRAWER_WIDTH, width - MIN_TARGET_SIZE),
          backgroundColor: palette.appBar,
          borderRightWidth: 0,
        },
        overlayAccessibilityLabel: t('navigation.closeMenu'),
      }}
    >
      <Drawer.Screen name="Schedules" component={ScheduleTabs} />
      <Drawer.Screen name="Sounds" component={SoundsScreen} />
      <Drawer.Screen name="History" component={HistoryScreen} />
      <Drawer.Screen name="Settings" component={SettingsScreen} />
    </Drawer.Navigator>
  );
}

export function RootNavigator(): ReactElement {
  const isMotionReduced = useReducedMotion();
  return (
    <Stack.Navigator screenOptions={{ headerShown: false, animation: isMotionReduced ? 'none' : 'default' }}>
      <Stack.Screen name="Main" component={MainDrawer} />
      <Stack.Screen name="ScheduleEditor" component={ScheduleEditorScreen} />
      <Stack.Screen name="PeriodEditor" component={PeriodEditorScreen} />
      <Stack.Screen name="Recorder" component={RecorderScreen} />
      <Stack.Screen name="Run" component={RunScreen} />
      <Stack.Screen name="Clock" component={ClockScreen} options={{ autoHideHomeIndicator: true }} />
      <Stack.Screen name="Reliability" component={ReliabilityScreen} />
    </Stack.Navigator>
  );
}
