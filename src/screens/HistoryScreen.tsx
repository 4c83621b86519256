import { type ReactElement, useDeferredValue } from 'react';
import { useStore } from 'zustand';

import { AppBarAction } from '@/components/layouts/AppBar';
import { Screen } from '@/components/layouts/Screen';
import { HistoryList } from '@/components/lists/HistoryList';
import { useAppContext } from '@/contexts/appContext';
import { useLocalizer } from '@/hooks/useLocalizer';

export function HistoryScreen(): ReactElement {
  const { services, overlays } = useAppContext();
  const { history } = services.stores;
  const { t } = useLocalizer();
  // A run usually ends while this screen is hidden, so the list follows in a background render.
  const entries = useDeferredValue(useStore(history.state));

  const clearHistory = async (): Promise<void> => {
    const confirmation = {
      title: t('history.clearTitle'),
      message: t('history.clearMessage'),
      confirmLabel: t('history.clear'),
      isDestructive: true,
    };
    if (!(await overlays.requestConfirmation(confirmation))) return;
    history.publish([]);
    overlays.showMessage(t('history.cleared'));
  };
  const hasEntries = entries.length > 0;
  return (
    <Screen
      title={t('navigation.history')}
      leading="menu"
      actions={
        hasEntries && (
          <AppBarAction icon="delete-sweep-outline" label={t('history.clear')} onPress={clearHistory} />
        )
      }
    >
      <HistoryList entries={entries} />
    </Screen>
  );
}
