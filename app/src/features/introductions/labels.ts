import type { MyIntroduction } from '@philanthropy/core/introductions/endpoints';
import type { Status } from '@/ui/status-chip';

export function getIntroductionTitle({ other_name, other_sector }: MyIntroduction): string {
  if (other_name) return other_name;
  return other_sector ? `A member in ${other_sector}` : 'A member';
}

export function getIntroductionStatus({ status, has_my_consent }: MyIntroduction): Status {
  if (status === 'accepted') return { label: 'Introduced', tone: 'positive' };
  if (status === 'closed') return { label: 'Closed', tone: 'muted' };
  return has_my_consent
    ? { label: 'Waiting', tone: 'muted' }
    : { label: 'Pending', tone: 'caution' };
}
