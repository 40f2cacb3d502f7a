import { createFieldRefusal, RefusalError } from '@philanthropy/core/api/refusal';

/** Returns `requestedCause`, by default the first of `nonprofitCauses`, and refuses any other. */
export function pickCause(nonprofitCauses: string[], requestedCause: string | undefined): string {
  const cause = requestedCause ?? nonprofitCauses[0];
  if (!cause || !nonprofitCauses.includes(cause)) {
    throw new RefusalError(createFieldRefusal('cause', 'Choose one of this nonprofit’s causes.'));
  }
  return cause;
}
