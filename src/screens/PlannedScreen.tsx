import type { ReactElement } from 'react';

import { HomeBanners } from '@/components/banners/HomeBanners';
import { ClockCard } from '@/components/home/ClockCard';
import { ScheduleList } from '@/components/home/ScheduleList';

export function PlannedScreen(): ReactElement {
  return (
    <ScheduleList
      kind="planned"
      header={
        <>
          <ClockCard />
          <HomeBanners />
        </>
      }
    />
  );
}
