import type { ReactElement } from 'react';

import { useAppContext } from '@/contexts/appContext';
import { useAppNavigation } from '@/hooks/useAppNavigation';
import { useLocalizer } from '@/hooks/useLocalizer';
import { MINUTE_MS } from '@/scheduling/localTime';
import { usePalette } from '@/theme/theme';

import { MenuButton } from '../dialogs/MenuButton';
import { AppBarAction } from '../layouts/AppBar';

const MUTE_OPTIONS = [
  { minuteCount: 30, labelKey: 'mute.for30Minutes' },
  { minuteCount: 60, labelKey: 'mute.for1Hour' },
  { minuteCount: 120, labelKey: 'mute.for2Hours' },
] as const;

export function ClockAction(): ReactElement {
  const { t } = useLocalizer();
  const navigation = useAppNavigation();
  return (
    <AppBarAction
      icon="clock-digital"
      label={t('navigation.clock')}
      onPress={() => navigation.navigate('Clock')}
    />
  );
}

export function HomeActions(): ReactElement {
  const { services, screenReader } = useAppContext();
  const { t, formatter } = useLocalizer();
  const palette = usePalette();
  const navigation = useAppNavigation();

  const muteAnnouncements = (durationMs: number): void => {
    services.controls.muteAnnouncements(durationMs);
    screenReader.announceText(
      t('mute.mutedUntil', { time: formatter.formatInstant(services.device.clock.getNow() + durationMs) }),
    );
  };
  return (
    <>
      <MenuButton
        icon="bell-sleep-outline"
        iconColor={palette.onAppBar}
        label={t('mute.title')}
        title={t('mute.title')}
        message={t('mute.message')}
        commands={MUTE_OPTIONS.map(({ minuteCount, labelKey }) => ({
          icon: 'volume-off',
          label: t(labelKey),
          onPress: () => muteAnnouncements(minuteCount * MINUTE_MS),
        }))}
      />
      <ClockAction />
      <AppBarAction
        icon="cog-outline"
        label={t('navigation.settings')}
        onPress={() => navigation.navigate('Main', { screen: 'Settings' })}
      />
    </>
  );
}
