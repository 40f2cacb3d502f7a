import { findBookDifferences } from '../ledger/check-books';
import type { Command } from './command';

export const checkBooksCommand: Command = {
  name: 'check-books',
  usage: '',
  async run({ db }) {
    const differences = await findBookDifferences(db);
    for (const difference of differences) console.log(difference);
    if (differences.length > 0) return 1;
    console.log('The books agree: every fund matches its records and its ledger.');
    return 0;
  },
};
