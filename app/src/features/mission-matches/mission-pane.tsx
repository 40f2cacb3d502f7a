import type { Fund } from '@philanthropy/core/funds/schemas';
import type { MissionMatch } from '@philanthropy/core/mission-matches/endpoints';
import BookOpen from 'lucide-react-native/icons/book-open';
import HandHeart from 'lucide-react-native/icons/hand-heart';
import Users from 'lucide-react-native/icons/users';
import type { ReactNode } from 'react';
import { EmptyState } from '@/ui/empty-state';
import { ListRow } from '@/ui/list-row';
import { Screen } from '@/ui/screen';
import { Section } from '@/ui/section';
import { QueryView } from '@/views/query-view';
import { useMissionMatches } from './use-mission-matches';

const SECTIONS = [
  { kind: 'nonprofit', title: 'Nonprofits new to you', icon: HandHeart },
  { kind: 'pool', title: 'Open pools', icon: Users },
  { kind: 'guide', title: 'Guides', icon: BookOpen },
] as const;

/** Fills Discover's detail pane on a tablet until a nonprofit is chosen. */
export function MissionPane({ fund }: { fund: Fund }): ReactNode {
  const { matchesQuery, describeReason, openMatch } = useMissionMatches(fund.id);

  function renderSections(matches: MissionMatch[]): ReactNode {
    return SECTIONS.map(({ kind, title, icon }) => {
      const sectionMatches = matches.filter((match) => match.kind === kind);
      if (sectionMatches.length === 0) return null;
      return (
        <Section key={kind} title={title}>
          {sectionMatches.map((match) => (
            <ListRow
              key={match.id}
              isInline
              icon={icon}
              title={match.title}
              subtitle={describeReason(match)}
              onPress={() => openMatch(match)}
            />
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
