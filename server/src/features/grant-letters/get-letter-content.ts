import { createNotFoundError, enforceRule } from '@philanthropy/core/api/refusal';
import { formatDay } from '@philanthropy/core/calendar/format-day';
import {
  describeGrantToRecipient,
  type RecipientLine,
} from '@philanthropy/core/grants/recognition';
import { checkGrantPaid } from '@philanthropy/core/outcomes/rules';
import type { Database } from '../../db/connect';
import { GRANT_REFERENCE } from '../../db/references';
import { selectGrants } from '../grants/queries';
import { buildLetterhead, type Letterhead } from '../organisation/build-letterhead';
import { getOrganisation } from '../organisation/queries';

/** Used until staff set the organisation's legal name. */
const DEFAULT_ORGANISATION_NAME = 'Philanthropy Membership';

export interface LetterContent {
  letterhead: Letterhead;
  nonprofitName: string;
  terms: RecipientLine[];
}

/** All that a nonprofit may know of a paid grant. Its PDF, mail and reporting page use only this. */
export async function getLetterContent(db: Database, grantId: string): Promise<LetterContent> {
  const grant = await selectGrants(db)
    .select(['grants.history_on', GRANT_REFERENCE.as('reference')])
    .where('grants.id', '=', grantId)
    .where('grants.is_hidden_from_staff', '=', false)
    .executeTakeFirstOrThrow(createNotFoundError);
  enforceRule(checkGrantPaid(grant));
  const organisation = await getOrganisation(db);
  const legal_name = organisation.legal_name || DEFAULT_ORGANISATION_NAME;

  return {
    letterhead: buildLetterhead({ ...organisation, legal_name }),
    nonprofitName: grant.nonprofit_name,
    terms: [
      ...describeGrantToRecipient(grant),
      { label: 'Paid on', text: formatDay(grant.history_on) },
      { label: 'Reference', text: grant.reference },
    ],
  };
}
