import type { Organisation } from './endpoints';

/** Whether every setting that a receipt must show is filled in. */
export function hasReceiptDetails(organisation: Organisation): boolean {
  const { legal_name, country, registration_id, address } = organisation;
  return [legal_name, country, registration_id, address].every(Boolean);
}
