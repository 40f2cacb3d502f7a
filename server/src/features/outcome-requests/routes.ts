import { outcomeRequestEndpoints as endpoints } from '@philanthropy/core/outcome-requests/endpoints';
import { defineRoute } from '../../http/route';
import type { Feature } from '../feature';
import { mailGrantLetterJob } from './mail-grant-letter';
import { getOutcomeRequest, listOutcomeQueue } from './queries';
import { readOutcomeLink, submitOutcomeReport } from './report-outcome';
import { closeOutcomeRequest, publishOutcomeReport } from './review-request';
import { sendOutcomeRequest } from './send-request';

export const outcomeRequestsFeature: Feature = {
  routes: [
    defineRoute(endpoints.readOutcomeLink, readOutcomeLink),
    defineRoute(endpoints.submitOutcomeReport, submitOutcomeReport),
    defineRoute(endpoints.listOutcomeQueue, listOutcomeQueue),
    defineRoute(endpoints.getOutcomeRequest, getOutcomeRequest),
    defineRoute(endpoints.sendOutcomeRequest, sendOutcomeRequest),
    defineRoute(endpoints.publishOutcomeReport, publishOutcomeReport),
    defineRoute(endpoints.waiveOutcomeRequest, (context, { id }) =>
      closeOutcomeRequest(context, id, 'waived'),
    ),
    defineRoute(endpoints.discardOutcomeReport, (context, { id }) =>
      closeOutcomeRequest(context, id, 'discarded'),
    ),
  ],
  jobs: [mailGrantLetterJob],
};
