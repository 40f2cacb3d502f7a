import { router, useLocalSearchParams } from 'expo-router';
import type { ReactNode } from 'react';
import { useFlags } from '@/features/flags/use-flags';
import { WorkshopsBrowser } from '@/features/workshops/workshops-browser';
import { buildOptions } from '@/ui/option';
import { Tabs } from '@/ui/tabs';
import { ResourceBrowser } from './resource-browser';

const TAB_OPTIONS = buildOptions({
  guide: 'Guides',
  case_study: 'Case studies',
  video: 'Videos',
  workshop: 'Workshops',
});

export function LearnScreen(): ReactNode {
  const params = useLocalSearchParams<{ tab?: string }>();
  const flags = useFlags();
  const options = TAB_OPTIONS.filter(({ value }) => value !== 'video' || flags.video);
  const selectedTab = options.find(({ value }) => value === params.tab)?.value ?? 'guide';
  const tabs = (
    <Tabs
      options={options}
      value={selectedTab}
      onChange={(tab) => router.setParams({ tab, id: undefined })}
    />
  );
  if (selectedTab === 'workshop') return <WorkshopsBrowser tabs={tabs} />;
  return <ResourceBrowser kind={selectedTab} tabs={tabs} />;
}
