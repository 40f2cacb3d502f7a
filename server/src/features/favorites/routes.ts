import type { Page, PageInput } from '@philanthropy/core/api/page';
import { favoriteEndpoints } from '@philanthropy/core/favorites/endpoints';
import type { Nonprofit } from '@philanthropy/core/nonprofits/schemas';
import { fetchPage } from '../../db/fetch-page';
import { defineRoute } from '../../http/route';
import { getNow, type CallerContext } from '../../services';
import type { Feature } from '../feature';
import { getNonprofit, selectNonprofits } from '../nonprofits/queries';
import { favoritePersonalData } from './personal-data';

interface FavoriteInput {
  nonprofit_id: string;
}

function listFavorites(context: CallerContext, input: PageInput): Promise<Page<Nonprofit>> {
  const query = selectNonprofits(context)
    .innerJoin('favorites as saved', 'saved.nonprofit_id', 'nonprofits.id')
    .where('saved.user_id', '=', context.caller.id);
  return fetchPage(query, input, { direction: 'desc', keys: { 'saved.sequence': 'integer' } });
}

async function addFavorite(
  context: CallerContext,
  { nonprofit_id }: FavoriteInput,
): Promise<Nonprofit> {
  const nonprofit = await getNonprofit(context, { id: nonprofit_id });
  await context.db
    .insertInto('favorites')
    .values({ user_id: context.caller.id, nonprofit_id: nonprofit.id, created_at: getNow(context) })
    .onConflict((conflict) => conflict.doNothing())
    .execute();
  return { ...nonprofit, is_favorite: true };
}

async function removeFavorite(
  { db, caller }: CallerContext,
  { nonprofit_id }: FavoriteInput,
): Promise<void> {
  await db
    .deleteFrom('favorites')
    .where('user_id', '=', caller.id)
    .where('nonprofit_id', '=', nonprofit_id)
    .execute();
}

export const favoritesFeature: Feature = {
  routes: [
    defineRoute(favoriteEndpoints.listFavorites, listFavorites),
    defineRoute(favoriteEndpoints.addFavorite, addFavorite),
    defineRoute(favoriteEndpoints.removeFavorite, removeFavorite),
  ],
  personalData: favoritePersonalData,
};
