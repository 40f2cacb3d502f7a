import type { Grant } from '@philanthropy/core/grants/schemas';
import { returnEndpoints, type GrantReturn } from '@philanthropy/core/returns/endpoints';
import { useAllItems } from '@/api/queries';

/** Undefined while loading, and for a grant that is not paid. */
export function useGrantReturns({ id, status }: Grant): GrantReturn[] | undefined {
  return useAllItems(returnEndpoints.listReturns, { id }, { enabled: status === 'paid' }).data;
}
