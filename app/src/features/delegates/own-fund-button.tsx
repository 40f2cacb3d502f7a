import { isFundOpen } from '@philanthropy/core/funds/rules';
import { router } from 'expo-router';
import Plus from 'lucide-react-native/icons/plus';
import type { ReactNode } from 'react';
import { useMyFunds } from '@/features/funds/selected-fund';
import { Button } from '@/ui/button';
import { Row } from '@/ui/layout';

/** Leads an advisor to fund setup without prompting them. Draws nothing for the owner of an open fund. */
export function OwnFundButton(): ReactNode {
  const funds = useMyFunds().data;
  if (!funds || funds.some((fund) => fund.my_role === 'owner' && isFundOpen(fund))) return null;
  return (
    <Row>
      <Button
        variant="plain"
        icon={Plus}
        label="Start a fund of your own"
        onPress={() => router.push('/fund-setup')}
      />
    </Row>
  );
}
