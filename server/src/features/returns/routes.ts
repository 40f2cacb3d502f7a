import { returnEndpoints } from '@philanthropy/core/returns/endpoints';
import { defineRoute } from '../../http/route';
import type { Feature } from '../feature';
import { announceReturn } from './announce-return';
import { listReturns } from './queries';
import { recordReturn } from './record-return';

export const returnsFeature: Feature = {
  routes: [
    defineRoute(returnEndpoints.recordReturn, recordReturn),
    defineRoute(returnEndpoints.listReturns, listReturns),
  ],
  announcers: { 'grant.returned': announceReturn },
};
