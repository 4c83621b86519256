import type { ReactElement } from 'react';
import { useStore } from 'zustand';

import { useAppContext } from '@/contexts/appContext';
import { useExclusiveAction } from '@/hooks/useAction';
import { useLocalizer } from '@/hooks/useLocalizer';

import { Banner } from './Banner';

export function StorageBanners(): ReactElement {
  const { services, overlays } = useAppContext();
  const { stores, scheduler } = services;
  const { t } = useLocalizer();
  const [runAction] = useExclusiveAction();
  const { unreadableKeys, newerFormatKeys, hasCorruptData } = useStore(stores.database.status);
  const hasUnsavedRuns = useStore(stores.runs.hasUnsavedChanges);
  const hasUnsavedAlarms = useStore(stores.alarms.hasUnsavedChanges);
  const hasUnsavedHistory = useStore(stores.history.hasUnsavedChanges);

  const resetStorage = async (): Promise<void> => {
    const confirmation = {
      title: t('storage.resetTitle'),
      message: t('storage.resetMessage'),
      confirmLabel: t('storage.reset'),
      isDestructive: true,
    };
    if (!(await overlays.requestConfirmation(confirmation))) return;
    await stores.database.resetUnreadableKeys();
    await scheduler.retryStorage();
  };
  const retryAction = { label: t('actions.retry'), onPress: () => runAction(() => scheduler.retryStorage()) };
  const hasProtectedKeys = unreadableKeys.length + newerFormatKeys.length > 0;

  return (
    <>
      {unreadableKeys.length > 0 && (
        <Banner
          message={t('storage.readFailed')}
          actions={[{ label: t('storage.reset'), onPress: () => runAction(resetStorage) }, retryAction]}
        />
      )}
      {newerFormatKeys.length > 0 && <Banner message={t('storage.newerFormat')} />}
      {hasCorruptData && (
        <Banner
          message={t('storage.corrupt')}
          actions={[{ label: t('actions.gotIt'), onPress: () => stores.database.acknowledgeCorruptData() }]}
        />
      )}
      {(hasUnsavedRuns || hasUnsavedAlarms || hasUnsavedHistory) && !hasProtectedKeys && (
        <Banner message={t('storage.writeFailed')} actions={[retryAction]} />
      )}
    </>
  );
}
