import { returnEndpoints } from '@philanthropy/core/returns/endpoints';
import { defineRoute } from '../../http/route';
import type { Feature } from '../feature';
import { announceReturn } from './announce-return';
import { getReturnedTotal, listReturns } from './queries';
import { recordReturn } from './record-return';

export const returnsFeature: Feature = {
  routes: [
    defineRoute(returnEndpoints.recordReturn, recordReturn),
    defineRoute(returnEndpoints.listReturns, listReturns),
    defineRoute(returnEndpoints.getReturnedTotal, getReturnedTotal),
  ],
  announcers: { 'grant.returned': announceReturn },
};
