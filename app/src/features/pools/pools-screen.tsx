import { checkCampaignAcceptsGrants } from '@philanthropy/core/campaigns/rules';
import type { Fund } from '@philanthropy/core/funds/schemas';
import type { ReactNode } from 'react';
import { describeRefusal } from '@/api/describe-error';
import { useFlags } from '@/features/flags/use-flags';
import { canRecommend, useSelectedFund } from '@/features/funds/selected-fund';
import { useToday } from '@/session/current-user';
import { Column } from '@/ui/layout';
import { Notice } from '@/ui/notice';
import { Screen } from '@/ui/screen';
import { Section } from '@/ui/section';
import { Text } from '@/ui/text';
import { FindNonprofitPrompt } from './find-nonprofit-prompt';
import { PledgesSection } from './pledges-section';
import { PoolShareSection } from './pool-share-section';
import { POOLS_TITLE, PoolsBrowser } from './pools-browser';

const EXPLANATIONS = [
  {
    title: 'A campaign marks a moment',
    text: 'Choose it on any grant you recommend. There is nothing to join.',
  },
  {
    title: 'A pool gathers pledges',
    text: 'Your pledge stays in your fund until you recommend grants from it, and you can leave at any time.',
  },
  {
    title: 'Your part stays yours',
    text: 'Members see the totals and their own figures, never each other’s.',
  },
];

function IntroductionPane({ fund }: { fund: Fund | undefined }): ReactNode {
  return (
    <Screen title="Giving together">
      {fund && <PledgesSection fund={fund} />}
      <Section title="How it works">
        {EXPLANATIONS.map(({ title, text }) => (
          <Column key={title} gap="xs">
            <Text variant="strong">{title}</Text>
            <Text tone="muted">{text}</Text>
          </Column>
        ))}
      </Section>
    </Screen>
  );
}

export function PoolsScreen(): ReactNode {
  const fund = useSelectedFund();
  const today = useToday();
  const flags = useFlags();

  if (!flags.pools) {
    return (
      <Screen title={POOLS_TITLE}>
        <Notice message={describeRefusal({ error: 'feature_off' })} />
        {fund && <PledgesSection key={fund.id} fund={fund} />}
      </Screen>
    );
  }
  return (
    <PoolsBrowser
      key={fund?.id}
      fundId={fund?.id}
      placeholder={<IntroductionPane fund={fund} />}
      renderCampaignActions={(campaign) =>
        canRecommend(fund) &&
        !checkCampaignAcceptsGrants(campaign, today) && <FindNonprofitPrompt kind="campaign" />
      }
      renderPoolSections={(pool) =>
        fund ? (
          <PoolShareSection pool={pool} fund={fund} />
        ) : (
          <Notice message="You can join a pool once you have a fund. Set one up from Home." />
        )
      }
    />
  );
}
