import { useAtom } from 'jotai';
import type { ReactNode } from 'react';
import { areAmountsHiddenAtom } from '@/ui/amount';
import { Screen } from '@/ui/screen';
import { SwitchRow } from '@/ui/switch-row';

export function DiscretionPane(): ReactNode {
  const [areAmountsHidden, setAreAmountsHidden] = useAtom(areAmountsHiddenAtom);
  return (
    <Screen title="Discretion">
      <SwitchRow label="Hide amounts" value={areAmountsHidden} onChange={setAreAmountsHidden} />
    </Screen>
  );
}
