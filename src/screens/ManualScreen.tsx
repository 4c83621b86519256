import type { ReactElement } from 'react';

import { HomeBanners } from '@/components/banners/HomeBanners';
import { ManualCard } from '@/components/home/ManualCard';
import { QuickStart } from '@/components/home/QuickStart';
import { ScheduleList } from '@/components/home/ScheduleList';
import { SectionHeading } from '@/components/layouts/Heading';
import { useLocalizer } from '@/hooks/useLocalizer';
import { useActiveRuns } from '@/hooks/useRuns';
import { isQuickTimer } from '@/models/schedule';

function QuickTimerCards(): ReactElement[] {
  return useActiveRuns()
    .filter(({ schedule }) => isQuickTimer(schedule))
    .map(({ schedule }) => <ManualCard key={schedule.id} schedule={schedule} />);
}

export function ManualScreen(): ReactElement {
  const { t } = useLocalizer();
  return (
    <ScheduleList
      kind="manual"
      header={
        <>
          <QuickStart />
          <HomeBanners />
          <QuickTimerCards />
          <SectionHeading title={t('home.mySchedules')} />
        </>
      }
    />
  );
}
