import { receiptEndpoints } from '@philanthropy/core/receipts/endpoints';
import { defineRoute } from '../../http/route';
import type { Feature } from '../feature';
import { getAnnualReceipt } from './annual-receipt';
import { getGiftReceipt } from './gift-receipt';
import { listAnnualReceipts } from './queries';

export const receiptsFeature: Feature = {
  routes: [
    defineRoute(receiptEndpoints.getGiftReceipt, getGiftReceipt),
    defineRoute(receiptEndpoints.getAnnualReceipt, getAnnualReceipt),
    defineRoute(receiptEndpoints.listAnnualReceipts, listAnnualReceipts),
  ],
};
