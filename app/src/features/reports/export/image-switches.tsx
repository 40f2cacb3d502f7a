import type { ImageOptions } from '@philanthropy/core/reports/image-content';
import type { Report } from '@philanthropy/core/reports/schemas';
import type { ReactNode } from 'react';
import { Column } from '@/ui/layout';
import { SwitchRow } from '@/ui/switch-row';
import { Text } from '@/ui/text';

interface ImageSwitchesProps {
  report: Report;
  options: ImageOptions;
  onChange: (options: ImageOptions) => void;
}

export function ImageSwitches({ report, options, onChange }: ImageSwitchesProps): ReactNode {
  const hasAnonymousGrants = report.anonymous_grant_count > 0;
  const hasAnonymousRecipients =
    hasAnonymousGrants || report.outcomes.some((outcome) => outcome.is_anonymous);
  const bindSwitch = (name: keyof ImageOptions) => ({
    value: options[name],
    onChange: (value: boolean) => onChange({ ...options, [name]: value }),
  });
  return (
    <Column gap="sm">
      <Text variant="eyebrow" tone="brass">
        Show in the image
      </Text>
      <SwitchRow label="Fund name" {...bindSwitch('includesFundName')} />
      <SwitchRow
        label="Amounts"
        description={
          hasAnonymousGrants ? 'An exact amount can identify an anonymous grant.' : undefined
        }
        {...bindSwitch('includesAmounts')}
      />
      <SwitchRow label="Recipients and outcomes" {...bindSwitch('includesRecipients')} />
      {hasAnonymousRecipients && options.includesRecipients && (
        <SwitchRow
          label="Recipients of anonymous grants"
          description="Naming them reveals that you gave."
          {...bindSwitch('includesAnonymousRecipients')}
        />
      )}
    </Column>
  );
}
