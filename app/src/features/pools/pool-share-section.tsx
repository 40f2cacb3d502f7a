import type { Fund } from '@philanthropy/core/funds/schemas';
import { checkPoolAcceptsFund } from '@philanthropy/core/pools/rules';
import type { Pool } from '@philanthropy/core/pools/schemas';
import type { ReactNode } from 'react';
import { describeRefusal } from '@/api/describe-error';
import { canRecommend } from '@/features/funds/selected-fund';
import { DECIMAL_SEPARATOR } from '@/platform/locale';
import { useAmountFormatter } from '@/ui/amount';
import { ButtonRow } from '@/ui/button-row';
import { DialogButton } from '@/ui/dialog-button';
import { Fact } from '@/ui/fact';
import { Notice } from '@/ui/notice';
import { Section } from '@/ui/section';
import { FindNonprofitPrompt } from './find-nonprofit-prompt';
import { LeavePoolButton } from './leave-pool-button';
import { PledgeForm } from './pledge-form';

interface PoolShareProps {
  pool: Pool;
  fund: Fund;
}

/** `percent` is already rounded to one decimal. */
function formatShare(percent: number | null): string {
  return percent === null ? '—' : `${percent.toFixed(1).replace('.', DECIMAL_SEPARATOR)}%`;
}

function PledgeActions({ pool, fund }: PoolShareProps): ReactNode {
  if (fund.my_role !== 'owner') return <Notice message="Only the fund’s owner can pledge." />;

  const hasPledge = pool.my_pledged_minor > 0;
  return (
    <ButtonRow>
      <DialogButton
        variant="filled"
        label={hasPledge ? 'Add to pledge' : 'Join'}
        title={hasPledge ? 'Add to your pledge' : 'Join this pool'}
      >
        {(close) => <PledgeForm pool={pool} fund={fund} onSuccess={close} />}
      </DialogButton>
      {hasPledge && (
        <LeavePoolButton variant="danger" label="Leave pool" poolId={pool.id} fundId={fund.id} />
      )}
    </ButtonRow>
  );
}

export function PoolShareSection({ pool, fund }: PoolShareProps): ReactNode {
  const formatAmount = useAmountFormatter();
  const refusal = checkPoolAcceptsFund(pool, fund);
  return (
    <Section title="Your part">
      <Fact isNumeric label="Your pledge">
        {pool.status === 'open' ? formatAmount(pool.my_pledged_minor, pool.currency) : null}
      </Fact>
      <Fact isNumeric label="Left to grant">
        {pool.my_pledged_minor > 0 ? formatAmount(pool.my_unfulfilled_minor, pool.currency) : null}
      </Fact>
      <Fact isNumeric label="Your paid grants">
        {formatAmount(pool.my_paid_minor, pool.currency)}
      </Fact>
      <Fact isNumeric isTotal label="Your share">
        {formatShare(pool.my_share_percent)}
      </Fact>
      {refusal ? (
        <Notice message={describeRefusal(refusal)} />
      ) : (
        <PledgeActions pool={pool} fund={fund} />
      )}
      {!refusal && canRecommend(fund) && <FindNonprofitPrompt kind="pool" />}
    </Section>
  );
}
