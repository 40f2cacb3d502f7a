import type { Timeframe } from '@philanthropy/core/occasions/schemas';
import { router, useLocalSearchParams } from 'expo-router';
import type { ReactNode } from 'react';
import { buildOptions } from '@/ui/option';
import { Tabs } from '@/ui/tabs';

const TIMEFRAME_OPTIONS = buildOptions<Timeframe>({ upcoming: 'Upcoming', past: 'Past' });

export function useTimeframe(): Timeframe {
  return useLocalSearchParams().timeframe === 'past' ? 'past' : 'upcoming';
}

export function TimeframeTabs(): ReactNode {
  return (
    <Tabs
      options={TIMEFRAME_OPTIONS}
      value={useTimeframe()}
      onChange={(timeframe) => router.setParams({ timeframe })}
    />
  );
}
