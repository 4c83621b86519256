import { type ReactElement, useEffect, useState } from 'react';
import type { Control } from 'react-hook-form';

import { Stepper } from '@/components/controls/Stepper';
import { FormActions } from '@/components/forms/FormActions';
import { TextField } from '@/components/forms/TextField';
import { useField, useValidatedForm } from '@/components/forms/useValidatedForm';
import { AppBarAction } from '@/components/layouts/AppBar';
import { Card } from '@/components/layouts/Card';
import { ScrollScreen } from '@/components/layouts/Screen';
import { PeriodsField } from '@/components/scheduleEditor/PeriodsField';
import { createDraft, listOverlapWarnings, parseDraft } from '@/components/scheduleEditor/scheduleDraft';
import { TemplateButton } from '@/components/scheduleEditor/TemplateButton';
import { WhenSection } from '@/components/scheduleEditor/WhenSection';
import { useAppContext } from '@/contexts/appContext';
import { useGoBack } from '@/hooks/useAppNavigation';
import { useDiscardGuard } from '@/hooks/useDiscardGuard';
import { useLocalizer } from '@/hooks/useLocalizer';
import { useScheduleActions } from '@/hooks/useScheduleActions';
import { MAX_ROUND_COUNT } from '@/models/limits';
import type { Period } from '@/models/period';
import { hasTimetableChanged, type Schedule } from '@/models/schedule';
import type { StackScreenProps } from '@/navigation/routes';

function upsertPeriod(periods: Period[], edited: Period): Period[] {
  const index = periods.findIndex(({ id }) => id === edited.id);
  return index < 0 ? [...periods, edited] : periods.toSpliced(index, 1, edited);
}

/** Its own component, so that a keystroke does not render the period list. */
function NameField({ control }: { control: Control<Schedule> }): ReactElement {
  return <TextField {...useField(control, 'name')} label={useLocalizer().t('fields.name')} />;
}

export function ScheduleEditorScreen({
  route,
  navigation,
}: StackScreenProps<'ScheduleEditor'>): ReactElement {
  const { source, editedPeriod } = route.params;
  const { services, overlays } = useAppContext();
  const { t } = useLocalizer();
  const { deleteSchedule } = useScheduleActions();
  const goBack = useGoBack();
  const [initialDraft] = useState(() => createDraft(source, services));
  const { form, createSubmitHandler } = useValidatedForm(initialDraft, (draft) =>
    parseDraft(draft, initialDraft, services.device.clock),
  );
  const { control, getValues, formState } = form;
  const releaseGuard = useDiscardGuard(formState.isDirty);
  const periods = useField(control, 'periods');
  const roundCount = useField(control, 'roundCount');
  const setPeriods = periods.onChange;

  useEffect(() => {
    if (!editedPeriod) return;
    setPeriods(upsertPeriod(getValues('periods'), editedPeriod));
    navigation.setParams({ editedPeriod: undefined });
  }, [editedPeriod, getValues, setPeriods, navigation]);

  const closeEditor = (): void => {
    releaseGuard();
    goBack();
  };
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
    closeEditor();
    const warnings = listOverlapWarnings(schedule, services);
    if (warnings.length > 0) overlays.showMessage(warnings.join('\n'), 'warning');
    else overlays.showMessage(t('status.saved', { name: schedule.name }));
  });
  const editPeriod = (period: Period, periodIndex: number): void => {
    const periodCount = Math.max(periods.value.length, periodIndex + 1);
    navigation.navigate('PeriodEditor', {
      draft: { source, period, periodIndex, periodCount, scheduleName: getValues('name').trim() },
    });
  };

  return (
    <ScrollScreen
      title={t(source.type === 'saved' ? 'scheduleEditor.editTitle' : 'home.newSchedule')}
      leading="back"
      actions={
        source.type === 'saved' && (
          <AppBarAction
            icon="trash-can-outline"
            label={t('scheduleEditor.delete')}
            onPress={() => deleteSchedule(initialDraft, closeEditor)}
          />
        )
      }
      footer={<FormActions onSave={handleSave} />}
    >
      <NameField control={control} />
      {initialDraft.kind === 'planned' && <WhenSection control={control} getDraft={getValues} />}
      <PeriodsField {...periods} roundCount={roundCount.value} onEdit={editPeriod} />
      {initialDraft.kind === 'manual' && (
        <Card>
          <Stepper
            icon="repeat"
            label={t('scheduleEditor.rounds')}
            value={roundCount.value}
            valueText={t('card.roundCount', { count: roundCount.value })}
            minimum={1}
            maximum={MAX_ROUND_COUNT}
            onChange={roundCount.onChange}
          />
        </Card>
      )}
      {source.type === 'blank' && !formState.isDirty && (
        <TemplateButton
          kind={source.kind}
          onSelect={(templateId) =>
            form.reset(createDraft({ type: 'template', templateId }, services), { keepDefaultValues: true })
          }
        />
      )}
    </ScrollScreen>
  );
}
