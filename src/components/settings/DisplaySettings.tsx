import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { useLocalizer } from '@/hooks/useLocalizer';
import { CLOCK_THEME_IDS, type ClockThemeId } from '@/models/settings';
import { CLOCK_THEMES } from '@/theme/clockThemes';
import { usePalette } from '@/theme/theme';

import { FixedNumeral } from '../controls/Numeral';
import { Gradient } from '../layouts/Gradient';
import { SectionHeading } from '../layouts/Heading';
import { RowGroup } from '../lists/ListRow';
import { LANGUAGE_OPTIONS, OptionSetting } from './SettingRows';

function ThemeSwatch({ themeId }: { themeId: ClockThemeId }): ReactElement {
  const { gradient, text } = CLOCK_THEMES[themeId];
  return (
    <View
      aria-hidden
      style={[styles.swatch, { backgroundColor: gradient[0], borderColor: usePalette().outlineVariant }]}
    >
      <Gradient colors={gradient} />
      <FixedNumeral digits="7:24" fontSize={20} color={text} />
    </View>
  );
}

export function DisplaySettings(): ReactElement {
  const { t } = useLocalizer();
  const systemOption = { value: 'system', label: t('settings.sameAsPhone') } as const;
  return (
    <>
      <SectionHeading title={t('settings.displaySection')} />
      <RowGroup>
        <OptionSetting
          name="interfaceLanguage"
          icon="web"
          label={t('settings.interfaceLanguage')}
          options={[systemOption, ...LANGUAGE_OPTIONS]}
        />
        <OptionSetting
          name="appearance"
          icon="theme-light-dark"
          label={t('settings.appearance')}
          options={[
            systemOption,
            { value: 'light', label: t('settings.light') },
            { value: 'dark', label: t('settings.dark') },
          ]}
        />
        <OptionSetting
          name="theme"
          icon="palette-outline"
          label={t('settings.clockTheme')}
          options={CLOCK_THEME_IDS.map((value) => ({
            value,
            label: t(`clock.themes.${value}`),
            trailing: <ThemeSwatch themeId={value} />,
          }))}
        />
      </RowGroup>
    </>
  );
}

const styles = StyleSheet.create({
  swatch: {
    width: 68,
    height: 36,
    alignItems: 'center',
    justifyContent: 'center',
    borderWidth: 1,
    borderRadius: 8,
    overflow: 'hidden',
  },
});
