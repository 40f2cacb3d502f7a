import { useAtom } from 'jotai';
import Eye from 'lucide-react-native/icons/eye';
import EyeOff from 'lucide-react-native/icons/eye-off';
import type { ReactNode } from 'react';
import { areAmountsHiddenAtom } from '@/ui/amount';
import { IconButton } from '@/ui/button';

/** The switch from Settings, one tap from the balance. */
export function HideAmountsButton(): ReactNode {
  const [areAmountsHidden, setAreAmountsHidden] = useAtom(areAmountsHiddenAtom);
  return (
    <IconButton
      tone="muted"
      icon={areAmountsHidden ? EyeOff : Eye}
      label={areAmountsHidden ? 'Show amounts' : 'Hide amounts'}
      onPress={() => setAreAmountsHidden(!areAmountsHidden)}
    />
  );
}
