import type { Organisation } from '@philanthropy/core/organisation/endpoints';

export type Letterhead = Record<'issuer' | 'footer', string>;

export function buildLetterhead(organisation: Organisation): Letterhead {
  const { legal_name, registration_id, address } = organisation;
  const footerParts = [
    legal_name,
    registration_id && `Registration ${registration_id}`,
    address.replace(/\n+/g, ', '),
  ];
  return { issuer: legal_name, footer: footerParts.filter(Boolean).join(' · ') };
}
