import { bookEndpoints } from '@philanthropy/core/books/endpoints';
import type { Organisation } from '@philanthropy/core/organisation/endpoints';
import type { ReactNode } from 'react';
import { DownloadButton } from '@/forms/download-button';
import { ListRow } from '@/ui/list-row';
import { Notice } from '@/ui/notice';
import { Text } from '@/ui/text';

export function OpenDataExport({
  organisation,
  years,
}: {
  organisation: Organisation;
  years: readonly number[];
}): ReactNode {
  return (
    <>
      <Text tone="muted">
        A year’s paid grants, ready to publish, with the organisation as funder. The file names no
        member or fund, and holds nothing that a member wrote.
      </Text>
      {!(organisation.legal_name && organisation.giving_prefix) && (
        <Notice
          tone="caution"
          message="Before you publish, add the legal name and the 360Giving prefix under Organisation."
        />
      )}

      {years.map((year) => (
        <ListRow
          key={year}
          isInline
          title={`Grants paid in ${year}`}
          accessory={
            <DownloadButton
              label="JSON"
              accessibleLabel={`JSON for ${year}`}
              endpoint={bookEndpoints.export360Giving}
              input={{ year }}
            />
          }
        />
      ))}
    </>
  );
}
