import * as schema from '../api/schema';

export const MAX_SUGGESTION_NOTE_LENGTH = 1000;

const SUGGESTION_STATUSES = ['pending', 'eligible', 'not_eligible'] as const;
export type SuggestionStatus = (typeof SUGGESTION_STATUSES)[number];

const suggestionFields = {
  id: schema.uuid(),
  name: schema.string(),
  status: schema.oneOf(SUGGESTION_STATUSES),
  created_at: schema.timestamp(),
};

export const suggestionSchema = schema.object({
  ...suggestionFields,
  /** Null while the suggestion is pending. */
  nonprofit_id: schema.nullable(schema.uuid()),
});
export type Suggestion = schema.Infer<typeof suggestionSchema>;

export const staffSuggestionSchema = schema.object({
  ...suggestionFields,
  user_id: schema.uuid(),
  member_name: schema.string(),
  website: schema.nullable(schema.string()),
  note: schema.string(),
});
export type StaffSuggestion = schema.Infer<typeof staffSuggestionSchema>;
