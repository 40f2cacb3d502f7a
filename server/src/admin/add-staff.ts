import * as schema from '@philanthropy/core/api/schema';
import { validateInput } from '@philanthropy/core/api/validate-input';
import { addStaff } from '../features/members/add-staff';
import { OperatorError } from '../operator-error';
import type { Command } from './command';

export const addStaffCommand: Command = {
  name: 'add-staff',
  usage: 'EMAIL',
  async run(context, [emailArgument]) {
    const email = validateInput(schema.email(), emailArgument);
    if (email.fields)
      throw new OperatorError('add-staff needs a valid EMAIL, such as name@example.com.');

    await addStaff(context, { email: email.value, role: 'staff' });
    console.log('The staff account is ready. Sign in to the app with that address.');
    return 0;
  },
};
