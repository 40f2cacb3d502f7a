import { paymentEndpoints } from '@philanthropy/core/payments/endpoints';
import { defineRoute } from '../../http/route';
import type { Feature } from '../feature';
import { createPaymentRun } from './create-payment-run';
import { downloadPaymentFile } from './download-payment-file';
import { getPayment, listDuePayments } from './payment-facts';
import { getPaymentRun, listPaymentRuns } from './run-queries';
import { payRunGrants, releaseRunGrants } from './settle-payment-run';

export const paymentsFeature: Feature = {
  routes: [
    defineRoute(paymentEndpoints.listDuePayments, listDuePayments),
    defineRoute(paymentEndpoints.getPayment, getPayment),
    defineRoute(paymentEndpoints.createPaymentRun, createPaymentRun),
    defineRoute(paymentEndpoints.listPaymentRuns, listPaymentRuns),
    defineRoute(paymentEndpoints.getPaymentRun, getPaymentRun),
    defineRoute(paymentEndpoints.downloadPaymentFile, downloadPaymentFile),
    defineRoute(paymentEndpoints.payRunGrants, payRunGrants),
    defineRoute(paymentEndpoints.releaseRunGrants, releaseRunGrants),
  ],
};
