import type { Fund } from '@philanthropy/core/funds/schemas';
import type { MissionMatch } from '@philanthropy/core/mission-matches/endpoints';
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { EmptyState } from '@/ui/empty-state';
import { Screen } from '@/ui/screen';
import { Section } from '@/ui/section';
import { Text } from '@/ui/text';
import { space } from '@/ui/theme';
import { Touchable } from '@/ui/touchable';
import { QueryView } from '@/views/query-view';
import { useMissionMatches } from './use-mission-matches';

const SECTIONS = [
  { kind: 'nonprofit', title: 'Nonprofits new to you' },
  { kind: 'pool', title: 'Open pools' },
  { kind: 'guide', title: 'Guides' },
] as const;

const styles = StyleSheet.create({ match: { gap: space.xs, paddingVertical: space.xs } });

/** Fills Discover's detail pane on a tablet until a nonprofit is chosen. */
export function MissionPane({ fund }: { fund: Fund }): ReactNode {
  const { matchesQuery, describeReason, openMatch } = useMissionMatches(fund.id);

  function renderSections(matches: MissionMatch[]): ReactNode {
    return SECTIONS.map(({ kind, title }) => {
      const sectionMatches = matches.filter((match) => match.kind === kind);
      if (sectionMatches.length === 0) return null;
      return (
        <Section key={kind} title={title}>
          {sectionMatches.map((match) => (
            <Touchable key={match.id} onPress={() => openMatch(match)} style={styles.match}>
              <Text variant="strong">{match.title}</Text>
              {match.summary !== '' && (
                <Text variant="small" tone="muted" numberOfLines={2}>
                  {match.summary}
                </Text>
              )}
              <Text variant="caption" tone="brass">
                {describeReason(match)}
              </Text>
            </Touchable>
          ))}
        </Section>
      );
    });
  }

  return (
    <Screen eyebrow={fund.name} title="For your mission">
      <QueryView query={matchesQuery}>
        {({ matches }) =>
          matches.length > 0 ? (
            renderSections(matches)
          ) : (
            <EmptyState
              title="Nothing new for now"
              message="Ideas appear here from your fund’s causes and past grants. Meanwhile, choose a nonprofit from the list."
            />
          )
        }
      </QueryView>
    </Screen>
  );
}
