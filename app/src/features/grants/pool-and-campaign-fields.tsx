import { campaignEndpoints } from '@philanthropy/core/campaigns/endpoints';
import type { Fund } from '@philanthropy/core/funds/schemas';
import { poolEndpoints } from '@philanthropy/core/pools/endpoints';
import type { Pool } from '@philanthropy/core/pools/schemas';
import type { ReactNode } from 'react';
import { useAllItems } from '@/api/queries';
import { SelectField } from '@/forms/choice-fields';
import { useFormValue, type ApiForm } from '@/forms/use-api-form';
import { useAmountFormatter } from '@/ui/amount';
import { Notice } from '@/ui/notice';
import type { Option } from '@/ui/option';
import type { RecommendValues } from './use-recommend-form';

interface RecordPickerProps {
  form: ApiForm<RecommendValues>;
  name: 'pool_id' | 'campaign_id';
  label: string;
  /** Undefined until they have loaded. */
  options: Option[] | undefined;
}

/** Draws nothing while there is nothing to choose. A choice that has since closed stays clearable. */
function RecordPicker({ options, ...props }: RecordPickerProps): ReactNode {
  const chosenId = useFormValue(props.form, props.name);
  if (!options) return null;

  const isStale = chosenId && !options.some(({ value }) => value === chosenId);
  const allOptions = isStale ? [...options, { value: chosenId, label: 'No longer open' }] : options;
  return allOptions.length > 0 && <SelectField isOptional {...props} options={allOptions} />;
}

export function PoolAndCampaignFields({
  form,
  fund,
}: {
  form: ApiForm<RecommendValues>;
  fund: Fund;
}): ReactNode {
  const formatAmount = useAmountFormatter();
  const poolsQuery = useAllItems(poolEndpoints.listPools, { fund_id: fund.id, status: 'open' });
  const campaignsQuery = useAllItems(campaignEndpoints.listCampaigns, { has_ended: false });
  const hasPool = useFormValue(form, 'pool_id') !== undefined;
  const failedQueries = [poolsQuery, campaignsQuery].filter((query) => query.isLoadingError);

  function buildPoolOption({ id, name, currency, my_unfulfilled_minor }: Pool): Option {
    const description =
      my_unfulfilled_minor > 0
        ? `${formatAmount(my_unfulfilled_minor, currency)} of the pledge is left`
        : undefined;
    return { value: id, label: name, description };
  }

  const poolOptions = poolsQuery.data
    ?.filter(({ currency }) => currency === fund.currency)
    .map(buildPoolOption);
  const campaignOptions = campaignsQuery.data?.map(({ id, title, theme }) => ({
    value: id,
    label: title,
    description: theme,
  }));
  return (
    <>
      <RecordPicker form={form} name="pool_id" label="Pool" options={poolOptions} />
      {!hasPool && (
        <RecordPicker form={form} name="campaign_id" label="Campaign" options={campaignOptions} />
      )}
      {failedQueries.length > 0 && (
        <Notice
          tone="caution"
          message="Campaigns and pools didn’t load."
          action={{
            label: 'Retry',
            onPress: () => failedQueries.forEach((query) => void query.refetch()),
          }}
        />
      )}
    </>
  );
}
