import { libraryEndpoints } from '@philanthropy/core/library/endpoints';
import type { Resource } from '@philanthropy/core/library/schemas';
import type { ReactNode } from 'react';
import { Form } from '@/forms/form';
import { useApiForm } from '@/forms/use-api-form';
import { Button } from '@/ui/button';
import { Screen } from '@/ui/screen';
import { ResourceFields } from './resource-fields';

export function NewResourcePane({
  onSuccess,
}: {
  onSuccess: (resource: Resource) => void;
}): ReactNode {
  const form = useApiForm({
    endpoint: libraryEndpoints.createResource,
    defaultValues: { kind: 'guide' },
    successMessage: 'Draft saved.',
    onSuccess,
  });
  return (
    <Screen title="New resource" subtitle="Members see it once you publish it.">
      <Form form={form} submitLabel="Save draft">
        <ResourceFields form={form} />
      </Form>
    </Screen>
  );
}

export function EditResourcePane({
  resource,
  onClose,
}: {
  resource: Resource;
  onClose: () => void;
}): ReactNode {
  const { published_at, ...defaultValues } = resource;
  const form = useApiForm({
    endpoint: libraryEndpoints.updateResource,
    defaultValues,
    successMessage: 'Saved.',
    onSuccess: onClose,
  });
  return (
    <Screen
      title="Edit resource"
      subtitle={published_at ? 'Members see your changes as soon as you save.' : 'This is a draft.'}
      actions={
        <Button
          variant="plain"
          label="Close"
          accessibleLabel="Close the editor"
          onPress={onClose}
        />
      }
    >
      <Form form={form} submitLabel="Save">
        <ResourceFields form={form} />
      </Form>
    </Screen>
  );
}
