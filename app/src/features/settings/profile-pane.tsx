import { settingsEndpoints } from '@philanthropy/core/settings/endpoints';
import type { ReactNode } from 'react';
import { getProfileValues, ProfileFields } from '@/features/members/profile-fields';
import { Form } from '@/forms/form';
import { useApiForm } from '@/forms/use-api-form';
import { useCurrentUser } from '@/session/current-user';
import { Screen } from '@/ui/screen';

export function ProfilePane(): ReactNode {
  const form = useApiForm({
    endpoint: settingsEndpoints.updateProfile,
    defaultValues: getProfileValues(useCurrentUser()),
    successMessage: 'Profile saved.',
  });
  return (
    <Screen
      title="Profile"
      subtitle="There’s no directory of members. Other members see your name only in a fund, a group or an introduction that you share."
    >
      <Form form={form} submitLabel="Save">
        <ProfileFields form={form} />
      </Form>
    </Screen>
  );
}
