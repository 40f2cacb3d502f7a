import { usePathname } from 'expo-router';
import Ellipsis from 'lucide-react-native/icons/ellipsis';
import { Fragment, type ReactNode } from 'react';
import { ScrollView, View } from 'react-native';
import { Emblem } from '@/ui/emblem';
import { Divider, Row } from '@/ui/layout';
import { Text } from '@/ui/text';
import { createStyleHook, space } from '@/ui/theme';
import { FundSwitcher } from './fund-switcher';
import { NavigationLink } from './navigation-link';
import { useDestinations } from './use-destinations';

export const TAB_COUNT = 4;

const useStyles = createStyleHook((palette) => ({
  sidebar: { width: 232, borderRightWidth: 1, borderColor: palette.hairline },
  rail: { width: 84, borderRightWidth: 1, borderColor: palette.hairline },
  sidebarContent: { paddingHorizontal: space.md, paddingBottom: space.md },
  brand: { paddingHorizontal: space.sm, paddingTop: 28, paddingBottom: space.sm },
  brandName: { fontSize: 18, lineHeight: 19 },
  groupHeading: { paddingHorizontal: space.md, paddingTop: space.lg, paddingBottom: space.xs },
  groupDivider: { paddingHorizontal: space.md, paddingVertical: space.xs },
  tabBar: { flexDirection: 'row', borderTopWidth: 1, borderColor: palette.hairline },
  tab: { flex: 1 },
}));

export function SideNavigation({ layout }: { layout: 'rail' | 'sidebar' }): ReactNode {
  const styles = useStyles();
  const destinations = useDestinations();
  const isCompact = layout === 'rail';
  return (
    <View role="navigation" style={styles[layout]}>
      <ScrollView
        contentContainerStyle={!isCompact && styles.sidebarContent}
        showsVerticalScrollIndicator={false}
        // Touches in the fund switcher's dialog pass through this view.
        keyboardShouldPersistTaps="handled"
      >
        <Row justify={isCompact ? 'center' : 'flex-start'} style={styles.brand}>
          <Emblem size={40} />
          {!isCompact && (
            <Text variant="heading" style={styles.brandName}>
              {'Philanthropy\nMembership'}
            </Text>
          )}
        </Row>
        <FundSwitcher />
        {destinations.map((destination, index) => (
          <Fragment key={destination.href}>
            {destination.group !== destinations[index - 1]?.group && (
              <View style={isCompact ? styles.groupDivider : styles.groupHeading}>
                {isCompact ? (
                  <Divider />
                ) : (
                  <Text variant="eyebrow" tone="brass">
                    {destination.group}
                  </Text>
                )}
              </View>
            )}
            <NavigationLink {...destination} isCompact={isCompact} />
          </Fragment>
        ))}
      </ScrollView>
    </View>
  );
}

export function TabBar(): ReactNode {
  const styles = useStyles();
  const destinations = useDestinations();
  const pathname = usePathname();
  const others = destinations.slice(TAB_COUNT);
  const moreTab = {
    href: '/more',
    label: 'More',
    icon: Ellipsis,
    isCurrent: pathname === '/more' || others.some(({ isCurrent }) => isCurrent),
    count: others.reduce((total, { count = 0 }) => total + count, 0),
  };
  return (
    <View role="navigation" style={styles.tabBar}>
      {[...destinations.slice(0, TAB_COUNT), moreTab].map((tab) => (
        <View key={tab.href} style={styles.tab}>
          <NavigationLink {...tab} isCompact />
        </View>
      ))}
    </View>
  );
}
