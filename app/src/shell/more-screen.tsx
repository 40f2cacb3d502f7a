import type { ReactNode } from 'react';
import { LinkDirectory } from '@/ui/link-directory';
import { Screen } from '@/ui/screen';
import { TAB_COUNT } from './navigation-bars';
import { useDestinations } from './use-destinations';

/** On a phone, the destinations that have no tab. */
export function MoreScreen(): ReactNode {
  const destinations = useDestinations().slice(TAB_COUNT);
  return (
    <Screen title="More">
      <LinkDirectory links={destinations} />
    </Screen>
  );
}
