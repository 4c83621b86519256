import { memo, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { useStore } from 'zustand';
import { useShallow } from 'zustand/react/shallow';

import { useServices } from '@/contexts/appContext';
import { useLocalizer } from '@/hooks/useLocalizer';
import { useSchedule } from '@/hooks/useSchedule';
import { useScheduleActions } from '@/hooks/useScheduleActions';
import { TEMPLATE_IDS } from '@/i18n/templates';
import { isQuickTimer, type Schedule, type ScheduleKind } from '@/models/schedule';
import { GUTTER, usePalette } from '@/theme/theme';

import { Button } from '../controls/Button';
import { EmptyState } from '../layouts/EmptyState';
import { SectionHeading } from '../layouts/Heading';
import { layoutStyles } from '../layouts/layoutStyles';
import { RowGroup } from '../lists/ListRow';
import { TemplateRow } from '../lists/TemplateRow';
import { VirtualList } from '../lists/VirtualList';
import { ManualCard } from './ManualCard';
import { PlannedCard } from './PlannedCard';

const NEW_BUTTON_HEIGHT = 56;
/** The height that the New button occupies at the bottom of the list. */
export const NEW_BUTTON_CLEARANCE = NEW_BUTTON_HEIGHT + GUTTER;

const ScheduleCard = memo(function ScheduleCard({ scheduleId }: { scheduleId: string }) {
  const schedule = useSchedule(scheduleId);
  if (!schedule) return null;
  return schedule.kind === 'planned' ? (
    <PlannedCard schedule={schedule} />
  ) : (
    <ManualCard schedule={schedule} />
  );
});

function renderCard({ item }: { item: string }): ReactElement {
  return <ScheduleCard scheduleId={item} />;
}

/** Planned schedules are listed by start time, and manual ones in order of creation. */
function listScheduleIds(allSchedules: Schedule[], kind: ScheduleKind): string[] {
  const schedules = allSchedules.filter((schedule) => schedule.kind === kind && !isQuickTimer(schedule));
  if (kind === 'planned') {
    schedules.sort(
      ({ startTime: left }, { startTime: right }) => Number(left > right) - Number(left < right),
    );
  }
  return schedules.map((schedule) => schedule.id);
}

function EmptyList({ kind }: { kind: ScheduleKind }): ReactElement {
  const { t } = useLocalizer();
  const { openEditor } = useScheduleActions();
  return (
    <>
      <EmptyState
        icon={kind === 'planned' ? 'calendar-clock' : 'timer-play-outline'}
        title={t(`home.${kind}EmptyTitle`)}
        message={t(`home.${kind}EmptyMessage`)}
      >
        <Button
          icon="plus"
          label={t('home.createSchedule')}
          opensScreen
          onPress={() => openEditor({ type: 'blank', kind })}
        />
      </EmptyState>
      <SectionHeading title={t('home.templates')} />
      <RowGroup>
        {TEMPLATE_IDS[kind].map((templateId) => (
          <TemplateRow
            key={templateId}
            templateId={templateId}
            onPress={() => openEditor({ type: 'template', templateId })}
          />
        ))}
      </RowGroup>
    </>
  );
}

export function ScheduleList({ kind, header }: { kind: ScheduleKind; header: ReactElement }): ReactElement {
  const { t } = useLocalizer();
  const { openEditor } = useScheduleActions();
  const scheduleIds = useStore(
    useServices().stores.schedules.state,
    useShallow((schedules) => listScheduleIds(schedules, kind)),
  );
  const palette = usePalette();
  const isEmpty = scheduleIds.length === 0;

  return (
    <View style={layoutStyles.fill}>
      <VirtualList
        items={scheduleIds}
        renderItem={renderCard}
        header={header}
        footer={isEmpty && <EmptyList kind={kind} />}
        bottomPadding={isEmpty ? GUTTER : NEW_BUTTON_CLEARANCE + GUTTER}
      />
      {!isEmpty && (
        <Button
          icon="plus"
          text={t('home.new')}
          label={t('home.newSchedule')}
          opensScreen
          onPress={() => openEditor({ type: 'blank', kind })}
          style={[styles.newButton, { borderColor: palette.background }]}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  newButton: {
    position: 'absolute',
    right: GUTTER,
    bottom: GUTTER,

    minHeight: NEW_BUTTON_HEIGHT,
    paddingHorizontal: 20,
    // The border separates it from the summary card, which has the same color.
    borderWidth: 1,
    borderRadius: 16,
    boxShadow: '0 3px 8px rgba(0, 0, 0, 0.3)',
  },
});
