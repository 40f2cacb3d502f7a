import { router } from 'expo-router';
import type { ReactNode } from 'react';
import type { Glyph } from './icon';
import { Grid } from './layout';
import { ListRow } from './list-row';
import { Section } from './section';

export interface DirectoryLink {
  group: string;
  href: string;
  label: string;
  icon: Glyph;
  description?: string;
  count?: number;
}

/** Links in titled groups, in the order in which each group first occurs. */
export function LinkDirectory({ links }: { links: readonly DirectoryLink[] }): ReactNode {
  const groups = [...new Set(links.map((link) => link.group))];
  return (
    <Grid minColumnWidth={320} gap="xxl">
      {groups.map((group) => (
        <Section key={group} title={group}>
          {links
            .filter((link) => link.group === group)
            .map(({ href, label, icon, description, count }) => (
              <ListRow
                key={href}
                isInline
                icon={icon}
                title={label}
                subtitle={description}
                count={count}
                onPress={() => router.push(href)}
              />
            ))}
        </Section>
      ))}
    </Grid>
  );
}
