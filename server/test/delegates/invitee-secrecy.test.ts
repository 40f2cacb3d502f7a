/** An unanswered invitation must not tell its sender whether the address has an account. */
import { emailChangeEndpoints } from '@philanthropy/core/auth/email-change-endpoints';
import { delegateEndpoints } from '@philanthropy/core/delegates/endpoints';
import { leavingEndpoints } from '@philanthropy/core/leaving/endpoints';
import { memberEndpoints } from '@philanthropy/core/members/endpoints';
import { expect, test } from 'vitest';
import { extractCode } from '../stand-ins/mailbox';
import { createMember } from '../support/account-factories';
import { inviteDelegate, listDelegates } from '../support/delegate-steps';
import { createFund } from '../support/giving-factories';
import { setUpTestApp } from '../support/set-up-test-app';

const app = await setUpTestApp();

function deleteAccount(member) {
  return member.call(leavingEndpoints.deleteAccount, { email: member.email });
}

function suspendAccount(member) {
  return app.staff.call(memberEndpoints.setUserStatus, { id: member.id, status: 'suspended' });
}

async function changeEmail(member) {
  const email = `new.${member.email}`;
  await member.call(emailChangeEndpoints.requestEmailChange, { email });
  await app.runJobs();
  const code = extractCode(app.mailer.listMail(email).at(-1));
  await member.call(emailChangeEndpoints.confirmEmailChange, { email, code });
}

test.each([
  ['is deleted', deleteAccount],
  ['is suspended', suspendAccount],
  ['moves to another address', changeEmail],
])('the owner sees no change when the invitee’s account %s', async (_change, changeAccount) => {
  const fund = await createFund(app);
  const invitee = await createMember(app);
  const invitation = await inviteDelegate(fund, invitee.email);

  await changeAccount(invitee);

  expect(await listDelegates(fund)).toEqual([invitation]);
});

test('deleting an account erases its refusal of an invitation', async () => {
  const invitee = await createMember(app);
  const { id } = await inviteDelegate(await createFund(app), invitee.email);
  await invitee.call(delegateEndpoints.declineInvitation, { id });

  await deleteAccount(invitee);

  const newAccount = await createMember(app, { email: invitee.email });
  expect((await newAccount.call(delegateEndpoints.listInvitations)).items).toMatchObject([{ id }]);
});
