import type { ActivityKind } from '@philanthropy/core/activity/activity-kinds';
import type { InputOf } from '@philanthropy/core/api/endpoint';
import { createNotFoundError, enforceRule } from '@philanthropy/core/api/refusal';
import type { libraryEndpoints } from '@philanthropy/core/library/endpoints';
import { buildResourceSearchText, checkPublishable } from '@philanthropy/core/library/rules';
import type { Resource } from '@philanthropy/core/library/schemas';
import { applyEdit } from '../../activity/apply-edit';
import { recordActivity } from '../../activity/record-activity';
import { createOnce } from '../../db/create-once';
import { getNow, type CallerContext } from '../../services';
import { requireKnownCauses } from '../causes/queries';
import { getResource, RESOURCE_COLUMNS } from './queries';

const EMPTY_CONTENT = { summary: '', body: '', media_url: null, topics: [], causes: [] };

function buildRow(resource: Resource): Resource & { search_text: string } {
  if (resource.published_at) enforceRule(checkPublishable(resource));
  return {
    ...resource,
    // On another kind, the link would reach members while the video flag is off.
    media_url: resource.kind === 'video' ? resource.media_url : null,
    search_text: buildResourceSearchText(resource),
  };
}

export async function createResource(
  context: CallerContext,
  { published, ...content }: InputOf<typeof libraryEndpoints.createResource>,
): Promise<Resource> {
  await requireKnownCauses(context.db, 'causes', content.causes);
  const published_at = published ? getNow(context) : null;

  const resourceId = await createOnce(context, async (transaction, id) => {
    await transaction
      .insertInto('resources')
      .values(buildRow({ ...EMPTY_CONTENT, ...content, id, published_at }))
      .execute();
    await recordActivity(transaction, context, {
      kind: published ? 'resource.published' : 'resource.created',
      subjectId: id,
    });
  });
  return getResource(context, { id: resourceId });
}

function getActivityKind(wasPublished: boolean, isPublished: boolean): ActivityKind {
  if (wasPublished === isPublished) return 'resource.updated';
  return isPublished ? 'resource.published' : 'resource.unpublished';
}

export async function updateResource(
  context: CallerContext,
  { id, ...changes }: InputOf<typeof libraryEndpoints.updateResource>,
): Promise<Resource> {
  const { published, ...content } = changes;
  await applyEdit(context, changes, async (transaction) => {
    await requireKnownCauses(transaction, 'causes', content.causes);
    const current = await transaction
      .selectFrom('resources')
      .select(RESOURCE_COLUMNS)
      .where('id', '=', id)
      .forNoKeyUpdate()
      .executeTakeFirstOrThrow(createNotFoundError);
    const wasPublished = current.published_at !== null;
    const isPublished = published ?? wasPublished;
    const published_at = isPublished ? (current.published_at ?? getNow(context)) : null;

    const row = buildRow({ ...current, ...content, published_at });
    await transaction.updateTable('resources').set(row).where('id', '=', id).execute();
    return { kind: getActivityKind(wasPublished, isPublished), subjectId: id };
  });
  return getResource(context, { id });
}

export function deleteResource(context: CallerContext, { id }: { id: string }): Promise<void> {
  return context.db.transaction().execute(async (transaction) => {
    await transaction
      .deleteFrom('resources')
      .where('id', '=', id)
      .returning('id')
      .executeTakeFirstOrThrow(createNotFoundError);
    await recordActivity(transaction, context, { kind: 'resource.deleted', subjectId: id });
  });
}
