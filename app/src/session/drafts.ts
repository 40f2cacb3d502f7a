/** What was typed into forms that were left unsent, by form. It lives in memory until sign-out. */
export const drafts = new Map<string, object>();
