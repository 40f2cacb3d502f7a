import { fundEndpoints } from '@philanthropy/core/funds/endpoints';
import { defineRoute } from '../../http/route';
import type { Feature } from '../feature';
import { fundAnnouncers } from './announcers';
import { createFund } from './create-fund';
import { getFundYears } from './get-fund-years';
import { fundPersonalData } from './personal-data';
import { getFund, listMyFunds, searchFunds } from './queries';
import { setFundStatus } from './set-fund-status';
import { updateFund } from './update-fund';

export const fundsFeature: Feature = {
  routes: [
    defineRoute(fundEndpoints.createFund, createFund),
    defineRoute(fundEndpoints.getFund, (context) => getFund(context, context.fundId)),
    defineRoute(fundEndpoints.listMyFunds, listMyFunds),
    defineRoute(fundEndpoints.getFundYears, getFundYears),
    defineRoute(fundEndpoints.updateFund, updateFund),
    defineRoute(fundEndpoints.setFundStatus, setFundStatus),
    defineRoute(fundEndpoints.searchFunds, searchFunds),
  ],
  announcers: fundAnnouncers,
  personalData: fundPersonalData,
};
