import { createFieldRefusal, type Refusal } from '../api/refusal';
import { normalizeForSearch } from '../text/normalize-for-search';
import type { Resource } from './schemas';

/** The JSON length of the offline library. The rest of the device's cache is for fund data. */
export const MAX_OFFLINE_CHARACTERS = 400_000;
export const MAX_OFFLINE_RESOURCES = 200;

const WORDS_PER_MINUTE = 200;

export function checkPublishable({
  kind,
  body,
  media_url,
}: Pick<Resource, 'kind' | 'body' | 'media_url'>): Refusal | undefined {
  if (kind === 'video') {
    return media_url
      ? undefined
      : createFieldRefusal('media_url', 'A published video needs a link to its file.');
  }
  return body ? undefined : createFieldRefusal('body', 'Write the text before publishing.');
}

export function buildResourceSearchText({
  title,
  summary,
  topics,
  body,
}: Pick<Resource, 'title' | 'summary' | 'topics' | 'body'>): string {
  return normalizeForSearch([title, summary, ...topics, body].join(' '));
}

export function estimateReadingMinutes(body: string): number {
  return Math.ceil(body.split(/\s+/).length / WORDS_PER_MINUTE);
}
