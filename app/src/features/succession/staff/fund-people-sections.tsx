import { checkFundAdmitsPeople } from '@philanthropy/core/delegates/rules';
import type { Fund } from '@philanthropy/core/funds/schemas';
import { successionEndpoints } from '@philanthropy/core/succession/endpoints';
import type { ReactNode } from 'react';
import { useApiQuery } from '@/api/queries';
import { DelegateList } from '@/features/delegates/delegate-list';
import { useCanManageFund } from '@/features/funds/staff/use-can-manage-fund';
import { ButtonRow } from '@/ui/button-row';
import { DialogButton } from '@/ui/dialog-button';
import { Section } from '@/ui/section';
import { Text } from '@/ui/text';
import { QueryView } from '@/views/query-view';
import { SuccessorFacts } from '../successor-facts';
import { HandOverForm } from './hand-over-form';

function SuccessionSection({ fund }: { fund: Fund }): ReactNode {
  const successionQuery = useApiQuery(successionEndpoints.getSuccession, { id: fund.id });
  const canHandOver = useCanManageFund(fund);
  return (
    <Section title="Succession">
      <QueryView query={successionQuery}>
        {({ successor }) => (
          <>
            {successor ? (
              <SuccessorFacts successor={successor} />
            ) : (
              <Text tone="muted">The owner hasn’t named a successor.</Text>
            )}
            {canHandOver && (
              <ButtonRow>
                <DialogButton label="Hand over fund">
                  {(close) => <HandOverForm fund={fund} successor={successor} onSuccess={close} />}
                </DialogButton>
              </ButtonRow>
            )}
          </>
        )}
      </QueryView>
    </Section>
  );
}

/** Who helps with a fund, and who is to take it over. */
export function FundPeopleSections({ fund }: { fund: Fund }): ReactNode {
  if (checkFundAdmitsPeople(fund)) return null;
  return (
    <>
      <Section title="Delegates">
        <DelegateList fundId={fund.id} />
      </Section>
      <SuccessionSection fund={fund} />
    </>
  );
}
