import { checkFundAdmitsPeople } from '@philanthropy/core/delegates/rules';
import { checkConflictOfInterest } from '@philanthropy/core/funds/rules';
import type { Fund } from '@philanthropy/core/funds/schemas';
import { successionEndpoints } from '@philanthropy/core/succession/endpoints';
import type { ReactNode } from 'react';
import { useApiQuery } from '@/api/queries';
import { DelegateList } from '@/features/delegates/delegate-list';
import { useCanManage } from '@/session/current-user';
import { DialogButton } from '@/ui/dialog-button';
import { Row } from '@/ui/layout';
import { Section } from '@/ui/section';
import { Text } from '@/ui/text';
import { QueryView } from '@/views/query-view';
import { SuccessorFacts } from '../successor-facts';
import { HandOverForm } from './hand-over-form';

function SuccessionSection({ fund }: { fund: Fund }): ReactNode {
  const successionQuery = useApiQuery(successionEndpoints.getSuccession, { id: fund.id });
  const canHandOver = useCanManage() && !checkConflictOfInterest(fund.my_role);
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
              <Row>
                <DialogButton label="Hand over fund">
                  {(close) => <HandOverForm fund={fund} successor={successor} onSuccess={close} />}
                </DialogButton>
              </Row>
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
