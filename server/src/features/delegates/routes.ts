import { delegateEndpoints } from '@philanthropy/core/delegates/endpoints';
import { overviewEndpoints } from '@philanthropy/core/delegates/overview-endpoints';
import { defineRoute } from '../../http/route';
import type { Feature } from '../feature';
import { delegateAnnouncers } from './announcers';
import { acceptInvitation, declineInvitation } from './answer-invitation';
import { changeDelegateRole } from './change-delegate-role';
import { downloadCombinedCsv } from './download-combined-csv';
import { inviteDelegate } from './invite-delegate';
import { listGrantSummaries } from './list-grant-summaries';
import { delegatePersonalData } from './personal-data';
import { listDelegates, listInvitations, listUserInvitations } from './queries';
import { leaveFund, removeDelegate } from './revoke-access';

export const delegatesFeature: Feature = {
  routes: [
    defineRoute(delegateEndpoints.inviteDelegate, inviteDelegate),
    defineRoute(delegateEndpoints.listDelegates, listDelegates),
    defineRoute(delegateEndpoints.changeDelegateRole, changeDelegateRole),
    defineRoute(delegateEndpoints.removeDelegate, removeDelegate),
    defineRoute(delegateEndpoints.leaveFund, (context) =>
      context.db
        .transaction()
        .execute((transaction) => leaveFund(transaction, context, context.fundId)),
    ),
    defineRoute(delegateEndpoints.listInvitations, listInvitations),
    defineRoute(delegateEndpoints.acceptInvitation, acceptInvitation),
    defineRoute(delegateEndpoints.declineInvitation, declineInvitation),
    defineRoute(delegateEndpoints.listUserInvitations, listUserInvitations),
    defineRoute(overviewEndpoints.listGrantSummaries, listGrantSummaries),
    defineRoute(overviewEndpoints.downloadCombinedCsv, downloadCombinedCsv),
  ],
  announcers: delegateAnnouncers,
  personalData: delegatePersonalData,
};
