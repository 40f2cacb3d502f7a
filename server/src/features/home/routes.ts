import { homeEndpoints } from '@philanthropy/core/home/endpoints';
import { defineRoute } from '../../http/route';
import type { Feature } from '../feature';
import { getDashboard } from './get-dashboard';
import { saveGoal } from './save-goal';

export const homeFeature: Feature = {
  routes: [
    defineRoute(homeEndpoints.getDashboard, getDashboard),
    defineRoute(homeEndpoints.setGoal, async (context, { amount_minor }) => {
      await saveGoal(context, amount_minor);
      return { amount_minor };
    }),
    defineRoute(homeEndpoints.removeGoal, (context) => saveGoal(context, null)),
  ],
};
