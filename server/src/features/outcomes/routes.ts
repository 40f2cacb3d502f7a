import { outcomeEndpoints } from '@philanthropy/core/outcomes/endpoints';
import { defineRoute } from '../../http/route';
import type { Feature } from '../feature';
import { announceOutcome } from './announce-outcome';
import { deleteOutcome, updateOutcome } from './correct-outcome';
import { listOutcomes } from './queries';
import { recordOutcome } from './record-outcome';

export const outcomesFeature: Feature = {
  routes: [
    defineRoute(outcomeEndpoints.recordOutcome, recordOutcome),
    defineRoute(outcomeEndpoints.listOutcomes, listOutcomes),
    defineRoute(outcomeEndpoints.updateOutcome, updateOutcome),
    defineRoute(outcomeEndpoints.deleteOutcome, deleteOutcome),
  ],
  announcers: { 'outcome.recorded': announceOutcome },
};
