import {
  contributionEndpoints,
  type Contribution,
} from '@philanthropy/core/contributions/endpoints';
import { fundEndpoints } from '@philanthropy/core/funds/endpoints';
import type { Fund } from '@philanthropy/core/funds/schemas';
import { useState, type ReactNode } from 'react';
import { useApiList, useApiQuery } from '@/api/queries';
import { useCanManageFund } from '@/features/funds/staff/use-can-manage-fund';
import { useAmountFormatter, useAmountMask } from '@/ui/amount';
import { Button } from '@/ui/button';
import { Dialog } from '@/ui/dialog';
import { Section } from '@/ui/section';
import { InlineList } from '@/views/inline-list';
import { ContributionFacts } from '../contribution-facts';
import { describeContributionRow } from '../describe-contribution-row';
import { CorrectionForm } from './contribution-form';
import { ReversalForm } from './reversal-form';

const STEP_TITLES = {
  view: 'Contribution',
  correct: 'Correct contribution',
  reverse: 'Reverse contribution',
};

interface ContributionDialogProps {
  fund: Fund;
  contribution: Contribution;
  onClose: () => void;
}

function ContributionDialog({
  fund: shownFund,
  contribution,
  onClose,
}: ContributionDialogProps): ReactNode {
  // The forms say what will be available, and the member may have given since the page loaded.
  const { data: fund = shownFund } = useApiQuery(
    fundEndpoints.getFund,
    { fund_id: shownFund.id },
    { refetchOnMount: 'always' },
  );
  const [step, setStep] = useState<keyof typeof STEP_TITLES>('view');
  const canChange = useCanManageFund(fund) && contribution.reversed_on === null;
  const actions = canChange && (
    <>
      <Button label="Correct" onPress={() => setStep('correct')} />
      <Button variant="danger" label="Reverse" onPress={() => setStep('reverse')} />
    </>
  );
  return (
    <Dialog title={STEP_TITLES[step]} onClose={onClose}>
      {step === 'view' && <ContributionFacts contribution={contribution} actions={actions} />}
      {step === 'correct' && (
        <CorrectionForm fund={fund} original={contribution} onSuccess={onClose} />
      )}
      {step === 'reverse' && (
        <ReversalForm fund={fund} contribution={contribution} onSuccess={onClose} />
      )}
    </Dialog>
  );
}

export function ContributionsSection({ fund }: { fund: Fund }): ReactNode {
  const formatAmount = useAmountFormatter();
  const maskAmounts = useAmountMask();
  const [openContribution, setOpenContribution] = useState<Contribution>();
  const contributions = useApiList(contributionEndpoints.listContributions, {
    fund_id: fund.id,
    limit: 5,
  });
  return (
    <Section title="Contributions">
      <InlineList
        list={contributions}
        describeRow={(contribution) => ({
          ...describeContributionRow(contribution, formatAmount, maskAmounts),
          onPress: () => setOpenContribution(contribution),
        })}
        emptyMessage="None yet."
      />
      {openContribution && (
        <ContributionDialog
          fund={fund}
          contribution={openContribution}
          onClose={() => setOpenContribution(undefined)}
        />
      )}
    </Section>
  );
}
