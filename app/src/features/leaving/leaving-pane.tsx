import type { ReactNode } from 'react';
import { Screen } from '@/ui/screen';
import { LeavingSections } from './leaving-sections';

export function LeavingPane(): ReactNode {
  return (
    <Screen title="Your data">
      <LeavingSections />
    </Screen>
  );
}
