import { authEndpoints } from '@philanthropy/core/auth/endpoints';
import { grantEndpoints } from '@philanthropy/core/grants/endpoints';
import { paymentEndpoints } from '@philanthropy/core/payments/endpoints';
import { queueEndpoints } from '@philanthropy/core/queues/endpoints';
import { staffAccountEndpoints } from '@philanthropy/core/staff-accounts/endpoints';
import { afterEach, beforeEach, expect, test } from 'vitest';
import { createMember, createStaff, signIn } from '../support/account-factories';
import { createFund, createGrant } from '../support/giving-factories';
import { startTestApp } from '../support/start-test-app';

let app;
beforeEach(async () => {
  app = await startTestApp();
});
afterEach(() => app.stop());

test('an auditor reads the console and changes nothing', async () => {
  await app.staff.call(staffAccountEndpoints.addStaff, {
    email: 'Auditor@example.test',
    role: 'auditor',
  });
  const auditor = await signIn(app, 'auditor@example.test');

  expect((await auditor.request(queueEndpoints.getQueueCounts)).status).toBe(200);
  expect(
    (await auditor.request(staffAccountEndpoints.addStaff, { email: auditor.email, role: 'staff' }))
      .status,
  ).toBe(403);
});

test('the last staff account can be neither removed nor made an auditor', async () => {
  expect(
    (await app.staff.request(staffAccountEndpoints.removeStaff, { id: app.staff.id })).body,
  ).toEqual({ error: 'last_staff' });
  expect(
    (
      await app.staff.request(staffAccountEndpoints.addStaff, {
        email: app.staff.email,
        role: 'auditor',
      })
    ).body,
  ).toEqual({ error: 'last_staff' });
});

test('of two staff who remove each other at once, one remains', async () => {
  const colleague = await createStaff(app);
  const responses = await Promise.all([
    app.staff.request(staffAccountEndpoints.removeStaff, { id: colleague.id }),
    colleague.request(staffAccountEndpoints.removeStaff, { id: app.staff.id }),
  ]);

  expect(responses.filter(({ status }) => status === 200)).toHaveLength(1);
});

test('removed staff do not become members', async () => {
  const colleague = await createStaff(app);
  await app.staff.call(staffAccountEndpoints.removeStaff, { id: colleague.id });

  expect(await colleague.call(authEndpoints.getCurrentUser)).toMatchObject({
    role: 'member',
    status: 'new',
  });
});

test('a member who was made staff is still a member after removal', async () => {
  const member = await createMember(app);
  await app.staff.call(staffAccountEndpoints.addStaff, { email: member.email, role: 'staff' });

  expect(await app.staff.call(staffAccountEndpoints.removeStaff, { id: member.id })).toMatchObject({
    role: 'member',
    status: 'approved',
  });
});

test('removed staff are told by mail', async () => {
  const colleague = await createStaff(app);
  await app.staff.call(staffAccountEndpoints.removeStaff, { id: colleague.id });
  await app.runJobs();

  expect(app.mailer.listMail(colleague.email)).toMatchObject([
    { subject: 'Your access to the staff console has ended' },
  ]);
});

test('staff without a name show to colleagues by their address', async () => {
  const email = 'nameless@example.test';
  await app.staff.call(staffAccountEndpoints.addStaff, { email, role: 'staff' });
  const colleague = await signIn(app, email);
  const { id } = await createGrant(app, await createFund(app, { balanceMinor: 500_00 }), {
    status: 'approved',
  });

  const run = await colleague.call(paymentEndpoints.createPaymentRun, { grant_ids: [id] });

  expect(run.creator_name).toBe(email);
  expect((await app.staff.call(grantEndpoints.getGrant, { id })).timeline.at(-1).actor_name).toBe(
    email,
  );
});
