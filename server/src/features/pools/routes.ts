import { poolEndpoints } from '@philanthropy/core/pools/endpoints';
import { defineRoute } from '../../http/route';
import type { Feature } from '../feature';
import { poolAnnouncers } from './announcers';
import { closePool } from './close-pool';
import { leavePool } from './end-pledge';
import { joinPool } from './join-pool';
import { poolPersonalData } from './personal-data';
import { listFundPledges, listPoolPledges } from './pledge-queries';
import { getPool, listPools } from './pool-queries';
import { createPool, updatePool } from './save-pool';

export const poolsFeature: Feature = {
  routes: [
    defineRoute(poolEndpoints.listPools, listPools),
    defineRoute(poolEndpoints.getPool, getPool),
    defineRoute(poolEndpoints.createPool, createPool),
    defineRoute(poolEndpoints.updatePool, updatePool),
    defineRoute(poolEndpoints.closePool, closePool),
    defineRoute(poolEndpoints.listPoolPledges, listPoolPledges),
    defineRoute(poolEndpoints.joinPool, joinPool),
    defineRoute(poolEndpoints.leavePool, leavePool),
    defineRoute(poolEndpoints.listFundPledges, listFundPledges),
  ],
  announcers: poolAnnouncers,
  personalData: poolPersonalData,
};
