import { staffAccountEndpoints } from '@philanthropy/core/staff-accounts/endpoints';
import { createApplicant } from '../../test/support/account-factories';
import type { Demo } from './demo';

export function seedAuditor(demo: Demo): void {
  demo.scheduleStep(90, async () => {
    const { email } = await createApplicant(demo, {
      email: 'auditor@example.com',
      display_name: 'Marit Solheim',
      member_type: 'advisor',
      sector: 'Audit',
      region: 'Northern Europe',
    });
    await demo.staff.call(staffAccountEndpoints.addStaff, { email, role: 'auditor' });
  });
}
