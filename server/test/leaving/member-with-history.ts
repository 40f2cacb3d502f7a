import { communityEndpoints } from '@philanthropy/core/community/endpoints';
import { eventEndpoints } from '@philanthropy/core/events/endpoints';
import { favoriteEndpoints } from '@philanthropy/core/favorites/endpoints';
import { fundEndpoints } from '@philanthropy/core/funds/endpoints';
import { homeEndpoints } from '@philanthropy/core/home/endpoints';
import { introductionEndpoints } from '@philanthropy/core/introductions/endpoints';
import { notificationEndpoints } from '@philanthropy/core/notifications/endpoints';
import { shortlistEndpoints } from '@philanthropy/core/shortlist/endpoints';
import { successionEndpoints } from '@philanthropy/core/succession/endpoints';
import { suggestionEndpoints } from '@philanthropy/core/suggestions/endpoints';
import { workshopEndpoints } from '@philanthropy/core/workshops/endpoints';
import { createMember } from '../support/account-factories';
import { enrolSecondFactor } from '../support/authenticator';
import {
  createGroup,
  createIntroduction,
  createPost,
  createReply,
} from '../support/community-factories';
import { inviteDelegate } from '../support/delegate-steps';
import {
  createDelegate,
  createFund,
  createGrant,
  createNonprofit,
} from '../support/giving-factories';
import { createPledge, createPool } from '../support/pool-factories';
import { createEvent, createWorkshop } from '../support/programme-factories';
import { createSchedule } from '../support/schedule-factories';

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
  await createSchedule(app, fund);
  await member.call(homeEndpoints.setGoal, { id, amount_minor: 1000_00 });
  await member.call(successionEndpoints.nameSuccessor, {
    id,
    name: `${marker} Junior`,
    email: 'successor@example.test',
    wishes: `${marker} wishes`,
  });

  const pool = await createPool(app);
  await createPledge(fund, pool, 1000_00);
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
  await createSchedule(app, fund, { author: member });
  await member.call(shortlistEndpoints.saveShortlistEntry, {
    fund_id: fund.id,
    nonprofit_id: nonprofit.id,
    note: `${marker} shortlist note`,
  });

  await inviteDelegate(await createFund(app), member.email);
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
