import type { Database } from '../../db/connect';
import type { PersonalData } from '../feature';

function exportContributions(db: Database, fundId: string): Promise<object[]> {
  return db
    .selectFrom('contributions')
    .leftJoin('contribution_reversals', 'contribution_id', 'contributions.id')
    .select(['contributions.amount_minor', 'received_on', 'donor_name', 'note', 'reversed_on'])
    .where('contributions.fund_id', '=', fundId)
    .orderBy('contributions.sequence')
    .execute();
}

function exportGrants(db: Database, fundId: string): Promise<object[]> {
  return db
    .selectFrom('grants')
    .innerJoin('nonprofits', 'nonprofits.id', 'grants.nonprofit_id')
    .select([
      'grants.id',
      'nonprofits.name as nonprofit_name',
      'amount_minor',
      'purpose',
      'restriction',
      'cause',
    ])
    .select([
      'recognition',
      'credited_as',
      'dedication',
      'grants.status',
      'decline_reason',
      'submitted_at',
      'paid_on',
    ])
    .where('fund_id', '=', fundId)
    .orderBy('grants.sequence')
    .execute();
}

function exportReturns(db: Database, fundId: string): Promise<object[]> {
  return db
    .selectFrom('grant_returns')
    .select(['grant_id', 'amount_minor', 'returned_on', 'reason'])
    .where('fund_id', '=', fundId)
    .orderBy('sequence')
    .execute();
}

/** Only the funds that the user owns. A fund that they advise is someone else's data. */
export const fundPersonalData: PersonalData = {
  async exportData(db, userId) {
    const ownFunds = await db
      .selectFrom('funds')
      .select(['id', 'name', 'mission', 'focus_causes', 'currency', 'status', 'status_reason'])
      .select([
        'balance_minor',
        'available_minor',
        'default_recognition',
        'sign_off_above_minor',
        'created_at',
      ])
      .where('owner_id', '=', userId)
      .orderBy('sequence')
      .execute();

    const funds = [];
    for (const fund of ownFunds) {
      funds.push({
        ...fund,
        contributions: await exportContributions(db, fund.id),
        grants: await exportGrants(db, fund.id),
        returned_payments: await exportReturns(db, fund.id),
      });
    }
    return { funds };
  },

  async eraseData(transaction, { caller }) {
    const ownFunds = transaction.updateTable('funds').where('owner_id', '=', caller.id);
    await ownFunds.set({ mission: '', focus_causes: [], status_reason: null }).execute();
    // A closed fund's name is on its receipts and statements. A declined fund never held money.
    await ownFunds
      .set({ name: 'Declined fund', search_name: '' })
      .where('status', '=', 'declined')
      .execute();

    // With the owner gone, no one could remove a delegate later.
    await transaction
      .deleteFrom('fund_access')
      .where(
        'fund_id',
        'in',
        transaction.selectFrom('funds').select('id').where('owner_id', '=', caller.id),
      )
      .where('role', '<>', 'owner')
      .execute();
  },
};
