import MaterialCommunityIcons from '@expo/vector-icons/MaterialCommunityIcons';
import { Nunito_400Regular } from '@expo-google-fonts/nunito/400Regular';
import { Nunito_600SemiBold } from '@expo-google-fonts/nunito/600SemiBold';
import { Nunito_700Bold } from '@expo-google-fonts/nunito/700Bold';
import { NavigationContainer } from '@react-navigation/native';
import { useFonts } from 'expo-font';
import * as SplashScreen from 'expo-splash-screen';
import { StatusBar } from 'expo-status-bar';
import * as SystemUI from 'expo-system-ui';
import { type ReactElement, type ReactNode, useEffect, useMemo, useState } from 'react';
import { StyleSheet, useColorScheme, View } from 'react-native';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { PaperProvider } from 'react-native-paper';
import { initialWindowMetrics, SafeAreaProvider } from 'react-native-safe-area-context';
import { useStore } from 'zustand';

import { OverlayHost } from '@/components/dialogs/OverlayHost';
import {
  AppContext,
  type AppContextValue,
  createAppContext,
  type NativeViews,
  useAppContext,
} from '@/contexts/appContext';
import { LayoutProvider } from '@/contexts/LayoutProvider';
import { LocalizerProvider } from '@/contexts/LocalizerProvider';
import { useSetting } from '@/hooks/useSetting';
import { useStateAnnouncements } from '@/hooks/useStateAnnouncements';
import { RootNavigator } from '@/navigation/RootNavigator';
import { findRingingAlarm } from '@/scheduling/alarms';
import { AlarmScreen } from '@/screens/AlarmScreen';
import type { AppServices } from '@/services/appServices';
import { getTypeface } from '@/theme/fonts';
import { createTheme } from '@/theme/theme';

void SplashScreen.preventAutoHideAsync();

const FONT_SOURCES = {
  Nunito_400Regular,
  Nunito_600SemiBold,
  Nunito_700Bold,
  ...MaterialCommunityIcons.font,
};

/** Hides the screens from screen readers while a dialog or an alarm covers them. */
function ScreenLayer({ children }: { children: ReactNode }): ReactElement {
  const isCovered = useStore(useAppContext().overlays.state, ({ modalIds }) => modalIds.length > 0);
  return (
    <View aria-hidden={isCovered} collapsable={false} style={styles.fill}>
      {children}
    </View>
  );
}

function LoadedApp(): ReactElement {
  const { services, nativeViews } = useAppContext();
  const [appearance] = useSetting('appearance');
  const systemAppearance = useColorScheme();
  const isDark = (appearance === 'system' ? systemAppearance : appearance) === 'dark';
  const typeface = useStore(services.localization.options, ({ locale }) => getTypeface(locale));
  const theme = useMemo(() => createTheme(isDark, typeface), [isDark, typeface]);

  useStateAnnouncements();
  useEffect(() => nativeViews.setAppearance(appearance), [nativeViews, appearance]);
  useEffect(() => SplashScreen.hide(), []);
  useEffect(() => void SystemUI.setBackgroundColorAsync(theme.paper.colors.background), [theme]);

  const handleMagicTap = (): void => {
    const alarm = findRingingAlarm(services.stores.alarms.getValue());
    if (alarm) services.controls.dismissAlarm(alarm.id);
    else void services.audio.speakStatus();
  };

  return (
    <GestureHandlerRootView>
      <nativeViews.MagicTapView onMagicTap={handleMagicTap} style={styles.fill}>
        <SafeAreaProvider initialMetrics={initialWindowMetrics}>
          <PaperProvider theme={theme.paper}>
            <StatusBar style="light" />
            <ScreenLayer>
              <NavigationContainer theme={theme.navigation} documentTitle={{ enabled: false }}>
                <RootNavigator />
              </NavigationContainer>
            </ScreenLayer>
            <OverlayHost />
            <AlarmScreen />
          </PaperProvider>
        </SafeAreaProvider>
      </nativeViews.MagicTapView>
    </GestureHandlerRootView>
  );
}

/** The splash screen stays up until the fonts and the stored data have loaded. */
export function App({
  services,
  nativeViews,
}: {
  services: AppServices;
  nativeViews: NativeViews;
}): ReactElement | null {
  const [areFontsLoaded, fontError] = useFonts(FONT_SOURCES);
  const [context, setContext] = useState<AppContextValue | null>(null);

  useEffect(() => {
    void services.ready.then(() => setContext(createAppContext(services, nativeViews)));
  }, [services, nativeViews]);

  if (!context || (!areFontsLoaded && !fontError)) return null;
  return (
    <AppContext value={context}>
      <LocalizerProvider>
        <LayoutProvider>
          <LoadedApp />
        </LayoutProvider>
      </LocalizerProvider>
    </AppContext>
  );
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
});
