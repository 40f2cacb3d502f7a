import type { ResourceKind } from '@philanthropy/core/library/schemas';
import { router, useLocalSearchParams } from 'expo-router';
import type { ReactNode } from 'react';
import { useFlags } from '@/features/flags/use-flags';
import { WorkshopsBrowser } from '@/features/workshops/workshops-browser';
import { buildOptions, type Option } from '@/ui/option';
import { Tabs } from '@/ui/tabs';
import { useLayout } from '@/ui/use-layout';
import { ResourceBrowser } from './resource-browser';

function useTabOptions(): Option<ResourceKind | 'workshop'>[] {
  const flags = useFlags();
  // Beside the rail, the list pane is too narrow for the four full labels.
  const caseStudyLabel = useLayout() === 'rail' ? 'Cases' : 'Case studies';
  const options = buildOptions({
    guide: 'Guides',
    case_study: caseStudyLabel,
    video: 'Videos',
    workshop: 'Workshops',
  });
  return options.filter(({ value }) => value !== 'video' || flags.video);
}

export function LearnScreen(): ReactNode {
  const params = useLocalSearchParams<{ tab?: string }>();
  const options = useTabOptions();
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
