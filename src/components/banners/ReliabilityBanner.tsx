import type { ReactElement } from 'react';
import { useStore } from 'zustand';

import { useServices } from '@/contexts/appContext';
import { useExclusiveAction } from '@/hooks/useAction';
import { useAppNavigation } from '@/hooks/useAppNavigation';
import { useLocalizer } from '@/hooks/useLocalizer';
import { useReliabilityReport, useResolveCheck } from '@/hooks/useReliability';

import { Banner } from './Banner';

/** While a schedule is active, shows the most pressing thing that could silence it. It never blocks a run. */
export function ReliabilityBanner(): ReactElement | null {
  const { stores, reliability, device } = useServices();
  const { t } = useLocalizer();
  const navigation = useAppNavigation();
  const [runAction] = useExclusiveAction();
  const resolveCheck = useResolveCheck();
  const [problem] = useReliabilityReport().problems;
  const { notificationPermission, bootCount } = useStore(reliability.state);
  const prompts = useStore(stores.prompts.state);
  const hasPlannedStart = useStore(stores.schedules.state, (schedules) =>
    schedules.some((schedule) => schedule.active),
  );
  const hasRun = useStore(stores.runs.state, ({ runs }) => runs.length > 0);
  const { backgroundMode } = device.capabilities;

  if (!hasPlannedStart && !hasRun) return null;
  if (notificationPermission === 'undetermined' && !prompts.hasExplainedNotifications) {
    const actions = [
      {
        label: t('reliability.notNow'),
        onPress: () => reliability.updatePrompts({ hasExplainedNotifications: true }),
      },
      { label: t('reliability.allow'), onPress: () => resolveCheck('notifications') },
    ];
    return <Banner infoIcon="bell-outline" message={t('reliability.permissionReason')} actions={actions} />;
  }
  if (problem) {
    return (
      <Banner
        message={problem.description}
        actions={[{ label: t('reliability.fix'), onPress: () => navigation.navigate('Reliability') }]}
      />
    );
  }
  if (backgroundMode === 'foregroundOnly') {
    return <Banner message={t('reliability.backgroundModes.foregroundOnly')} />;
  }
  if (backgroundMode === 'audioSession' && hasPlannedStart && !prompts.hasExplainedBackgroundLimits) {
    const actions = [
      {
        label: t('actions.gotIt'),
        onPress: () => reliability.updatePrompts({ hasExplainedBackgroundLimits: true }),
      },
    ];
    return (
      <Banner
        infoIcon="information-outline"
        message={t('reliability.backgroundModes.audioSession')}
        actions={actions}
      />
    );
  }
  if (hasPlannedStart && bootCount !== null && bootCount !== prompts.acknowledgedBootCount) {
    const actions = [
      {
        label: t('actions.openSettings'),
        onPress: () => runAction(() => device.systemSettings.openPage('app')),
      },
      {
        label: t('actions.gotIt'),
        onPress: () => reliability.updatePrompts({ acknowledgedBootCount: bootCount }),
      },
    ];
    return <Banner infoIcon="restart" message={t('reliability.autoStartHint')} actions={actions} />;
  }
  return null;
}
