import { communityEndpoints } from '@philanthropy/core/community/endpoints';
import { delegateEndpoints } from '@philanthropy/core/delegates/endpoints';
import { eventEndpoints } from '@philanthropy/core/events/endpoints';
import { favoriteEndpoints } from '@philanthropy/core/favorites/endpoints';
import { fundEndpoints } from '@philanthropy/core/funds/endpoints';
import { homeEndpoints } from '@philanthropy/core/home/endpoints';
import { introductionEndpoints } from '@philanthropy/core/introductions/endpoints';
import { notificationEndpoints } from '@philanthropy/core/notifications/endpoints';
import { poolEndpoints } from '@philanthropy/core/pools/endpoints';
import { scheduleEndpoints } from '@philanthropy/core/schedules/endpoints';
import { shortlistEndpoints } from '@philanthropy/core/shortlist/endpoints';
import { successionEndpoints } from '@philanthropy/core/succession/endpoints';
import { suggestionEndpoints } from '@philanthropy/core/suggestions/endpoints';
import { workshopEndpoints } from '@philanthropy/core/workshops/endpoints';
import { addDays } from '@philanthropy/core/calendar/day';
import { getToday } from '../../src/services';
import { createMember } from '../support/account-factories';
import { enrolSecondFactor } from '../support/authenticator';
import {
  createGroup,
  createIntroduction,
  createPost,
  createReply,
} from '../support/community-factories';
import {
  buildGrantInput,
  createDelegate,
  createFund,
  createGrant,
  createNonprofit,
} from '../support/giving-factories';
import { createEvent, createWorkshop } from '../support/programme-factories';

function createSchedule(app, author, fund, nonprofit) {
  return author.call(scheduleEndpoints.createSchedule, {
    ...buildGrantInput(nonprofit),
    fund_id: fund.id,
    frequency: 'monthly',
    starts_on: addDays(getToday(app), 10),
  });
}

/** Runs a fund of 1,000.00 from its setup to its closing. */
async function useOwnFund(app, member, marker) {
  const fund = await createFund(app, {
    owner: member,
    name: `${marker} Fund`,
    mission: `${marker} mission`,
    balanceMinor: 1000_00,
  });
  const { id } = fund;
  await createDelegate(app, fund, 'view');
  await createSchedule(app, member, fund, await createNonprofit(app));
  await member.call(homeEndpoints.setGoal, { id, amount_minor: 1000_00 });
  await member.call(successionEndpoints.nameSuccessor, {
    id,
    name: `${marker} Junior`,
    email: 'successor@example.test',
    wishes: `${marker} wishes`,
  });

  const pool = await app.staff.call(poolEndpoints.createPool, {
    name: 'Coaches',
    currency: 'USD',
    target_minor: 5000_00,
  });
  await member.call(poolEndpoints.joinPool, { id: pool.id, amount_minor: 1000_00 });
  await createGrant(app, fund, {
    amount_minor: 1000_00,
    pool_id: pool.id,
    recognition: 'named',
    status: 'paid',
  });
  await app.staff.call(fundEndpoints.setFundStatus, { id, status: 'closed' });
}

async function useAdvisedFund(app, member, marker) {
  const fund = await createFund(app, { name: 'Advised Fund', balanceMinor: 2000_00 });
  const nonprofit = await createNonprofit(app);
  await createDelegate(app, fund, 'recommend', member);
  await createGrant(app, fund, { recommender: member, status: 'paid' });
  await createSchedule(app, member, fund, nonprofit);
  await member.call(shortlistEndpoints.saveShortlistEntry, {
    fund_id: fund.id,
    nonprofit_id: nonprofit.id,
    note: `${marker} shortlist note`,
  });

  const invitingFund = await createFund(app);
  await invitingFund.owner.call(delegateEndpoints.inviteDelegate, {
    id: invitingFund.id,
    email: member.email,
    role: 'view',
  });
  return fund;
}

async function useCommunity(app, member, marker) {
  const peer = await createMember(app);
  const { id } = await createIntroduction(app, member, peer, `${marker} introduction`);
  for (const party of [member, peer])
    await party.call(introductionEndpoints.acceptIntroduction, { id });

  const post = await createPost(member, await createGroup(app, [member, peer]), `${marker} post`);
  const reply = await createReply(peer, post, 'Reply by a peer');
  await member.call(communityEndpoints.markThreadRead, { id: post.id });
  await member.call(communityEndpoints.reportPost, { id: reply.id, reason: `${marker} report` });
  await peer.call(communityEndpoints.reportPost, { id: post.id, reason: `Report about ${marker}` });
  await member.call(communityEndpoints.blockAuthor, { post_id: reply.id });
  await peer.call(communityEndpoints.blockAuthor, { post_id: post.id });
}

async function useOtherFeatures(app, member, marker) {
  await member.call(favoriteEndpoints.addFavorite, {
    nonprofit_id: (await createNonprofit(app)).id,
  });
  await member.call(
    suggestionEndpoints.suggestNonprofit,
    { name: 'Harbour Swim Club', country: 'GH', cause: 'sport', note: `${marker} suggestion` },
    { 'idempotency-key': `${marker} key` },
  );
  await member.call(eventEndpoints.answerEvent, { id: (await createEvent(app)).id, answer: 'yes' });
  await member.call(workshopEndpoints.createRegistration, { id: (await createWorkshop(app)).id });
  await member.call(notificationEndpoints.updatePreference, { category: 'events', email: false });
  await enrolSecondFactor(app, member);
}

/** Creates a member who has used every feature, with `marker` in each of their personal details. */
export async function createMemberWithHistory(app, marker) {
  const member = await createMember(app, {
    email: `${marker.toLowerCase()}@example.test`,
    display_name: `Ada ${marker}`,
    sector: `${marker} sector`,
    region: `${marker} region`,
  });
  await member.call(notificationEndpoints.registerPushToken, {
    token: `ExponentPushToken[${marker}]`,
  });
  await useOwnFund(app, member, marker);
  const advisedFund = await useAdvisedFund(app, member, marker);
  await useCommunity(app, member, marker);
  await useOtherFeatures(app, member, marker);
  await app.runJobs();
  return { member, advisedFund };
}
