import type { NonprofitSummary } from '@philanthropy/core/nonprofits/schemas';
import { suggestionEndpoints } from '@philanthropy/core/suggestions/endpoints';
import type { StaffSuggestion } from '@philanthropy/core/suggestions/schemas';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useAllItems } from '@/api/queries';
import { openRecord } from '@/features/queues/record-links';
import { ActionButton } from '@/forms/action-button';
import { formatLocalTimestamp } from '@/platform/locale';
import { useCanManage } from '@/session/current-user';
import { Fact } from '@/ui/fact';
import { Column } from '@/ui/layout';
import { ListRow } from '@/ui/list-row';
import { Section } from '@/ui/section';
import { Text } from '@/ui/text';
import { space } from '@/ui/theme';
import { useSelection } from '@/views/list-detail';
import { SUGGESTION_STATUS_CHIPS } from '../labels';
import { SimilarNonprofits } from '../similar-nonprofits';

const styles = StyleSheet.create({ mergeButton: { marginLeft: space.lg } });

function SuggestionEntry({
  suggestion,
  currentName,
}: {
  suggestion: StaffSuggestion;
  currentName: string;
}): ReactNode {
  return (
    <Column gap="sm">
      <ListRow
        isInline
        title={suggestion.member_name}
        subtitle={formatLocalTimestamp(suggestion.created_at)}
        status={SUGGESTION_STATUS_CHIPS[suggestion.status]}
        onPress={() => openRecord('member', suggestion.user_id)}
      />
      {suggestion.note !== '' && <Text>{suggestion.note}</Text>}
      {suggestion.name !== currentName && <Fact label="Suggested as">{suggestion.name}</Fact>}
      <Fact label="Website">{suggestion.website}</Fact>
    </Column>
  );
}

function MergeButton({
  sourceId,
  target,
}: {
  sourceId: string;
  target: NonprofitSummary;
}): ReactNode {
  const { replaceSelection } = useSelection();
  return (
    <View style={styles.mergeButton}>
      <ActionButton
        label="Merge"
        accessibleLabel={`Merge into ${target.name}`}
        endpoint={suggestionEndpoints.mergeSuggestions}
        input={{ id: sourceId, target_id: target.id }}
        confirmation={{
          title: 'Are they the same nonprofit?',
          message: `The suggestion moves to ${target.name}. A record that only the suggestion created is removed.`,
          confirmLabel: 'Merge',
        }}
        successMessage="Suggestion merged."
        onSuccess={() => replaceSelection(target.id)}
      />
    </View>
  );
}

/** Who suggested `nonprofit`, and its likely duplicates. Each section is drawn only if it has rows. */
export function SuggestionReview({ nonprofit }: { nonprofit: NonprofitSummary }): ReactNode {
  const { id, name, country, registration_id, vetted_on } = nonprofit;
  const canManage = useCanManage();
  const suggestions = useAllItems(suggestionEndpoints.listNonprofitSuggestions, { id }).data ?? [];
  const isPending = suggestions.some((suggestion) => suggestion.status === 'pending');

  return (
    <>
      {suggestions.length > 0 && (
        <Section title="Suggested by">
          {suggestions.map((suggestion) => (
            <SuggestionEntry key={suggestion.id} suggestion={suggestion} currentName={name} />
          ))}
        </Section>
      )}
      {(isPending || vetted_on === null) && (
        <SimilarNonprofits
          title="Likely duplicates"
          identity={{ name, country, registration_id: registration_id ?? undefined }}
          excludedId={id}
          renderAccessory={(target) =>
            canManage && isPending && <MergeButton sourceId={id} target={target} />
          }
        />
      )}
    </>
  );
}
