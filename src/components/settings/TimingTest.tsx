import { type ReactElement, useEffect } from 'react';
import { useStore } from 'zustand';

import { useAppContext } from '@/contexts/appContext';
import { useSecondsUntil } from '@/hooks/useClock';
import { useDoubleTapGuard } from '@/hooks/useDoubleTapGuard';
import { useLocalizer } from '@/hooks/useLocalizer';
import { ON_TIME_TOLERANCE_MS } from '@/models/history';
import { SECOND_MS } from '@/scheduling/localTime';

import { Banner } from '../banners/Banner';
import { Button } from '../controls/Button';

function Countdown({ dueAt }: { dueAt: number }): ReactElement {
  const { t, formatter } = useLocalizer();
  const duration = formatter.formatDuration(useSecondsUntil(dueAt), 'words');
  return <Banner infoIcon="cellphone-off" message={t('reliability.test.armed', { duration })} />;
}

function Result({ delayMs }: { delayMs: number | null }): ReactElement {
  const { screenReader } = useAppContext();
  const { t, formatter } = useLocalizer();
  const isOnTime = delayMs !== null && delayMs <= ON_TIME_TOLERANCE_MS;
  let message = t('reliability.test.failed');
  if (delayMs !== null) {
    const delay = formatter.formatQuantity(formatter.formatDecimal(delayMs / SECOND_MS), 'second');
    message = t(isOnTime ? 'reliability.test.onTime' : 'reliability.test.late', { delay });
  }
  useEffect(() => screenReader.announceText(message), [screenReader, message]);
  return <Banner infoIcon={isOnTime ? 'check-circle-outline' : undefined} message={message} />;
}

export function TimingTest(): ReactElement {
  const { services, screenReader } = useAppContext();
  const { t, formatter } = useLocalizer();
  const guardDoubleTap = useDoubleTapGuard();
  const test = useStore(services.stores.runs.state, (state) => state.timingTest);
  const isPending = test?.status === 'armed' || test?.status === 'enqueued';

  const toggleTest = (): void => {
    if (isPending) return services.controls.cancelTimingTest();
    services.controls.startTimingTest();
    screenReader.announceText(
      t('reliability.test.armed', { duration: formatter.formatDuration(60, 'words') }),
    );
  };
  return (
    <>
      {!test && <Banner infoIcon="information-outline" message={t('reliability.test.description')} />}
      {test && (isPending ? <Countdown dueAt={test.dueAt} /> : <Result delayMs={test.delayMs} />)}
      <Button
        mode={isPending ? 'outlined' : 'filled'}
        icon="cellphone-sound"
        label={t(isPending ? 'reliability.test.cancel' : 'reliability.test.title')}
        onPress={() => guardDoubleTap(toggleTest)}
      />
    </>
  );
}
