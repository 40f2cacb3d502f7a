import { createFileSchema, defineEndpoint, fundIdField, idSchema } from '../api/endpoint';
import * as schema from '../api/schema';

export const receiptEndpoints = {
  getGiftReceipt: defineEndpoint({
    method: 'GET',
    path: '/contributions/{id}/receipt.pdf',
    summary: 'Download the receipt for a contribution, marked void after a reversal',
    access: { fundRole: 'owner', fundOf: 'contribution', allowsStaff: true },
    input: idSchema,
    output: createFileSchema('application/pdf'),
  }),
  getAnnualReceipt: defineEndpoint({
    method: 'GET',
    path: '/annual-receipt.pdf',
    summary: 'Download the receipts for a year of contributions, one for each donor',
    access: { fundRole: 'owner', allowsStaff: true },
    input: schema.object({ ...fundIdField, year: schema.year() }),
    output: createFileSchema('application/pdf'),
  }),
};
