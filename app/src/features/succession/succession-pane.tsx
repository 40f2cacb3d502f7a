import type { Fund } from '@philanthropy/core/funds/schemas';
import { successionEndpoints } from '@philanthropy/core/succession/endpoints';
import type { ReactNode } from 'react';
import { useApiQuery } from '@/api/queries';
import { FundGate } from '@/features/funds/fund-gate';
import { ActionButton } from '@/forms/action-button';
import { ButtonRow } from '@/ui/button-row';
import { DialogButton } from '@/ui/dialog-button';
import { Screen } from '@/ui/screen';
import { Section } from '@/ui/section';
import { Text } from '@/ui/text';
import { QueryView } from '@/views/query-view';
import { SuccessorFacts } from './successor-facts';
import { SuccessorForm } from './successor-form';

const REMOVE_CONFIRMATION = {
  title: 'Remove your successor?',
  message: 'Their name and your wishes are erased, and the fund is left with no named successor.',
  confirmLabel: 'Remove',
};

function SuccessionPlan({ fund: { id, name } }: { fund: Fund }): ReactNode {
  const successionQuery = useApiQuery(successionEndpoints.getSuccession, { id });
  return (
    <Screen
      title="Succession"
      subtitle={`Name who should carry on ${name} after you. Only you and the advisory team see this, and nothing changes until they hand the fund over.`}
    >
      <QueryView query={successionQuery}>
        {({ successor }) => (
          <>
            <Section title="Your plan">
              {successor ? (
                <SuccessorFacts successor={successor} />
              ) : (
                <Text tone="muted">You haven’t named a successor.</Text>
              )}
            </Section>
            <ButtonRow>
              <DialogButton
                variant="filled"
                label={successor ? 'Change successor' : 'Name a successor'}
              >
                {(close) => <SuccessorForm fundId={id} successor={successor} onSuccess={close} />}
              </DialogButton>
              {successor && (
                <ActionButton
                  variant="danger"
                  label="Remove"
                  accessibleLabel="Remove successor"
                  endpoint={successionEndpoints.removeSuccessor}
                  input={{ id }}
                  confirmation={REMOVE_CONFIRMATION}
                  successMessage="Successor removed."
                />
              )}
            </ButtonRow>
          </>
        )}
      </QueryView>
    </Screen>
  );
}

export function SuccessionPane(): ReactNode {
  return <FundGate title="Succession">{(fund) => <SuccessionPlan fund={fund} />}</FundGate>;
}
