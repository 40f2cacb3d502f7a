import { defineEndpoint, emptySchema, fundIdField } from '../api/endpoint';
import { createPageSchema, pageFields } from '../api/page';
import * as schema from '../api/schema';
import { nonprofitSummaryFields } from '../nonprofits/schemas';

export const MAX_SHORTLIST_NOTE_LENGTH = 1000;

const noteSchema = schema.object({
  author_name: schema.string(),
  is_mine: schema.boolean(),
  body: schema.string(),
  updated_at: schema.timestamp(),
});
export type ShortlistNote = schema.Infer<typeof noteSchema>;

const entrySchema = schema.object({
  ...nonprofitSummaryFields,
  /** Null once that account has been deleted. */
  added_by_name: schema.nullable(schema.string()),
  /** Oldest first. */
  notes: schema.array(noteSchema),
});
export type ShortlistEntry = schema.Infer<typeof entrySchema>;

const entryKeyFields = { ...fundIdField, nonprofit_id: schema.uuid() };

export const shortlistEndpoints = {
  listShortlist: defineEndpoint({
    method: 'GET',
    path: '/shortlist',
    summary: 'List the nonprofits on the shortlist of a fund, latest first, with their notes',
    access: { fundRole: 'view' },
    input: schema.object({ ...schema.partial(entryKeyFields), ...pageFields }),
    output: createPageSchema(entrySchema),
    isStoredOffline: true,
  }),
  saveShortlistEntry: defineEndpoint({
    method: 'PUT',
    path: '/shortlist/{nonprofit_id}',
    summary:
      'Shortlist a nonprofit. `note` replaces the note of the caller, or removes it if empty',
    access: { fundRole: 'recommend' },
    input: schema.object({
      ...entryKeyFields,
      note: schema.optional(schema.text({ max: MAX_SHORTLIST_NOTE_LENGTH, allowEmpty: true })),
    }),
    output: emptySchema,
  }),
  removeShortlistEntry: defineEndpoint({
    method: 'DELETE',
    path: '/shortlist/{nonprofit_id}',
    summary: 'Remove a nonprofit and its notes from the shortlist',
    access: { fundRole: 'recommend' },
    input: schema.object(entryKeyFields),
    output: emptySchema,
  }),
};
