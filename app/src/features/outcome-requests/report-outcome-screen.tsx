import { RefusalError } from '@philanthropy/core/api/refusal';
import { outcomeRequestEndpoints } from '@philanthropy/core/outcome-requests/endpoints';
import type { OutcomeLink } from '@philanthropy/core/outcome-requests/schemas';
import { checkMetricComplete } from '@philanthropy/core/outcomes/rules';
import { useLocalSearchParams } from 'expo-router';
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { useApiQuery } from '@/api/queries';
import { OutcomeFields } from '@/features/outcomes/outcome-fields';
import { Form } from '@/forms/form';
import { useApiForm } from '@/forms/use-api-form';
import { EntryScreen } from '@/ui/entry-screen';
import { Column, Panel, Row } from '@/ui/layout';
import { Screen } from '@/ui/screen';
import { Text } from '@/ui/text';
import { QueryView } from '@/views/query-view';

const styles = StyleSheet.create({ termLabel: { flex: 2 }, termText: { flex: 5 } });

function ReportPage({ token, link }: { token: string; link: OutcomeLink }): ReactNode {
  const form = useApiForm({
    endpoint: outcomeRequestEndpoints.submitOutcomeReport,
    defaultValues: { token },
    checkInput: checkMetricComplete,
  });
  return (
    <Screen
      eyebrow={link.organisation_name}
      title={link.is_used ? 'Thank you' : 'What did this grant make possible?'}
      subtitle={
        link.is_used
          ? 'We have your report. There is nothing more for you to do.'
          : 'We read every report, and then share it with the donor.'
      }
    >
      <Panel gap="sm">
        <Text variant="strong">Grant to {link.nonprofit_name}</Text>
        {link.terms.map(({ label, text }) => (
          <Row key={label} align="flex-start">
            <Text variant="small" tone="muted" style={styles.termLabel}>
              {label}
            </Text>
            <Text variant="small" style={styles.termText}>
              {text}
            </Text>
          </Row>
        ))}
      </Panel>
      {!link.is_used && (
        <Form form={form} submitLabel="Send report">
          <OutcomeFields form={form} />
        </Form>
      )}
    </Screen>
  );
}

/** The page behind the link in a grant letter's mail. It needs no account. */
export function ReportOutcomeScreen(): ReactNode {
  const { '#': token = '' } = useLocalSearchParams<{ '#'?: string }>();
  const linkQuery = useApiQuery(outcomeRequestEndpoints.readOutcomeLink, { token });
  if (linkQuery.error instanceof RefusalError) {
    return (
      <EntryScreen
        title="This link no longer works"
        message="It has expired, or a newer one has replaced it. Use the link in our latest e-mail, or ask us for a new one."
      />
    );
  }
  return (
    <Column fill role="main">
      {' '}
      <QueryView query={linkQuery}>
        {(link) => <ReportPage key={token} token={token} link={link} />}
      </QueryView>
    </Column>
  );
}
