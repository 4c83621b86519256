import type { ReactElement, ReactNode } from 'react';
import { useStore } from 'zustand';

import { useServices } from '@/contexts/appContext';
import { useLocalizer } from '@/hooks/useLocalizer';
import { useResolveCheck } from '@/hooks/useReliability';
import { getVoiceProblem } from '@/services/audio/voices';

import { Banner } from './Banner';

/** Shows why nothing can be spoken, or else `fallback`. */
export function VoiceBanner({ fallback }: { fallback?: ReactNode }): ReactElement {
  const { voices, audio } = useServices();
  const { t } = useLocalizer();
  const resolveCheck = useResolveCheck();
  const problem = useStore(voices.state, getVoiceProblem);

  if (problem === null) return <>{fallback}</>;
  const action =
    problem === 'missing'
      ? { label: t('voice.install'), onPress: () => resolveCheck('voice') }
      : { label: t('actions.retry'), onPress: () => audio.testVoice() };
  return <Banner message={t(`voice.${problem}`)} actions={[action]} />;
}
