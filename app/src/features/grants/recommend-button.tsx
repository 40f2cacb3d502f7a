import { checkGrantParties } from '@philanthropy/core/grants/rules';
import type { NonprofitSummary } from '@philanthropy/core/nonprofits/schemas';
import { router } from 'expo-router';
import HandHeart from 'lucide-react-native/icons/hand-heart';
import type { ReactNode } from 'react';
import { describeRefusal } from '@/api/describe-error';
import { canRecommend, useSelectedFund } from '@/features/funds/selected-fund';
import { Button, IconButton } from '@/ui/button';
import { Column } from '@/ui/layout';
import { Text } from '@/ui/text';

/** Draws nothing for someone who may not recommend. `isCompact` is for a list row. */
export function RecommendButton({
  nonprofit,
  isCompact,
}: {
  nonprofit: Pick<NonprofitSummary, 'id' | 'name' | 'eligible'>;
  isCompact?: boolean;
}): ReactNode {
  const fund = useSelectedFund();
  if (!canRecommend(fund)) return null;

  const refusal = checkGrantParties(fund, nonprofit);
  const buttonProps = {
    isDisabled: refusal !== undefined,
    onPress: () => router.push(`/recommend?nonprofit_id=${nonprofit.id}`),
  };
  if (isCompact)
    return (
      <IconButton
        {...buttonProps}
        icon={HandHeart}
        tone="accent"
        label={`Recommend a grant to ${nonprofit.name}`}
      />
    );
  return (
    <Column gap="sm" align="flex-start">
      <Button {...buttonProps} variant="filled" label="Recommend grant" />
      {refusal && (
        <Text variant="small" tone="muted">
          {describeRefusal(refusal)}
        </Text>
      )}
    </Column>
  );
}
