import { campaignEndpoints } from '@philanthropy/core/campaigns/endpoints';
import { defineRoute } from '../../http/route';
import type { Feature } from '../feature';
import { getCampaign, listCampaigns } from './queries';
import { createCampaign, updateCampaign } from './save-campaign';

export const campaignsFeature: Feature = {
  routes: [
    defineRoute(campaignEndpoints.listCampaigns, listCampaigns),
    defineRoute(campaignEndpoints.getCampaign, getCampaign),
    defineRoute(campaignEndpoints.createCampaign, createCampaign),
    defineRoute(campaignEndpoints.updateCampaign, updateCampaign),
  ],
};
