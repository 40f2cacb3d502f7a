import { findBookDifferences } from '../ledger/check-books';
import type { Command } from './command';

export const checkBooksCommand: Command = {
  name: 'check-books',
  usage: '',
  async run({ db }) {
    const differences = await findBookDifferences(db);
    for (const { fund_id, account, records_minor, ledger_minor, position_minor } of differences) {
      console.log(
        `Fund ${fund_id}, ${account}: records ${records_minor}, ledger ${ledger_minor}, position ${position_minor} (minor units)`,
      );
    }
    if (differences.length > 0) return 1;
    console.log('The books agree: every fund matches its records and its ledger.');
    return 0;
  },
};
