import { useStore } from 'zustand';

import { useAppContext, useServices } from '@/contexts/appContext';
import { getVoiceProblem } from '@/services/audio/voices';
import { type CheckId, listChecks, type ReliabilityCheck } from '@/services/reliability';

import { useExclusiveAction } from './useAction';
import { useLocalizer } from './useLocalizer';

export interface DescribedCheck extends ReliabilityCheck {
  description: string;
}

interface ReliabilityReport {
  checks: DescribedCheck[];
  problems: DescribedCheck[];
  summary: string;
}

export function useReliabilityReport(): ReliabilityReport {
  const { reliability, voices } = useServices();
  const { t } = useLocalizer();
  const voiceState = useStore(voices.state);
  const describeCheck = ({ id, status }: ReliabilityCheck): string => {
    if (id === 'voice' && getVoiceProblem(voiceState) === 'engineFailed') return t('voice.engineFailed');
    return status === 'unknown' ? t('reliability.unknown') : t(`reliability.${id}.${status}`);
  };

  const checks = listChecks(useStore(reliability.state), voiceState).map((check) => ({
    ...check,
    description: describeCheck(check),
  }));
  const problems = checks.filter((check) => check.status === 'problem');
  const summary =
    problems.length > 0
      ? t('reliability.problemCount', { count: problems.length })
      : t('reliability.allGood');
  return { checks, problems, summary };
}

/** Returns a function that opens the system setting of a check, or explains where it is. */
export function useResolveCheck(): (checkId: CheckId) => void {
  const { services, overlays } = useAppContext();
  const { t } = useLocalizer();
  const [runAction] = useExclusiveAction();

  return (checkId) =>
    void runAction(() => {
      if (checkId !== 'voice' || services.device.capabilities.hasVoiceInstaller) {
        return services.reliability.resolveCheck(checkId);
      }
      return overlays.requestConfirmation({
        title: t('voice.instructionsTitle'),
        message: t('voice.instructions'),
        confirmLabel: t('actions.ok'),
        cancelLabel: null,
      });
    });
}
