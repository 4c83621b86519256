import { useFocusEffect, useIsFocused } from '@react-navigation/native';
import { StatusBar } from 'expo-status-bar';
import { type ReactElement, useCallback, useRef } from 'react';
import { Pressable, StyleSheet, View } from 'react-native';
import { SafeAreaView } from 'react-native-safe-area-context';

import { ClockDigits } from '@/components/clock/ClockDigits';
import { ClockRuns } from '@/components/clock/ClockRuns';
import { IconButton } from '@/components/controls/Button';
import { Text } from '@/components/controls/Text';
import { Touchable } from '@/components/controls/Touchable';
import { Gradient } from '@/components/layouts/Gradient';
import { useAppContext } from '@/contexts/appContext';
import { useGoBack } from '@/hooks/useAppNavigation';
import { useLocalTime } from '@/hooks/useClock';
import { useLocalizer } from '@/hooks/useLocalizer';
import { useSetting } from '@/hooks/useSetting';
import { joinDetails } from '@/i18n/formatter';
import { CLOCK_THEME_IDS } from '@/models/settings';
import { MINUTE_MS } from '@/scheduling/localTime';
import { CLOCK_THEMES } from '@/theme/clockThemes';

export function ClockScreen(): ReactElement {
  const { services, screenReader } = useAppContext();
  const { t, formatter } = useLocalizer();
  const goBack = useGoBack();
  const isFocused = useIsFocused();
  const { date, time } = useLocalTime(MINUTE_MS);
  const [themeId, saveThemeId] = useSetting('theme');
  const { gradient, text: color } = CLOCK_THEMES[themeId];
  const digitsRef = useRef<View>(null);

  useFocusEffect(
    useCallback(() => {
      screenReader.requestFocus(digitsRef);
      return services.device.display.enterClockMode();
    }, [services, screenReader]),
  );
  const speakTime = (): Promise<void> => services.audio.speakTime();
  const selectNextTheme = (): void => {
    const nextThemeId = CLOCK_THEME_IDS[CLOCK_THEME_IDS.indexOf(themeId) + 1] ?? CLOCK_THEME_IDS[0];
    saveThemeId(nextThemeId);
    screenReader.announceText(t(`clock.themes.${nextThemeId}`));
  };

  return (
    <View style={[styles.fill, { backgroundColor: gradient[0] }]}>
      {isFocused && <StatusBar hidden />}
      <Gradient colors={gradient} />
      {/* The digits are the screen reader's target. This extends the tap area to the whole screen. */}
      <Pressable accessible={false} tabIndex={-1} onPress={speakTime} style={StyleSheet.absoluteFill} />
      <SafeAreaView style={[styles.fill, styles.content]}>
        <View style={styles.header}>
          <IconButton icon="close" iconColor={color} label={t('actions.close')} onPress={goBack} />
          <View style={styles.date}>
            <Text
              role="heading"
              variant="titleMedium"
              maxFontSizeMultiplier={1.5}
              isCentered
              style={{ color }}
            >
              {formatter.formatDate(date, 'longDate')}
            </Text>
          </View>
          <IconButton
            icon="palette-outline"
            iconColor={color}
            label={t('clock.nextTheme')}
            onPress={selectNextTheme}
          />
        </View>
        <Touchable
          viewRef={digitsRef}
          label={joinDetails([formatter.formatTime(time), t('home.speakTime')], 'words')}
          onPress={speakTime}
          style={styles.digits}
        >
          <ClockDigits color={color} />
        </Touchable>
        <ClockRuns color={color} />
      </SafeAreaView>
    </View>
  );
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
  content: { padding: 12, pointerEvents: 'box-none' },
  date: { flex: 1, pointerEvents: 'none' },
  header: { flexDirection: 'row', alignItems: 'center', pointerEvents: 'box-none' },
  digits: { flex: 1, borderRadius: 24 },
});
