export { PaymentRunsScreen as default } from '@/features/payments/payment-runs-screen';
