import { auditEndpoints } from '@philanthropy/core/audit/endpoints';
import { eventEndpoints } from '@philanthropy/core/events/endpoints';
import { fundEndpoints } from '@philanthropy/core/funds/endpoints';
import { expect, test } from 'vitest';
import {
  createContribution,
  createDelegate,
  createFund,
  createGrant,
} from '../support/giving-factories';
import { createEvent } from '../support/programme-factories';
import { setUpTestApp } from '../support/set-up-test-app';

const app = await setUpTestApp({ config: { timeZone: 'Pacific/Auckland' } });
app.clock.setTime('2026-06-01T00:00:00Z');
const fund = await createFund(app, { name: '=Formula Fund', balanceMinor: 2000_00 });
await createGrant(app, fund, { status: 'approved' });
app.clock.setTime('2026-06-30T13:00:00Z');
await createContribution(app, fund, 1234_56);

async function listEntries(filter) {
  return (await app.staff.call(auditEndpoints.listAuditEntries, filter)).items;
}

test('an entry says who did what, to whom and for how much', async () => {
  expect(await listEntries({ kind: 'grant.approved' })).toMatchObject([
    {
      actor_name: 'Sam Staff',
      fund_name: '=Formula Fund',
      subject_name: 'Riverbend Youth Arts',
      amount_minor: 500_00,
      currency: 'USD',
    },
  ]);
});

test('filters combine, and the latest entry comes first', async () => {
  expect(await listEntries({ fund_id: fund.id, actor_id: fund.owner.id })).toMatchObject([
    { kind: 'grant.submitted' },
    { kind: 'fund.created' },
  ]);
});

test("days are in the organisation's time zone", async () => {
  expect(await listEntries({ from: '2026-07-01', to: '2026-07-01' })).toMatchObject([
    { amount_minor: 1234_56 },
  ]);
});

test('details are readable text', async () => {
  expect(await listEntries({ kind: 'nonprofit.vetted' })).toMatchObject([
    { details: { eligible: 'true', eligible_until: '2027-06-01' } },
  ]);
});

test('the export holds the filtered rows, with text that is never a formula', async () => {
  const csv = await app.staff.call(auditEndpoints.exportAuditLog, {
    from: '2026-07-01',
    to: '2026-07-01',
  });

  expect(csv.toString().trim().split('\r\n').slice(1)).toEqual([
    expect.stringContaining(",Contribution recorded,Sam Staff,'=Formula Fund,,1234.56,USD,"),
  ]);
});

test('a grant that waits for its owner is not in the log', async () => {
  const familyFund = await createFund(app, { balanceMinor: 1000_00 });
  await familyFund.owner.call(fundEndpoints.updateFund, {
    id: familyFund.id,
    sign_off_above_minor: 0,
  });
  const grant = await createGrant(app, familyFund, {
    recommender: await createDelegate(app, familyFund, 'recommend'),
  });

  expect(JSON.stringify(await listEntries({ fund_id: familyFund.id }))).not.toContain(grant.id);
});

test('an entry about an event shows its title', async () => {
  await createEvent(app, { title: 'Spring dinner' });

  const { items } = await app.staff.call(auditEndpoints.listAuditEntries, {
    kind: 'event.created',
  });
  expect(items).toMatchObject([{ subject_name: 'Spring dinner' }]);
});

test('an edit is logged with its fields, and an empty one is not logged', async () => {
  const { id } = await createEvent(app);
  await app.staff.call(eventEndpoints.updateEvent, { id });
  await app.staff.call(eventEndpoints.updateEvent, { id, city: 'Accra' });

  const { items } = await app.staff.call(auditEndpoints.listAuditEntries, {
    kind: 'event.updated',
  });
  expect(items).toMatchObject([{ details: { fields: 'city' } }]);
});
