import { resetSecondFactor } from '../features/second-factor/manage-second-factor';
import { OperatorError } from '../operator-error';
import type { Command } from './command';
import { parseEmailArgument } from './parse-email-argument';

export const resetSecondFactorCommand: Command = {
  name: 'reset-second-factor',
  usage: 'EMAIL',
  async run(context, [emailArgument]) {
    const email = parseEmailArgument('reset-second-factor', emailArgument);
    if (!(await resetSecondFactor(context, email))) {
      throw new OperatorError('No account with that EMAIL has a second factor.');
    }
    console.log('The second factor is removed, and the account is signed out on every device.');
    return 0;
  },
};
