import { settingsEndpoints } from '@philanthropy/core/settings/endpoints';
import type { ReactNode } from 'react';
import { getProfileValues, ProfileFields } from '@/features/members/profile-fields';
import { Form } from '@/forms/form';
import { TextField } from '@/forms/text-field';
import { useApiForm } from '@/forms/use-api-form';
import { useCurrentUser } from '@/session/current-user';
import { Screen } from '@/ui/screen';

const MEMBER_SUBTITLE =
  'There’s no directory of members. Other members see your name only in a fund, a group or an introduction that you share.';
const STAFF_SUBTITLE =
  'Colleagues see your name in the team and in the audit log. Members don’t see who made a decision.';

export function ProfilePane(): ReactNode {
  const user = useCurrentUser();
  // Staff who never applied have no member type, sector or region.
  const isStaffOnly = user.role !== 'member' && user.member_type === null;
  const form = useApiForm({
    endpoint: settingsEndpoints.updateProfile,
    defaultValues: getProfileValues(user),
    successMessage: 'Profile saved.',
  });
  return (
    <Screen title="Profile" subtitle={isStaffOnly ? STAFF_SUBTITLE : MEMBER_SUBTITLE}>
      <Form form={form} submitLabel="Save">
        {isStaffOnly ? (
          <TextField form={form} name="display_name" label="Name" kind="name" />
        ) : (
          <ProfileFields form={form} />
        )}
      </Form>
    </Screen>
  );
}
