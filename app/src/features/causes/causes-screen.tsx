import { causeEndpoints } from '@philanthropy/core/causes/endpoints';
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { useApiQuery } from '@/api/queries';
import { Form } from '@/forms/form';
import { TextField } from '@/forms/text-field';
import { useApiForm } from '@/forms/use-api-form';
import { useCanManage } from '@/session/current-user';
import { Row } from '@/ui/layout';
import { Screen } from '@/ui/screen';
import { Section } from '@/ui/section';
import { Text } from '@/ui/text';
import { QueryView } from '@/views/query-view';

const styles = StyleSheet.create({ cause: { minWidth: 160 } });

export function CausesScreen(): ReactNode {
  const canManage = useCanManage();
  const causesQuery = useApiQuery(causeEndpoints.getCauses, {});
  const form = useApiForm({
    endpoint: causeEndpoints.createCause,
    defaultValues: { label: '' },
    shouldReset: true,
    successMessage: 'Cause added.',
    getConfirmation: ({ label }) => ({
      title: 'Add this cause?',
      message: `Reports rely on causes, so “${label}” can’t be renamed or removed later.`,
      confirmLabel: 'Add',
    }),
  });
  return (
    <Screen
      title="Causes"
      subtitle="Funds, nonprofits and reports all choose from this list."
      backHref="/staff"
    >
      <QueryView query={causesQuery}>
        {({ causes }) => (
          <Row wrap role="list">
            {causes.map(({ slug, label }) => (
              <Text key={slug} role="listitem" style={styles.cause}>
                {label}
              </Text>
            ))}
          </Row>
        )}
      </QueryView>
      {canManage && (
        <Section title="New cause">
          <Form form={form} submitLabel="Add cause">
            <TextField form={form} name="label" label="Name" />
          </Form>
        </Section>
      )}
    </Screen>
  );
}
