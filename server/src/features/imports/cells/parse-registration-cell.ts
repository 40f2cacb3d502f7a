import { nonprofitInputFields } from '@philanthropy/core/nonprofits/schemas';
import { REGISTERS } from '../../nonprofits/registers';
import { CellError, quoteText } from '../problems';
import { createTextParser } from './parse-text-cell';

// The org-id.guide prefixes of the charity registers, whose own files give the bare number.
const REGISTER_PREFIX = new RegExp(`^(${REGISTERS.map(({ code }) => code).join('|')})-`, 'i');
const PLACEHOLDER =
  /^[0\W]*$|(^|[\W_])(dummy|unknown|placeholder|none|pending|tb[acd]|n\/?a|x{2,})[\W\d]{0,3}$/i;

const parseRegistrationText = createTextParser(nonprofitInputFields.registration_id);

export interface Registration {
  /** Undefined for a placeholder, which identifies nobody. */
  id?: string;
  /** The country of the register, where the text names one. */
  country?: string;
}

export function parseRegistration(cell: string): Registration {
  // Exports write ="000123" to keep the leading zeros.
  const text = cell.replace(/^="(.*)"$/, '$1');
  if (/^\d([.,]\d+)?e\+\d+$/i.test(text)) {
    throw new CellError(
      `A spreadsheet has shortened this number to ${quoteText(text)}. Format the column as text.`,
    );
  }
  if (PLACEHOLDER.test(text)) return {};

  const prefix = text.match(REGISTER_PREFIX)?.[0];
  return {
    id: parseRegistrationText(text.slice(prefix?.length)) || undefined,
    country: prefix?.slice(0, 2).toUpperCase(),
  };
}
