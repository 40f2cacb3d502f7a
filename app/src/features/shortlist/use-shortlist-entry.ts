import { shortlistEndpoints, type ShortlistEntry } from '@philanthropy/core/shortlist/endpoints';
import { useApiQuery } from '@/api/queries';

export interface ShortlistEntryKey {
  fundId: string;
  nonprofitId: string;
}

/** Null if the nonprofit is not on the shortlist, and undefined until that is known. */
export function useShortlistEntry({
  fundId,
  nonprofitId,
}: ShortlistEntryKey): ShortlistEntry | null | undefined {
  const { data } = useApiQuery(shortlistEndpoints.listShortlist, {
    fund_id: fundId,
    nonprofit_id: nonprofitId,
  });
  return data && (data.items[0] ?? null);
}
