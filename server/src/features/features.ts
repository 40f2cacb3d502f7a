import type { Job } from '../jobs/job';
import { createRecoveryJob } from '../jobs/recover-jobs';
import { sendMailJob } from '../jobs/send-mail';
import { adjustmentsFeature } from './adjustments/routes';
import { auditFeature } from './audit/routes';
import { authFeature } from './auth/routes';
import { booksFeature } from './books/routes';
import { campaignsFeature } from './campaigns/routes';
import { causesFeature } from './causes/routes';
import { closingFeature } from './closing/routes';
import { communityFeature } from './community/routes';
import { contributionsFeature } from './contributions/routes';
import { delegatesFeature } from './delegates/routes';
import { eventsFeature } from './events/routes';
import { favoritesFeature } from './favorites/routes';
import type { Feature } from './feature';
import { flagsFeature } from './flags/routes';
import { fundsFeature } from './funds/routes';
import { grantLettersFeature } from './grant-letters/routes';
import { grantsFeature } from './grants/routes';
import { homeFeature } from './home/routes';
import { importsFeature } from './imports/routes';
import { introductionsFeature } from './introductions/routes';
import { createLeavingFeature } from './leaving/routes';
import { libraryFeature } from './library/routes';
import { membersFeature } from './members/routes';
import { missionMatchesFeature } from './mission-matches/routes';
import { nonprofitsFeature } from './nonprofits/routes';
import { createAnnounceActivityJob } from './notifications/announce-activity';
import { notificationsFeature } from './notifications/routes';
import { occasionsFeature } from './occasions/routes';
import { organisationFeature } from './organisation/routes';
import { outcomeRequestsFeature } from './outcome-requests/routes';
import { outcomesFeature } from './outcomes/routes';
import { paymentsFeature } from './payments/routes';
import { poolsFeature } from './pools/routes';
import { queuesFeature } from './queues/routes';
import { receiptsFeature } from './receipts/routes';
import { reportsFeature } from './reports/routes';
import { returnsFeature } from './returns/routes';
import { reviewFlagsFeature } from './review-flags/routes';
import { schedulesFeature } from './schedules/routes';
import { secondFactorFeature } from './second-factor/routes';
import { settingsFeature } from './settings/routes';
import { shortlistFeature } from './shortlist/routes';
import { staffAccountsFeature } from './staff-accounts/routes';
import { statementsFeature } from './statements/routes';
import { successionFeature } from './succession/routes';
import { suggestionsFeature } from './suggestions/routes';
import { systemFeature } from './system/routes';
import { vettingFeature } from './vetting/routes';
import { workshopsFeature } from './workshops/routes';

const independentFeatures: readonly Feature[] = [
  adjustmentsFeature,
  auditFeature,
  authFeature,
  booksFeature,
  campaignsFeature,
  causesFeature,
  closingFeature,
  communityFeature,
  contributionsFeature,
  delegatesFeature,
  eventsFeature,
  favoritesFeature,
  flagsFeature,
  fundsFeature,
  grantLettersFeature,
  grantsFeature,
  homeFeature,
  importsFeature,
  introductionsFeature,
  libraryFeature,
  membersFeature,
  missionMatchesFeature,
  nonprofitsFeature,
  notificationsFeature,
  occasionsFeature,
  organisationFeature,
  outcomeRequestsFeature,
  outcomesFeature,
  paymentsFeature,
  poolsFeature,
  queuesFeature,
  receiptsFeature,
  reportsFeature,
  returnsFeature,
  reviewFlagsFeature,
  schedulesFeature,
  secondFactorFeature,
  settingsFeature,
  shortlistFeature,
  staffAccountsFeature,
  statementsFeature,
  successionFeature,
  suggestionsFeature,
  systemFeature,
  vettingFeature,
  workshopsFeature,
];

export const features: readonly Feature[] = [
  ...independentFeatures,
  createLeavingFeature(independentFeatures),
];

const featureJobs = features.flatMap((feature) => feature.jobs ?? []);

export const jobs: readonly Job[] = [
  sendMailJob,
  createAnnounceActivityJob(features),
  createRecoveryJob(featureJobs),
  ...featureJobs,
];
