import { useAtom } from 'jotai';
import EyeOff from 'lucide-react-native/icons/eye-off';
import type { ReactNode } from 'react';
import { areAmountsHiddenAtom } from '@/ui/amount';
import { Icon } from '@/ui/icon';
import { Column, Divider, Row } from '@/ui/layout';
import { SwitchRow } from '@/ui/switch-row';
import { LIST_GUTTER, space } from '@/ui/theme';

export function HideAmountsRow(): ReactNode {
  const [areAmountsHidden, setAreAmountsHidden] = useAtom(areAmountsHiddenAtom);
  return (
    <>
      <Row gap="lg" style={{ paddingHorizontal: LIST_GUTTER, paddingVertical: space.md }}>
        <Icon glyph={EyeOff} tone="brass" />
        <Column fill>
          <SwitchRow
            label="Hide amounts"
            description="When others are looking"
            value={areAmountsHidden}
            onChange={setAreAmountsHidden}
          />
        </Column>
      </Row>
      <Divider />
    </>
  );
}
