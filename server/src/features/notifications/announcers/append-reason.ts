import type { Activity } from '../../../activity/announcer';

/** Adds the reason that staff gave, where the activity has one. */
export function appendReason(sentence: string, { details }: Activity): string {
  return details.reason ? `${sentence} The reason given: ${details.reason}` : sentence;
}
