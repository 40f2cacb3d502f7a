import { poolEndpoints } from '@philanthropy/core/pools/endpoints';
import type { ReactNode } from 'react';
import { ActionButton } from '@/forms/action-button';
import type { ButtonProps } from '@/ui/button';

const LEAVE_CONFIRMATION = {
  title: 'Leave this pool?',
  message:
    'What’s left of your pledge becomes available again. Grants you’ve already recommended carry on.',
  confirmLabel: 'Leave pool',
};

interface LeavePoolButtonProps extends Pick<ButtonProps, 'label' | 'accessibleLabel' | 'variant'> {
  poolId: string;
  fundId: string;
}

export function LeavePoolButton({
  poolId,
  fundId,
  ...buttonProps
}: LeavePoolButtonProps): ReactNode {
  return (
    <ActionButton
      {...buttonProps}
      endpoint={poolEndpoints.leavePool}
      input={{ id: poolId, fund_id: fundId }}
      confirmation={LEAVE_CONFIRMATION}
      successMessage="You’ve left the pool."
    />
  );
}
