import type { MissionMatch } from '@philanthropy/core/mission-matches/endpoints';
import type { ReactNode } from 'react';
import { PixelRatio, ScrollView } from 'react-native';
import { Column } from '@/ui/layout';
import { Text } from '@/ui/text';
import { createStyleHook, LIST_GUTTER, radius, space } from '@/ui/theme';
import { Touchable } from '@/ui/touchable';
import { useMissionMatches } from './use-mission-matches';

const KIND_LABELS: Record<MissionMatch['kind'], string> = {
  nonprofit: 'Nonprofit',
  pool: 'Open pool',
  guide: 'Guide',
};

const useStyles = createStyleHook((palette) => ({
  carousel: {
    paddingTop: space.sm,
    paddingBottom: space.lg,
    borderBottomWidth: 1,
    borderColor: palette.hairline,
  },
  title: { paddingHorizontal: LIST_GUTTER },
  items: { gap: space.md, paddingHorizontal: LIST_GUTTER },
  item: {
    width: Math.min(240 * PixelRatio.getFontScale(), 330),
    justifyContent: 'flex-start',
    gap: space.xs,
    padding: space.lg,
    borderWidth: 1,
    borderColor: palette.hairline,
    borderRadius: radius.panel,
    backgroundColor: palette.surface,
  },
}));

/** Heads Discover's list on a phone. It scrolls sideways, so the full list starts on the first screen. */
export function MissionCarousel({ fundId }: { fundId: string }): ReactNode {
  const styles = useStyles();
  const { matchesQuery, describeReason, openMatch } = useMissionMatches(fundId);
  const matches = matchesQuery.data?.matches ?? [];
  if (matches.length === 0) return null;

  return (
    <Column gap="md" role="group" aria-label="For your mission" style={styles.carousel}>
      <Text variant="heading" headingLevel={2} style={styles.title}>
        For your mission
      </Text>
      <ScrollView
        horizontal
        showsHorizontalScrollIndicator={false}
        contentContainerStyle={styles.items}
      >
        {matches.map((match) => (
          <Touchable key={match.id} onPress={() => openMatch(match)} style={styles.item}>
            <Text variant="eyebrow" tone="brass">
              {KIND_LABELS[match.kind]}
            </Text>
            <Text variant="strong" numberOfLines={2}>
              {match.title}
            </Text>
            <Text variant="small" tone="muted">
              {describeReason(match)}
            </Text>
          </Touchable>
        ))}
      </ScrollView>
    </Column>
  );
}
