import { useEffect, useState } from 'react';

import { useAppContext } from '@/contexts/appContext';
import type { RecordingSession } from '@/services/sounds/recordingSession';

/** Returns a recording session that lasts as long as the screen. */
export function useRecordingSession(): RecordingSession {
  const { services, screenReader } = useAppContext();
  const [session] = useState(() => services.sounds.createRecordingSession());

  useEffect(() => {
    const unsubscribeLifecycle = services.device.lifecycle.subscribe((isForeground) => {
      if (isForeground) void session.recheckPermission();
    });
    // The start is not announced: the microphone would record the screen reader.
    const unsubscribeState = session.state.subscribe(({ status }, previous) => {
      const { t } = services.localization.getLocalizer();
      if (status === previous.status) return;
      if (status === 'recorded') screenReader.announceText(t('recorder.recorded'));
      if (status === 'denied') screenReader.announceText(t('recorder.microphoneDenied'));
      if (status === 'failed') screenReader.announceText(t('errors.recordingFailed'));
    });
    return () => {
      unsubscribeLifecycle();
      unsubscribeState();
      void session.dispose();
    };
  }, [services, screenReader, session]);
  return session;
}
