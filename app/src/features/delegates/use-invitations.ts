import { delegateEndpoints, type Invitation } from '@philanthropy/core/delegates/endpoints';
import type { UseQueryResult } from '@tanstack/react-query';
import { useAllItems } from '@/api/queries';

/** The fund invitations that wait for the user's answer. */
export function useInvitations(): UseQueryResult<Invitation[]> {
  return useAllItems(delegateEndpoints.listInvitations, {});
}
