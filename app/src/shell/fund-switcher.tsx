import type { Fund } from '@philanthropy/core/funds/schemas';
import { usePathname } from 'expo-router';
import ChevronsUpDown from 'lucide-react-native/icons/chevrons-up-down';
import { useState, type ReactNode } from 'react';
import { View } from 'react-native';
import { FundMonogram } from '@/features/delegates/fund-monogram';
import { ALL_FUNDS_PATH, FundSwitcherDialog } from '@/features/delegates/fund-switcher-dialog';
import { useInvitations } from '@/features/delegates/use-invitations';
import { sortFunds, useMyFunds, useSelectedFund } from '@/features/funds/selected-fund';
import { Icon } from '@/ui/icon';
import { CountBadge } from '@/ui/status-chip';
import { Text } from '@/ui/text';
import { createStyleHook, LIST_GUTTER, radius, space } from '@/ui/theme';
import { Touchable } from '@/ui/touchable';
import { useLayout } from '@/ui/use-layout';
import { useDestinations } from './use-destinations';

const useStyles = createStyleHook((palette) => ({
  row: { flexDirection: 'row', alignItems: 'center', gap: space.sm, borderColor: palette.hairline },
  sidebar: {
    marginTop: space.sm,
    padding: space.sm,
    borderWidth: 1,
    borderRadius: radius.control,
    backgroundColor: palette.surface,
  },
  rail: { flexDirection: 'column', gap: space.xs, padding: space.xs },
  phone: { paddingHorizontal: LIST_GUTTER, borderBottomWidth: 1, backgroundColor: palette.surface },
  name: { flex: 1 },
  railLabel: { fontSize: 11 },
  railBadge: { position: 'absolute', top: -4, left: '60%' },
}));

function SwitcherButton({ funds, selectedFund }: { funds: Fund[]; selectedFund: Fund }): ReactNode {
  const styles = useStyles();
  const layout = useLayout();
  const pathname = usePathname();
  const currentSection = useDestinations().find(({ isCurrent }) => isCurrent);
  const currentGroup = currentSection?.group;
  const invitationCount = useInvitations().data?.length ?? 0;
  const [isOpen, setIsOpen] = useState(false);

  // A phone has no height to spare for it on screens that are about no fund.
  const isAboutNoFund =
    currentGroup === 'Staff' || currentGroup === 'Network' || pathname === '/inbox';
  if (layout === 'phone' && isAboutNoFund) return null;

  const isOverview = pathname === ALL_FUNDS_PATH;
  const name = isOverview ? 'All funds' : selectedFund.name;
  return (
    <>
      <Touchable
        aria-label={`Switch fund: ${name}`}
        onPress={() => setIsOpen(true)}
        style={[styles.row, styles[layout]]}
      >
        <FundMonogram name={isOverview ? undefined : name} />
        {layout === 'rail' ? (
          <>
            <Text
              variant="caption"
              tone="muted"
              maxFontSizeMultiplier={1.2}
              numberOfLines={2}
              isCentered
              style={styles.railLabel}
            >
              {name}
            </Text>
            <View style={styles.railBadge}>
              <CountBadge count={invitationCount} />
            </View>
          </>
        ) : (
          <>
            <Text variant="label" numberOfLines={layout === 'phone' ? 1 : 2} style={styles.name}>
              {name}
            </Text>
            <CountBadge count={invitationCount} />
            <Icon glyph={ChevronsUpDown} size={16} />
          </>
        )}
      </Touchable>
      {isOpen && (
        <FundSwitcherDialog
          funds={sortFunds(funds)}
          selectedFundId={selectedFund.id}
          invitationCount={invitationCount}
          isOnFundScreen={
            (currentGroup === 'Giving' && pathname === currentSection?.href) ||
            pathname === '/settings'
          }
          onClose={() => setIsOpen(false)}
        />
      )}
    </>
  );
}

/** Draws nothing for someone who has no fund but their own. */
export function FundSwitcher(): ReactNode {
  const funds = useMyFunds().data ?? [];
  const selectedFund = useSelectedFund();
  if (!selectedFund || (funds.length === 1 && selectedFund.my_role === 'owner')) return null;
  return <SwitcherButton funds={funds} selectedFund={selectedFund} />;
}
