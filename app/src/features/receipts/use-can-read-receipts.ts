import { useGrantActor } from '@/features/grants/use-grant-actor';

/** Receipts are for the owner and for staff, and not for delegates. */
export function useCanReadReceipts(fundId: string): boolean {
  const { role, fundRole } = useGrantActor(fundId);
  return role !== 'member' || fundRole === 'owner';
}
