import { MINUTE_MS } from '@philanthropy/core/calendar/day';
import { DEFAULT_FLAGS, flagEndpoints, type Flags } from '@philanthropy/core/flags/endpoints';
import { useApiQuery } from '@/api/queries';

/** The flags as fetched at launch, else as last stored, else all on. */
export function useFlags(): Flags {
  return useApiQuery(flagEndpoints.getFlags, {}, { staleTime: MINUTE_MS }).data ?? DEFAULT_FLAGS;
}
