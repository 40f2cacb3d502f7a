import { addStaff } from '../features/staff-accounts/add-staff';
import type { Command } from './command';
import { parseEmailArgument } from './parse-email-argument';

export const addStaffCommand: Command = {
  name: 'add-staff',
  usage: 'EMAIL',
  async run(context, [emailArgument]) {
    const email = parseEmailArgument('add-staff', emailArgument);
    await addStaff(context, { email, role: 'staff' });
    console.log('The staff account is ready. Sign in to the app with that address.');
    return 0;
  },
};
