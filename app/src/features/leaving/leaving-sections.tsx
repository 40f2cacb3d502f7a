import { leavingEndpoints } from '@philanthropy/core/leaving/endpoints';
import type { ReactNode } from 'react';
import { describeRefusal } from '@/api/describe-error';
import { useApiQuery } from '@/api/queries';
import { DownloadButton } from '@/forms/download-button';
import { useCurrentUser } from '@/session/current-user';
import { ButtonRow } from '@/ui/button-row';
import { DialogButton } from '@/ui/dialog-button';
import { Column } from '@/ui/layout';
import { Notice } from '@/ui/notice';
import { Section } from '@/ui/section';
import { Text } from '@/ui/text';
import { QueryView } from '@/views/query-view';
import { DeleteAccountForm } from './delete-account-form';

function DeletionSection(): ReactNode {
  const isMember = useCurrentUser().role === 'member';
  const obstacleQuery = useApiQuery(leavingEndpoints.getDeletionObstacle, {});
  return (
    <Section title="Delete your account">
      <Text tone="muted">
        We erase your profile, posts, introductions, favorites and RSVPs. Records of contributions
        and grants must be kept for audit, with the names that are on them.
        {!isMember && ' Your name stays in the audit log.'}
      </Text>
      <QueryView query={obstacleQuery}>
        {({ obstacle }) =>
          obstacle ? (
            <Notice tone="caution" message={describeRefusal({ error: obstacle })} />
          ) : (
            <ButtonRow>
              <DialogButton variant="danger" label="Delete account" title="Delete your account?">
                {() => <DeleteAccountForm />}
              </DialogButton>
            </ButtonRow>
          )
        }
      </QueryView>
    </Section>
  );
}

export function LeavingSections(): ReactNode {
  return (
    <Column gap="xxl">
      <Section title="Take a copy">
        <Text tone="muted">
          One file with your profile, your activity and the records of any fund that you own. It
          isn’t encrypted, so keep it somewhere private.
        </Text>
        <ButtonRow>
          <DownloadButton
            label="Download my data"
            endpoint={leavingEndpoints.downloadMyData}
            input={{}}
          />
        </ButtonRow>
      </Section>
      <DeletionSection />
    </Column>
  );
}
