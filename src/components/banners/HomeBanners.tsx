import type { ReactElement } from 'react';
import { useStore } from 'zustand';

import { useAppContext } from '@/contexts/appContext';
import { useClockValue } from '@/hooks/useClock';
import { useLocalizer } from '@/hooks/useLocalizer';
import { MINUTE_MS } from '@/scheduling/localTime';

import { Banner } from './Banner';
import { ReliabilityBanner } from './ReliabilityBanner';
import { StorageBanners } from './StorageBanners';
import { VoiceBanner } from './VoiceBanner';

export function MuteBanner(): ReactElement | null {
  const { services, screenReader } = useAppContext();
  const { t, formatter } = useLocalizer();
  const mutedUntil = useStore(services.stores.runs.state, (state) => state.mutedUntil) ?? 0;
  const isMuted = useClockValue((now) => now < mutedUntil, mutedUntil > 0 ? MINUTE_MS : null, mutedUntil);
  if (!isMuted) return null;

  const handleUnmute = (): void => {
    services.controls.unmuteAnnouncements();
    screenReader.announceText(t('mute.unmuted'));
  };
  return (
    <Banner
      infoIcon="volume-off"
      message={t('mute.mutedUntil', { time: formatter.formatInstant(mutedUntil) })}
      actions={[{ label: t('mute.unmute'), onPress: handleUnmute }]}
    />
  );
}

function SnoozeBanners(): ReactElement[] {
  const { services, screenReader } = useAppContext();
  const { t, formatter } = useLocalizer();
  const dismissAlarm = (alarmId: string, name: string): void => {
    services.controls.dismissAlarm(alarmId);
    screenReader.announceText(t('status.stopped', { name }));
  };
  return useStore(services.stores.alarms.state)
    .filter((alarm) => alarm.state === 'snoozed')
    .map(({ id, scheduleName, dueAt }) => (
      <Banner
        key={id}
        infoIcon="alarm-snooze"
        message={t('alarm.snoozedUntil', { name: scheduleName, time: formatter.formatInstant(dueAt) })}
        actions={[{ label: t('actions.dismiss'), onPress: () => dismissAlarm(id, scheduleName) }]}
      />
    ));
}

export function HomeBanners(): ReactElement {
  return (
    <>
      <StorageBanners />
      <VoiceBanner fallback={<ReliabilityBanner />} />
      <MuteBanner />
      <SnoozeBanners />
    </>
  );
}
