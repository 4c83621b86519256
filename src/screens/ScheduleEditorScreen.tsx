import { type ReactElement, useEffect, useState } from 'react';

import { FormActions } from '@/components/forms/FormActions';
import { useValidatedForm } from '@/components/forms/useValidatedForm';
import { AppBarAction } from '@/components/layouts/AppBar';
import { Screen } from '@/components/layouts/Screen';
import { ScrollContent } from '@/components/layouts/ScrollContent';
import { ScheduleFields } from '@/components/scheduleEditor/ScheduleFields';
import { createDraft, listOverlapWarnings, parseDraft } from '@/components/scheduleEditor/scheduleDraft';
import { TemplateButton } from '@/components/scheduleEditor/TemplateButton';
import { useAppContext } from '@/contexts/appContext';
import { useGoBack } from '@/hooks/useAppNavigation';
import { useDiscardGuard } from '@/hooks/useDiscardGuard';
import { useLocalizer } from '@/hooks/useLocalizer';
import { useSchedule } from '@/hooks/useSchedule';
import { useScheduleActions } from '@/hooks/useScheduleActions';
import type { Period } from '@/models/period';
import { hasTimetableChanged, type Schedule } from '@/models/schedule';
import type { StackParamList, StackScreenProps } from '@/navigation/routes';

function upsertPeriod(periods: Period[], edited: Period): Period[] {
  const index = periods.findIndex(({ id }) => id === edited.id);
  return index < 0 ? [...periods, edited] : periods.toSpliced(index, 1, edited);
}

function ScheduleForm({ source, editedPeriod }: StackParamList['ScheduleEditor']): ReactElement {
  const { services, overlays } = useAppContext();
  const { t } = useLocalizer();
  const goBack = useGoBack();
  const [initialDraft] = useState(() => createDraft(source, services));
  const { form, isSubmitting, createSubmitHandler } = useValidatedForm(initialDraft, (draft) =>
    parseDraft(draft, initialDraft, services.device.clock),
  );
  const { getValues, setValue, formState } = form;
  const releaseGuard = useDiscardGuard(formState.isDirty);

  useEffect(() => {
    if (editedPeriod) {
      setValue('periods', upsertPeriod(getValues('periods'), editedPeriod), { shouldDirty: true });
    }
  }, [editedPeriod, getValues, setValue]);

  const confirmRestart = async (schedule: Schedule): Promise<boolean> => {
    const hasRun = services.stores.runs.getValue().runs.some((run) => run.scheduleId === schedule.id);
    if (schedule.kind === 'planned' || !hasRun || !hasTimetableChanged(initialDraft, schedule)) return true;
    return overlays.requestConfirmation({
      title: t('scheduleEditor.restartTitle', { name: schedule.name }),
      message: t('scheduleEditor.restartMessage'),
      confirmLabel: t('scheduleEditor.restart'),
    });
  };
  const handleSave = createSubmitHandler(async (schedule) => {
    if (!(await confirmRestart(schedule))) return;
    await services.schedules.saveSchedule(schedule);
    releaseGuard();
    goBack();
    const warnings = listOverlapWarnings(schedule, services);
    if (warnings.length > 0) overlays.showMessage(warnings.join('\n'), 'warning');
    else overlays.showMessage(t('status.saved', { name: schedule.name }));
  });

  return (
    <ScrollContent footer={<FormActions isSaving={isSubmitting} onSave={handleSave} />}>
      <ScheduleFields form={form} source={source} kind={initialDraft.kind} />
      {source.type === 'blank' && !formState.isDirty && (
        <TemplateButton
          kind={source.kind}
          onSelect={(templateId) =>
            form.reset(createDraft({ type: 'template', templateId }, services), { keepDefaultValues: true })
          }
        />
      )}
    </ScrollContent>
  );
}

export function ScheduleEditorScreen({
  route,
  navigation,
}: StackScreenProps<'ScheduleEditor'>): ReactElement {
  const { source } = route.params;
  const { t } = useLocalizer();
  const { deleteSchedule } = useScheduleActions();
  const sourceId = 'scheduleId' in source ? source.scheduleId : null;
  const sourceSchedule = useSchedule(sourceId);

  // The deletion can also be one that was still being written when the card was tapped.
  const isDeleted = sourceId !== null && !sourceSchedule;
  useEffect(() => {
    if (isDeleted) navigation.popToTop();
  }, [isDeleted, navigation]);

  return (
    <Screen
      title={t(source.type === 'saved' ? 'scheduleEditor.editTitle' : 'home.newSchedule')}
      leading="back"
      actions={
        source.type === 'saved' &&
        sourceSchedule && (
          <AppBarAction
            icon="trash-can-outline"
            label={t('scheduleEditor.delete')}
            onPress={() => deleteSchedule(sourceSchedule)}
          />
        )
      }
    >
      {/* A tap on a second card during the transition replaces the route's parameters. */}
      {!isDeleted && <ScheduleForm key={sourceId} {...route.params} />}
    </Screen>
  );
}
