import type { InputOf, OutputOf } from '@philanthropy/core/api/endpoint';
import type { Page } from '@philanthropy/core/api/page';
import { createNotFoundError, RefusalError } from '@philanthropy/core/api/refusal';
import type { libraryEndpoints } from '@philanthropy/core/library/endpoints';
import { MAX_OFFLINE_CHARACTERS, MAX_OFFLINE_RESOURCES } from '@philanthropy/core/library/rules';
import type { Resource, ResourceSummary } from '@philanthropy/core/library/schemas';
import { sql } from 'kysely';
import type { Database } from '../../db/connect';
import { buildContainsPattern } from '../../db/expressions';
import { fetchPage } from '../../db/fetch-page';
import { enforceFlagForMembers, readFlags } from '../../db/flags';
import type { CallerContext, Services } from '../../services';

const SUMMARY_COLUMNS = [
  'id',
  'kind',
  'title',
  'summary',
  'topics',
  'causes',
  'published_at',
] as const;
export const RESOURCE_COLUMNS = [...SUMMARY_COLUMNS, 'body', 'media_url'] as const;

function selectResources(db: Database, filter: { isDraft: boolean; includesVideos: boolean }) {
  const query = db
    .selectFrom('resources')
    .where('published_at', filter.isDraft ? 'is' : 'is not', null);
  return filter.includesVideos ? query : query.where('kind', '<>', 'video');
}

export async function listResources(
  context: CallerContext,
  input: InputOf<typeof libraryEndpoints.listResources>,
): Promise<Page<ResourceSummary>> {
  const isDraft = input.status === 'draft';
  if (isDraft && context.caller.role === 'member') throw new RefusalError({ error: 'forbidden' });
  if (input.kind === 'video') await enforceFlagForMembers(context, 'video');
  const includesVideos = context.caller.role !== 'member' || (await readFlags(context.db)).video;

  let query = selectResources(context.db, { isDraft, includesVideos }).select(SUMMARY_COLUMNS);
  if (input.kind) query = query.where('kind', '=', input.kind);
  if (input.topic) query = query.where('topics', '@>', sql.val([input.topic]));
  if (input.cause) query = query.where('causes', '@>', sql.val([input.cause]));
  if (input.q) query = query.where('search_text', 'like', buildContainsPattern(input.q));

  return fetchPage(query, input, {
    direction: 'desc',
    keys: isDraft ? { sequence: 'integer' } : { published_at: 'timestamp', sequence: 'integer' },
  });
}

export async function getResource(
  context: CallerContext,
  { id }: { id: string },
): Promise<Resource> {
  const resource = await context.db
    .selectFrom('resources')
    .select(RESOURCE_COLUMNS)
    .where('id', '=', id)
    .executeTakeFirstOrThrow(createNotFoundError);
  if (resource.published_at === null && context.caller.role === 'member') {
    throw createNotFoundError();
  }
  if (resource.kind === 'video') await enforceFlagForMembers(context, 'video');
  return resource;
}

function limitToOfflineSize(resources: Resource[]): Resource[] {
  let characterCount = 0;
  for (const [index, resource] of resources.entries()) {
    characterCount += JSON.stringify(resource).length;
    if (characterCount > MAX_OFFLINE_CHARACTERS) return resources.slice(0, index);
  }
  return resources;
}

export async function getLibrary({
  db,
}: Services): Promise<OutputOf<typeof libraryEndpoints.getLibrary>> {
  const { video } = await readFlags(db);
  const published = selectResources(db, { isDraft: false, includesVideos: video });
  const topicRows = await published
    .select(sql<string>`unnest(topics)`.as('topic'))
    .distinct()
    .orderBy('topic')
    .execute();
  const newestResources = await published
    .select(RESOURCE_COLUMNS)
    .orderBy('published_at', 'desc')
    .orderBy('sequence', 'desc')
    .limit(MAX_OFFLINE_RESOURCES)
    .execute();
  return {
    topics: topicRows.map((row) => row.topic),
    resources: limitToOfflineSize(newestResources),
  };
}
