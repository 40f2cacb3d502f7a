import { memberEndpoints } from '@philanthropy/core/members/endpoints';
import type { ReactNode } from 'react';
import { SignOutButton } from '@/features/auth/sign-out-button';
import { LeavingSections } from '@/features/leaving/leaving-sections';
import { Form } from '@/forms/form';
import { useApiForm } from '@/forms/use-api-form';
import { useCurrentUser } from '@/session/current-user';
import { DialogButton } from '@/ui/dialog-button';
import { EntryScreen } from '@/ui/entry-screen';
import { Column } from '@/ui/layout';
import { Notice } from '@/ui/notice';
import { getProfileValues, ProfileFields } from './profile-fields';

const STATUS_TEXTS = {
  new: {
    title: 'Apply for membership',
    message: 'Tell us a little about yourself. Only the advisory team sees this.',
  },
  pending: {
    title: 'Your application is pending',
    message: 'The advisory team is reviewing it. We’ll e-mail you as soon as there’s a decision.',
  },
  declined: {
    title: 'We can’t offer you membership',
    message: 'Thank you for applying. You’re welcome to apply again if things change.',
  },
  suspended: {
    title: 'Your membership is suspended',
    message: 'Your fund and its records are safe. Please contact the advisory team.',
  },
};

function ApplicationForm(): ReactNode {
  const form = useApiForm({
    endpoint: memberEndpoints.submitApplication,
    defaultValues: getProfileValues(useCurrentUser()),
  });
  return (
    <Form form={form} submitLabel="Submit application">
      <ProfileFields form={form} />
    </Form>
  );
}

/** All that a user sees until they are approved. */
export function StatusScreen(): ReactNode {
  const { status, status_reason } = useCurrentUser();
  if (status === 'approved' || status === 'deleted') return null;
  return (
    <EntryScreen {...STATUS_TEXTS[status]}>
      {status_reason !== null && <Notice message={status_reason} />}
      {status === 'new' && <ApplicationForm />}
      <Column gap="md">
        {status === 'declined' && (
          <DialogButton label="Apply again">{() => <ApplicationForm />}</DialogButton>
        )}
        <SignOutButton />
        <DialogButton variant="plain" label="Download data or delete account" title="Your data">
          {() => <LeavingSections />}
        </DialogButton>
      </Column>
    </EntryScreen>
  );
}
