import { createFileSchema, defineEndpoint, fundIdField, idSchema } from '../api/endpoint';
import { createPageSchema, pageFields } from '../api/page';
import * as schema from '../api/schema';

const annualReceiptSchema = schema.object({
  /** The donor's first contribution of the year, which identifies the receipt without a name. */
  id: schema.uuid(),
  donor_name: schema.string(),
  /** The count and the total leave out reversed contributions. */
  gift_count: schema.integer(),
  total_minor: schema.minor(),
});
export type AnnualReceipt = schema.Infer<typeof annualReceiptSchema>;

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
    path: '/contributions/{id}/annual-receipt.pdf',
    summary: 'Download the receipt for all that this donor gave to this fund in the same year',
    access: { fundRole: 'owner', fundOf: 'contribution', allowsStaff: true },
    input: idSchema,
    output: createFileSchema('application/pdf'),
  }),
  listAnnualReceipts: defineEndpoint({
    method: 'GET',
    path: '/annual-receipts',
    summary: 'List the receipts of a fund for a year, one for each donor',
    access: { fundRole: 'owner', allowsStaff: true },
    input: schema.object({ ...fundIdField, year: schema.year(), ...pageFields }),
    output: createPageSchema(annualReceiptSchema),
  }),
};
