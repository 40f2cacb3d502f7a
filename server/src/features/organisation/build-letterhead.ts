import type { Organisation } from '@philanthropy/core/organisation/endpoints';
import type { PdfDocument } from '../../documents/render-pdf';

export function buildLetterhead(
  organisation: Organisation,
): Pick<PdfDocument, 'issuer' | 'footer'> {
  const { legal_name, registration_id, address } = organisation;
  const footerParts = [
    legal_name,
    registration_id && `Registration ${registration_id}`,
    address.replace(/\n+/g, ', '),
  ];
  return { issuer: legal_name, footer: footerParts.filter(Boolean).join(' · ') };
}
