import type { Fund } from '@philanthropy/core/funds/schemas';
import { MAX_DEDICATION_LENGTH } from '@philanthropy/core/grants/schemas';
import ChevronDown from 'lucide-react-native/icons/chevron-down';
import ChevronUp from 'lucide-react-native/icons/chevron-up';
import { useState, type ReactNode } from 'react';
import { useCauses } from '@/features/causes/use-causes';
import { useFlags } from '@/features/flags/use-flags';
import { FREQUENCY_LABELS } from '@/features/schedules/labels';
import { RadioField, SelectField } from '@/forms/choice-fields';
import { DateField } from '@/forms/date-field';
import { TextField } from '@/forms/text-field';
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
import { buildRecognitionOptions } from './recognition-options';
import type { RecommendValues, Timing } from './use-recommend-form';

const TIMING_LABELS: Record<Timing, string> = { now: 'Once, now', ...FREQUENCY_LABELS };

const useStyles = createStyleHook((palette) => ({
  frame: { borderTopWidth: 1, borderBottomWidth: 1, borderColor: palette.hairline },
  toggle: { paddingVertical: space.md },
  fields: { paddingTop: space.md, paddingBottom: space.xl },
}));

interface MoreOptionsProps {
  form: ApiForm<RecommendValues>;
  fund: Fund;
  /** The slugs of the nonprofit's causes. */
  causes: readonly string[];
  /** Shown below the fields. */
  children: ReactNode;
}

/** Timing, cause, pool and recognition. Collapsed, it still states each choice. */
export function MoreOptions({ form, fund, causes, children }: MoreOptionsProps): ReactNode {
  const styles = useStyles();
  const recognition = useFormValue(form, 'recognition') ?? fund.default_recognition;
  const timing = useFormValue(form, 'timing') ?? 'now';
  const dedication = useFormValue(form, 'dedication');
  const poolId = useFormValue(form, 'pool_id');
  const campaignId = useFormValue(form, 'campaign_id');
  const cause = useFormValue(form, 'cause');
  const { getCauseLabel } = useCauses();
  const causeOptions = causes.map((slug) => ({ value: slug, label: getCauseLabel(slug) }));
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
    causes.length > 1 && cause && getCauseLabel(cause),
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
          {causes.length > 1 && (
            <SelectField
              form={form}
              name="cause"
              label="Cause"
              options={causeOptions}
              hint="Your reports count the grant under this cause."
            />
          )}
          {canUsePools && <PoolAndCampaignFields form={form} fund={fund} />}
          <RadioField
            form={form}
            name="recognition"
            label="Recognition"
            options={buildRecognitionOptions(fund)}
          />
          <TextField
            isOptional
            form={form}
            name="dedication"
            label="Dedication"
            maxLength={MAX_DEDICATION_LENGTH}
            hint="Such as “In memory of my first coach”. It’s shown even on an anonymous grant."
          />
          {children}
        </Column>
      )}
    </Column>
  );
}
