import type { Fund } from '@philanthropy/core/funds/schemas';
import ChevronDown from 'lucide-react-native/icons/chevron-down';
import ChevronUp from 'lucide-react-native/icons/chevron-up';
import { useState, type ReactNode } from 'react';
import { useFlags } from '@/features/flags/use-flags';
import { FREQUENCY_LABELS } from '@/features/schedules/labels';
import { SelectField } from '@/forms/choice-fields';
import { DateField } from '@/forms/date-field';
import { useFormValue, type ApiForm } from '@/forms/use-api-form';
import { Icon } from '@/ui/icon';
import { Column, Row } from '@/ui/layout';
import { joinDetails } from '@/ui/list-row';
import { buildOptions } from '@/ui/option';
import { Text } from '@/ui/text';
import { createStyleHook, space } from '@/ui/theme';
import { Touchable } from '@/ui/touchable';
import { RECOGNITION_LABELS } from './labels';
import { PoolAndCampaignFields } from './pool-and-campaign-fields';
import { RecognitionFields } from './recognition-fields';
import type { RecommendValues, Timing } from './use-recommend-form';

const TIMING_LABELS: Record<Timing, string> = { now: 'Once, now', ...FREQUENCY_LABELS };

const useStyles = createStyleHook((palette) => ({
  frame: { borderTopWidth: 1, borderBottomWidth: 1, borderColor: palette.hairline },
  toggle: { paddingVertical: space.md },
  fields: { paddingTop: space.md, paddingBottom: space.xl },
}));

/** Recognition, timing and pool. Collapsed, it still states each choice. */
export function MoreOptions({
  form,
  fund,
}: {
  form: ApiForm<RecommendValues>;
  fund: Fund;
}): ReactNode {
  const styles = useStyles();
  const recognition = useFormValue(form, 'recognition') ?? fund.default_recognition;
  const timing = useFormValue(form, 'timing') ?? 'now';
  const dedication = useFormValue(form, 'dedication');
  const poolId = useFormValue(form, 'pool_id');
  const campaignId = useFormValue(form, 'campaign_id');
  const canUsePools = useFlags().pools && timing === 'now';
  // A draft or an earlier grant may disclose more than the fund's default, which must not go unseen.
  const [isExpanded, setIsExpanded] = useState(
    recognition !== fund.default_recognition || dedication !== undefined,
  );

  const poolSummary = poolId ? 'Through a pool' : campaignId && 'For a campaign';
  const summary = joinDetails(
    RECOGNITION_LABELS[recognition],
    dedication && 'With a dedication',
    TIMING_LABELS[timing],
    canUsePools && poolSummary,
  );

  return (
    <Column gap="none" style={styles.frame}>
      <Touchable
        aria-expanded={isExpanded}
        onPress={() => setIsExpanded(!isExpanded)}
        style={styles.toggle}
      >
        <Row>
          <Column fill gap="none">
            <Text variant="strong" tone="accent">
              More options
            </Text>
            <Text variant="small" tone="muted">
              {summary}
            </Text>
          </Column>
          <Icon glyph={isExpanded ? ChevronUp : ChevronDown} tone="accent" />
        </Row>
      </Touchable>
      {isExpanded && (
        <Column gap="xl" style={styles.fields}>
          <SelectField
            form={form}
            name="timing"
            label="When"
            options={buildOptions(TIMING_LABELS)}
          />
          {timing !== 'now' && (
            <DateField
              form={form}
              name="starts_on"
              label={timing === 'once' ? 'Day' : 'First day'}
              hint="Nothing is held in advance. If the fund is short on the day, the grant is skipped and we tell you."
            />
          )}
          {canUsePools && <PoolAndCampaignFields form={form} fund={fund} />}
          <RecognitionFields form={form} fund={fund} />
        </Column>
      )}
    </Column>
  );
}
