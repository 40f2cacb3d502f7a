import type { Activity } from './announcer';

/** Adds the reason that was given, where the activity has one. */
export function appendReason(sentence: string, { details }: Activity): string {
  return details.reason ? `${sentence} The reason given: ${details.reason}` : sentence;
}
