import * as schema from '../api/schema';

export const MAX_POST_LENGTH = 2000;
export const MAX_TOPIC_LENGTH = 500;
/** Counting stops here, so that an unread count costs the same after a long absence. */
export const MAX_UNREAD_COUNT = 1000;

const groupFields = {
  id: schema.uuid(),
  name: schema.string(),
  topic: schema.string(),
  member_count: schema.integer(),
};

export const groupSchema = schema.object(groupFields);
export type Group = schema.Infer<typeof groupSchema>;

export const myGroupSchema = schema.object({ ...groupFields, unread_count: schema.integer() });
export type MyGroup = schema.Infer<typeof myGroupSchema>;

/** `blocked` is a post by someone whom the reader has blocked. */
export const POST_STATES = ['visible', 'hidden', 'deleted', 'blocked'] as const;
export type PostState = (typeof POST_STATES)[number];

const postFields = {
  id: schema.uuid(),
  group_id: schema.uuid(),
  group_name: schema.string(),
  parent_id: schema.nullable(schema.uuid()),
  author_id: schema.nullable(schema.uuid()),
  author_name: schema.nullable(schema.string()),
  body: schema.nullable(schema.string()),
  hidden: schema.boolean(),
  created_at: schema.timestamp(),
};

/** A post as a member reads it. Its text and author are null unless `state` is `visible`. */
export const postSchema = schema.object({
  ...postFields,
  state: schema.oneOf(POST_STATES),
  is_mine: schema.boolean(),
  /** Members choose their own names, so only this shows that the advisory team wrote a post. */
  is_by_staff: schema.boolean(),
  reply_count: schema.integer(),
  unread_reply_count: schema.integer(),
});
export type Post = schema.Infer<typeof postSchema>;

/** A post as staff read it. Its text and author are null only once it is deleted. */
const moderatedPostFields = { ...postFields, has_open_report: schema.boolean() };
export const moderatedPostSchema = schema.object(moderatedPostFields);
export type ModeratedPost = schema.Infer<typeof moderatedPostSchema>;

export const moderatedPostDetailSchema = schema.object({
  ...moderatedPostFields,
  parent: schema.nullable(moderatedPostSchema),
  reports: schema.array(
    schema.object({
      id: schema.uuid(),
      reporter_name: schema.string(),
      reason: schema.string(),
      created_at: schema.timestamp(),
    }),
  ),
});
export type ModeratedPostDetail = schema.Infer<typeof moderatedPostDetailSchema>;

export const blockSchema = schema.object({ id: schema.uuid(), display_name: schema.string() });
export type Block = schema.Infer<typeof blockSchema>;
